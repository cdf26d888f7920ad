import type { SqlDatabase, SqlStatement } from '../services/sql-database';

export const PAGE_SIZE = 4096;

/**
 * When SQLite rebalances a table, it can leave a copy of a row in a live page,
 * which `secure_delete` misses and only VACUUM removes. The columns after one
 * page of padding are in overflow pages, which are never rebalanced and are
 * zeroed when freed. Every column with the user's text follows this one.
 */
const PADDING_COLUMN = `padding BLOB NOT NULL DEFAULT (zeroblob(${PAGE_SIZE}))`;

/** Entry N upgrades `user_version` N to N + 1. Never edit a released entry; append one. */
const MIGRATIONS: string[][] = [
  [
    // search_document is large and last, so reading the other columns skips its overflow pages.
    `CREATE TABLE sessions (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      started_at TEXT NOT NULL,
      ended_at TEXT,
      language TEXT NOT NULL,
      status TEXT NOT NULL,
      has_voice_profile INTEGER NOT NULL,
      search_document BLOB NOT NULL DEFAULT x''
    )`,
    'CREATE INDEX sessions_by_start ON sessions (status, started_at)',
    `CREATE TABLE speakers (
      id TEXT PRIMARY KEY,
      session_id TEXT NOT NULL,
      label TEXT NOT NULL,
      color TEXT NOT NULL,
      is_user INTEGER NOT NULL
    )`,
    'CREATE INDEX speakers_by_session ON speakers (session_id)',
    `CREATE TABLE segments (
      id TEXT PRIMARY KEY,
      session_id TEXT NOT NULL,
      speaker_id TEXT,
      search_text TEXT NOT NULL,
      text TEXT NOT NULL,
      start_ms INTEGER NOT NULL,
      end_ms INTEGER NOT NULL,
      is_typed INTEGER NOT NULL,
      is_bookmarked INTEGER NOT NULL
    )`,
    'CREATE INDEX segments_by_session ON segments (session_id, start_ms)',
    `CREATE TABLE sound_tags (
      id TEXT PRIMARY KEY,
      session_id TEXT NOT NULL,
      type TEXT NOT NULL,
      start_ms INTEGER NOT NULL
    )`,
    'CREATE INDEX sound_tags_by_session ON sound_tags (session_id)',
    `CREATE TABLE detections (
      id TEXT PRIMARY KEY,
      type TEXT NOT NULL,
      confidence REAL NOT NULL,
      detected_at TEXT NOT NULL
    )`,
    `CREATE TABLE voice_profiles (
      id TEXT PRIMARY KEY,
      created_at TEXT NOT NULL,
      sample_count INTEGER NOT NULL,
      quality REAL NOT NULL
    )`,
  ],
  [
    // No row is copied, so this entry needs only a few pages of free space.
    // convertFormat1Session later moves the conversations, one at a time.
    'ALTER TABLE sessions RENAME TO format1_sessions',
    'ALTER TABLE speakers RENAME TO format1_speakers',
    'ALTER TABLE segments RENAME TO format1_segments',
    'ALTER TABLE sound_tags RENAME TO format1_sound_tags',
    `CREATE TABLE sessions (
      id TEXT PRIMARY KEY,
      started_at TEXT NOT NULL,
      ended_at TEXT,
      language TEXT NOT NULL,
      status TEXT NOT NULL,
      has_voice_profile INTEGER NOT NULL,
      is_renamed INTEGER NOT NULL,
      is_cut_off INTEGER NOT NULL,
      color_indexes TEXT NOT NULL,
      ${PADDING_COLUMN},
      title TEXT NOT NULL,
      speakers TEXT NOT NULL,
      search_document BLOB NOT NULL DEFAULT x''
    )`,
    'CREATE INDEX sessions_by_start_and_id ON sessions (started_at, id)',
    `CREATE TABLE entry_blocks (
      session_id TEXT NOT NULL,
      block_index INTEGER NOT NULL,
      segment_count INTEGER NOT NULL,
      ${PADDING_COLUMN},
      search_text TEXT NOT NULL,
      entries TEXT NOT NULL,
      PRIMARY KEY (session_id, block_index)
    )`,
    'CREATE TABLE keychain_items (name TEXT PRIMARY KEY)',
    'ALTER TABLE detections ADD COLUMN custom_name TEXT',
    'ALTER TABLE detections ADD COLUMN custom_icon TEXT',
    'ALTER TABLE detections ADD COLUMN last_detected_at TEXT',
    'ALTER TABLE detections ADD COLUMN detection_count INTEGER NOT NULL DEFAULT 1',
  ],
];

/** The statements of the entries that are not applied yet, one list for each entry. */
export async function readPendingMigrations(
  database: SqlDatabase,
): Promise<SqlStatement[][]> {
  const [row] = await database.execute('PRAGMA user_version');
  const storedVersion = Number(row.user_version);
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database user_version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
  return MIGRATIONS.map((statements, version) =>
    [...statements, `PRAGMA user_version = ${version + 1}`].map(sql => ({
      sql,
    })),
  ).slice(storedVersion);
}

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  for (const statements of await readPendingMigrations(database)) {
    await database.executeBatch(statements);
  }
}
