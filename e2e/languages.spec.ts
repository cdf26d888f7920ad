import { getButton, openApp, startListening } from './support/app';
import { expect, test } from './support/fixtures';

test('installs a missing language on Android and then captions in it', async ({
  page,
}) => {
  await openApp(page, { scenario: 'language-unavailable' });
  await expect(
    page.getByText("This language isn't available offline on this device"),
  ).toBeVisible();

  await getButton(page, 'Download').click();
  await page.getByText('Downloading French (France)').waitFor();
  await page
    .getByText('Downloading French (France)')
    .waitFor({ state: 'detached' });
  await startListening(page);

  expect(
    await page.evaluate(
      () => preview.services.speechRecognizer.activeRequest?.language,
    ),
  ).toBe('fr-FR');
});

test('gives the installation steps on iOS', async ({ page }) => {
  await openApp(page, { scenario: 'language-unavailable', platform: 'ios' });

  await getButton(page, 'Install or change').click();
  await page.getByRole('button', { name: /^French/ }).click();

  await expect(page.getByText(/Turn on Enable Dictation/)).toBeVisible();
});

test('lists recently used languages first', async ({ page }) => {
  await openApp(page, { scenario: 'ready' });
  const chip = page.getByRole('button', { name: /^Caption language/ });

  await chip.click();
  await page.getByRole('radio', { name: /^Spanish/ }).click();
  await chip.click();

  await expect(page.getByRole('radio')).toHaveText([
    /^Spanish/,
    /^English/,
    /^Arabic/,
    /^Chinese/,
    /^German/,
  ]);
});

test('aligns right-to-left captions to the right', async ({ page }) => {
  await openApp(page, { scenario: 'listen-right-to-left' });

  await expect(page.getByTestId('caption-text').first()).toHaveCSS(
    'text-align',
    'right',
  );
});

test('keeps a German interface while it captions another language', async ({
  page,
}) => {
  await openApp(page, { scenario: 'listen-right-to-left', locale: 'de-DE' });

  await expect(getButton(page, 'Stopp')).toBeVisible();
  await expect(page.getByTestId('speaker-label').first()).toHaveText(
    'Person 2',
  );
});
