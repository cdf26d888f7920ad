import type { Page } from '@playwright/test';
import {
  emitFinal,
  getButton,
  openApp,
  openTab,
  startListening,
} from './support/app';
import { getLiveBubble } from './support/captions';
import { expect, test } from './support/fixtures';

async function addWords(page: Page, text: string) {
  await page.getByLabel('Name or word').fill(text);
  await getButton(page, 'Add').click();
}

async function captionSentence(page: Page, text: string) {
  await getButton(page, 'Back').click();
  await openTab(page, 'Listen');
  await startListening(page);
  await emitFinal(page, text);
  await expect(
    getLiveBubble(page, text).getByTestId('speaker-label'),
  ).toHaveText('Speaker 1');
}

function getVibrationCount(page: Page) {
  return page.evaluate(() => preview.services.haptics.briefVibrationCount);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'ready' });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'My words' }).click();
});

test('highlights a listed name as a whole word', async ({ page }) => {
  await addWords(page, 'Ann');

  await captionSentence(page, 'We announce that ANN is next');

  await expect(page.getByTestId('highlight')).toHaveText(['ANN']);
});

test('vibrates when someone says a listed name', async ({ page }) => {
  await addWords(page, 'Ann');

  await captionSentence(page, 'Ann is next');

  expect(await getVibrationCount(page)).toBe(1);
});

test('does not vibrate for a word whose vibration is off', async ({ page }) => {
  await addWords(page, 'Ramipril');
  await page.getByRole('switch', { name: 'Vibrate for Ramipril' }).click();

  await captionSentence(page, 'Take Ramipril daily');

  expect(await getVibrationCount(page)).toBe(0);
});

test('turns a pasted list into entries', async ({ page }) => {
  await addWords(page, 'Tom, Tommy\nMrs Smith');

  await expect(page.getByRole('switch', { name: /^Vibrate for/ })).toHaveCount(
    3,
  );
});

test('keeps a refused entry in the field, with the reason', async ({
  page,
}) => {
  await addWords(page, '?');

  await expect(page.getByRole('alert')).toHaveText(
    'Use at least one letter or number.',
  );
  await expect(page.getByLabel('Name or word')).toHaveValue('?');
});
