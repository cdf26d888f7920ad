import type { AudioRoute } from '../../audio/boost/boost-output';
import { classifyRoute, type RouteClass } from '../../audio/boost/route-rules';
import { findDevice, type BoostSettings } from './boost-settings';

/** `loudspeaker`: the user has answered that the device is not worn. */
export type DeviceClass = RouteClass | 'loudspeaker';

export function classifyDevice(
  { confirmedDevices, loudspeakers }: BoostSettings,
  { deviceId, kind }: AudioRoute,
): DeviceClass {
  return findDevice(loudspeakers, deviceId)
    ? 'loudspeaker'
    : classifyRoute(kind, findDevice(confirmedDevices, deviceId) !== undefined);
}

/** Whether Boost can play on a device of this class, if need be after a question. */
export function isWearable(deviceClass: DeviceClass): boolean {
  return deviceClass === 'headphones' || deviceClass === 'unconfirmed';
}
