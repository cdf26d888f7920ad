import { FakePlatformRecognizer } from '../../dev/fakes/fake-platform-recognizer';
import { convertSamplesToMs } from '../../src/audio/audio-format';
import type { RecognitionTask } from '../../src/audio/speech/platform-recognizer';
import type { CancelTimeout, Clock } from '../../src/services/clock';
import type { ConversationScript, ScriptedWord } from './conversation-file';

function getMidpointMs({ startMs, endMs }: ScriptedWord): number {
  return (startMs + endMs) / 2;
}

/**
 * A platform recognizer that reports a script's words at their times. Time 0 is
 * its construction, which must coincide with the first sample. Only results reach the app.
 */
export class ScriptedRecognizer extends FakePlatformRecognizer {
  private readonly originMs: number;
  private cancelTimeouts: CancelTimeout[] = [];
  /** The words that the current task has reported in an utterance result. */
  private readonly closedWords = new Set<ScriptedWord>();

  constructor(
    private readonly script: Pick<
      ConversationScript,
      'platform' | 'utterances'
    >,
    private readonly clock: Clock,
  ) {
    super();
    this.originMs = clock.getMonotonicMs();
  }

  override async startTask(task: RecognitionTask): Promise<number> {
    const firstSampleIndex = await super.startTask(task);
    this.closedWords.clear();
    this.cancelResults();
    for (const { words, closedAtMs } of this.getOpenUtterances()) {
      words.forEach(({ arrivalMs }, index) => {
        const texts = words.slice(0, index + 1).map(word => word.partialText);
        this.scheduleResult(arrivalMs, () => this.emitPartial(texts.join(' ')));
      });
      this.scheduleResult(closedAtMs, () => {
        words.forEach(word => this.closedWords.add(word));
        this.emitUtterance(...this.describeWords(words));
      });
    }
    return firstSampleIndex;
  }

  /** The final result has the open words that the task has heard, also those that no partial result has shown. */
  override finishTask(taskId: number): void {
    super.finishTask(taskId);
    if (taskId !== this.getCurrentTask().taskId) {
      return;
    }
    this.cancelResults();
    const nowMs = this.getTimeMs();
    const result = this.describeWords(
      this.getOpenUtterances()
        .flatMap(({ words }) => words)
        .filter(word => getMidpointMs(word) <= nowMs),
    );
    this.scheduleResult(nowMs, () => this.emitFinal(...result));
  }

  override cancelTask(taskId: number): void {
    super.cancelTask(taskId);
    if (taskId === this.getCurrentTask().taskId) {
      this.cancelResults();
    }
  }

  private getTimeMs(): number {
    return this.clock.getMonotonicMs() - this.originMs;
  }

  private getTaskStartMs(): number {
    return convertSamplesToMs(this.getCurrentTask().fromSampleIndex);
  }

  private getOpenUtterances() {
    const startMs = this.getTaskStartMs();
    return this.script.utterances
      .map(({ words, closedAtMs }) => ({
        closedAtMs,
        words: words.filter(
          word => getMidpointMs(word) > startMs && !this.closedWords.has(word),
        ),
      }))
      .filter(({ words }) => words.length > 0);
  }

  private describeWords(words: ScriptedWord[]) {
    const startMs = this.getTaskStartMs();
    const wordTimes = words.map(word => ({
      text: word.text,
      startOffsetMs: Math.max(0, word.startMs - startMs),
      endOffsetMs: word.endMs - startMs,
    }));
    return [
      words.map(({ text }) => text).join(' '),
      this.script.platform === 'ios' ? { wordTimes } : {},
    ] as const;
  }

  private scheduleResult(timeMs: number, emitResult: () => void): void {
    this.cancelTimeouts.push(
      this.clock.setTimeout(emitResult, timeMs - this.getTimeMs()),
    );
  }

  private cancelResults(): void {
    this.cancelTimeouts.forEach(cancelTimeout => cancelTimeout());
    this.cancelTimeouts = [];
  }
}
