import type { Page } from '@playwright/test';
import { en } from '../src/i18n/locales/en';
import {
  emitFinal,
  getButton,
  openApp,
  openTab,
  startListening,
} from './support/app';
import {
  openVoiceSettings,
  recordAllSentences,
  recordSentence,
  startRecording,
} from './support/calibration';
import { expect, test } from './support/fixtures';

async function openCalibration(page: Page, scenario: string): Promise<void> {
  await openApp(page, { scenario });
  await openVoiceSettings(page, en);
  await getButton(page, 'Set up my voice').click();
}

async function calibrateAndListen(page: Page): Promise<void> {
  await openCalibration(page, 'ready');
  await recordAllSentences(page, en);
  await getButton(page, 'Done').click();
  await openTab(page, 'Listen');
  await startListening(page);
}

test('after calibration, the user’s segments are labelled "You"', async ({
  page,
}) => {
  await calibrateAndListen(page);

  await emitFinal(page, 'Good morning', 0);

  await expect(page.getByTestId('speaker-label')).toHaveText('You');
});

test('after calibration, two other people get two labels in distinct colors', async ({
  page,
}) => {
  await calibrateAndListen(page);

  await emitFinal(page, 'Tea or coffee?', 1);
  await emitFinal(page, 'Tea, please', 2);

  const labels = page.getByTestId('speaker-label');
  await expect(labels).toHaveText(['Speaker 2', 'Speaker 3']);
  const [firstColor, secondColor] = await labels.evaluateAll(elements =>
    elements.map(element => getComputedStyle(element).color),
  );
  expect(firstColor).not.toBe(secondColor);
});

test('a quiet sentence is asked for again', async ({ page }) => {
  await openCalibration(page, 'calibration-too-quiet');

  await recordSentence(page, en, -58);

  await expect(page.getByText('Too quiet, try again.')).toBeVisible();
  await expect(page.getByText('1 of 3')).toBeVisible();
});

test('three different voices give a weak calibration', async ({ page }) => {
  await openCalibration(page, 'calibration-weak');

  await recordAllSentences(page, en);

  await expect(
    page.getByText('Calibration is weak; retry in a quiet room.'),
  ).toBeVisible();
});

test('Cancel releases the microphone', async ({ page }) => {
  await openCalibration(page, 'ready');
  await startRecording(page, en);

  await getButton(page, 'Cancel').click();

  await getButton(page, 'Set up my voice').waitFor();
  expect(
    await page.evaluate(() => preview.services.audioCapture.isCapturing),
  ).toBe(false);
});

test('the voice profile is deleted after a confirmation', async ({ page }) => {
  await openApp(page, { scenario: 'calibrated' });
  await openVoiceSettings(page, en);

  await getButton(page, 'Delete my voice').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(getButton(page, 'Set up my voice')).toBeVisible();
});

test('Settings says that the voice profile is unreadable', async ({ page }) => {
  await openApp(page, { scenario: 'calibration-unreadable' });

  await openTab(page, 'Settings');

  await expect(
    page.getByRole('button', { name: en.settings.captions.voice }),
  ).toContainText('Can’t be read');
});
