import type { Locator, Page } from '@playwright/test';
import type { SoundType } from '../src/audio/sounds/sound-classifier';
import {
  emitFinal,
  getButton,
  openApp,
  openTab,
  startListening,
} from './support/app';
import { expect, test } from './support/fixtures';

async function openAlerts(page: Page, scenario: string): Promise<void> {
  await openApp(page, { scenario });
  await openTab(page, 'Alerts');
}

function getSwitch(page: Page, name: string): Locator {
  return page.getByRole('switch', { name, exact: true });
}

function getLogEntries(page: Page, sound: string): Locator {
  return page.getByRole('button', { name: `${sound}, ` });
}

async function enableAlerts(page: Page): Promise<void> {
  await getSwitch(page, 'Listen for sounds').click();
  await getButton(page, 'I understand').click();
  await expect(page.getByText('Listening for 10 sounds')).toBeVisible();
}

async function emitSounds(page: Page, ...types: SoundType[]): Promise<void> {
  await page.evaluate(
    soundTypes =>
      soundTypes.forEach(type =>
        preview.services.soundClassifier.emitDetection({
          type,
          confidence: 0.92,
        }),
      ),
    types,
  );
}

function getNotificationTitles(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    preview.services.notifier.history.map(({ title }) => title),
  );
}

test('a doorbell that rings twice within 10 s gives one notification and one log entry', async ({
  page,
}) => {
  await openAlerts(page, 'ready');
  await enableAlerts(page);

  await emitSounds(page, 'doorbell', 'doorbell');

  await expect(page.getByRole('alert')).toContainText('Doorbell');
  expect(await getNotificationTitles(page)).toEqual(['Doorbell']);
  await getButton(page, 'Recent').click();
  await expect(getLogEntries(page, 'Doorbell')).toHaveCount(1);
  await expect(getLogEntries(page, 'Doorbell')).toContainText('92%');
  await expect(getLogEntries(page, 'Doorbell')).toBeInViewport();
});

test('a disabled doorbell fires nothing', async ({ page }) => {
  await openAlerts(page, 'ready');
  await enableAlerts(page);
  await getSwitch(page, 'Doorbell').click();

  await emitSounds(page, 'doorbell');

  await getButton(page, 'Recent').click();
  await expect(page.getByText('Nothing heard yet')).toBeInViewport();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await getNotificationTitles(page)).toEqual([]);
});

test('an alarm covers an open sheet until its button is pressed', async ({
  page,
}) => {
  await openAlerts(page, 'alerts-on');
  await getButton(page, 'Doorbell: More').click();

  await emitSounds(page, 'smoke_detector');

  const alarm = page.getByRole('alertdialog', { name: 'Smoke detector' });
  await expect(alarm).toBeVisible();
  await page.keyboard.press('Escape');
  await getButton(alarm, 'I’ve seen this').click();
  await expect(alarm).toBeHidden();
  await expect(page.getByRole('dialog', { name: 'Doorbell' })).toBeVisible();
});

test('a sound shows as a tag between live captions', async ({ page }) => {
  await openApp(page, { scenario: 'alerts-on' });
  await startListening(page);

  await emitFinal(page, 'Are you expecting anyone');
  await emitSounds(page, 'doorbell');
  // Entries are ordered by their start, so the 500 ms reply must start after the sound.
  await page.waitForTimeout(1_000);
  await page.evaluate(() =>
    preview.services.speechRecognizer.emitFinal('I will get it', 1, 500),
  );

  const getTop = async (locator: Locator) =>
    (await locator.boundingBox())?.y ?? NaN;
  const tag = page.getByLabel('Sound: Doorbell');
  await expect(async () => {
    const tagTop = await getTop(tag);
    const earlierText = page.getByText('Are you expecting anyone');
    expect(await getTop(earlierText)).toBeLessThan(tagTop);
    expect(await getTop(page.getByText('I will get it'))).toBeGreaterThan(
      tagTop,
    );
  }).toPass({ timeout: 20_000 });
});

test('high sensitivity applies to the chosen sound', async ({ page }) => {
  await openAlerts(page, 'alerts-on');
  await getButton(page, 'Knocking: More').click();
  await page.getByRole('radio', { name: 'High' }).click();

  await page.evaluate(() =>
    preview.services.soundClassifier.emitDetection(
      { type: 'knock', confidence: 0.55 },
      { type: 'doorbell', confidence: 0.55 },
    ),
  );

  expect(await getNotificationTitles(page)).toEqual(['Knocking']);
});

test('the user deletes one log entry, then clears the log', async ({
  page,
}) => {
  await openAlerts(page, 'alerts-on');
  await getButton(page, 'Recent').click();

  await getLogEntries(page, 'Doorbell').click();
  await expect(page.getByRole('dialog')).toContainText('94%');
  await getButton(page, 'Delete').click();
  await expect(getLogEntries(page, 'Knocking')).toBeVisible();
  await expect(getLogEntries(page, 'Doorbell')).toHaveCount(0);

  await getButton(page, 'Clear').click();
  await getButton(page, 'Clear all').click();
  await expect(page.getByText('Nothing heard yet')).toBeVisible();
});

test('a blocked alarm channel shows with a button to its setting', async ({
  page,
}) => {
  await openAlerts(page, 'alerts-channel-blocked');

  await expect(page.getByRole('alert')).toContainText('Fire and gas alarms');
  await getButton(page, 'Open settings').click();

  expect(
    await page.evaluate(() => preview.services.notifier.openedChannelIds),
  ).toEqual(['alarm']);
});
