import type { Subscribable } from '../../services/events';

export interface SystemVoice {
  id: string;
  /** BCP-47. */
  tag: string;
  /** False for a voice that needs the network or a download. */
  isOffline: boolean;
}

/** The system's text-to-speech, without any policy. */
export interface PlatformSynthesizer {
  /** Within a language, the preferred voice is first. */
  listVoices(): Promise<SystemVoice[]>;
  /** The media volume, from 0 to 1. */
  getVolume(): Promise<number>;
  /** Resolves when the utterance ends or is stopped. */
  speak(text: string, voiceId: string): Promise<void>;
  stop(): void;
}

/** `ended` includes an utterance that was stopped. */
export type SpeechOutcome = 'ended' | 'noVoice' | 'muted';

export interface SpeechSynthesizerEvents {
  /** True precedes the first sample of an utterance. False follows it, also after a failure. */
  speakingChanged(isSpeaking: boolean): void;
}

/** Reads text aloud, and only with a voice that works offline. */
export interface SpeechSynthesizer
  extends Subscribable<SpeechSynthesizerEvents> {
  /** Replaces a running utterance. Rejects if the platform fails or does not finish. */
  speak(text: string, languageTag: string): Promise<SpeechOutcome>;
  stop(): void;
}
