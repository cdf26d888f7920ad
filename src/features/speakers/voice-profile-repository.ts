import { z } from 'zod';
import {
  EMBEDDING_LENGTH,
  LEGACY_EMBEDDING_LENGTH,
} from '../../audio/embedding/speaker-embedder';
import type { SecretStore } from '../../services/secret-store';
import type { SqlDatabase } from '../../services/sql-database';
import { eraseRows, parseValidRows } from '../../storage/database';

const metadataSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  sampleCount: z.int(),
  quality: z.number().min(0).max(1),
});

const embeddingSchema = z
  .array(z.number())
  .refine(
    ({ length }) =>
      length === EMBEDDING_LENGTH || length === LEGACY_EMBEDDING_LENGTH,
  );

export interface VoiceProfile extends z.infer<typeof metadataSchema> {
  /** For `SpeakerEmbedder.projectEmbedding`. */
  embedding: number[];
}

interface VoiceProfileStorage {
  database: SqlDatabase;
  secretStore: SecretStore;
}

/** Rejects if the keychain is unreadable or holds an invalid embedding. */
export async function readVoiceProfile({
  database,
  secretStore,
}: VoiceProfileStorage): Promise<VoiceProfile | null> {
  const rows = await database.execute(
    `SELECT id, created_at AS createdAt, sample_count AS sampleCount, quality
      FROM voice_profiles`,
  );
  if (rows.length === 0) {
    // The iOS keychain keeps the item of an earlier installation.
    await secretStore.deleteSecret();
    return null;
  }
  const [metadata] = parseValidRows(metadataSchema, rows);
  const secret = await secretStore.readSecret();
  if (metadata === undefined || secret === null) {
    return null;
  }
  return { ...metadata, embedding: embeddingSchema.parse(JSON.parse(secret)) };
}

/** The embedding is written last, so that a failure of either write leaves the previous one in use. */
export async function writeVoiceProfile(
  { database, secretStore }: VoiceProfileStorage,
  { id, createdAt, sampleCount, quality, embedding }: VoiceProfile,
): Promise<void> {
  await database.executeBatch([
    { sql: 'DELETE FROM voice_profiles' },
    {
      sql: `INSERT INTO voice_profiles (id, created_at, sample_count, quality)
        VALUES (?, ?, ?, ?)`,
      parameters: [id, createdAt, sampleCount, quality],
    },
  ]);
  await secretStore.writeSecret(JSON.stringify(embedding));
}

export async function eraseVoiceProfile({
  database,
  secretStore,
}: VoiceProfileStorage): Promise<void> {
  await secretStore.deleteSecret();
  await eraseRows(database, [{ sql: 'DELETE FROM voice_profiles' }]);
}
