import { z } from 'zod';
import { soundTemplateSchema } from '../../../audio/custom-sounds/sound-template';
import type { StoredSettings } from '../../../storage/stored-settings';
import { customSoundIdSchema, type Sound } from '../sound';

export const MAX_CUSTOM_SOUND_COUNT = 10;
export const MAX_SOUND_NAME_LENGTH = 30;

const customSoundSchema = z.object({
  id: customSoundIdSchema,
  name: z.string().min(1),
  icon: z.string(),
  template: soundTemplateSchema,
  recordingCount: z.int().min(1).max(3),
});

export type CustomSound = z.infer<typeof customSoundSchema>;

export interface StoredCustomSounds {
  sounds: CustomSound[];
  /** Records that failed validation. They are written back unchanged. */
  invalidRecords: unknown[];
}

const recordsSchema = z.array(z.unknown()).catch([]);

function partitionRecords(records: unknown[]): StoredCustomSounds {
  const results = records.map(record => customSoundSchema.safeParse(record));
  return {
    sounds: results.flatMap(({ data }) => data ?? []),
    invalidRecords: records.filter((_, index) => !results[index].success),
  };
}

/** In the key-value store, so that matching does not depend on the database. */
export const STORED_CUSTOM_SOUNDS: StoredSettings<StoredCustomSounds> = {
  key: 'customSounds',
  schema: z
    .object({ sounds: recordsSchema, invalidRecords: recordsSchema })
    .transform(({ sounds, invalidRecords }) =>
      partitionRecords([...sounds, ...invalidRecords]),
    ),
};

export function convertToSound({ id, name, icon }: CustomSound): Sound {
  return { type: id, customName: name, customIcon: icon };
}
