import type { Subscribable } from '../../services/events';
import type { RecognitionLanguage } from './platform-recognizer';

export interface FinalResult {
  text: string;
  /** Offsets from the `start` call, in capture time. */
  startMs: number;
  endMs: number;
  /** The utterance's samples, as floats in [-1, 1]. */
  audio: Float32Array;
}

export type RecognizerErrorReason =
  | 'languageUnavailable'
  | 'dictationDisabled'
  | 'permissionDenied'
  | 'failure';

export interface SpeechRecognizerEvents {
  /** The current utterance so far. Empty text withdraws it. */
  partial(result: { text: string }): void;
  /** Replaces the pending partial. `text` is never empty. */
  final(result: FinalResult): void;
  /** Recognition has stopped; a pending partial was emitted as `final` first. Silence is not an error. */
  error(error: { reason: RecognizerErrorReason }): void;
}

export interface SpeechRecognizer extends Subscribable<SpeechRecognizerEvents> {
  getLanguages(): Promise<RecognitionLanguage[]>;
  requestLanguageDownload(language: string): Promise<void>;
  isAvailable(language: string): Promise<boolean>;
  /** Recognizes the running capture until `stop` or `error`. Never rejects: a failure to start is an `error` event. */
  start(language: string, biasingPhrases?: string[]): Promise<void>;
  /** Waits briefly for the last result, then promotes a pending partial to `final`. Never rejects. */
  stop(): Promise<void>;
}
