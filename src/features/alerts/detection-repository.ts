import { z } from 'zod';
import type { SqlDatabase } from '../../services/sql-database';
import { eraseRows, parseValidRows } from '../../storage/database';
import { soundSchema } from './sound';

export const MAX_DETECTION_COUNT = 200;

const detectionSchema = soundSchema.extend({
  id: z.string(),
  confidence: z.number().min(0).max(1),
  detectedAt: z.iso.datetime(),
});

export type Detection = z.infer<typeof detectionSchema>;

/** Newest first, by insertion order, which holds when the phone's clock is set back. */
export async function readDetections(
  database: SqlDatabase,
): Promise<Detection[]> {
  const rows = await database.execute(
    `SELECT id, type, confidence, detected_at AS detectedAt
      FROM detections ORDER BY rowid DESC`,
  );
  return parseValidRows(detectionSchema, rows);
}

/** Also removes the rows beyond the newest `MAX_DETECTION_COUNT`. */
export function insertDetection(
  database: SqlDatabase,
  { id, type, confidence, detectedAt }: Detection,
): Promise<void> {
  return database.executeBatch([
    {
      sql: `INSERT OR IGNORE INTO detections (id, type, confidence, detected_at)
        VALUES (?, ?, ?, ?)`,
      parameters: [id, type, confidence, detectedAt],
    },
    {
      sql: `DELETE FROM detections WHERE rowid NOT IN
        (SELECT rowid FROM detections ORDER BY rowid DESC LIMIT ${MAX_DETECTION_COUNT})`,
    },
  ]);
}

export function eraseDetection(
  database: SqlDatabase,
  id: string,
): Promise<void> {
  return eraseRows(database, [
    { sql: 'DELETE FROM detections WHERE id = ?', parameters: [id] },
  ]);
}

export function eraseAllDetections(database: SqlDatabase): Promise<void> {
  return eraseRows(database, [{ sql: 'DELETE FROM detections' }]);
}
