import type { Subscribable } from '../../services/events';
import type { AudioRoute } from './boost-output';

/**
 * - `disconnected`: the route is not, or is no longer, the requested headphones.
 * - `interrupted`: a call or another app took the microphone or the output.
 * - `failed`: the capture or the output ended with an error.
 * - `startFailed`: the capture or the output could not be opened.
 */
export type BoostStopReason =
  | 'disconnected'
  | 'interrupted'
  | 'failed'
  | 'startFailed';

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
  /** Rounds `gainDb` to an integer from 0 to `MAX_GAIN_DB`. */
  setGain(gainDb: number): void;
  /** Clamps `balance` to the range from -1 (left) to 1 (right). */
  setBalance(balance: number): void;
  setNoiseReduction(isEnabled: boolean): void;
}
