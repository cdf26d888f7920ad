import { z } from 'zod';
import type { AudioRoute, RouteKind } from '../../audio/boost/boost-output';
import {
  BOOST_PROFILES,
  DEFAULT_BOOST_PARAMETERS as DEFAULTS,
  MAX_GAIN_DB,
  type BoostParameters,
} from '../../audio/boost/boost-parameters';
import type { StoredSettings } from '../../storage/stored-settings';

/** iOS reports hearing aids as `bluetoothLe`. */
const HEARING_AID_KINDS: RouteKind[] = ['hearingAid', 'bluetoothLe'];

const deviceSchema = z.object({ deviceId: z.string(), name: z.string() });

const controlsSchema = z.object({
  gainDb: z.int().min(0).max(MAX_GAIN_DB).catch(DEFAULTS.gainDb),
  balance: z.number().min(-1).max(1).catch(DEFAULTS.balance),
  noiseReduction: z.boolean().catch(DEFAULTS.noiseReduction),
});

const deviceSettingsSchema = deviceSchema.extend({
  parameters: controlsSchema.extend({
    leftProfile: z.enum(BOOST_PROFILES).catch(DEFAULTS.leftProfile),
    rightProfile: z.enum(BOOST_PROFILES).catch(DEFAULTS.rightProfile),
  }),
  isTuned: z.boolean().catch(false),
});

/**
 * The top-level controls are the starting point of every device that has no
 * entry in `deviceSettings`. The running state is not stored: Boost is off at
 * every launch.
 */
const boostSettingsSchema = controlsSchema.extend({
  /** The devices that the user has confirmed to be headphones. */
  confirmedDevices: z.array(deviceSchema).catch([]),
  /** The devices that the user has declared to be loudspeakers. */
  loudspeakers: z.array(deviceSchema).catch([]),
  deviceSettings: z.array(deviceSettingsSchema).catch([]),
});

export type BoostDevice = z.infer<typeof deviceSchema>;
export type BoostControls = z.infer<typeof controlsSchema>;
export type BoostSettings = z.infer<typeof boostSettingsSchema>;

export const STORED_BOOST_SETTINGS: StoredSettings<BoostSettings> = {
  key: 'boost',
  schema: boostSettingsSchema,
};

export function findDevice<Device extends BoostDevice>(
  devices: Device[],
  deviceId: string,
): Device | undefined {
  return devices.find(device => device.deviceId === deviceId);
}

export function omitDevice<Device extends BoostDevice>(
  devices: Device[],
  deviceId: string,
): Device[] {
  return devices.filter(device => device.deviceId !== deviceId);
}

/** The stored parameters of `route`, or else the starting point. */
export function getDeviceParameters(
  { gainDb, balance, noiseReduction, deviceSettings }: BoostSettings,
  route: AudioRoute,
): BoostParameters {
  // Hearing aids apply their own fitting.
  const profile = HEARING_AID_KINDS.includes(route.kind)
    ? 'flat'
    : DEFAULTS.leftProfile;
  return (
    findDevice(deviceSettings, route.deviceId)?.parameters ?? {
      gainDb,
      balance,
      noiseReduction,
      leftProfile: profile,
      rightProfile: profile,
    }
  );
}
