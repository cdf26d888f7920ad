import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isCaptureLost } from '../../audio/microphone/capture-status';
import type { MicrophoneStatus } from '../../audio/microphone/microphone';
import type { ChannelId } from '../../services/alert-services';
import { alertSettingsLoaded } from './alert-settings-slice';

type CaptureProblem = 'interrupted' | 'silenced' | 'failed' | 'denied';

/** Why alerts are on, but sounds can go undetected. */
export type MonitoringProblem = CaptureProblem | 'modelFailed';

/** A system setting that can hide a notification. */
export type DeliveryProblem =
  | { kind: 'channelBlocked'; channelId: ChannelId }
  | { kind: 'bypassOff'; channelId: ChannelId }
  | { kind: 'policyAccessOff' }
  | { kind: 'doNotDisturbOn' };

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
  deliveryProblems: DeliveryProblem[];
}

const STOPPED_STATE = {
  isAudioArriving: false,
  captureProblem: null,
  hasModelFailed: false,
  acknowledgedProblem: null,
};

const initialState: MonitoringState = {
  ...STOPPED_STATE,
  areSettingsLoaded: false,
  isEnrolling: false,
  deliveryProblems: [],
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
    deliveryChecked(state, { payload }: PayloadAction<DeliveryProblem[]>) {
      state.deliveryProblems = payload;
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
  deliveryChecked,
} = monitoringSlice.actions;
