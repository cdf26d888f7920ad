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
  await expect(page.getByText('Listening for 11 sounds')).toBeVisible();
}

async function openSensitivity(page: Page, sound: string): Promise<void> {
  await getButton(page, `${sound}: Vibrate`).click();
  await getButton(page, `${sound}: Sensitivity: Normal`).click();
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
  await openSensitivity(page, 'Doorbell');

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
  await openSensitivity(page, 'Knocking');
  await page.getByRole('radio', { name: 'High' }).click();

  await page.evaluate(() =>
    preview.services.soundClassifier.emitDetection(
      { type: 'knock', confidence: 0.55 },
      { type: 'doorbell', confidence: 0.55 },
    ),
  );

  expect(await getNotificationTitles(page)).toEqual(['Knocking']);
});

test('the user deletes one log entry', async ({ page }) => {
  await openAlerts(page, 'alerts-on');
  await getButton(page, 'Recent').click();

  await getLogEntries(page, 'Doorbell').click();
  await expect(page.getByRole('dialog')).toContainText('94%');
  await getButton(page, 'Delete').click();
  await expect(getLogEntries(page, 'Knocking')).toBeVisible();
  await expect(getLogEntries(page, 'Doorbell')).toHaveCount(0);
});

test('the user clears the log', async ({ page }) => {
  await openAlerts(page, 'alerts-on');

  await getButton(page, 'Clear').click();
  await getButton(page, 'Clear all').click();
  await expect(page.getByText('Nothing heard yet')).toBeVisible();
});

test('a blocked alarm channel shows as a row that opens its setting', async ({
  page,
}) => {
  await openAlerts(page, 'alerts-channel-blocked');

  await page.getByRole('button', { name: 'Fire and gas alarms' }).click();

  expect(
    await page.evaluate(() => preview.services.notifier.openedChannelIds),
  ).toEqual(['alarm']);
});

test('a snoozed sound says so in its row', async ({ page }) => {
  await openAlerts(page, 'alerts-baby');

  await getButton(page, 'Snooze').click();
  await getButton(page, '1 hour').click();

  await expect(
    page.getByRole('button', { name: 'Baby crying: Snoozed until' }),
  ).toBeVisible();
});

test('a passed phone test shows on the night screen', async ({ page }) => {
  await openApp(page, { scenario: 'alerts-phone-test-question' });
  await getButton(page, 'Yes, both').click();
  await getButton(page, 'Done').click();

  await openTab(page, 'Alerts');
  await getButton(page, 'Night screen').click();

  await expect(page.getByText('Vibration and light tested on')).toBeVisible();
});

test('the log stays usable while the microphone is denied', async ({
  page,
}) => {
  await openAlerts(page, 'alerts-microphone-revoked');

  await getButton(page, 'Recent').click();
  await getLogEntries(page, 'Doorbell').click();

  await expect(page.getByRole('dialog')).toContainText('94%');
});

for (const viewport of [
  { width: 375, height: 667 },
  { width: 667, height: 375 },
]) {
  test(`captions and Stop stay in view under three alerts at ${viewport.width} x ${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openApp(page, { scenario: 'alerts-on' });
    await startListening(page);
    await emitFinal(
      page,
      'Your appointment has moved to Thursday at half past ten',
    );

    await emitSounds(page, 'doorbell', 'knock', 'dog_bark');

    await expect(page.getByRole('alert')).toContainText('2 more alerts');
    await expect(getButton(page, 'Stop')).toBeInViewport({ ratio: 1 });
    await expect(
      page.getByText('Your appointment has moved').first(),
    ).toBeInViewport({ ratio: 1 });
  });
}
