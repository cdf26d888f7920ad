import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { SqlDatabase } from '../../src/services/sql-database';
import { FileDatabase } from '../../tools/storage/file-database';
import { launchTestApp } from '../launch-test-app';

const FORMAT1_SQL = fs.readFileSync(
  path.join(__dirname, '../fixtures/format-1/database.sql'),
  'utf8',
);

/** Registers hooks that give each test a database on files of its own. */
export function setUpFileDatabase(): () => FileDatabase {
  let directory: string;
  let database: FileDatabase;
  beforeEach(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'saylight-'));
    database = new FileDatabase(path.join(directory, 'test.sqlite'));
  });
  afterEach(() => {
    jest.restoreAllMocks();
    database.close();
    fs.rmSync(directory, { recursive: true });
  });
  return () => database;
}

export function launchOnFiles(database: FileDatabase) {
  return launchTestApp({
    beforeLaunch: services => Object.assign(services, { database }),
  });
}

/** The bytes of the database file and its log, one character a byte. */
export function readFileBytes(database: FileDatabase): string {
  return database
    .listFilePaths()
    .map(filePath => fs.readFileSync(filePath, 'latin1'))
    .join('');
}

/** Makes a write fail as on a full disk once the files have grown by `freeByteCount`. Returns a function that frees space. */
export function limitFreeSpace(database: FileDatabase, freeByteCount: number) {
  const maxByteCount = database.getByteCount() + freeByteCount;
  const { writeSync } = fs;
  const writeWithinLimit = (
    descriptor: number,
    buffer: Uint8Array,
    offset: number,
    length: number,
    position: number,
  ) => {
    const growth = Number(position) + length - fs.fstatSync(descriptor).size;
    const isFull =
      growth > 0 && database.getByteCount() + growth > maxByteCount;
    return isFull ? 0 : writeSync(descriptor, buffer, offset, length, position);
  };
  const spy = jest
    .spyOn(fs, 'writeSync')
    .mockImplementation(writeWithinLimit as typeof writeSync);
  return () => spy.mockRestore();
}

/** Creates the empty tables of storage format 1. */
export async function createFormat1Schema(
  database: SqlDatabase,
): Promise<void> {
  await database.open();
  await database.execute('PRAGMA journal_mode = WAL');
  await database.execute('PRAGMA secure_delete = ON');
  for (const sql of FORMAT1_SQL.match(/^CREATE [^;]+/gm) ?? []) {
    await database.execute(sql);
  }
  await database.execute('PRAGMA user_version = 1');
}

/** Stores a saved session as format 1 did, with one segment a minute. */
export async function insertFormat1Session(
  database: SqlDatabase,
  sessionId: string,
  texts: string[],
): Promise<void> {
  await database.executeBatch([
    {
      sql: `INSERT INTO sessions VALUES (?, ?, '2026-03-12T10:00:00.000Z',
        '2026-03-12T11:00:00.000Z', 'en-US', 'saved', 0, CAST(? AS BLOB))`,
      parameters: [sessionId, texts[0], texts.join('\n').toLowerCase()],
    },
    {
      sql: "INSERT INTO speakers VALUES (?1 || '-speaker', ?1, 'Nurse', '#0B6B4F', 0)",
      parameters: [sessionId],
    },
    ...texts.map((text, index) => ({
      sql: "INSERT INTO segments VALUES (?1 || '-' || ?2, ?1, ?1 || '-speaker', lower(?3), ?3, ?2 * 60000, ?2 * 60000, 0, 0)",
      parameters: [sessionId, index, text],
    })),
  ]);
}
