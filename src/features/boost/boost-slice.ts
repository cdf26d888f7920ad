import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BoostStopReason } from '../../audio/boost/boost-engine';
import type { AudioRoute } from '../../audio/boost/boost-output';
import { clampBalance, clampGain } from '../../audio/boost/boost-parameters';
import { STORED_BOOST_SETTINGS, type BoostSettings } from './boost-settings';

/** `starting` includes the permission prompt. */
export type BoostStatus = 'off' | 'starting' | 'on';

interface BoostState {
  status: BoostStatus;
  route: AudioRoute;
  /** Why boost is off although the user turned it on, until they dismiss it or start again. */
  stopReason: BoostStopReason | null;
  /** Whether the user is being asked if `route` is headphones. */
  isConfirmingDevice: boolean;
  settings: BoostSettings;
}

const initialState: BoostState = {
  status: 'off',
  route: { deviceId: '', name: '', kind: 'other' },
  stopReason: null,
  isConfirmingDevice: false,
  settings: STORED_BOOST_SETTINGS.schema.parse({}),
};

function markStopped(state: BoostState, reason: BoostStopReason | null): void {
  if (state.status !== 'off') {
    state.status = 'off';
    state.stopReason = reason;
  }
}

const boostSlice = createSlice({
  name: 'boost',
  initialState,
  reducers: {
    boostSettingsLoaded(state, { payload }: PayloadAction<BoostSettings>) {
      state.settings = payload;
    },
    gainChanged(state, { payload }: PayloadAction<number>) {
      state.settings.gainDb = clampGain(payload);
    },
    balanceChanged(state, { payload }: PayloadAction<number>) {
      state.settings.balance = clampBalance(payload);
    },
    noiseReductionChanged(state, { payload }: PayloadAction<boolean>) {
      state.settings.noiseReduction = payload;
    },

    boostRequested(state) {
      state.status = 'starting';
      state.stopReason = null;
    },
    boostStarted(state) {
      state.status = 'on';
    },
    /** The reason is null when the user stops it. */
    boostStopped(state, { payload }: PayloadAction<BoostStopReason | null>) {
      markStopped(state, payload);
    },
    stopReasonDismissed(state) {
      state.stopReason = null;
    },

    routeChanged(state, { payload }: PayloadAction<AudioRoute>) {
      if (payload.deviceId !== state.route.deviceId) {
        // A start or a question applies only to the device that the user saw.
        markStopped(state, 'disconnected');
        state.isConfirmingDevice = false;
      }
      state.route = payload;
    },
    confirmationRequested(state) {
      state.isConfirmingDevice = true;
    },
    confirmationDeclined(state) {
      state.isConfirmingDevice = false;
    },
    deviceConfirmed(state) {
      const { deviceId, name } = state.route;
      state.settings.confirmedDevices.push({ deviceId, name });
      state.isConfirmingDevice = false;
    },
    deviceForgotten(state, { payload: deviceId }: PayloadAction<string>) {
      state.settings.confirmedDevices = state.settings.confirmedDevices.filter(
        device => device.deviceId !== deviceId,
      );
      if (deviceId === state.route.deviceId) {
        markStopped(state, null);
      }
    },
  },
});

export const boostReducer = boostSlice.reducer;
export const {
  boostSettingsLoaded,
  gainChanged,
  balanceChanged,
  noiseReductionChanged,
  boostRequested,
  boostStarted,
  boostStopped,
  stopReasonDismissed,
  routeChanged,
  confirmationRequested,
  confirmationDeclined,
  deviceConfirmed,
  deviceForgotten,
} = boostSlice.actions;
