import { z } from 'zod';
import type { SqlDatabase } from '../../services/sql-database';
import { eraseRows, parseValidRows } from '../../storage/database';
import { soundSchema } from './sound';

export const MAX_DETECTION_COUNT = 200;

export const detectionSchema = soundSchema.extend({
  id: z.string(),
  /** The highest of the episode. */
  confidence: z.number().min(0).max(1),
  detectedAt: z.iso.datetime(),
  lastDetectedAt: z.iso.datetime(),
  count: z.int().min(1),
});

/** One log entry: an episode of one or more detections of the same sound. */
export type Detection = z.infer<typeof detectionSchema>;

/** Newest first, by the order of writing, which holds when the phone's clock is set back. */
export async function readDetections(
  database: SqlDatabase,
): Promise<Detection[]> {
  const rows = await database.execute(
    `SELECT id, type, custom_name AS customName, custom_icon AS customIcon,
        confidence, detected_at AS detectedAt,
        COALESCE(last_detected_at, detected_at) AS lastDetectedAt,
        detection_count AS count
      FROM detections ORDER BY rowid DESC`,
  );
  return parseValidRows(detectionSchema, rows);
}

/** Makes `detection` the newest row, and removes the rows beyond `MAX_DETECTION_COUNT`. */
export function writeDetection(
  database: SqlDatabase,
  detection: Detection,
): Promise<void> {
  return database.executeBatch([
    {
      sql: `INSERT OR REPLACE INTO detections (id, type, custom_name, custom_icon,
          confidence, detected_at, last_detected_at, detection_count)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      parameters: [
        detection.id,
        detection.type,
        detection.customName ?? null,
        detection.customIcon ?? null,
        detection.confidence,
        detection.detectedAt,
        detection.lastDetectedAt,
        detection.count,
      ],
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
