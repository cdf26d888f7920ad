import type { Subscribable } from '../../services/events';
import type { AudioRoute } from './boost-output';
import type { BoostParameters } from './boost-parameters';

/**
 * Why the engine refused to start, or stopped by itself.
 *
 * - `disconnected`: the requested headphones are gone, and no other device replaced them.
 * - `outputChanged`: the system routed the sound to another external device.
 * - `interrupted`: a call or another app holds the microphone or the output.
 * - `microphoneFailed`: the capture failed to open, stalled or ended with an error.
 * - `outputFailed`: the output failed to open or ended with an error.
 */
export type BoostStopReason =
  | 'disconnected'
  | 'outputChanged'
  | 'interrupted'
  | 'microphoneFailed'
  | 'outputFailed';

export interface BoostTarget {
  deviceId: string;
  /** Whether the user has confirmed that the device is not a loudspeaker. */
  isConfirmed: boolean;
}

export interface BoostEngineEvents {
  /** The input level of each chunk, while boost is on. */
  level(levelDbfs: number): void;
  /** Emitted whether or not boost is on. It follows the `stopped` that it causes. */
  routeChanged(route: AudioRoute): void;
  started(): void;
  /** The attenuation that ended a howl: a multiple of 10 dB, up to 40. It is 0 at each start. */
  howlReductionChanged(reductionDb: number): void;
  /** The system's media volume, from 0 to 1. Emitted after `started`, then on each change while on. */
  volumeChanged(volume: number): void;
  /** The engine refused to start, or stopped by itself. `stop` does not emit it. */
  stopped(reason: BoostStopReason): void;
}

/** Plays the amplified microphone on headphones. Only `start` turns it on. */
export interface BoostEngine extends Subscribable<BoostEngineEvents> {
  getRoute(): Promise<AudioRoute>;
  /** Emits `started` or `stopped`, and never rejects. Does nothing while starting or on. */
  start(target: BoostTarget): Promise<void>;
  /** Also cancels a pending start. Resolves once the microphone is released, and never rejects. */
  stop(): Promise<void>;
  /** Rounds and clamps the values. They apply at any time, and a gain increase is ramped. */
  setParameters(parameters: BoostParameters): void;
  /** Ramps the gain back up, and emits `howlReductionChanged(0)`. Howl detection continues. */
  undoHowlReduction(): void;
}
