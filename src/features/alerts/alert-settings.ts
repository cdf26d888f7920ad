import { z } from 'zod';
import {
  SOUND_TYPES,
  type SoundType,
} from '../../audio/sounds/sound-classifier';
import type { StoredSettings } from '../../storage/stored-settings';
import {
  DEFAULT_CUSTOM_RULE,
  DEFAULT_SOUND_RULES,
  type SoundRule,
  type SoundRules,
} from './sound-rules';

/** The limit of `Date`, beyond which formatting throws. */
const MAX_EPOCH_MS = 8.64e15;

export const SENSITIVITIES = ['low', 'normal', 'high'] as const;

export type Sensitivity = (typeof SENSITIVITIES)[number];

export const MIN_CONFIDENCES: Record<Sensitivity, number> = {
  low: 0.85,
  normal: 0.7,
  high: 0.5,
};

export function getSensitivity({ minConfidence }: SoundRule): Sensitivity {
  if (minConfidence === MIN_CONFIDENCES.normal) {
    return 'normal';
  }
  return minConfidence > MIN_CONFIDENCES.normal ? 'low' : 'high';
}

export interface AlertSettings {
  rules: SoundRules;
  hasSeenSafetyNotice: boolean;
  /** When "Test my phone" passed. Null if it never did, or failed since. */
  phoneTestEpochMs: number | null;
}

function createRuleSchema(defaultRule: SoundRule): z.ZodType<SoundRule> {
  return z
    .object({
      enabled: z.boolean().catch(defaultRule.enabled),
      vibrate: z.boolean().catch(defaultRule.vibrate),
      flash: z.boolean().catch(defaultRule.flash),
      repeat: z.boolean().catch(defaultRule.repeat),
      minConfidence: z.number().min(0).max(1).catch(defaultRule.minConfidence),
    })
    .catch(defaultRule);
}

const ruleSchemas = Object.fromEntries(
  SOUND_TYPES.map(type => [type, createRuleSchema(DEFAULT_SOUND_RULES[type])]),
) as Record<SoundType, z.ZodType<SoundRule>>;

export const STORED_ALERT_SETTINGS: StoredSettings<AlertSettings> = {
  key: 'alerts',
  schema: z.object({
    rules: z
      .object(ruleSchemas)
      .catchall(createRuleSchema(DEFAULT_CUSTOM_RULE))
      .catch(DEFAULT_SOUND_RULES),
    hasSeenSafetyNotice: z.boolean().catch(false),
    phoneTestEpochMs: z.int().min(0).max(MAX_EPOCH_MS).nullable().catch(null),
  }),
};
