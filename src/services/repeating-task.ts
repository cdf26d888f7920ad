import type { CancelTimeout, Clock } from './clock';

/** Runs `task` now and then every `intervalMs`, until the result is called. */
export function startRepeatingTask(
  clock: Clock,
  intervalMs: number,
  task: () => void,
): CancelTimeout {
  let cancelTimeout: CancelTimeout;

  function runTask(): void {
    cancelTimeout = clock.setTimeout(runTask, intervalMs);
    task();
  }

  runTask();
  return () => cancelTimeout();
}
