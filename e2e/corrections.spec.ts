import type { Page } from '@playwright/test';
import { emitFinal, getButton, openApp, startListening } from './support/app';
import { expect, test } from './support/fixtures';
import {
  clickDialogButton,
  getBubble,
  getSessionRows,
  openHistory,
  openSession,
  searchHistory,
} from './support/history';

async function openCheckUp(page: Page) {
  await openApp(page, { scenario: 'history' });
  await openHistory(page);
  await openSession(page, 'check-up');
}

async function startTwoSpeakerSession(page: Page) {
  await openApp(page, { scenario: 'ready' });
  await startListening(page);
  await emitFinal(page, 'First remark', 1);
  await emitFinal(page, 'Second remark', 2);
  await expectLabel(page, 'Second remark', 'Speaker 2');
}

/** Opens the options of the bubble with `text`, then taps each of `buttonNames`. */
async function chooseOptions(
  page: Page,
  text: string,
  ...buttonNames: string[]
) {
  await getBubble(page, text).click();
  for (const name of buttonNames) {
    await clickDialogButton(page, name);
  }
}

function expectLabel(page: Page, text: string, label: string) {
  return expect(getBubble(page, text).getByTestId('speaker-label')).toHaveText(
    label,
  );
}

test('a live segment moves to a new speaker', async ({ page }) => {
  await startTwoSpeakerSession(page);

  await chooseOptions(
    page,
    'First remark',
    'Someone else said this',
    'Someone new',
  );

  await expectLabel(page, 'First remark', 'Speaker 3');
});

test('a live merge applies to the segments that follow', async ({ page }) => {
  await startTwoSpeakerSession(page);
  await chooseOptions(
    page,
    'Second remark',
    'Same person as another speaker',
    'Speaker 1',
  );

  await emitFinal(page, 'Third remark', 2);

  await expectLabel(page, 'Second remark', 'Speaker 1');
  await expectLabel(page, 'Third remark', 'Speaker 1');
});

test('Undo reverts a move in a saved transcript', async ({ page }) => {
  await openCheckUp(page);
  await chooseOptions(page, 'Good morning', 'Someone else said this', 'You');
  await expectLabel(page, 'Good morning', 'You');

  await getButton(page, 'Undo').click();

  await expectLabel(page, 'Good morning', 'Doctor');
});

test('a saved merge lowers the speaker count in History', async ({ page }) => {
  await openCheckUp(page);

  await chooseOptions(
    page,
    'Good morning',
    'Same person as another speaker',
    'Speaker 3',
  );
  await getButton(page, 'Back').click();

  await expect(
    getSessionRows(page).filter({ hasText: 'check-up' }),
  ).toContainText('2 speakers');
});

test('a renamed speaker keeps the name when reopened', async ({ page }) => {
  await openCheckUp(page);
  await getButton(page, 'Rename Doctor').click();
  await page.getByLabel('Name', { exact: true }).fill('My GP');
  await clickDialogButton(page, 'Save');

  await getButton(page, 'Back').click();
  await openSession(page, 'check-up');

  await expectLabel(page, 'Good morning', 'My GP');
});

test('the filter shows only a segment that was bookmarked live', async ({
  page,
}) => {
  await startTwoSpeakerSession(page);
  await chooseOptions(page, 'Second remark', 'Bookmark');
  await getButton(page, 'Stop').click();
  await openHistory(page);
  await openSession(page, 'First remark');

  await page.getByRole('switch', { name: 'Bookmarks' }).click();

  await expect(
    page.getByTestId('transcript-list').getByTestId('caption-text'),
  ).toHaveText(['Second remark']);
});

test('search finds a corrected word', async ({ page }) => {
  await openCheckUp(page);
  await chooseOptions(page, 'Good morning', 'Correct the text');
  await page.getByLabel('What was said').fill('How is the insomnia?');
  await clickDialogButton(page, 'Save');
  await getButton(page, 'Back').click();

  await searchHistory(page, 'insomnia');

  await expect(getSessionRows(page)).toHaveText([/How is the insomnia\?/]);
});

test('Copy text puts the segment on the clipboard', async ({ page }) => {
  await openCheckUp(page);

  await chooseOptions(page, 'Much better', 'Copy text');

  await expect(getButton(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => preview.services.clipboard.text)).toBe(
    'Much better, thank you.',
  );
});
