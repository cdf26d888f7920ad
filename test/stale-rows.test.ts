import { WasmDatabase } from '../dev/fakes/wasm-database';
import { openDatabase } from '../src/storage/database';
import { eraseTranscript } from '../src/features/transcripts/transcript-repository';
import { createWalStorage, readDatabaseFiles } from './helpers/wal-storage';

/** With this seed, rebalancing leaves a copy of a row in the unused part of a live page, which secure_delete misses. */
const SEED = 435_545;
const ID_LENGTH = 36;

it('erases the copies of rows that page rebalancing left behind', async () => {
  let randomState = SEED;
  const drawInteger = (limit: number) =>
    (randomState = (randomState * 48_271) % 2_147_483_647) % limit;
  const getSessionId = (sessionNumber: number) =>
    `${sessionNumber}`.padEnd(ID_LENGTH, 's');
  const storage = createWalStorage();
  const database = new WasmDatabase(storage.connection);
  await openDatabase(database);
  const sessionNumbers = Array.from(
    { length: 20 },
    (_value, index) => index + 10,
  );
  for (const sessionNumber of sessionNumbers) {
    for (let count = 3 + drawInteger(120); count > 0; count -= 1) {
      const id = `${drawInteger(1e9)}`.padEnd(ID_LENGTH, 'a');
      const text = `mark${sessionNumber}x `.repeat(1 + drawInteger(20));
      await database.execute(
        `INSERT INTO segments (id, session_id, search_text, text, start_ms, end_ms, is_typed, is_bookmarked)
          VALUES (?, ?, ?, ?, 0, 0, 0, 0)`,
        [id, getSessionId(sessionNumber), text, text],
      );
      await database.execute(
        'UPDATE segments SET speaker_id = ? WHERE id = ?',
        [id, id],
      );
    }
  }

  const remainingMarkers = [];
  while (sessionNumbers.length > 0) {
    const [sessionNumber] = sessionNumbers.splice(
      drawInteger(sessionNumbers.length),
      1,
    );
    await eraseTranscript(database, getSessionId(sessionNumber));
    const bytes = Object.values(readDatabaseFiles(storage)).join('');
    remainingMarkers.push(...(bytes.match(`mark${sessionNumber}x`) ?? []));
  }

  expect(remainingMarkers).toEqual([]);
});
