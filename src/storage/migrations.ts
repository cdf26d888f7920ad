import type { SqlDatabase } from '../services/sql-database';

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
    'ALTER TABLE sessions ADD COLUMN is_renamed INTEGER NOT NULL DEFAULT 1',
    'ALTER TABLE sessions ADD COLUMN is_cut_off INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE speakers ADD COLUMN number INTEGER NOT NULL DEFAULT 1',
    'ALTER TABLE speakers ADD COLUMN color_index INTEGER NOT NULL DEFAULT 1',
    'ALTER TABLE speakers ADD COLUMN is_named INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE speakers ADD COLUMN person_id TEXT',
    "ALTER TABLE speakers ADD COLUMN voice_ids TEXT NOT NULL DEFAULT '[]'",
    'ALTER TABLE segments ADD COLUMN note TEXT',
    'ALTER TABLE segments ADD COLUMN is_text_corrected INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE segments ADD COLUMN is_speaker_corrected INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE sound_tags ADD COLUMN custom_name TEXT',
    'ALTER TABLE sound_tags ADD COLUMN custom_icon TEXT',
    'ALTER TABLE detections ADD COLUMN custom_name TEXT',
    'ALTER TABLE detections ADD COLUMN custom_icon TEXT',
    'ALTER TABLE detections ADD COLUMN last_detected_at TEXT',
    'ALTER TABLE detections ADD COLUMN detection_count INTEGER NOT NULL DEFAULT 1',
  ],
];

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.execute('PRAGMA user_version');
  const storedVersion = Number(row.user_version);
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database user_version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    const statements = [
      ...MIGRATIONS[version],
      `PRAGMA user_version = ${version + 1}`,
    ];
    await database.executeBatch(statements.map(sql => ({ sql })));
  }
}
