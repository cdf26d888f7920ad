import type { Preferences } from '../../src/features/preferences/preferences';
import { STORED_PREFERENCES } from '../../src/features/preferences/preferences';
import { openDatabase } from '../../src/storage/database';
import { readSettings } from '../../src/storage/stored-settings';
import { writeVoiceProfile } from '../../src/features/speakers/voice-profile-repository';
import type { FakeServices } from './fake-services';
import { createVoiceEmbedding, USER_VOICE } from './fake-speaker-embedder';

/** Merges `changes` into the stored preferences. Call it before the launch. */
export async function seedPreferences(
  services: FakeServices,
  changes: Partial<Preferences>,
): Promise<void> {
  const stored = await readSettings(services, STORED_PREFERENCES);
  await services.keyValueStore.setItem(
    STORED_PREFERENCES.key,
    JSON.stringify({ ...stored, ...changes }),
  );
}

/** Stores a profile of `USER_VOICE`. Call it before the launch. */
export async function seedVoiceProfile(services: FakeServices): Promise<void> {
  await openDatabase(services.database);
  await writeVoiceProfile(services, {
    id: 'sample-profile',
    createdAt: new Date(services.clock.getEpochMs()).toISOString(),
    sampleCount: 3,
    quality: 0.9,
    embedding: createVoiceEmbedding(USER_VOICE),
  });
}
