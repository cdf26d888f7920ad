import type { Clock } from '../../../services/clock';
import type { TextRange } from '../../../text/spelling';
import type { VoiceId } from '../../speakers/timeline/speaker-timeline';
import type { LabelledWord } from '../pipeline/labelled-words';

/** With the recognizer's lag, a name vibrates within 2 s of being said. */
const DECISION_TIMEOUT_MS = 1_200;

export interface WordAlertOptions {
  clock: Clock;
  /** Without a voice profile, no word waits for its label. */
  canIdentifyUser: boolean;
  isUser(voiceId: VoiceId): boolean;
  findKeywords(text: string): TextRange[];
  vibrate(): void;
}

/**
 * - `waiting`: for its label or its last letters, until the timeout.
 * - `own`: the user said it, unless its label is refined.
 */
type MatchState = 'waiting' | 'own' | 'alerted';

function findWordAt(words: LabelledWord[], textIndex: number): LabelledWord {
  let endIndex = 0;
  return (
    words.find(({ text }) => (endIndex += text.length) > textIndex) ?? words[0]
  );
}

/** Vibrates when someone else says a listed word: once for each speaker in a result. */
export class WordAlerts {
  /** By the identifier of a match's first word, which revisions and splits keep. */
  private readonly states = new Map<number, MatchState>();

  constructor(private readonly options: WordAlertOptions) {}

  /** Call it again whenever the text or the labels of `words` change. */
  checkWords(words: LabelledWord[], isFinal: boolean): void {
    const text = words.map(word => word.text).join('');
    const matches = this.options.findKeywords(text).map(({ start, end }) => ({
      word: findWordAt(words, start),
      // The last word may still grow: "Ann" becomes "announce".
      isComplete: isFinal || end < text.length,
    }));
    for (const word of words) {
      if (
        this.states.get(word.id) === 'waiting' &&
        !matches.some(match => match.word === word)
      ) {
        this.states.delete(word.id);
      }
    }
    for (const { word, isComplete } of matches) {
      const isRepeated = matches.some(
        other =>
          this.states.get(other.word.id) === 'alerted' &&
          (word.voiceId === null || other.word.voiceId === word.voiceId),
      );
      if (isRepeated) {
        this.states.set(word.id, 'alerted');
      } else if (this.states.get(word.id) !== 'alerted') {
        this.checkMatch(word, isComplete);
      }
    }
  }

  private checkMatch({ id, voiceId }: LabelledWord, isComplete: boolean): void {
    const { clock, canIdentifyUser, isUser } = this.options;
    if (voiceId !== null && isUser(voiceId)) {
      this.states.set(id, 'own');
    } else if (isComplete && (voiceId !== null || !canIdentifyUser)) {
      this.alertUser(id);
    } else if (this.states.get(id) !== 'waiting') {
      this.states.set(id, 'waiting');
      clock.setTimeout(() => {
        if (this.states.get(id) === 'waiting') {
          this.alertUser(id);
        }
      }, DECISION_TIMEOUT_MS);
    }
  }

  private alertUser(wordId: number): void {
    this.states.set(wordId, 'alerted');
    this.options.vibrate();
  }
}
