import {
  createSegment,
  getTranscript,
  saveSession,
} from '../../../../test/helpers/saved-sessions';
import { launchTestApp, type TestApp } from '../../../../test/launch-test-app';
import { bookmarkToggled, entryAdded } from '../transcripts-slice';
import { MAX_SHARED_TEXT_LENGTH, shareTranscript } from './share-transcript';

const LONG_TEXTS = ['a'.repeat(MAX_SHARED_TEXT_LENGTH), 'The end'];

let app: TestApp;
beforeEach(async () => {
  app = await launchTestApp();
});

function shareSession(isBookmarksOnly = false) {
  return app.store.dispatch(
    shareTranscript(getTranscript(app, 'a'), { isBookmarksOnly }),
  );
}

it('writes the title, date, times, labels, typed replies and sound tags', async () => {
  await saveSession(app, 'a', {
    title: 'Pharmacy',
    startedAt: new Date(2026, 2, 12, 9, 10).toISOString(),
    texts: ['One tablet.', 'With water.'],
    voiceIds: [1, 2],
  });
  const reply = createSegment('reply', {
    text: 'Thanks',
    isTyped: true,
    startMs: 60_001,
  });
  app.store.dispatch(entryAdded({ sessionId: 'a', entry: reply }));
  app.store.dispatch(
    entryAdded({
      sessionId: 'a',
      entry: { kind: 'soundTag', id: 'tag', type: 'doorbell', startMs: 1 },
    }),
  );

  await shareSession();

  const lines = app.shareSheet.shares[0].text.split('\n');
  expect(lines.map(line => line.replace(/\s/g, ' '))).toEqual([
    'Pharmacy',
    'March 12, 2026 · 9:10 AM · 2 min · 2 speakers',
    '',
    '[9:10 AM] Speaker 1: One tablet.',
    '[9:10 AM] (Sound: Doorbell)',
    '[9:11 AM] Speaker 2: With water.',
    '[9:11 AM] Typed reply: Thanks',
  ]);
});

it('leaves out what the bookmark filter hides', async () => {
  await saveSession(app, 'a', { title: 'Visit', texts: ['Private', 'Marked'] });
  app.store.dispatch(bookmarkToggled({ sessionId: 'a', segmentId: 'a-1' }));

  await shareSession(true);

  expect(app.shareSheet.shares[0].text).toMatch(
    /Bookmarks only\n\n[^\n]*Marked$/,
  );
});

it('shares a long transcript whole, as a file', async () => {
  await saveSession(app, 'a', { title: 'Lecture', texts: LONG_TEXTS });

  await shareSession();

  expect(app.shareSheet.shares).toEqual([
    { kind: 'file', title: 'Lecture', text: expect.stringMatching(/The end$/) },
  ]);
});

it.each([
  ['../../notes', 'notes'],
  ['Q&A: 50% off?', 'Q&A 50 off'],
  ['///', 'Conversation'],
  ['图书馆 🙂', '图书馆 🙂'],
])('names the file of "%s" "%s"', async (title, expectedName) => {
  await saveSession(app, 'a', { title, texts: LONG_TEXTS });

  await shareSession();

  expect(app.shareSheet.shares[0].title).toBe(expectedName);
});

it('resolves to false if the share sheet fails', async () => {
  await saveSession(app, 'a');
  app.shareSheet.shouldFail = true;

  expect(await shareSession()).toBe(false);
});
