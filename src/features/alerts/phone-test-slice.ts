import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { alertAcknowledged } from './active-alerts-slice';
import { monitoringStopped } from './monitoring-slice';

export type PhoneTestAnswer = 'passed' | 'notFelt' | 'notSeen';

export type PhoneTestStep =
  | 'closed'
  | 'intro'
  | 'waiting'
  | 'sounding'
  | 'question'
  | 'notLocked'
  | PhoneTestAnswer;

interface PhoneTestState {
  step: PhoneTestStep;
  /** Whether the app was in the background when the test alarm started. */
  wasInBackground: boolean;
}

const initialState: PhoneTestState = { step: 'closed', wasInBackground: false };

function endAlarm(state: PhoneTestState): void {
  if (state.step === 'sounding') {
    state.step = state.wasInBackground ? 'question' : 'notLocked';
  }
}

const phoneTestSlice = createSlice({
  name: 'phoneTest',
  initialState,
  reducers: {
    phoneTestOpened(state) {
      state.step = 'intro';
    },
    phoneTestClosed: () => initialState,
    countdownStarted(state) {
      if (state.step !== 'closed') {
        state.step = 'waiting';
      }
    },
    testAlarmStarted(
      state,
      { payload }: PayloadAction<{ isForeground: boolean }>,
    ) {
      if (state.step === 'waiting') {
        state.step = 'sounding';
        state.wasInBackground = !payload.isForeground;
      }
    },
    testAlarmTimedOut: endAlarm,
    phoneTestAnswered(state, { payload }: PayloadAction<PhoneTestAnswer>) {
      if (state.step === 'question') {
        state.step = payload;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(alertAcknowledged, (state, { payload }) => {
        if (payload.alert.isTest) {
          endAlarm(state);
        }
      })
      .addCase(monitoringStopped, () => initialState),
});

export const phoneTestReducer = phoneTestSlice.reducer;
export const {
  phoneTestOpened,
  phoneTestClosed,
  countdownStarted,
  testAlarmStarted,
  testAlarmTimedOut,
  phoneTestAnswered,
} = phoneTestSlice.actions;
