import {
  getTranscript,
  saveSession,
} from '../../../../test/helpers/saved-sessions';
import {
  createFormat1Schema,
  insertFormat1Session,
  launchOnFiles,
  limitFreeSpace,
  readFileBytes,
  setUpFileDatabase,
} from '../../../../test/helpers/stored-conversations';
import type { TestApp } from '../../../../test/launch-test-app';
import { WRITE_RETRY_INTERVAL_MS } from '../../../storage/write-queue';
import { readHistoryPage } from '../history/history-repository';
import { loadHistory } from '../history/history-thunks';
import { countStoredSegments, readTranscript } from '../transcript-repository';
import { loadTranscript } from '../transcript-thunks';
import { bookmarkToggled, sessionDeleted } from '../transcripts-slice';
import { selectHasErasureFailed } from './pending-writes-slice';

const getDatabase = setUpFileDatabase();

beforeEach(async () => {
  await createFormat1Schema(getDatabase());
  await insertFormat1Session(getDatabase(), 'a', [
    'The X-ray costs 1,200 euros.',
    ...Array<string>(200).fill('secretword and some more words'),
  ]);
  await insertFormat1Session(getDatabase(), 'b', ['Hello']);
  await getDatabase().execute('PRAGMA wal_checkpoint(TRUNCATE)');
});

async function readListedIds({ store }: TestApp) {
  await store.dispatch(loadHistory());
  return store.getState().history.results?.sessions.map(({ id }) => id);
}

it.each(['xray 1200', 'nurse'])('finds a stored session by %j', async query => {
  await launchOnFiles(getDatabase());

  const { sessions } = await readHistoryPage(getDatabase(), { query });

  expect(sessions.map(({ id }) => id)).toContain('a');
});

it('derives the number of a speaker from the stored color', async () => {
  await launchOnFiles(getDatabase());

  expect((await readTranscript(getDatabase(), 'a'))?.speakers).toMatchObject([
    { label: 'Nurse', number: 2, colorIndex: 2 },
  ]);
});

it('treats a title that quotes the first sentence as automatic', async () => {
  await launchOnFiles(getDatabase());

  const transcript = await readTranscript(getDatabase(), 'a');

  expect(transcript?.session.isRenamed).toBe(false);
});

it('leaves an invalid row on disk', async () => {
  await getDatabase().execute(
    "UPDATE segments SET end_ms = 'x' WHERE id = 'a-0'",
  );

  await launchOnFiles(getDatabase());

  expect(
    await getDatabase().execute('SELECT id FROM format1_segments'),
  ).toEqual([{ id: 'a-0' }]);
});

describe('deleting a converted session', () => {
  let byteCount: number;
  beforeEach(async () => {
    const { store, settlePromises } = await launchOnFiles(getDatabase());
    byteCount = getDatabase().getByteCount();
    store.dispatch(sessionDeleted({ sessionId: 'a' }));
    await settlePromises();
  });

  it('leaves none of its text', () => {
    expect(readFileBytes(getDatabase())).not.toContain('secretword');
  });

  it('shrinks the file', () => {
    expect(getDatabase().getByteCount()).toBeLessThan(byteCount / 2);
  });
});

describe.each([0, 50_000])('launching with %i bytes free', freeByteCount => {
  let app: TestApp;
  let freeSpace: () => void;
  beforeEach(async () => {
    freeSpace = limitFreeSpace(getDatabase(), freeByteCount);
    app = await launchOnFiles(getDatabase());
  });

  it('is ready', () => {
    expect(app.store.getState().app.launchStatus).toBe('ready');
  });

  it('lists the stored sessions', async () => {
    expect(await readListedIds(app)).toEqual(['b', 'a']);
  });

  it('stores a new session once there is space', async () => {
    await saveSession(app, 'new');

    freeSpace();
    await app.clock.advanceMsAsync(WRITE_RETRY_INTERVAL_MS);

    expect(await readTranscript(getDatabase(), 'new')).not.toBeNull();
  });

  it('stores the whole of an edited session once there is space', async () => {
    await app.store.dispatch(loadTranscript('a'));
    app.store.dispatch(bookmarkToggled({ sessionId: 'a', segmentId: 'a-0' }));

    freeSpace();
    await app.clock.advanceMsAsync(WRITE_RETRY_INTERVAL_MS);

    expect((await readTranscript(getDatabase(), 'a'))?.entries).toEqual(
      getTranscript(app, 'a').entries,
    );
  });
});

describe('with too little space for a conversion', () => {
  async function deleteWithFreeSpace(freeByteCount: number) {
    limitFreeSpace(getDatabase(), freeByteCount);
    const app = await launchOnFiles(getDatabase());
    app.store.dispatch(sessionDeleted({ sessionId: 'a' }));
    await app.settlePromises();
    return app;
  }

  it('reports a deletion that does not fit in what the migration leaves of 50 KB', async () => {
    const { store } = await deleteWithFreeSpace(50_000);

    expect(selectHasErasureFailed(store.getState())).toBe(true);
  });

  it('leaves the free space to new captions', async () => {
    limitFreeSpace(getDatabase(), 200_000);
    const app = await launchOnFiles(getDatabase());

    await saveSession(app, 'new');

    expect(app.store.getState().app.hasWriteFailed).toBe(false);
  });

  it('erases every row of a deleted session with 80 KB free', async () => {
    await deleteWithFreeSpace(80_000);

    expect(await countStoredSegments(getDatabase(), 'a')).toBe(0);
  });
});
