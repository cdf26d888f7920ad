import type { Page } from '@playwright/test';
import { emitFinal, getButton, openApp } from './support/app';
import { waitForStableLayout } from './support/appearance';
import { findLayoutDefects } from './support/audit/find-layout-defects';
import { getLiveBubble } from './support/captions';
import { expect, test } from './support/fixtures';

const ROTATED = 'matrix(-1, 0, 0, -1, 0, 0)';
const UPRIGHT = 'matrix(1, 0, 0, 1, 0, 0)';

async function showReply(page: Page, text: string) {
  await page.getByLabel('Your reply').fill(text);
  await getButton(page, 'Show').click();
  await waitForStableLayout(page);
}

function getReplySizePt(page: Page): Promise<number> {
  return page
    .getByTestId('reply-text')
    .evaluate(text => parseFloat(getComputedStyle(text).fontSize));
}

function listSpokenUtterances(page: Page) {
  return page.evaluate(() => preview.services.platformSynthesizer.utterances);
}

test.describe('during captions', () => {
  test.beforeEach(async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    await openApp(page, { scenario: 'listen-silent' });
    await getButton(page, 'Reply').click();
  });

  test('keeps captions visible while typing', async ({ page }) => {
    await page.getByLabel('Your reply').fill('Yes');

    await emitFinal(page, 'Would you like tea?');

    await expect(page.getByText('Would you like tea?')).toBeInViewport();
  });

  test('keeps captions visible while a reply is shown', async ({ page }) => {
    await showReply(page, 'Which one?');

    await emitFinal(page, 'The white one');

    await expect(page.getByText('The white one')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('reply-display')).toBeInViewport({
      ratio: 1,
    });
  });

  test('keeps a notice visible while a reply is shown', async ({ page }) => {
    await showReply(page, 'Which one?');

    await page.evaluate(() =>
      preview.services.speechRecognizer.emitProblem('tooNoisy'),
    );

    await expect(page.getByText('It’s too noisy here')).toBeInViewport();
  });

  test('adds a shown reply to the transcript, marked as typed', async ({
    page,
  }) => {
    await showReply(page, '  Yes,  please ');
    await expect(page.getByTestId('reply-display')).toHaveText('Yes, please');
    await getButton(page, 'Done').click();

    await expect(
      page.getByRole('button', { name: /^Typed: Yes, please/ }),
    ).toBeVisible();
  });

  test('turns a phrase toward the person opposite', async ({ page }) => {
    await getButton(page, 'Please speak more slowly').click();

    await expect(page.getByTestId('reply-display')).toHaveCSS(
      'transform',
      ROTATED,
    );
  });

  test('keeps the chosen rotation for the next reply', async ({ page }) => {
    await showReply(page, 'One');
    await getButton(page, 'Rotate').click();

    await getButton(page, 'Type').click();
    await showReply(page, 'Two');

    await expect(page.getByTestId('reply-display')).toHaveCSS(
      'transform',
      UPRIGHT,
    );
  });

  for (const [text, minSizePt] of [
    ['WOMEN', 80],
    ['Donaudampfschifffahrt', 26],
    ['请您说慢一点我正在用这个手机看实时字幕谢谢', 50],
    [
      'I have an appointment at half past ten with doctor Okafor about my knee',
      35,
    ],
  ] as const) {
    test(`fits "${text}" in whole words at ${minSizePt} pt or more`, async ({
      page,
    }) => {
      await showReply(page, text);

      expect(await getReplySizePt(page)).toBeGreaterThanOrEqual(minSizePt);
      expect(await findLayoutDefects(page)).toEqual([]);
      await expect(page.getByTestId('reply-text')).toBeInViewport({ ratio: 1 });
    });
  }

  test('speaks a reply with the offline voice', async ({ page }) => {
    await showReply(page, 'Thank you');

    await getButton(page, 'Speak').click();

    await expect(page.getByText('Speaking aloud…')).toBeVisible();
    expect(await listSpokenUtterances(page)).toEqual([
      { text: 'Thank you', voiceId: 'en-local' },
    ]);
  });

  test('stops speaking when the reply is closed', async ({ page }) => {
    await showReply(page, 'Thank you');
    await getButton(page, 'Speak').click();

    await getButton(page, 'Done').click();

    expect(
      await page.evaluate(
        () => preview.services.platformSynthesizer.isSpeaking,
      ),
    ).toBe(false);
  });

  test('offers a saved draft as the first phrase', async ({ page }) => {
    await page.getByLabel('Your reply').fill('A coffee, please');

    await getButton(page, 'Save as a phrase').click();
    await page.getByLabel('Your reply').clear();

    await expect(
      page
        .getByRole('group', { name: 'My phrases' })
        .getByRole('button')
        .first(),
    ).toHaveText('A coffee, please');
  });

  test('orders the phrases as the user moved them', async ({ page }) => {
    await getButton(page, 'Edit phrases').click();
    await getButton(page, 'Please speak more slowly').click();

    await getButton(page, 'Move up').click();
    await getButton(page, 'Back').click();

    await expect(
      page
        .getByRole('group', { name: 'My phrases' })
        .getByRole('button')
        .first(),
    ).toHaveText('Please speak more slowly');
  });

  test('keeps a draft when the reply bar is closed', async ({ page }) => {
    await page.getByLabel('Your reply').fill('Half a thought');

    await getButton(page, 'Close').click();
    await getButton(page, 'Reply').click();

    await expect(page.getByLabel('Your reply')).toHaveValue('Half a thought');
  });

  test('refuses a reply past the limit without cutting it', async ({
    page,
  }) => {
    const text = 'a'.repeat(301);

    await showReply(page, text);

    await expect(page.getByText('Use at most 300 characters.')).toBeVisible();
    await expect(page.getByLabel('Your reply')).toHaveValue(text);
  });
});

test.describe('before Start', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { scenario: 'ready' });
    await page.getByRole('button', { name: 'Type a message' }).click();
    await showReply(page, 'I am deaf');
  });

  test('shows a reply', async ({ page }) => {
    await expect(page.getByTestId('reply-display')).toHaveText('I am deaf');
  });

  test('adds the shown reply to the conversation that it starts', async ({
    page,
  }) => {
    await getButton(page, 'Start captions').click();

    await expect(getLiveBubble(page, 'I am deaf')).toBeVisible();
  });
});

test('says that a reply after Stop belongs to no conversation', async ({
  page,
}) => {
  await openApp(page, { scenario: 'listen-saved' });
  await getButton(page, 'Reply').click();

  await showReply(page, 'Goodbye');

  await expect(
    page.getByText('This message is not saved in a conversation.'),
  ).toBeVisible();
  await expect(page.getByText('Saved to History')).toBeHidden();
});
