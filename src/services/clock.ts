// React Native provides this global but declares no type for it.
declare const performance: { now(): number };

export type CancelTimeout = () => void;

export interface Clock {
  /** Wall-clock time since the Unix epoch. Use it for timestamps only. */
  getEpochMs(): number;
  /** Time that never jumps. Use it for durations. */
  getMonotonicMs(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimeout;
}

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  setTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
