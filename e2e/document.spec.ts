import type { Page } from '@playwright/test';
import {
  recognizedSegmentsChanged,
  sessionSaved,
  sessionStarted,
  transcriptClosed,
} from '../src/features/transcripts/transcripts-slice';
import { SeededRandom } from '../tools/audio/seeded-random';
import distantMatches from './data/distant-match-captions.json';
import { getButton, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import {
  clickDialogButton,
  openHistory,
  openSession,
  searchHistory,
} from './support/history';

const FILLER_WORDS = 'we will look at the numbers together and decide'.split(
  ' ',
);
const MATCH_COUNT = 5;

const getList = (page: Page) => page.getByTestId('transcript-list');

/** Saves one conversation titled "Seeded", with a speaker change after every third caption. */
async function saveConversation(page: Page, texts: string[]): Promise<void> {
  const sessionId = 'seeded';
  const segments = texts.map((text, index) => ({
    id: `segment-${index}`,
    text,
    startMs: index * 5_000,
    endMs: (index + 1) * 5_000,
    voiceId: 1 + (Math.floor(index / 3) % 3),
  }));
  await page.evaluate(
    actions => actions.forEach(action => preview.store.dispatch(action)),
    [
      sessionStarted({
        id: sessionId,
        title: 'Seeded',
        startedAt: '2026-03-12T10:00:00.000Z',
        endedAt: null,
        language: 'en-US',
        status: 'recording',
        hasVoiceProfile: false,
      }),
      recognizedSegmentsChanged({ sessionId, segments }),
      sessionSaved({ sessionId }),
      transcriptClosed({ sessionId }),
    ],
  );
}

async function openSearchResult(
  page: Page,
  fontSize: string,
  texts: string[],
  query: string,
): Promise<void> {
  await openApp(page, { scenario: 'ready', fontSize });
  await saveConversation(page, texts);
  await openHistory(page);
  await searchHistory(page, query);
  await page.getByTestId('highlight').waitFor();
  await openSession(page, 'Seeded');
}

/** The marker exists only while the list scrolls, so afterwards the position is final. */
async function expectMatchInView(
  page: Page,
  captionPrefix: string,
): Promise<void> {
  const caption = getList(page)
    .getByTestId('caption-text')
    .filter({ hasText: captionPrefix });
  await caption.waitFor();
  await expect(page.getByTestId('reveal-marker')).toHaveCount(0);
  await expect(caption.getByTestId('highlight')).toBeInViewport({
    ratio: 0.99,
    timeout: 500,
  });
}

/** Captions of 1 to 36 words. Each match is at a random position in its caption. */
function createCaptions(seed: number) {
  const random = new SeededRandom(seed);
  const captions = Array.from({ length: 300 }, () =>
    Array.from(
      { length: 1 + random.drawIndex(36) },
      () => FILLER_WORDS[random.drawIndex(FILLER_WORDS.length)],
    ),
  );
  const matchIndexes = Array.from(
    { length: MATCH_COUNT },
    (_value, part) => part * 60 + random.drawIndex(60),
  );
  for (const index of matchIndexes) {
    captions[index][random.drawIndex(captions[index].length)] = 'zebra';
  }
  return {
    texts: captions.map((words, index) => `#${index} ${words.join(' ')}.`),
    matchIndexes,
  };
}

for (const fontSize of ['L', 'XXL']) {
  for (const seed of [1, 2, 3]) {
    test(`each match comes into view at size ${fontSize}, seed ${seed}`, async ({
      page,
    }) => {
      const { texts, matchIndexes } = createCaptions(seed);
      await openSearchResult(page, fontSize, texts, 'zebra');

      for (const index of [...matchIndexes, matchIndexes[0]]) {
        await expectMatchInView(page, `#${index} `);
        await getButton(page, 'Next match').click();
      }
    });
  }
}

for (const [fontSize, { captions, query }] of Object.entries({
  L: distantMatches.defaultSize,
  XXL: distantMatches.xxl,
})) {
  test(`a result opens at a match behind uneven captions at size ${fontSize}`, async ({
    page,
  }) => {
    await openSearchResult(page, fontSize, captions, query);

    await expectMatchInView(page, query);
  });
}

test('a result opens at the end of a caption that is taller than the screen', async ({
  page,
}) => {
  const tallCaption = `#1 ${'a long story '.repeat(40)}zebra.`;

  await openSearchResult(page, 'XXL', ['Hello.', tallCaption, 'Bye.'], 'zebra');

  await expectMatchInView(page, '#1 ');
});

test.describe('in a three-hour lecture', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { scenario: 'history-lecture' });
    await openHistory(page);
    await openSession(page, 'glaciers');
  });

  test('Find scrolls to a word in a note', async ({ page }) => {
    await getButton(page, 'Find').click();

    await page.getByLabel('Find in this conversation').fill('chapter');

    await expect(getList(page).getByTestId('highlight')).toBeInViewport();
  });

  test('Previous goes from the first match to the last', async ({ page }) => {
    await getButton(page, 'Find').click();
    await page.getByLabel('Find in this conversation').fill('valley');
    await page.getByText('Match 1 of 450').waitFor();

    await getButton(page, 'Previous match').click();

    await expect(page.getByText('Match 450 of 450')).toBeVisible();
  });

  test('a tap on a dot of the scrubber shows that bookmark', async ({
    page,
  }) => {
    const box = (await page
      .getByTestId('scrubber-bookmark')
      .nth(2)
      .boundingBox())!;

    await page.mouse.click(box.x + box.width / 2, box.y + box.height);

    await expect(page.getByText('Read chapter 4 again')).toBeInViewport();
  });

  test('dragging the scrubber to its end shows the last minutes', async ({
    page,
  }) => {
    const scrubber = page.getByRole('slider');
    const box = (await scrubber.boundingBox())!;

    await page.mouse.move(box.x + box.width / 2, box.y + 30);
    await page.mouse.down();
    await page.mouse.move(box.x, box.y + box.height, { steps: 5 });
    await page.mouse.up();

    await expect(scrubber).toHaveAttribute('aria-valuetext', /^9:0\d/);
  });

  test('the bookmark filter shows the sentence before each bookmark', async ({
    page,
  }) => {
    await page.getByRole('switch', { name: 'Bookmarks' }).click();

    await expect(
      page.getByTestId('bookmarked-passage').filter({ hasText: 'exam' }),
    ).toContainText('ten thousand years ago. This will be in the exam.');
  });

  test('WebVTT is shared as a file', async ({ page }) => {
    await getButton(page, 'Share').click();

    await page.getByRole('button', { name: 'WebVTT' }).click();

    await expect
      .poll(() => page.evaluate(() => preview.services.shareSheet.shares))
      .toMatchObject([{ kind: 'file', extension: 'vtt' }]);
  });

  test('no second share sheet opens while one is opening', async ({ page }) => {
    await page.evaluate(() => {
      const { shareSheet } = preview.services;
      shareSheet.shareTextFile = (title, text) => {
        shareSheet.shares.push({ kind: 'file', title, text });
        return new Promise(() => {});
      };
    });

    for (const format of ['Markdown', 'WebVTT']) {
      await getButton(page, 'Share').click();
      await page.getByRole('button', { name: format }).click();
    }

    expect(
      await page.evaluate(() => preview.services.shareSheet.shares.length),
    ).toBe(1);
  });
});

test('a tap opens the options of the sentence under the finger', async ({
  page,
}) => {
  await openApp(page, { scenario: 'history' });
  await openHistory(page);
  await openSession(page, 'parcel');

  await getList(page)
    .getByTestId('caption-text')
    .filter({ hasText: 'parcel' })
    .click();
  await clickDialogButton(page, 'Bookmark');

  await expect(page.getByTestId('bookmarked-passage')).toContainText('parcel');
});
