import {
  createSegment,
  getTranscript,
  saveSession,
} from '../../../../test/helpers/saved-sessions';
import { launchTestApp, type TestApp } from '../../../../test/launch-test-app';
import { bookmarkToggled, entryAdded, noteChanged } from '../transcripts-slice';
import {
  MAX_SHARED_TEXT_LENGTH,
  shareTranscript,
  type ShareFormat,
} from './share-transcript';

const LONG_TEXTS = ['a'.repeat(MAX_SHARED_TEXT_LENGTH), 'The end'];

let app: TestApp;
beforeEach(async () => {
  app = await launchTestApp();
});

function shareSession(isBookmarksOnly = false, format: ShareFormat = 'text') {
  return app.store.dispatch(
    shareTranscript(getTranscript(app, 'a'), { isBookmarksOnly, format }),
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

it('shares only each bookmark and the sentence before it', async () => {
  await saveSession(app, 'a', {
    title: 'Visit',
    texts: ['Private', 'Before', 'Marked', 'After'],
  });
  app.store.dispatch(bookmarkToggled({ sessionId: 'a', segmentId: 'a-2' }));

  await shareSession(true);

  expect(app.shareSheet.shares[0].text).toMatch(
    /Bookmarks only\n\n[^\n]*Before\n[^\n]*Marked\n {2}\(Bookmarked\)$/,
  );
});

it('shares a long transcript whole, as a file', async () => {
  await saveSession(app, 'a', { title: 'Lecture', texts: LONG_TEXTS });

  await shareSession();

  expect(app.shareSheet.shares).toEqual([
    {
      kind: 'file',
      title: 'Lecture',
      extension: 'txt',
      text: expect.stringMatching(/The end$/),
    },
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

describe('a file format', () => {
  async function shareTexts(
    format: ShareFormat,
    title: string,
    texts: string[],
    note: string,
  ) {
    await saveSession(app, 'a', {
      title,
      texts,
      startedAt: new Date(2026, 2, 12, 9, 10).toISOString(),
    });
    app.store.dispatch(
      noteChanged({ sessionId: 'a', segmentId: `a-${texts.length - 1}`, note }),
    );
    await shareSession(false, format);
    return app.shareSheet.shares[0].text
      .replace(/[^\S\n]/g, ' ')
      .trim()
      .split('\n\n');
  }

  it('writes Markdown paragraphs under names, with a bookmark as a quotation', async () => {
    expect(
      await shareTexts('markdown', 'Visit', ['One.', 'Two.', 'Three.'], 'Exam'),
    ).toEqual([
      '# Visit',
      'March 12, 2026 · 9:10 AM · 3 min · 1 speaker',
      '**Speaker 1** · 9:10 AM',
      'One.',
      '> Two. Three.\n>\n> **Note: Exam**',
    ]);
  });

  it.each([
    [
      '*a* _b_ `c` <b> [d](e) &amp;',
      '\\*a\\* \\_b\\_ \\`c\\` \\<b\\> \\[d\\](e) \\&amp;',
    ],
    ['1. First', '1\\. First'],
    ['- item', '\\- item'],
    ['one\n\n# two', 'one \\# two'],
    ['https://www.example.com', 'https\\://www\\.example.com'],
  ])('escapes %j in Markdown', async (text, expectedBlock) => {
    expect(
      await shareTexts('markdown', 'Visit', [text, 'Two.', 'Three.'], 'Exam'),
    ).toContain(expectedBlock);
  });

  it('writes a WebVTT cue for each segment', async () => {
    expect(
      await shareTexts('webVtt', 'Visit', ['One.', 'Two.'], 'Exam'),
    ).toEqual([
      'WEBVTT',
      'NOTE Visit',
      'NOTE March 12, 2026 · 9:10 AM · 2 min · 1 speaker',
      '00:00:00.000 --> 00:01:00.000\n<v Speaker 1>One.',
      '00:01:00.000 --> 00:02:00.000\n<v Speaker 1>Two.',
      'NOTE Note: Exam',
    ]);
  });

  it('lets no title, caption or note start a WebVTT cue or tag', async () => {
    const text = '\n\n00:01.000 --> 00:02.000 <b>';

    const blocks = await shareTexts('webVtt', text, [text], text);

    expect(blocks.join('\n').match(/-->|<\w/g)).toEqual(['-->', '<v']);
  });
});
