import type { AudioChunk } from '../../../audio/microphone/microphone';
import type { Subscribable } from '../../../services/events';

/** Identifies a voice within one session. An identifier is never reused. */
export type VoiceId = number;

/** The voice that matches the voice profile. Other voices count from 1. */
export const USER_VOICE_ID: VoiceId = 0;

/** Speakers per session, including the user if there is a voice profile. */
export const MAX_SPEAKER_COUNT = 6;

/** The time of a word, in microphone sample indexes. */
export interface WordTiming {
  /** `Microphone.getEndSampleIndex()` when the recognizer first reported the word. */
  arrivalSampleIndex: number;
  /** The recognizer's own times, where the platform gives them. */
  range?: { startSampleIndex: number; endSampleIndex: number };
}

/** The user's corrections that affect assignment. */
export interface VoiceCorrections {
  /** Voices that share one speaker after joins. A group that includes `USER_VOICE_ID` is the user. */
  joinedVoiceIds: VoiceId[][];
  /** Voices whose speaker the user has named or chosen. `finish` never merges these into another. */
  confirmedVoiceIds: VoiceId[];
  /** Speakers that the user added and that have no voice. Each takes a slot. */
  manualSpeakerCount: number;
}

/** All the speech of a voice so far. */
export interface VoiceSample {
  /** The sum of the blocks' unprojected embeddings. */
  embeddingSum: Float32Array;
  blockCount: number;
}

export interface SpeakerTimelineEvents {
  /** `labelWords` may now return other voices for words that arrived at or after `startSampleIndex`. */
  labelsChanged(startSampleIndex: number): void;
  /** A voice matches the remembered person `personId`, or with null no longer does. */
  voiceIdentified(voiceId: VoiceId, personId: string | null): void;
}

/** Labels the audio of one session continuously, apart from the text. */
export interface SpeakerTimeline extends Subscribable<SpeakerTimelineEvents> {
  /** Returns at once; inference runs behind it. Sample indexes may skip, as after a pause. */
  addChunk(chunk: AudioChunk): void;
  /** Reports recognized words, so that sound without words creates no voice. Repeats are harmless. */
  addWords(words: readonly WordTiming[]): void;
  /**
   * The voice of each of a run of consecutive words. Null means no answer: the
   * voice is not known yet, or the audio is over ten minutes old. A word then
   * keeps the label that it has.
   */
  labelWords(words: readonly WordTiming[]): (VoiceId | null)[];
  /** Replaces the previous corrections, so passing the earlier value undoes a join. */
  setCorrections(corrections: VoiceCorrections): void;
  getVoiceSample(voiceIds: readonly VoiceId[]): VoiceSample;
  /** Labels the audio that still waits, as at a pause. Never rejects, and waits at most 5 s. */
  flush(): Promise<void>;
  /** Flushes, then refines the labels of the last ten minutes and emits `labelsChanged`. Voices keep their identifiers. */
  finish(): Promise<void>;
}
