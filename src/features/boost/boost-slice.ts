import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BoostStopReason } from '../../audio/boost/boost-engine';
import type { AudioRoute } from '../../audio/boost/boost-output';
import { clampBalance, clampGain } from '../../audio/boost/boost-parameters';
import {
  findDevice,
  getDeviceParameters,
  omitDevice,
  STORED_BOOST_SETTINGS,
  type BoostControls,
  type BoostSettings,
} from './boost-settings';
import { classifyDevice, isWearable } from './device-class';
import {
  answerComparison,
  createTuning,
  finishStep,
  getTunedParameters,
  revertStep,
  type Tuning,
  type TuningOption,
} from './tuning';

/** `starting` includes the permission prompt. */
export type BoostStatus = 'off' | 'starting' | 'on';

export type StopReason = BoostStopReason | 'permissionRevoked';

interface BoostState {
  status: BoostStatus;
  route: AudioRoute;
  /** Why Boost is off although the user turned it on, until they dismiss it or start again. */
  stopReason: StopReason | null;
  /** Whether `stopReason` prevented a start, rather than ending a run. */
  isStartFailure: boolean;
  /** Whether the user is being asked if `route` is headphones. */
  isConfirmingDevice: boolean;
  howlReductionDb: number;
  isHowlNoticeDismissed: boolean;
  /** The system's media volume from 0 to 1, which is known only while Boost is on. */
  volume: number | null;
  tuning: Tuning | null;
  settings: BoostSettings;
}

const initialState: BoostState = {
  status: 'off',
  route: { deviceId: '', name: '', kind: 'other' },
  stopReason: null,
  isStartFailure: false,
  isConfirmingDevice: false,
  howlReductionDb: 0,
  isHowlNoticeDismissed: false,
  volume: null,
  tuning: null,
  settings: STORED_BOOST_SETTINGS.schema.parse({}),
};

function ensureDeviceSettings(settings: BoostSettings, route: AudioRoute) {
  const { deviceId, name } = route;
  if (!findDevice(settings.deviceSettings, deviceId)) {
    const parameters = getDeviceParameters(settings, route);
    settings.deviceSettings.push({
      deviceId,
      name,
      parameters,
      isTuned: false,
    });
  }
  return findDevice(settings.deviceSettings, deviceId)!;
}

/** The controls edit the tuning draft, else the connected device, else the starting point. */
function getEditedControls(state: BoostState): BoostControls {
  const { tuning, settings, route } = state;
  if (tuning !== null) {
    return tuning.draft;
  }
  return isWearable(classifyDevice(settings, route))
    ? ensureDeviceSettings(settings, route).parameters
    : settings;
}

function startTuning(state: BoostState): void {
  const route = { ...state.route };
  const original = { ...getDeviceParameters(state.settings, route) };
  state.tuning = createTuning(route, original);
}

/** Adds the device of the open question to `listName`. */
function answerConfirmation(
  state: BoostState,
  listName: 'confirmedDevices' | 'loudspeakers',
): void {
  if (state.isConfirmingDevice) {
    const { deviceId, name } = state.route;
    const { settings } = state;
    settings[listName].push({ deviceId, name });
    if (listName === 'loudspeakers') {
      settings.deviceSettings = omitDevice(settings.deviceSettings, deviceId);
    }
    state.isConfirmingDevice = false;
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
      getEditedControls(state).gainDb = clampGain(payload);
    },
    balanceChanged(state, { payload }: PayloadAction<number>) {
      getEditedControls(state).balance = clampBalance(payload);
    },
    noiseReductionChanged(state, { payload }: PayloadAction<boolean>) {
      getEditedControls(state).noiseReduction = payload;
    },

    boostRequested(state) {
      state.status = 'starting';
      state.stopReason = null;
    },
    boostStarted(state) {
      if (state.status === 'starting') {
        state.status = 'on';
      }
    },
    /** Only `stopBoost` dispatches it. The reason is null when the user stops Boost. */
    boostStopped(state, { payload }: PayloadAction<StopReason | null>) {
      if (state.status !== 'off') {
        state.isStartFailure = state.status === 'starting';
        state.status = 'off';
        state.stopReason = payload;
        state.howlReductionDb = 0;
        state.volume = null;
      }
    },
    /** The capture fails before the app can learn that the permission is gone. */
    permissionRevocationFound(state) {
      if (state.stopReason === 'microphoneFailed') {
        state.stopReason = 'permissionRevoked';
      }
    },
    stopReasonDismissed(state) {
      state.stopReason = null;
    },
    howlReductionChanged(state, { payload }: PayloadAction<number>) {
      state.howlReductionDb = payload;
      state.isHowlNoticeDismissed = false;
    },
    howlNoticeDismissed(state) {
      state.isHowlNoticeDismissed = true;
    },
    volumeChanged(state, { payload }: PayloadAction<number>) {
      state.volume = payload;
    },

    routeChanged(state, { payload: route }: PayloadAction<AudioRoute>) {
      if (route.deviceId !== state.route.deviceId) {
        // A question applies only to the device that the user saw.
        state.isConfirmingDevice = false;
      }
      state.route = route;
      // Tuning survives a reconnection, but its answers do not apply to other headphones.
      if (
        state.tuning !== null &&
        state.tuning.route.deviceId !== route.deviceId &&
        isWearable(classifyDevice(state.settings, route))
      ) {
        startTuning(state);
      }
    },
    confirmationRequested(state) {
      state.isConfirmingDevice = true;
    },
    confirmationDismissed(state) {
      state.isConfirmingDevice = false;
    },
    confirmationDeclined: state => answerConfirmation(state, 'loudspeakers'),
    deviceConfirmed: state => answerConfirmation(state, 'confirmedDevices'),
    deviceForgotten({ settings }, { payload: id }: PayloadAction<string>) {
      settings.confirmedDevices = omitDevice(settings.confirmedDevices, id);
      settings.loudspeakers = omitDevice(settings.loudspeakers, id);
      settings.deviceSettings = omitDevice(settings.deviceSettings, id);
    },

    tuningStarted: startTuning,
    tuningOptionPlayed({ tuning }, { payload }: PayloadAction<TuningOption>) {
      if (tuning !== null) {
        tuning.playingOption = payload;
      }
    },
    comparisonAnswered(state, { payload }: PayloadAction<TuningOption>) {
      state.tuning &&= answerComparison(state.tuning, payload);
    },
    tuningStepFinished(state) {
      state.tuning &&= finishStep(state.tuning);
    },
    tuningStepReverted(state) {
      state.tuning &&= revertStep(state.tuning);
    },
    tuningKept(state) {
      if (state.tuning?.step === 'result') {
        const device = ensureDeviceSettings(state.settings, state.tuning.route);
        device.parameters = getTunedParameters(state.tuning);
        device.isTuned = true;
        state.tuning = null;
      }
    },
    tuningDiscarded(state) {
      state.tuning = null;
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
  permissionRevocationFound,
  stopReasonDismissed,
  howlReductionChanged,
  howlNoticeDismissed,
  volumeChanged,
  routeChanged,
  confirmationRequested,
  confirmationDismissed,
  confirmationDeclined,
  deviceConfirmed,
  deviceForgotten,
  tuningStarted,
  tuningOptionPlayed,
  comparisonAnswered,
  tuningStepFinished,
  tuningStepReverted,
  tuningKept,
  tuningDiscarded,
} = boostSlice.actions;
