import type { Page } from '@playwright/test';
import { emitFinal, getButton, openApp, startListening } from './support/app';
import { expect, test } from './support/fixtures';
import {
  clickDialogButton,
  getSessionRows,
  openHistory,
  openSession,
  searchHistory,
} from './support/history';

function getCaption(page: Page, text: string) {
  return page.getByTestId('caption-text').filter({ hasText: text });
}

test('acceptance 1: a fresh install shows the empty state', async ({
  page,
}) => {
  await openApp(page, { scenario: 'ready' });

  await openHistory(page);

  await expect(
    page.getByText(
      'No saved conversations yet. Start listening on the Listen tab.',
    ),
  ).toBeVisible();
});

test('acceptance 2: a stopped session is in History with its text', async ({
  page,
}) => {
  await openApp(page, { scenario: 'ready' });
  await startListening(page);
  await emitFinal(page, 'Hello there');
  await getButton(page, 'Stop').click();

  await openHistory(page);

  await expect(getSessionRows(page)).toHaveCount(1);
  await openSession(page, 'Hello there');
  await expect(
    page.getByTestId('transcript-list').getByTestId('caption-text'),
  ).toHaveText(['Hello there']);
});

test('a search result opens a three-hour transcript at the match', async ({
  page,
}) => {
  await openApp(page, { scenario: 'history-lecture' });
  await openHistory(page);
  await searchHistory(page, 'EXAM');
  await expect(page.getByTestId('highlight')).toHaveText('exam');

  await openSession(page, 'glaciers');

  await expect(getCaption(page, 'This will be in the exam.')).toBeInViewport({
    ratio: 0.99,
  });
});

test('Next scrolls to the following match', async ({ page }) => {
  await openApp(page, { scenario: 'history', fontSize: 'XXL' });
  await openHistory(page);
  await searchHistory(page, 'tablet');
  await expect(getSessionRows(page)).toHaveCount(3);
  await openSession(page, 'check-up');

  await getButton(page, 'Next match').click();

  await expect(page.getByText('Match 2 of 2')).toBeVisible();
  await expect(getCaption(page, 'in the hour after')).toBeInViewport({
    ratio: 0.9,
  });
});

test('scrolling loads every page', async ({ page }) => {
  await openApp(page, { scenario: 'history-many' });
  await openHistory(page);
  await getSessionRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(page.getByText('Visit 70')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});

test('History shows a new title after going back', async ({ page }) => {
  await openApp(page, { scenario: 'history' });
  await openHistory(page);
  await openSession(page, 'Pharmacy');

  await getButton(page, 'Rename').click();
  await page.getByLabel('Title', { exact: true }).fill('  New   tablets ');
  await clickDialogButton(page, 'Save');
  await getButton(page, 'Back').click();

  await expect(
    getSessionRows(page).filter({ hasText: 'New tablets' }),
  ).toBeVisible();
});

test('a confirmed delete returns to History without the session', async ({
  page,
}) => {
  await openApp(page, { scenario: 'history-lecture' });
  await openHistory(page);
  await openSession(page, 'glaciers');

  await getButton(page, 'Delete').click();
  await clickDialogButton(page, 'Delete');

  await expect(page.getByText('No saved conversations yet.')).toBeVisible();
});

test('a failed share can be retried', async ({ page }) => {
  await openApp(page, { scenario: 'history-share-fails' });
  await openHistory(page);
  await openSession(page, 'Pharmacy');
  await getButton(page, 'Share').click();
  await page.getByRole('button', { name: 'Text' }).click();
  await page.getByText('Couldn’t share').waitFor();

  await page.evaluate(() => {
    preview.services.shareSheet.shouldFail = false;
  });
  await clickDialogButton(page, 'Try again');

  await expect
    .poll(() => page.evaluate(() => preview.services.shareSheet.shares))
    .toMatchObject([{ kind: 'text', title: 'Pharmacy' }]);
});

test('the open list says Yesterday after midnight', async ({ page }) => {
  await page.clock.install({ time: new Date(2026, 2, 12, 23, 58) });
  await openApp(page, { scenario: 'history' });
  await openHistory(page);
  await page.getByText('Today').waitFor();

  await page.clock.fastForward('03:00');

  await expect(getSessionRows(page).first()).toHaveAccessibleName(/Yesterday$/);
});
