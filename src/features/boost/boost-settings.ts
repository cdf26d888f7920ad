import { z } from 'zod';
import {
  DEFAULT_BOOST_PARAMETERS as DEFAULTS,
  MAX_GAIN_DB,
} from '../../audio/boost/boost-parameters';
import type { StoredSettings } from '../../storage/stored-settings';

const confirmedDeviceSchema = z.object({
  deviceId: z.string(),
  name: z.string(),
});

/** It has no field for the running state: boost is off at every launch. */
const boostSettingsSchema = z.object({
  gainDb: z.int().min(0).max(MAX_GAIN_DB).catch(DEFAULTS.gainDb),
  balance: z.number().min(-1).max(1).catch(DEFAULTS.balance),
  noiseReduction: z.boolean().catch(DEFAULTS.noiseReduction),
  /** The devices that the user has confirmed to be headphones. */
  confirmedDevices: z.array(confirmedDeviceSchema).catch([]),
});

export type ConfirmedDevice = z.infer<typeof confirmedDeviceSchema>;
export type BoostSettings = z.infer<typeof boostSettingsSchema>;

export const STORED_BOOST_SETTINGS: StoredSettings<BoostSettings> = {
  key: 'boost',
  schema: boostSettingsSchema,
};
