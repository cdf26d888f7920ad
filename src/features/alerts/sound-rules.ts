import {
  SOUND_TYPES,
  type SoundType,
} from '../../audio/sounds/sound-classifier';

export interface SoundRule {
  enabled: boolean;
  vibrate: boolean;
  flash: boolean;
  /** Lowest confidence, from 0 to 1, that fires an alert. */
  minConfidence: number;
}

export type SoundRules = Record<SoundType, SoundRule>;

const DEFAULT_MIN_CONFIDENCE = 0.7;

const ALARM_TYPES: readonly SoundType[] = [
  'fire_alarm',
  'smoke_detector',
  'carbon_monoxide',
];

const TYPES_DISABLED_BY_DEFAULT: readonly SoundType[] = [
  'water_running',
  'car_horn',
];

/** Alarms persist until acknowledged. A siren does not, because it is common in a city. */
export function isAlarmType(type: SoundType): boolean {
  return ALARM_TYPES.includes(type);
}

/** Emergency types use the time-sensitive notification level. */
export function isEmergencyType(type: SoundType): boolean {
  return isAlarmType(type) || type === 'siren';
}

function createDefaultRule(type: SoundType): SoundRule {
  return {
    enabled: !TYPES_DISABLED_BY_DEFAULT.includes(type),
    vibrate: true,
    flash: isEmergencyType(type),
    minConfidence: DEFAULT_MIN_CONFIDENCE,
  };
}

export const DEFAULT_SOUND_RULES = Object.fromEntries(
  SOUND_TYPES.map(type => [type, createDefaultRule(type)]),
) as SoundRules;
