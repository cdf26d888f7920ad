import { systemClock, type Clock } from '../src/services/clock';

/** The system clock, whose timeouts no longer fire once `signal` is aborted. */
export function createStoppableClock(signal: AbortSignal): Clock {
  return {
    ...systemClock,
    setTimeout: (callback, delayMs) =>
      systemClock.setTimeout(() => {
        if (!signal.aborted) {
          callback();
        }
      }, delayMs),
  };
}
