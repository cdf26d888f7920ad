import { z } from 'zod';
import {
  SOUND_TYPES,
  type SoundType,
} from '../../audio/sounds/sound-classifier';

const CUSTOM_PREFIX = 'custom:';

export const customSoundIdSchema = z.templateLiteral([
  CUSTOM_PREFIX,
  z.string().min(1),
]);

export const soundSchema = z.object({
  type: z.union([z.enum(SOUND_TYPES), customSoundIdSchema]),
  customName: z.string().nullish(),
  customIcon: z.string().nullish(),
});

export type CustomSoundId = z.infer<typeof customSoundIdSchema>;
export type SoundId = SoundType | CustomSoundId;

/**
 * A built-in or custom sound. A custom sound carries its name and icon, so a
 * log entry or caption tag stays readable after the sound is deleted.
 */
export type Sound = z.infer<typeof soundSchema>;

export function isCustomSoundId(type: SoundId): type is CustomSoundId {
  return type.startsWith(CUSTOM_PREFIX);
}

/** Copies only the `Sound` fields of a larger record. */
export function pickSound({ type, customName, customIcon }: Sound): Sound {
  return isCustomSoundId(type) ? { type, customName, customIcon } : { type };
}
