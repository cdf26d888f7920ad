import type { Page } from '@playwright/test';
import { en } from '../src/i18n/locales/en';
import {
  emitFinal,
  getButton,
  openApp,
  openTab,
  startListening,
} from './support/app';
import { expect, test } from './support/fixtures';
import { SCREEN_STATES } from './states';

function getOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

function getFirstOnboardingTitle(page: Page) {
  return page.getByRole('heading', {
    name: en.onboarding.steps.captions.title,
  });
}

test('Dark High Contrast persists across a restart', async ({ page }) => {
  await openApp(page);
  for (const name of [
    'Next',
    'Next',
    'Next',
    'Continue',
    'Continue',
    'Skip for now',
  ]) {
    await getButton(page, name).click();
  }
  await page
    .getByRole('heading', { name: en.onboarding.steps.voice.title })
    .waitFor();
  await getButton(page, 'Skip for now').click();
  await openTab(page, 'Settings');
  await getOption(page, 'Dark High Contrast').click();

  await page.reload();

  await openTab(page, 'Settings');
  await expect(getOption(page, 'Dark High Contrast')).toBeChecked();
  await expect(page.locator('#app .bg-background').first()).toHaveCSS(
    'background-color',
    'rgb(0, 0, 0)',
  );
});

test('the preview follows the caption size', async ({ page }) => {
  await openApp(page, { scenario: 'ready' });
  await openTab(page, 'Settings');

  await getOption(page, 'XXL').click();

  await expect(page.getByText('Captions look like this.')).toHaveCSS(
    'font-size',
    '46px',
  );
});

test('Delete all data stops captions and returns to onboarding', async ({
  page,
}) => {
  await openApp(page, { scenario: 'calibrated' });
  await startListening(page);
  await emitFinal(page, 'Take two tablets');
  await openTab(page, 'Settings');

  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();

  await expect(getFirstOnboardingTitle(page)).toBeVisible();
  expect(
    await page.evaluate(async () => ({
      isCapturing: preview.services.audioCapture.isCapturing,
      segments: await preview.services.database.execute(
        'SELECT * FROM entry_blocks',
      ),
    })),
  ).toEqual({ isCapturing: false, segments: [] });
});

test('a failed deletion is shown', async ({ page }) => {
  await openApp(page, { scenario: 'deletion-failed' });
  await openTab(page, 'Settings');

  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();

  await expect(
    page.getByRole('dialog', { name: 'Couldn’t delete everything' }),
  ).toBeVisible();
});

test('a database that cannot open is erased only after a confirmation', async ({
  page,
}) => {
  await openApp(page, { scenario: 'database-failed' });

  await getButton(page, 'Erase and start over').click();
  await page.getByRole('dialog').waitFor();
  expect(
    await page.evaluate(() => preview.services.database.shouldFailToOpen),
  ).toBe(true);
  await getButton(page, 'Delete everything').click();

  await expect(getFirstOnboardingTitle(page)).toBeVisible();
});

test('Try again leaves the recovery screen once the database opens', async ({
  page,
}) => {
  await openApp(page, { scenario: 'database-failed' });
  await page.evaluate(
    () => (preview.services.database.shouldFailToOpen = false),
  );

  await getButton(page, 'Try again').click();

  await expect(getButton(page, 'Start')).toBeVisible();
});

test('Try again returns to the app after a render error', async ({ page }) => {
  await openApp(page, { scenario: 'ready' });
  await SCREEN_STATES['recovery-render-error'].navigate?.(page, en);

  await getButton(page, 'Try again').click();

  await expect(getButton(page, 'Start')).toBeVisible();
});
