import {
  getTranscript,
  saveSession,
} from '../../../../test/helpers/saved-sessions';
import { launchTestApp, type TestApp } from '../../../../test/launch-test-app';
import { WRITE_RETRY_INTERVAL_MS } from '../../../storage/write-queue';
import { readHistoryPage } from '../history/history-repository';
import { queryChanged } from '../history/history-slice';
import { loadHistory } from '../history/history-thunks';
import { readTranscript } from '../transcript-repository';
import { loadTranscript } from '../transcript-thunks';
import {
  bookmarkToggled,
  segmentCorrected,
  sessionDeleted,
  sessionRenamed,
  transcriptClosed,
} from '../transcripts-slice';

const sessionId = 'a';
const segmentId = 'a-0';

let app: TestApp;
beforeEach(async () => {
  app = await launchTestApp();
  await saveSession(app, sessionId, { texts: ['Take fifty'] });
  app.database.isFull = true;
});

async function correctAndReopen() {
  app.store.dispatch(
    segmentCorrected({ sessionId, segmentId, text: 'Take fifteen' }),
  );
  app.store.dispatch(transcriptClosed({ sessionId }));
  await app.settlePromises();
  await app.store.dispatch(loadTranscript(sessionId));
}

async function freeSpace() {
  app.database.isFull = false;
  await app.clock.advanceMsAsync(WRITE_RETRY_INTERVAL_MS);
}

async function searchHistory(query: string) {
  app.store.dispatch(queryChanged(query));
  await app.store.dispatch(loadHistory());
  return app.store.getState().history.results?.sessions;
}

it('reopens a transcript with its unwritten correction', async () => {
  await correctAndReopen();

  expect(getTranscript(app, sessionId).entries).toMatchObject([
    { text: 'Take fifteen' },
  ]);
});

it('stores the edits from before and after reopening', async () => {
  await correctAndReopen();
  app.store.dispatch(bookmarkToggled({ sessionId, segmentId }));

  await freeSpace();

  expect(
    (await readTranscript(app.database, sessionId))?.entries,
  ).toMatchObject([{ text: 'Take fifteen', isBookmarked: true }]);
});

it('finds an unwritten correction', async () => {
  await correctAndReopen();

  expect(await searchHistory('fifteen')).toMatchObject([
    { matchId: segmentId },
  ]);
});

it('does not find the word that an unwritten correction replaced', async () => {
  await correctAndReopen();

  expect(await searchHistory('fifty')).toEqual([]);
});

it('lists an unwritten title', async () => {
  app.store.dispatch(sessionRenamed({ sessionId, title: 'Pharmacy' }));

  expect(await searchHistory('')).toMatchObject([{ title: 'Pharmacy' }]);
});

it('lists an unwritten session by its start time', async () => {
  await saveSession(app, 'older', { startedAt: '2020-01-01T00:00:00.000Z' });

  expect(await searchHistory('')).toMatchObject([{ id: 'a' }, { id: 'older' }]);
});

describe('a session whose erasure failed', () => {
  beforeEach(async () => {
    jest
      .spyOn(app.database, 'executeBatch')
      .mockRejectedValue(new Error('disk I/O error'));
    app.store.dispatch(sessionDeleted({ sessionId }));
    await app.settlePromises();
  });

  it('is still on disk', async () => {
    const { sessions } = await readHistoryPage(app.database, { query: '' });

    expect(sessions).toHaveLength(1);
  });

  it('is not listed', async () => {
    expect(await searchHistory('')).toEqual([]);
  });

  it('cannot be opened', async () => {
    expect(await app.store.dispatch(loadTranscript(sessionId))).toBe(false);
  });
});
