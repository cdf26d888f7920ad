import { useState } from 'react';
import { useServices } from '../store/services-context';
import { useInterval } from './use-interval';

const CHECK_INTERVAL_MS = 10_000;

function getStartOfDayMs(epochMs: number): number {
  return new Date(epochMs).setHours(0, 0, 0, 0);
}

/** The start of the local day, as epoch milliseconds. It changes at midnight and with the time zone. */
export function useToday(): number {
  const { clock } = useServices();
  const [todayMs, setTodayMs] = useState(() =>
    getStartOfDayMs(clock.getEpochMs()),
  );
  useInterval(
    () => setTodayMs(getStartOfDayMs(clock.getEpochMs())),
    CHECK_INTERVAL_MS,
  );
  return todayMs;
}
