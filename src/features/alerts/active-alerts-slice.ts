import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Detection } from './detection-repository';
import { monitoringStopped } from './monitoring-slice';
import type { SoundId } from './sound';
import { isAlarmType, isEmergencyType } from './sound-rules';

export interface SoundAlert extends Detection {
  /** Started by "Test" or "Test my phone". */
  isTest: boolean;
  /** Repeats until it is acknowledged. */
  isPersistent: boolean;
  /** Monotonic time of its first delivery. Absent for an alert that a restart restored. */
  raisedTimeMs?: number;
}

export type AlertKey = Pick<SoundAlert, 'type' | 'isTest'>;

interface ActiveAlertsState {
  /** The alert cards, most urgent first, then newest first. Only the first is on screen. */
  banners: SoundAlert[];
  /** Unacknowledged alarms, oldest first. Only the first is on screen. */
  alarms: SoundAlert[];
  /** Monotonic time at which the persistent alert of each sound was last acknowledged. */
  acknowledgementTimesMs: Partial<Record<SoundId, number>>;
  /** Not stored: after a restart, every sound alerts again. */
  snoozeEndEpochsMs: Partial<Record<SoundId, number>>;
  isFlashing: boolean;
}

const initialState: ActiveAlertsState = {
  banners: [],
  alarms: [],
  acknowledgementTimesMs: {},
  snoozeEndEpochsMs: {},
  isFlashing: false,
};

function isSameAlert(first: AlertKey, second: AlertKey): boolean {
  return first.type === second.type && first.isTest === second.isTest;
}

function getPriority({ type, isPersistent }: SoundAlert): number {
  return (isEmergencyType(type) ? 2 : 0) + (isPersistent ? 1 : 0);
}

function addAlarm(state: ActiveAlertsState, alarm: SoundAlert): void {
  // A test must never cover a real alarm.
  state.alarms = state.alarms.filter(({ isTest }) => !isTest);
  const index = state.alarms.findIndex(({ type }) => type === alarm.type);
  if (index === -1) {
    state.alarms.push(alarm);
  } else if (!alarm.isTest) {
    state.alarms[index] = alarm;
  }
  // Until it was confirmed, the alarm's sound was announced as beeping.
  state.banners = state.banners.filter(
    banner =>
      !isSameAlert(banner, alarm) &&
      !isSameAlert(banner, { ...alarm, type: 'timer' }),
  );
}

function addBanner(state: ActiveAlertsState, banner: SoundAlert): void {
  const others = state.banners.filter(other => !isSameAlert(other, banner));
  state.banners = [banner, ...others].sort(
    (first, second) => getPriority(second) - getPriority(first),
  );
}

function removeAlarm(state: ActiveAlertsState, key: AlertKey): void {
  state.alarms = state.alarms.filter(alarm => !isSameAlert(alarm, key));
}

function removeBanner(state: ActiveAlertsState, key: AlertKey): void {
  state.banners = state.banners.filter(banner => !isSameAlert(banner, key));
}

const activeAlertsSlice = createSlice({
  name: 'activeAlerts',
  initialState,
  reducers: {
    alertRaised(state, { payload: alert }: PayloadAction<SoundAlert>) {
      if (alert.isPersistent && isAlarmType(alert.type)) {
        addAlarm(state, alert);
      } else {
        addBanner(state, alert);
      }
    },
    /** The alert expired, or was renamed. A real alarm ends only by its acknowledgement. */
    alertRemoved(state, { payload: key }: PayloadAction<AlertKey>) {
      removeBanner(state, key);
      if (key.isTest) {
        removeAlarm(state, key);
      }
    },
    alertAcknowledged(
      state,
      {
        payload: { alert, timeMs },
      }: PayloadAction<{ alert: SoundAlert; timeMs: number }>,
    ) {
      removeBanner(state, alert);
      // A press on an ordinary card can arrive after an alarm of its type has replaced it.
      if (alert.isPersistent) {
        removeAlarm(state, alert);
      }
      if (alert.isPersistent && !alert.isTest) {
        state.acknowledgementTimesMs[alert.type] = timeMs;
      }
    },
    snoozeStarted(
      state,
      {
        payload: { type, endEpochMs },
      }: PayloadAction<{ type: SoundId; endEpochMs: number }>,
    ) {
      if (!isAlarmType(type)) {
        state.snoozeEndEpochsMs[type] = endEpochMs;
        removeBanner(state, { type, isTest: false });
      }
    },
    snoozeEnded(state, { payload: type }: PayloadAction<SoundId>) {
      delete state.snoozeEndEpochsMs[type];
    },
    flashStarted(state) {
      state.isFlashing = true;
    },
    flashEnded(state) {
      state.isFlashing = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(monitoringStopped, () => initialState),
});

export const activeAlertsReducer = activeAlertsSlice.reducer;
export const {
  alertRaised,
  alertRemoved,
  alertAcknowledged,
  snoozeStarted,
  snoozeEnded,
  flashStarted,
  flashEnded,
} = activeAlertsSlice.actions;
