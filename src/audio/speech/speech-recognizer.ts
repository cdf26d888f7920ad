import type { Subscribable } from '../../services/events';
import type { RecognitionLanguage } from './platform-recognizer';

/** A word, or one character of a script without spaces. Times are microphone sample indexes. */
export interface RecognizedWord {
  /** Unique in the process. A revision of the word keeps it. */
  id: number;
  /** Includes the punctuation and space that follow, so words concatenate to their text. */
  text: string;
  /** When the word first appeared. Words that appeared together are spaced out before that moment. */
  arrivalSampleIndex: number;
  /** The platform's own times, if it gave plausible ones. */
  range?: { startSampleIndex: number; endSampleIndex: number };
}

export interface RecognizedText {
  text: string;
  words: RecognizedWord[];
}

export interface FinalResult extends RecognizedText {
  /** Unique in the process. */
  id: number;
  /** Offsets from the `start` call, in capture time. */
  startMs: number;
  endMs: number;
  /** The utterance's samples, as floats in [-1, 1]. */
  audio: Float32Array;
}

export interface Revision extends RecognizedText {
  finalId: number;
}

export type RecognizerErrorReason =
  | 'languageUnavailable'
  | 'dictationDisabled'
  | 'permissionDenied'
  | 'failure';

/** Why a running recognizer produces no text although the microphone receives sound. */
export type SpeechProblem = 'noWords' | 'tooNoisy';

export interface SpeechRecognizerEvents {
  /** The words that follow the last final. Empty text withdraws them. */
  partial(result: RecognizedText): void;
  /** Replaces the pending partial. `text` is never empty. */
  final(result: FinalResult): void;
  /** Replaces the words of an earlier final. Empty text withdraws it. */
  revision(revision: Revision): void;
  problemChanged(problem: SpeechProblem | null): void;
  /** Recognition has stopped; a pending partial was emitted as `final` first. Silence is not an error. */
  error(error: { reason: RecognizerErrorReason }): void;
}

export interface SpeechRecognizer extends Subscribable<SpeechRecognizerEvents> {
  getLanguages(): Promise<RecognitionLanguage[]>;
  requestLanguageDownload(language: string): Promise<void>;
  isAvailable(language: string): Promise<boolean>;
  /**
   * Recognizes the running capture until `stop` or `error`. Without a `stop`
   * since the previous call, it continues at the first unrecognized sample.
   * Never rejects: a failure to start is an `error` event.
   */
  start(language: string, biasingPhrases?: string[]): Promise<void>;
  /** Waits briefly for the last result, then promotes a pending partial to `final`. Never rejects. */
  stop(): Promise<void>;
}
