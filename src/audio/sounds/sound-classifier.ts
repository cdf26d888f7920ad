import type { Subscribable } from '../../services/events';

export const SOUND_TYPES = [
  'fire_alarm',
  'smoke_detector',
  'carbon_monoxide',
  'siren',
  'doorbell',
  'knock',
  'baby_cry',
  'dog_bark',
  'phone_ring',
  'timer',
  'water_running',
  'car_horn',
  'smoke_alarm_battery',
] as const;

export type SoundType = (typeof SOUND_TYPES)[number];

export interface SoundScore {
  type: SoundType;
  /** From 0 to 1, calibrated so that 0.7 is a good threshold for every type. */
  confidence: number;
}

export interface SoundClassifierEvents {
  /**
   * The candidates of one analysis, before any rule is applied. Never empty.
   * `fire_alarm`, `smoke_detector` and `carbon_monoxide` occur only once the
   * alarm is confirmed, and then recur for as long as it sounds. Until then, an
   * alarm-like sound is a `timer` or a `siren`.
   */
  detection(scores: SoundScore[]): void;
  /** While the model is `failed`, cadence detection continues and loading is retried. */
  modelStatusChanged(status: 'ready' | 'failed'): void;
}

export interface SoundClassifier extends Subscribable<SoundClassifierEvents> {
  /** Classifies the running capture until `stop`. */
  start(): void;
  stop(): void;
  /** Declares that the phone's loudspeaker plays for the next `durationMs`, so that its sound raises no alert. */
  reportOwnNoise(durationMs: number): void;
  /** Declares that the phone vibrates for the next `durationMs`, so that its motor raises no alert. */
  reportOwnVibration(durationMs: number): void;
}
