import type { Subscribable } from '../../services/events';

export interface RecognitionLanguage {
  /** BCP-47 tag, as the platform spells it. */
  tag: string;
  /** Name in the interface language, such as "English (United States)". */
  displayName: string;
  /** Name in the language itself. */
  nativeName: string;
  /** Only `installed` languages can be recognized. */
  status: 'installed' | 'downloading' | 'notInstalled';
}

export interface RecognitionTask {
  /** Unique for the life of the process; every event of the task repeats it. */
  taskId: number;
  language: string;
  biasingPhrases: string[];
  /** First capture sample to recognize. The platform keeps the last 20 s, so no audio is lost between tasks. */
  fromSampleIndex: number;
}

/** Unvalidated offsets from the task's first sample. */
export interface WordTime {
  text: string;
  startOffsetMs: number;
  /** iOS only. */
  endOffsetMs?: number;
}

export interface RecognitionResult {
  taskId: number;
  /**
   * - `partial`: `onPartialResults`, or an iOS result without metadata.
   * - `utterance`: `onSegmentResults`, or an iOS result whose `speechDuration` is positive.
   * - `final`: `onResults`, or an iOS result with `isFinal`.
   */
  kind: 'partial' | 'utterance' | 'final';
  text: string;
  /** From iOS, except for a `partial`, and from Android 14 or later. */
  wordTimes?: WordTime[];
}

/**
 * `domain` is the `NSError` domain on iOS, `android` for the codes of
 * `SpeechRecognizer.ERROR_*`, or `saylight` for a failure of the native module.
 */
export interface RecognitionError {
  taskId: number;
  domain: string;
  code: number;
  underlyingCode?: number;
}

/** A task ends with a `final` result, an `error` or `ended`, whichever is first. */
export interface PlatformRecognizerEvents {
  result(result: RecognitionResult): void;
  error(error: RecognitionError): void;
  /** `onEndOfSegmentedSession`. */
  ended(taskId: number): void;
}

/** The on-device recognizer's raw calls and events, fed from the running capture. */
export interface PlatformRecognizer
  extends Subscribable<PlatformRecognizerEvents> {
  /** Resolves to an empty list on a phone without an on-device recognizer. */
  getLanguages(): Promise<RecognitionLanguage[]>;
  /** Asks Android to download a language. Rejects on iOS. */
  requestLanguageDownload(language: string): Promise<void>;
  /**
   * Cancels any earlier task, starts `task` and resolves to the index of its
   * first sample. Rejects with the `code` `languageUnavailable` if `language`
   * has no on-device support.
   */
  startTask(task: RecognitionTask): Promise<number>;
  /** Ends the task's audio; its last results still arrive. */
  finishTask(taskId: number): void;
  /** Destroys the task; none of its events arrives afterwards. */
  cancelTask(taskId: number): void;
}
