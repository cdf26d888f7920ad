import {
  SOUND_TYPES,
  type SoundType,
} from '../../audio/sounds/sound-classifier';
import type { CustomSoundId, SoundId } from './sound';
import { getSoundDefinition } from './sound-catalog';

export interface SoundRule {
  enabled: boolean;
  vibrate: boolean;
  flash: boolean;
  /** Makes the alert time-sensitive and persistent. Alarm types persist regardless. */
  repeat: boolean;
  /** Lowest confidence, from 0 to 1, that fires an alert. */
  minConfidence: number;
}

/** A custom sound has an entry only after its rule was changed. Read it with `getRule`. */
export type SoundRules = Record<SoundType, SoundRule> &
  Record<CustomSoundId, SoundRule>;

const DEFAULT_MIN_CONFIDENCE = 0.7;

export function isAlarmType(type: SoundId): boolean {
  return getSoundDefinition(type).urgency === 'alarm';
}

export function isEmergencyType(type: SoundId): boolean {
  return getSoundDefinition(type).urgency !== 'ordinary';
}

function createDefaultRule(type: SoundId): SoundRule {
  return {
    enabled: getSoundDefinition(type).isEnabledByDefault,
    vibrate: true,
    flash: isEmergencyType(type),
    repeat: false,
    minConfidence: DEFAULT_MIN_CONFIDENCE,
  };
}

export const DEFAULT_SOUND_RULES = Object.fromEntries(
  SOUND_TYPES.map(type => [type, createDefaultRule(type)]),
) as SoundRules;

export const DEFAULT_CUSTOM_RULE = createDefaultRule('custom:default');

export function getRule(rules: SoundRules, type: SoundId): SoundRule {
  return rules[type] ?? DEFAULT_CUSTOM_RULE;
}

/** Whether the sound may light the screen, pass Focus and vibrate with alarm usage. */
export function isUrgentSound(type: SoundId, rule: SoundRule): boolean {
  return isEmergencyType(type) || rule.repeat;
}
