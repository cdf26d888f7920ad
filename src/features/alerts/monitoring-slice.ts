import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isCaptureLost } from '../../audio/microphone/capture-status';
import type { MicrophoneStatus } from '../../audio/microphone/microphone';
import { alertSettingsLoaded } from './alert-settings-slice';
import type { PhoneStatus } from './delivery-problems';

type CaptureProblem = 'interrupted' | 'silenced' | 'failed' | 'denied';

/** Why alerts are on, but sounds can go undetected. */
export type MonitoringProblem = CaptureProblem | 'modelFailed';

interface MonitoringState {
  /** Monitoring waits for the stored rules and permissions. */
  areSettingsLoaded: boolean;
  isAudioArriving: boolean;
  /** Remains during a restart, until audio arrives. */
  captureProblem: CaptureProblem | null;
  hasModelFailed: boolean;
  /** Reset when the current problem changes. */
  acknowledgedProblem: MonitoringProblem | null;
  /** While the user records a custom sound, only emergency types alert. */
  isEnrolling: boolean;
  /** The user is being asked whether to turn all alerts off. */
  isConfirmingTurnOff: boolean;
  /** Null until it has been read. */
  phoneStatus: PhoneStatus | null;
}

const STOPPED_STATE = {
  isAudioArriving: false,
  captureProblem: null,
  hasModelFailed: false,
  acknowledgedProblem: null,
  isConfirmingTurnOff: false,
};

const initialState: MonitoringState = {
  ...STOPPED_STATE,
  areSettingsLoaded: false,
  isEnrolling: false,
  phoneStatus: null,
};

export function getProblem(state: MonitoringState): MonitoringProblem | null {
  return state.captureProblem ?? (state.hasModelFailed ? 'modelFailed' : null);
}

function clearStaleAcknowledgement(state: MonitoringState): void {
  if (state.acknowledgedProblem !== getProblem(state)) {
    state.acknowledgedProblem = null;
  }
}

const monitoringSlice = createSlice({
  name: 'monitoring',
  initialState,
  reducers: {
    monitoringStarted: state => ({ ...state, ...STOPPED_STATE }),
    monitoringStopped: state => ({ ...state, ...STOPPED_STATE }),
    microphoneDenied: (state): MonitoringState => ({
      ...state,
      ...STOPPED_STATE,
      captureProblem: 'denied',
    }),
    captureStatusChanged(state, { payload }: PayloadAction<MicrophoneStatus>) {
      state.isAudioArriving = payload === 'running';
      if (state.isAudioArriving) {
        state.captureProblem = null;
      } else if (isCaptureLost(payload)) {
        state.captureProblem = payload as CaptureProblem;
      }
      clearStaleAcknowledgement(state);
    },
    modelStatusChanged(state, { payload }: PayloadAction<'ready' | 'failed'>) {
      state.hasModelFailed = payload === 'failed';
      clearStaleAcknowledgement(state);
    },
    warningAcknowledged(state) {
      state.acknowledgedProblem = getProblem(state);
    },
    enrollmentChanged(state, { payload }: PayloadAction<boolean>) {
      state.isEnrolling = payload;
    },
    turnOffRequested(state) {
      state.isConfirmingTurnOff = true;
    },
    turnOffQuestionClosed(state) {
      state.isConfirmingTurnOff = false;
    },
    phoneStatusRead(state, { payload }: PayloadAction<PhoneStatus>) {
      state.phoneStatus = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(alertSettingsLoaded, state => {
      state.areSettingsLoaded = true;
    }),
});

export const monitoringReducer = monitoringSlice.reducer;
export const {
  monitoringStarted,
  monitoringStopped,
  microphoneDenied,
  captureStatusChanged,
  modelStatusChanged,
  warningAcknowledged,
  enrollmentChanged,
  turnOffRequested,
  turnOffQuestionClosed,
  phoneStatusRead,
} = monitoringSlice.actions;
