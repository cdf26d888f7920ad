import type { CancelTimeout } from '../../services/clock';
import type { FeatureApi, RootState } from '../../store/types';
import { selectMonitoringMode } from './alert-selectors';
import type { NotificationSchedule } from '../../services/alert-services';
import { runBestEffort } from '../../services/best-effort';
import { listenForChange } from '../../store/listen-for-change';
import { createWatchdogNotification } from './notifications';
import { startRepeatingTask } from '../../services/repeating-task';

const HEARTBEAT_INTERVAL_MS = 30_000;
const MINUTE_MS = 60_000;

interface WatchdogSchedule extends NotificationSchedule {
  id: string;
}

/** Not repeated, so that Android shows them right after a reboot that outlasted their time. */
const PROMPT_SCHEDULES: WatchdogSchedule[] = [
  { id: 'watchdog-first', delayMs: MINUTE_MS, isRepeatedHourly: false },
  { id: 'watchdog-second', delayMs: 5 * MINUTE_MS, isRepeatedHourly: false },
];
const HOURLY_SCHEDULE: WatchdogSchedule = {
  id: 'watchdog-hourly',
  delayMs: 30 * MINUTE_MS,
  isRepeatedHourly: true,
};
const ALL_SCHEDULES = [...PROMPT_SCHEDULES, HOURLY_SCHEDULE];

function selectWatchdogMode(
  state: RootState,
): 'loading' | 'off' | 'listening' | 'awaitingAudio' | 'lossAcknowledged' {
  const mode = selectMonitoringMode(state);
  if (mode === 'loading' || mode === 'off') {
    return mode;
  }
  const { isAudioArriving, acknowledgedProblem } = state.alerts.monitoring;
  if (isAudioArriving) {
    return 'listening';
  }
  return acknowledgedProblem === null ? 'awaitingAudio' : 'lossAcknowledged';
}

/**
 * Keeps "alerts have stopped" notifications scheduled, and postpones them with
 * each heartbeat. They appear only if the process is killed or suspended, or
 * the phone reboots.
 */
export function registerProcessWatchdog(api: FeatureApi): void {
  const { clock, notifier, diagnostics } = api.context;
  let cancelHeartbeat: CancelTimeout | undefined;

  function scheduleNotification({ id, ...schedule }: WatchdogSchedule): void {
    runBestEffort(diagnostics, 'watchdog.scheduleFailed', () =>
      notifier.scheduleNotification(createWatchdogNotification(id), schedule),
    );
  }

  listenForChange(api, selectWatchdogMode, mode => {
    cancelHeartbeat?.();
    // Without audio, a notification about the previous process is still true, so it stays.
    if (mode !== 'awaitingAudio') {
      runBestEffort(diagnostics, 'watchdog.cancelFailed', () =>
        notifier.cancelNotifications(ALL_SCHEDULES.map(({ id }) => id)),
      );
    }
    if (mode === 'lossAcknowledged') {
      scheduleNotification(HOURLY_SCHEDULE);
    } else if (mode === 'listening' || mode === 'awaitingAudio') {
      cancelHeartbeat = startRepeatingTask(clock, HEARTBEAT_INTERVAL_MS, () =>
        ALL_SCHEDULES.forEach(scheduleNotification),
      );
    }
  });
}
