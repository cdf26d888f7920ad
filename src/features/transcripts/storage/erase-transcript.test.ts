import fc from 'fast-check';
import { saveSession } from '../../../../test/helpers/saved-sessions';
import {
  launchOnFiles,
  limitFreeSpace,
  readFileBytes,
  setUpFileDatabase,
} from '../../../../test/helpers/stored-conversations';
import type { TestApp } from '../../../../test/launch-test-app';
import { WRITE_RETRY_INTERVAL_MS } from '../../../storage/write-queue';
import { foregroundChanged } from '../../../store/app-slice';
import {
  recognizedSegmentsChanged,
  segmentCorrected,
  sessionDeleted,
} from '../transcripts-slice';
import { selectHasErasureFailed } from './pending-writes-slice';

const getDatabase = setUpFileDatabase();

let app: TestApp;
beforeEach(async () => {
  app = await launchOnFiles(getDatabase());
});

/** Thirty segments of a dozen words a minute are denser than speech. */
async function saveMarkedSession(sessionId: string, segmentCount: number) {
  await saveSession(app, sessionId, { texts: [] });
  const segments = Array.from({ length: segmentCount }, (_value, index) => ({
    id: `${sessionId}-${index}`,
    text: `mark${sessionId}x word${index} `.repeat(1 + (index % 7)),
    startMs: index * 4_000,
    endMs: index * 4_000,
    voiceId: 1,
  }));
  app.store.dispatch(recognizedSegmentsChanged({ sessionId, segments }));
  await app.settlePromises();
}

async function deleteSession(sessionId: string) {
  app.store.dispatch(sessionDeleted({ sessionId }));
  await app.settlePromises();
}

async function saveSessionsAndCheckpoint(segmentCount: number) {
  for (const sessionId of ['a', 'b', 'c']) {
    await saveMarkedSession(sessionId, segmentCount);
  }
  await getDatabase().execute('PRAGMA wal_checkpoint(TRUNCATE)');
}

const hasMarker = (sessionId: string) =>
  readFileBytes(getDatabase()).includes(`mark${sessionId}x`);

it('leaves no copy of the text, whatever the sizes and the order of deletion', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.record({ segmentCount: fc.nat(120), rank: fc.nat() }), {
        minLength: 12,
        maxLength: 12,
      }),
      async sessions => {
        for (const [index, { segmentCount }] of sessions.entries()) {
          await saveMarkedSession(String(index), segmentCount);
        }
        const deletionOrder = [...sessions.entries()].sort(
          ([, first], [, second]) => first.rank - second.rank,
        );

        for (const [index] of deletionOrder) {
          await deleteSession(String(index));
          expect(hasMarker(String(index))).toBe(false);
        }
      },
    ),
    { seed: 1, numRuns: 5 },
  ));

it('leaves no copy of a word that a correction removed', async () => {
  await saveSession(app, 'a', { texts: ['The PIN of my card is pin4821'] });

  app.store.dispatch(
    segmentCorrected({ sessionId: 'a', segmentId: 'a-0', text: 'My card' }),
  );
  await app.settlePromises();

  expect(readFileBytes(getDatabase())).not.toContain('pin4821');
});

it.each([200, 2_700])(
  'shrinks the files by a session of %i segments with 50 KB free',
  async segmentCount => {
    await saveSessionsAndCheckpoint(segmentCount);
    const byteCount = getDatabase().getByteCount();
    limitFreeSpace(getDatabase(), 50_000);

    await deleteSession('a');

    expect(hasMarker('a')).toBe(false);
    expect(getDatabase().getByteCount()).toBeLessThan(byteCount * 0.85);
  },
);

it('erases a session when the disk filled up before the log was checkpointed', async () => {
  await saveMarkedSession('a', 2_700);
  // The log starts over, and keeps its size.
  await getDatabase().execute('PRAGMA wal_checkpoint(RESTART)');
  await saveMarkedSession('b', 100);
  limitFreeSpace(getDatabase(), 0);

  await deleteSession('a');

  expect(hasMarker('a')).toBe(false);
});

it('erases the rest of an interrupted deletion at the next launch', async () => {
  await saveMarkedSession('a', 10);
  await getDatabase().execute('DELETE FROM sessions');

  await launchOnFiles(getDatabase());

  expect(hasMarker('a')).toBe(false);
});

describe('without any free space', () => {
  let freeSpace: () => void;
  beforeEach(async () => {
    await saveSessionsAndCheckpoint(10);
    freeSpace = limitFreeSpace(getDatabase(), 0);
    await deleteSession('a');
  });

  it('reports the failure', () => {
    expect(selectHasErasureFailed(app.store.getState())).toBe(true);
  });

  it('does not retry on a timer', async () => {
    const executeBatch = jest.spyOn(getDatabase(), 'executeBatch');

    await app.clock.advanceMsAsync(WRITE_RETRY_INTERVAL_MS * 10);

    expect(executeBatch).not.toHaveBeenCalled();
  });

  it('erases the session when the user returns after freeing space', async () => {
    freeSpace();

    app.store.dispatch(foregroundChanged(true));
    await app.settlePromises();

    expect(hasMarker('a')).toBe(false);
  });
});
