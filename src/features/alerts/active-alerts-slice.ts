import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Detection } from './detection-repository';
import { monitoringStopped } from './monitoring-slice';

const MAX_BANNER_COUNT = 3;

export interface SoundAlert extends Detection {
  /** Started by "Test this alert". */
  isTest: boolean;
}

interface ActiveAlertsState {
  /** Newest first, one per type. */
  banners: SoundAlert[];
  /** Unacknowledged alarms, one per type. The first one is on screen. */
  alarms: SoundAlert[];
  isFlashing: boolean;
}

const initialState: ActiveAlertsState = {
  banners: [],
  alarms: [],
  isFlashing: false,
};

const activeAlertsSlice = createSlice({
  name: 'activeAlerts',
  initialState,
  reducers: {
    bannerRaised(state, { payload }: PayloadAction<SoundAlert>) {
      const others = state.banners.filter(({ type }) => type !== payload.type);
      state.banners = [payload, ...others].slice(0, MAX_BANNER_COUNT);
    },
    bannerDismissed(state, { payload }: PayloadAction<string>) {
      state.banners = state.banners.filter(({ id }) => id !== payload);
    },
    alarmRaised(state, { payload }: PayloadAction<SoundAlert>) {
      // A test must never cover a real alarm.
      state.alarms = state.alarms.filter(({ isTest }) => !isTest);
      const index = state.alarms.findIndex(({ type }) => type === payload.type);
      if (index === -1) {
        state.alarms.push(payload);
      } else if (!payload.isTest) {
        state.alarms[index] = payload;
      }
    },
    alarmAcknowledged(state, { payload }: PayloadAction<SoundAlert>) {
      state.alarms = state.alarms.filter(
        ({ type, isTest }) =>
          type !== payload.type || isTest !== payload.isTest,
      );
    },
    flashStarted(state) {
      state.isFlashing = true;
    },
    flashEnded(state) {
      state.isFlashing = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(monitoringStopped, state => {
      state.banners = [];
      state.alarms = [];
    }),
});

export const activeAlertsReducer = activeAlertsSlice.reducer;
export const {
  bannerRaised,
  bannerDismissed,
  alarmRaised,
  alarmAcknowledged,
  flashStarted,
  flashEnded,
} = activeAlertsSlice.actions;
