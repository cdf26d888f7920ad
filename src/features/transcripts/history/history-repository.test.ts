import fc from 'fast-check';
import {
  getTranscript,
  recordSession,
  saveSession,
  saveSessions,
} from '../../../../test/helpers/saved-sessions';
import { launchTestApp, type TestApp } from '../../../../test/launch-test-app';
import { parseSearchQuery } from '../../../text/search-query';
import {
  noteChanged,
  segmentCorrected,
  sessionLeftUndecided,
  speakerRenamed,
} from '../transcripts-slice';
import {
  HISTORY_PAGE_SIZE,
  readHistoryPage,
  type HistoryCursor,
} from './history-repository';

let app: TestApp;
beforeEach(async () => {
  app = await launchTestApp();
});

async function searchSessions(query: string) {
  return (await readHistoryPage(app.database, { query })).sessions;
}

async function readAllIds() {
  const sessionIds: string[] = [];
  let cursor: HistoryCursor | undefined;
  do {
    const page = await readHistoryPage(app.database, { query: '', cursor });
    sessionIds.push(...page.sessions.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return sessionIds;
}

it('pages through every session once, newest first', async () => {
  const sessionIds = await saveSessions(app, HISTORY_PAGE_SIZE * 2);

  expect(await readAllIds()).toEqual(sessionIds);
});

it('pages through sessions that share a start time', async () => {
  await saveSessions(app, 25);
  await app.database.execute(
    "UPDATE sessions SET started_at = '2026-01-01T00:00:00.000Z'",
  );

  expect(new Set(await readAllIds()).size).toBe(25);
});

it('omits a session that is still recording', async () => {
  recordSession(app, 'live');
  await app.settlePromises();

  expect(await searchSessions('')).toEqual([]);
});

it('reads past a whole page of corrupt rows', async () => {
  const sessionIds = await saveSessions(app, 30);
  await app.database.execute(
    'UPDATE sessions SET has_voice_profile = 7 WHERE rowid <= 25',
  );

  expect((await searchSessions('')).map(({ id }) => id)).toEqual(
    sessionIds.slice(25),
  );
});

it.each(["'garbage'", "x'ff00'", "''"])(
  'skips only the row whose start time is %s',
  async value => {
    const sessionIds = await saveSessions(app, 25);
    await app.database.execute(
      `UPDATE sessions SET started_at = ${value} WHERE rowid = 1`,
    );

    expect(await readAllIds()).toEqual(sessionIds.slice(1));
  },
);

it('lists a session whose matching segment is corrupt', async () => {
  await saveSession(app, 'a', { title: 'Visit', texts: ['One tablet'] });
  await app.database.execute("UPDATE entry_blocks SET entries = x'ff'");

  expect(await searchSessions('tablet')).toMatchObject([
    { id: 'a', matchText: null },
  ]);
});

it.each([
  ["don't", 'I don’t know'],
  ['ecole', 'À l’École'],
  ['图书馆', '明天在图书馆见'],
  ['100%', 'It is 100% wool'],
  ['_', 'snake_case'],
  ['dr okafor', 'Ask Dr. Okafor'],
  ['dont stop', 'Don’t stop now'],
  ['yes please', 'Yes, please.'],
  ['x ray', 'An X-ray'],
  ['xray', 'An X-ray'],
  ['x-ray', 'An X ray'],
  ['mueller', 'Herr Müller'],
  ['muller', 'Herr Müller'],
  ['Müller', 'Herr Mueller'],
  ['1200', 'It is 1,200'],
  ['5550134', 'Call 555-0134'],
  ['"one tablet"', 'Take one tablet'],
  ['tablets', 'Take one tablet'],
  ['first dose', 'The first real dose'],
  ['*', 'Press * twice'],
  ['\\', 'C:\\files'],
  ["'; DROP TABLE sessions; --", "Type '; drop table sessions; -- here"],
  ['  STRASSE   12 ', 'Straße 12'],
])('finds %s only in "%s"', async (query, text) => {
  await saveSession(app, 'other', { texts: ['100 other words'] });
  await saveSession(app, 'a', { texts: [text] });

  expect(await searchSessions(query)).toMatchObject([
    { id: 'a', matchText: text },
  ]);
});

it('returns the earliest matching segment', async () => {
  await saveSession(app, 'a', {
    texts: ['Hello', 'One tablet', 'Two tablets'],
  });

  expect(await searchSessions('tablet')).toMatchObject([{ matchId: 'a-1' }]);
});

it('finds a session by its title alone', async () => {
  await saveSession(app, 'a', { title: 'Pharmacy' });

  expect(await searchSessions('pharm')).toMatchObject([
    { id: 'a', matchId: null },
  ]);
});

it('finds words from different segments', async () => {
  await saveSession(app, 'a', {
    title: 'Visit',
    texts: ['take one', 'tablet'],
  });

  expect(await searchSessions('tablet\none')).toMatchObject([{ id: 'a' }]);
});

it('omits a session that lacks one of the words', async () => {
  await saveSession(app, 'a', { texts: ['One tablet'] });

  expect(await searchSessions('one capsule')).toEqual([]);
});

it('returns the phrase before an earlier segment with the same words', async () => {
  await saveSession(app, 'a', {
    texts: ['A dose comes first', 'Hello', 'First, a dose', 'The first dose'],
  });

  expect(await searchSessions('first dose')).toMatchObject([
    { matchId: 'a-3' },
  ]);
});

it('finds a session by the name of a speaker', async () => {
  await saveSession(app, 'a');
  const speakerId = getTranscript(app, 'a').speakers[0].id;
  app.store.dispatch(
    speakerRenamed({ sessionId: 'a', speakerId, label: 'Zoë' }),
  );
  await app.settlePromises();

  expect(await searchSessions('zoe')).toMatchObject([{ id: 'a' }]);
});

it('finds a session by a note', async () => {
  await saveSession(app, 'a');
  app.store.dispatch(
    noteChanged({ sessionId: 'a', segmentId: 'a-0', note: 'Exam' }),
  );
  await app.settlePromises();

  expect(await searchSessions('exam')).toMatchObject([{ matchText: 'Exam' }]);
});

it('omits a session that waits for Save or Discard', async () => {
  await saveSession(app, 'a');
  app.store.dispatch(sessionLeftUndecided({ sessionId: 'a' }));
  await app.settlePromises();

  expect(await searchSessions('')).toEqual([]);
});

it('no longer finds a word that was corrected', async () => {
  await saveSession(app, 'a', { texts: ['One table'] });
  app.store.dispatch(
    segmentCorrected({ sessionId: 'a', segmentId: 'a-0', text: 'One pill' }),
  );
  await app.settlePromises();

  expect(await searchSessions('table')).toEqual([]);
});

it('finds any text by itself', async () => {
  await saveSession(app, 'a', { title: 'Visit' });

  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'binary', minLength: 1 }),
      async text => {
        fc.pre(parseSearchQuery(text).terms.length > 0);
        app.store.dispatch(
          segmentCorrected({ sessionId: 'a', segmentId: 'a-0', text }),
        );
        await app.settlePromises();

        expect(await searchSessions(text)).toMatchObject([{ matchId: 'a-0' }]);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
