import type { Clock } from './clock';

/** One-shot timers that the platform runs, whether or not React Native's timers do. */
export interface NativeTimers {
  startTimer(timerId: number, delayMs: number): void;
  cancelTimer(timerId: number): void;
  onTimeout(listener: (event: { timerId: number }) => void): unknown;
}

/** Reads the time from `timeSource`, and runs every timeout on `timers`. */
export function createNativeTimerClock(
  timers: NativeTimers,
  timeSource: Omit<Clock, 'setTimeout'>,
): Clock {
  const callbacks = new Map<number, () => void>();
  let nextTimerId = 0;

  // The event of a timer can still arrive after its cancellation.
  timers.onTimeout(({ timerId }) => {
    const callback = callbacks.get(timerId);
    callbacks.delete(timerId);
    callback?.();
  });

  return {
    getEpochMs: () => timeSource.getEpochMs(),
    getMonotonicMs: () => timeSource.getMonotonicMs(),
    setTimeout(callback, delayMs) {
      const timerId = nextTimerId++;
      callbacks.set(timerId, callback);
      timers.startTimer(timerId, Math.ceil(delayMs));
      return () => {
        if (callbacks.delete(timerId)) {
          timers.cancelTimer(timerId);
        }
      };
    },
  };
}
