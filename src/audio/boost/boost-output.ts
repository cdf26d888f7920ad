import type { Subscribable } from '../../services/events';
import type { BoostParameters } from './boost-parameters';

/**
 * `bluetoothA2dp`, `bluetoothLe` and `usbDevice` can be headphones or a
 * loudspeaker. `other` covers the built-in speaker, the earpiece and the rest.
 */
export type RouteKind =
  | 'wiredHeadphones'
  | 'usbHeadset'
  | 'hearingAid'
  | 'bleHeadset'
  | 'bluetoothA2dp'
  | 'bluetoothLe'
  | 'usbDevice'
  | 'other';

export interface AudioRoute {
  /** Stable across reconnections and launches. */
  deviceId: string;
  name: string;
  kind: RouteKind;
}

export interface BoostOutputStatus {
  /** It persists until `undoHowlReduction`, also while the gate is closed. */
  howlReductionDb: number;
  /** Since the last `getStatus`. */
  underrunCount: number;
  /** The system's media volume, from 0 to 1. */
  volume: number;
}

export type GateCloseReason =
  | 'routeChanged'
  | 'interrupted'
  | 'microphoneFailed'
  | 'outputFailed';

export interface BoostOutputEvents {
  /** Emitted whether or not a capture runs. */
  routeChanged(route: AudioRoute): void;
  /** Native code has closed the gate by itself. It precedes the matching `routeChanged`. */
  gateClosed(reason: GateCloseReason, currentRoute: AudioRoute): void;
}

/** The native path from the running capture to the headphones. */
export interface BoostOutput extends Subscribable<BoostOutputEvents> {
  getRoute(): Promise<AudioRoute>;
  /** Rejects unless a capture runs and the route is `deviceId`, of a kind that is not `other`. */
  openGate(deviceId: string): Promise<void>;
  closeGate(): Promise<void>;
  setParameters(parameters: BoostParameters): void;
  getStatus(): Promise<BoostOutputStatus>;
  undoHowlReduction(): void;
}
