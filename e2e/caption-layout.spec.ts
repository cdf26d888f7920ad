import type { Page } from '@playwright/test';
import { emitFinal, emitPartial, getButton, openApp } from './support/app';
import { waitForStableLayout } from './support/appearance';
import { getLiveBubble, listVisibleWords } from './support/captions';
import { expect, test } from './support/fixtures';

const PHONE = { width: 390, height: 844 };

async function emitShortTurns(page: Page) {
  const turns = [
    'Could you pass the salt?',
    'Here you are.',
    'Thanks.',
    'How was the trip?',
    'Long, the train was late again.',
    'Did you get a seat?',
    'Only after Leeds.',
    'That is too bad.',
    'Who wants more potatoes?',
    'I do, please.',
  ];
  for (const [index, text] of turns.entries()) {
    await emitFinal(page, text, 1 + (index % 3));
  }
  await expect(
    getLiveBubble(page, turns.at(-1)!).getByTestId('speaker-label'),
  ).toHaveText(/\d/);
  await waitForStableLayout(page);
}

test.beforeEach(({ page }) => page.setViewportSize(PHONE));

test('gives captions at least 70% of the height at size L', async ({
  page,
}) => {
  await openApp(page, { scenario: 'listen-dinner', fontSize: 'L' });

  const { height } = (await page.getByTestId('caption-list').boundingBox())!;

  expect(height / PHONE.height).toBeGreaterThanOrEqual(0.7);
});

test('shows at least 28 words of a dinner at size L', async ({ page }) => {
  await openApp(page, { scenario: 'listen-dinner', fontSize: 'L' });
  await waitForStableLayout(page);

  expect((await listVisibleWords(page)).length).toBeGreaterThanOrEqual(28);
});

test('shows at least 28 words when the speaker changes after every sentence', async ({
  page,
}) => {
  await openApp(page, { scenario: 'listen-silent', fontSize: 'L' });

  await emitShortTurns(page);

  expect((await listVisibleWords(page)).length).toBeGreaterThanOrEqual(28);
});

test('puts consecutive sentences of one speaker under one name', async ({
  page,
}) => {
  await openApp(page, { scenario: 'listen-silent' });

  await emitFinal(page, 'He got the job.');
  await emitFinal(page, 'He starts on Monday.');

  await expect(page.getByTestId('caption-bubble')).toHaveText([
    'Speaker 1He got the job. He starts on Monday.',
  ]);
});

test('continues the bubble of its speaker with a partial result', async ({
  page,
}) => {
  await openApp(page, { scenario: 'listen-silent' });
  await emitFinal(page, 'He got the job.');

  await emitPartial(page, 'He starts');

  await expect(
    getLiveBubble(page, 'He got the job.').getByTestId('partial-text'),
  ).toHaveText('He starts');
});

test('keeps each word on its line when a partial result becomes final', async ({
  page,
}) => {
  const text = 'He starts on Monday in the new office by the river';
  await openApp(page, { scenario: 'listen-silent' });
  await emitFinal(page, 'He got the job.');
  await emitPartial(page, text);
  await waitForStableLayout(page);
  const listTops = async () =>
    (await listVisibleWords(page)).map(({ word, top }) => [
      word,
      Math.round(top),
    ]);
  const expectedTops = await listTops();

  await emitFinal(page, text);
  await waitForStableLayout(page);

  expect(await listTops()).toEqual(expectedTops);
});

test('scales the name with the captions', async ({ page }) => {
  await openApp(page, { scenario: 'listen-silent', fontSize: 'XXL' });

  await emitFinal(page, 'Hello');

  await expect(page.getByTestId('speaker-label')).toHaveCSS(
    'font-size',
    '28px',
  );
});

test('keeps the name in view in a turn taller than the screen', async ({
  page,
}) => {
  await openApp(page, { scenario: 'listen-monologue', fontSize: 'XXL' });

  await expect(page.getByTestId('sticky-speaker-label')).toHaveText(
    'Pharmacist',
  );
  await expect(page.getByTestId('sticky-speaker-label')).toBeInViewport();
});

test('keeps the name in view in a partial result taller than the screen', async ({
  page,
}) => {
  await openApp(page, { scenario: 'listen-silent', fontSize: 'XXL' });

  await emitPartial(page, 'Take the white one twice a day. '.repeat(8));

  await expect(page.getByTestId('sticky-speaker-label')).toBeInViewport();
});

test('keeps following the latest words after a rotation', async ({ page }) => {
  await openApp(page, { scenario: 'listen-monologue', fontSize: 'XXL' });
  await waitForStableLayout(page);

  await page.setViewportSize({ width: PHONE.height, height: PHONE.width });
  await waitForStableLayout(page);

  await expect(page.getByRole('switch', { name: 'Pin' })).toBeChecked();
  await expect(page.getByTestId('partial-text')).toBeInViewport();
});

test('shows the time of a turn that follows a gap', async ({ page }) => {
  await openApp(page, { scenario: 'listen-cut-off' });

  await expect(page.getByTestId('turn-time').last()).toHaveText(/\d:\d\d/);
});

test('shows no time in a conversation without a gap', async ({ page }) => {
  await openApp(page, { scenario: 'listen-dinner' });
  await expect(getLiveBubble(page, 'pizza')).toBeVisible();

  await expect(page.getByTestId('turn-time')).toHaveCount(0);
});

for (const [name, viewport] of Object.entries({
  '375 x 667': { width: 375, height: 667 },
  landscape: { width: 667, height: 375 },
})) {
  test(`keeps Stop and two lines of captions in view under three banners in ${name}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openApp(page, { scenario: 'listen-under-banners' });
    await expect(page.getByRole('alert').nth(1)).toBeAttached();
    await waitForStableLayout(page);

    const lineTops = new Set(
      (await listVisibleWords(page)).map(({ top }) => Math.round(top)),
    );

    expect(lineTops.size).toBeGreaterThanOrEqual(2);
    await expect(getButton(page, 'Stop')).toBeInViewport({ ratio: 1 });
  });
}
