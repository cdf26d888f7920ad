import type { Page } from '@playwright/test';
import { en } from '../src/i18n/locales/en';
import { emitFinal, getButton, openApp, startListening } from './support/app';
import { expect, test } from './support/fixtures';

const { steps } = en.onboarding;

async function completeStep(
  page: Page,
  title: string,
  buttonName: string,
): Promise<void> {
  await page.getByRole('heading', { name: title }).waitFor();
  await getButton(page, buttonName).click();
}

async function completeFeatureCards(page: Page): Promise<void> {
  for (const { title } of [steps.captions, steps.boost, steps.alerts]) {
    await completeStep(page, title, 'Next');
  }
}

test('a first launch reaches captions, and shows onboarding only once', async ({
  page,
}) => {
  await openApp(page);

  await completeFeatureCards(page);
  await completeStep(page, steps.microphone.title, 'Continue');
  await completeStep(page, steps.notifications.title, 'Continue');
  await completeStep(page, steps.monitoring.title, 'Skip for now');
  await completeStep(page, steps.voice.title, 'Skip for now');
  await startListening(page);
  await emitFinal(page, 'Hello there');
  await expect(page.getByTestId('caption-text')).toHaveText('Hello there');

  await page.reload();
  await expect(getButton(page, 'Start')).toBeVisible();
});

test('iOS explains each prompt first, and continues after every denial', async ({
  page,
}) => {
  await openApp(page, { scenario: 'onboarding-denied', platform: 'ios' });
  await completeFeatureCards(page);

  const expectedNames: string[] = [];
  for (const name of [
    'microphone',
    'speechRecognition',
    'notifications',
  ] as const) {
    await page.getByRole('heading', { name: steps[name].title }).waitFor();
    expect(
      await page.evaluate(() => preview.services.permissions.requestedNames),
    ).toEqual(expectedNames);
    await getButton(page, 'Continue').click();
    expectedNames.push(name);
  }

  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Listen' })).toBeVisible();
});

test('the back action returns to the previous step', async ({ page }) => {
  await openApp(page, { scenario: 'onboarding' });
  await completeStep(page, steps.captions.title, 'Next');
  await page.getByRole('heading', { name: steps.boost.title }).waitFor();

  await page.evaluate(() => preview.services.backButton.pressBack());

  await expect(
    page.getByRole('heading', { name: steps.captions.title }),
  ).toBeVisible();
});

test('calibration in onboarding needs only taps, and ends on Listen', async ({
  page,
}) => {
  await openApp(page, { scenario: 'onboarding' });
  await completeFeatureCards(page);
  await completeStep(page, steps.microphone.title, 'Continue');
  await completeStep(page, steps.notifications.title, 'Continue');
  await completeStep(page, steps.monitoring.title, 'Skip for now');
  await completeStep(page, steps.voice.title, 'Set up my voice');

  for (const sentence of Object.values(en.calibration.sentences)) {
    await page.getByText(sentence).waitFor();
    await getButton(page, 'Record').click();
  }
  await completeStep(page, 'All set', 'Done');

  await expect(getButton(page, 'Start')).toBeVisible();
});
