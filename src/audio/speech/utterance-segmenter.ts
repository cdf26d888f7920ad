import type { PlatformName } from '../../services/device';
import type { RecognitionResult } from './platform-recognizer';
import { isTextReset, type Transition } from './reset-detection';
import {
  alignPrefix,
  joinKeys,
  splitTokens,
  type Token,
} from './text-alignment';

type ResultContext = Pick<Transition, 'isAfterPause' | 'hasNewVoice'>;

/**
 * Splits one task's results, cumulative or not, into text that was emitted
 * and text that is pending.
 */
export class UtteranceSegmenter {
  /** The platform's newest hypothesis. */
  private text = '';
  private tokens: Token[] = [];
  /** The emitted start of the hypothesis. */
  private committedTokens: Token[] = [];
  /** Index in `tokens` of the first pending token. */
  private pendingIndex = 0;
  /** Tokens emitted before the latest reset. */
  private earlierTokens: Token[] = [];
  private isClosed = false;
  private textMode: Transition['textMode'] = 'unknown';

  /** `onUtterance` receives each finished utterance exactly once. */
  constructor(
    private readonly platform: PlatformName,
    private readonly onUtterance: (text: string) => void,
  ) {}

  getPendingText(): string {
    return this.text.slice(this.getTextIndex(this.pendingIndex)).trim();
  }

  getPendingTokenCount(): number {
    return this.tokens.length - this.pendingIndex;
  }

  /** Size of the text that the platform may send again with each result. */
  getOpenTokenCount(): number {
    const isReleased = this.isClosed && this.platform === 'android';
    return isReleased ? 0 : this.tokens.length;
  }

  /** Updates the pending text. If the result is a reset, emits the previous text first. */
  acceptResult(
    { kind, text }: RecognitionResult,
    context: ResultContext,
  ): void {
    const tokens = splitTokens(text);
    // Both platforms send empty results, which do not retract anything.
    if (tokens.length === 0) {
      return;
    }
    if (kind === 'final' && this.isWholeTaskText(tokens)) {
      this.committedTokens = this.earlierTokens.concat(this.committedTokens);
    } else if (this.isReset(kind, tokens, context)) {
      this.startNewText();
    }
    this.text = text;
    this.tokens = tokens;
    this.pendingIndex = alignPrefix(this.committedTokens, tokens).tokenCount;
    if (this.getPendingTokenCount() > 0) {
      if (this.isClosed && this.pendingIndex > 0) {
        this.textMode = 'cumulative';
      }
      this.isClosed = false;
      // Adopts revisions of the emitted text, which keeps the next alignment cheap.
      this.committedTokens = tokens.slice(0, this.pendingIndex);
    }
  }

  /** Emits the pending text, except for its last `heldTokenCount` tokens. */
  commitText(heldTokenCount = 0): void {
    const endIndex = this.tokens.length - heldTokenCount;
    if (endIndex <= this.pendingIndex) {
      return;
    }
    const utterance = this.text.slice(
      this.getTextIndex(this.pendingIndex),
      this.getTextIndex(endIndex),
    );
    this.committedTokens = this.tokens.slice(0, endIndex);
    this.pendingIndex = endIndex;
    this.onUtterance(utterance.trim());
  }

  /** Emits the pending text of an utterance that the platform has ended. */
  closeUtterance(): void {
    this.isClosed = true;
    this.commitText();
  }

  private getTextIndex(tokenIndex: number): number {
    return this.tokens[tokenIndex]?.textIndex ?? this.text.length;
  }

  /** A task's last result may restate all of its utterances, although its partials did not. */
  private isWholeTaskText(tokens: Token[]): boolean {
    const { earlierTokens } = this;
    if (
      earlierTokens.length === 0 ||
      tokens.length <= this.tokens.length + earlierTokens.length / 2
    ) {
      return false;
    }
    const taskTokens = earlierTokens.concat(this.tokens);
    const { retainedRatio } = alignPrefix(taskTokens, tokens);
    const earlierRatio =
      joinKeys(earlierTokens).length / joinKeys(taskTokens).length;
    return retainedRatio >= 0.8 && retainedRatio > 1 - earlierRatio / 2;
  }

  private isReset(
    kind: RecognitionResult['kind'],
    tokens: Token[],
    context: ResultContext,
  ): boolean {
    const openState = this.getPendingTokenCount() > 0 ? 'pending' : 'committed';
    return (
      this.tokens.length > 0 &&
      isTextReset({
        ...context,
        platform: this.platform,
        kind,
        tokens,
        previousTokens: this.tokens,
        previousState: this.isClosed ? 'closed' : openState,
        textMode: this.textMode,
      })
    );
  }

  private startNewText(): void {
    this.commitText();
    this.earlierTokens.push(...this.committedTokens);
    this.committedTokens = [];
    this.textMode = 'resetting';
  }
}
