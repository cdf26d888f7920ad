import type { Subscribable } from '../../services/events';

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

export interface BoostParameters {
  gainDb: number;
  /** From -1 (left) to 1 (right). */
  balance: number;
  noiseReduction: boolean;
}

export type GateCloseReason = 'routeChanged' | 'interrupted' | 'failed';

export interface BoostOutputEvents {
  /** Emitted whether or not a capture runs. */
  routeChanged(route: AudioRoute): void;
  /** Native code has closed the gate by itself. It precedes the matching `routeChanged`. */
  gateClosed(reason: GateCloseReason): void;
}

/** The native path from the running capture to the headphones. */
export interface BoostOutput extends Subscribable<BoostOutputEvents> {
  getRoute(): Promise<AudioRoute>;
  /** Rejects unless a capture runs and the route is `deviceId`, of a kind that is not `other`. */
  openGate(deviceId: string): Promise<void>;
  closeGate(): Promise<void>;
  setParameters(parameters: BoostParameters): void;
}
