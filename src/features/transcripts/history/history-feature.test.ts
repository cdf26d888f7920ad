import {
  getTranscript,
  recordSession,
  saveSession,
  saveSessions,
} from '../../../../test/helpers/saved-sessions';
import { launchTestApp, type TestApp } from '../../../../test/launch-test-app';
import { HISTORY_PAGE_SIZE } from './history-repository';
import { WRITE_RETRY_INTERVAL_MS } from '../../../storage/write-queue';
import {
  recognizedSegmentsChanged,
  segmentCorrected,
  sessionRenamed,
  sessionResumed,
  speakersMerged,
} from '../transcripts-slice';
import { SEARCH_DEBOUNCE_MS } from './history-feature';
import { MAX_QUERY_LENGTH, queryChanged } from './history-slice';
import {
  deleteSavedSession,
  loadHistory,
  loadNextHistoryPage,
} from './history-thunks';

let app: TestApp;
beforeEach(async () => {
  app = await launchTestApp();
  await app.store.dispatch(loadHistory());
});

const getSessions = () => app.store.getState().history.results!.sessions;
const getListedIds = () => getSessions().map(({ id }) => id);

async function enterQuery(query: string) {
  app.store.dispatch(queryChanged(query));
  await app.clock.advanceMsAsync(SEARCH_DEBOUNCE_MS);
}

it('lists a session as soon as it is saved', async () => {
  await saveSession(app, 'a');

  expect(getListedIds()).toEqual(['a']);
});

it('shows a new title', async () => {
  await saveSession(app, 'a');

  app.store.dispatch(sessionRenamed({ sessionId: 'a', title: 'Bank' }));
  await app.settlePromises();

  expect(getSessions()[0].title).toBe('Bank');
});

it('counts merged speakers once', async () => {
  await saveSession(app, 'a', { voiceIds: [1, 2] });
  const [source, target] = getTranscript(app, 'a').speakers;

  app.store.dispatch(
    speakersMerged({
      sessionId: 'a',
      sourceId: source.id,
      targetId: target.id,
    }),
  );
  await app.settlePromises();

  expect(getSessions()[0].colorIndexes).toEqual([target.colorIndex]);
});

it('keeps a session that resumes recording', async () => {
  await saveSession(app, 'a');

  app.store.dispatch(sessionResumed({ sessionId: 'a' }));
  await app.settlePromises();
  await app.store.dispatch(loadHistory());

  expect(getListedIds()).toEqual(['a']);
});

it('finds words that were spoken after Resume', async () => {
  await saveSession(app, 'a');
  app.store.dispatch(sessionResumed({ sessionId: 'a' }));
  const segments = [
    { id: 'new', text: 'Insulin', startMs: 90_000, endMs: 91_000, voiceId: 1 },
  ];
  app.store.dispatch(recognizedSegmentsChanged({ sessionId: 'a', segments }));
  await app.settlePromises();

  await enterQuery('insulin');

  expect(getSessions()).toMatchObject([{ id: 'a', matchId: 'new' }]);
});

it('does not find words that were removed after Resume', async () => {
  await saveSession(app, 'a', { texts: ['The PIN is 4711'] });
  app.store.dispatch(sessionResumed({ sessionId: 'a' }));
  app.store.dispatch(
    segmentCorrected({ sessionId: 'a', segmentId: 'a-0', text: 'The PIN' }),
  );
  await app.settlePromises();

  await enterQuery('4711');

  expect(getListedIds()).toEqual([]);
});

it('removes a deleted session before the database answers', async () => {
  await saveSession(app, 'a');

  app.store.dispatch(deleteSavedSession('a'));

  expect(getListedIds()).toEqual([]);
});

it('deletes shared files with a session', async () => {
  await saveSession(app, 'a');
  await app.shareSheet.shareTextFile('a', 'Hello');

  app.store.dispatch(deleteSavedSession('a'));

  expect(app.shareSheet.shares).toEqual([]);
});

it('lists a session once a failed write succeeds', async () => {
  app.database.isFull = true;
  await saveSession(app, 'a');

  app.database.isFull = false;
  await app.clock.advanceMsAsync(WRITE_RETRY_INTERVAL_MS);

  expect(getListedIds()).toEqual(['a']);
});

it('runs no query for the segments of a live session', async () => {
  const execute = jest.spyOn(app.database, 'execute');

  recordSession(app, 'live', { texts: ['One', 'Two'] });
  await app.settlePromises();

  expect(execute).not.toHaveBeenCalled();
});

it('appends a page once when it is requested twice', async () => {
  const sessionIds = await saveSessions(app, HISTORY_PAGE_SIZE * 3);

  await Promise.all([
    app.store.dispatch(loadNextHistoryPage()),
    app.store.dispatch(loadNextHistoryPage()),
  ]);

  expect(getListedIds()).toEqual(sessionIds.slice(0, HISTORY_PAGE_SIZE * 2));
});

it('keeps the loaded pages when it reloads', async () => {
  const sessionIds = await saveSessions(app, HISTORY_PAGE_SIZE + 5);
  await app.store.dispatch(loadNextHistoryPage());

  await app.store.dispatch(loadHistory());

  expect(getListedIds()).toEqual(sessionIds);
});

it('searches once for a burst of keystrokes', async () => {
  const execute = jest.spyOn(app.database, 'execute');

  app.store.dispatch(queryChanged('t'));
  app.store.dispatch(queryChanged('ta'));
  await enterQuery('tab');

  expect(execute).toHaveBeenCalledTimes(1);
});

it('ignores a search that finishes after a newer one', async () => {
  await saveSession(app, 'a', { texts: ['apple'] });
  await saveSession(app, 'b', { texts: ['banana'] });
  let finishStaleSearch = () => {};
  jest.spyOn(app.database, 'execute').mockReturnValueOnce(
    new Promise(resolve => {
      finishStaleSearch = () => resolve([]);
    }),
  );
  await enterQuery('apple');
  await enterQuery('banana');

  finishStaleSearch();
  await app.settlePromises();

  expect(getListedIds()).toEqual(['b']);
});

it('runs no search for a query past the limit', async () => {
  const execute = jest.spyOn(app.database, 'execute');

  await enterQuery('a'.repeat(MAX_QUERY_LENGTH + 1));

  expect(execute).not.toHaveBeenCalled();
});

it('reports a database that cannot be read', async () => {
  jest
    .spyOn(app.database, 'execute')
    .mockRejectedValue(new Error('SQLITE_IOERR'));

  await app.store.dispatch(loadHistory());

  expect(app.store.getState().history.status).toBe('failed');
});
