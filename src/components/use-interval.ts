import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../store/services-context';

/** Calls `callback` every `intervalMs` while mounted. Null suspends it. */
export function useInterval(
  callback: () => void,
  intervalMs: number | null,
): void {
  const { clock } = useServices();
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    if (intervalMs === null) {
      return undefined;
    }
    let cancelTimeout = clock.setTimeout(function handleTimeout() {
      cancelTimeout = clock.setTimeout(handleTimeout, intervalMs);
      runCallback();
    }, intervalMs);
    return () => cancelTimeout();
  }, [clock, intervalMs]);
}
