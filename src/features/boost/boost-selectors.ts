import { createSelector } from '@reduxjs/toolkit';
import type { BoostTarget } from '../../audio/boost/boost-engine';
import { MAX_GAIN_DB } from '../../audio/boost/boost-parameters';
import type { RootState } from '../../store/types';
import {
  findDevice,
  getDeviceParameters,
  type BoostDevice,
} from './boost-settings';
import { classifyDevice, type DeviceClass } from './device-class';
import { getPlayingParameters } from './tuning';

const selectSettings = (state: RootState) => state.boost.settings;

export function selectBoostTarget({ boost }: RootState): BoostTarget {
  const { deviceId } = boost.route;
  const device = findDevice(boost.settings.confirmedDevices, deviceId);
  return { deviceId, isConfirmed: device !== undefined };
}

export function selectDeviceClass({ boost }: RootState): DeviceClass {
  return classifyDevice(boost.settings, boost.route);
}

/** What the engine plays, and the controls show. */
export const selectBoostParameters = createSelector(
  [
    selectSettings,
    (state: RootState) => state.boost.route,
    (state: RootState) => state.boost.tuning,
  ],
  (settings, route, tuning) =>
    tuning === null
      ? getDeviceParameters(settings, route)
      : getPlayingParameters(tuning),
);

export function selectIsDeviceTuned({ boost }: RootState): boolean {
  const { settings, route } = boost;
  return findDevice(settings.deviceSettings, route.deviceId)?.isTuned ?? false;
}

export interface KnownDevice extends BoostDevice {
  isLoudspeaker: boolean;
}

/** Each device with a stored answer or stored parameters, once. */
export const selectKnownDevices = createSelector(
  [selectSettings],
  ({ confirmedDevices, deviceSettings, loudspeakers }): KnownDevice[] => {
    const devices = [...confirmedDevices, ...deviceSettings, ...loudspeakers];
    return devices
      .filter(device => findDevice(devices, device.deviceId) === device)
      .map(({ deviceId, name }) => ({
        deviceId,
        name,
        isLoudspeaker: findDevice(loudspeakers, deviceId) !== undefined,
      }));
  },
);

/** `muted`: the phone's volume is zero. `raise`: only the phone's volume can make Boost louder. */
export function selectVolumeHint(state: RootState): 'muted' | 'raise' | null {
  const { volume } = state.boost;
  if (volume === 0) {
    return 'muted';
  }
  const isFullGain = selectBoostParameters(state).gainDb === MAX_GAIN_DB;
  return isFullGain && volume !== 1 ? 'raise' : null;
}

export function selectHasHowlNotice({ boost }: RootState): boolean {
  return boost.howlReductionDb > 0 && !boost.isHowlNoticeDismissed;
}

/** Whether `BoostBanner` shows anything. */
export function selectHasBoostNotice(state: RootState): boolean {
  return (
    state.boost.stopReason !== null ||
    selectHasHowlNotice(state) ||
    selectVolumeHint(state) === 'muted'
  );
}
