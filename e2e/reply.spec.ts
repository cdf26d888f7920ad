import { emitFinal, getButton, openApp } from './support/app';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'listen-silent' });
  await getButton(page, 'Reply').click();
});

test('keeps captions visible while typing', async ({ page }) => {
  await page.getByLabel('Your reply').fill('Yes');

  await emitFinal(page, 'Would you like tea?');

  await expect(page.getByText('Would you like tea?')).toBeInViewport();
});

test('adds a shown reply to the transcript, marked as typed', async ({
  page,
}) => {
  await page.getByLabel('Your reply').fill('  Yes,  please ');

  await getButton(page, 'Show').click();
  await expect(page.getByTestId('reply-display')).toHaveText('Yes, please');
  await getButton(page, 'Done').click();

  await expect(
    page.getByRole('button', { name: /^Typed: Yes, please/ }),
  ).toBeVisible();
});

test('rotates a ready phrase toward the person opposite', async ({ page }) => {
  await getButton(page, 'Please speak more slowly').click();

  await getButton(page, 'Rotate').click();

  await expect(page.getByTestId('reply-display')).toHaveCSS(
    'transform',
    'matrix(-1, 0, 0, -1, 0, 0)',
  );
});

test('keeps a draft when the reply bar is closed', async ({ page }) => {
  await page.getByLabel('Your reply').fill('Half a thought');

  await getButton(page, 'Close').click();
  await getButton(page, 'Reply').click();

  await expect(page.getByLabel('Your reply')).toHaveValue('Half a thought');
});

test('refuses a reply past the limit without cutting it', async ({ page }) => {
  const text = 'a'.repeat(301);

  await page.getByLabel('Your reply').fill(text);
  await getButton(page, 'Show').click();

  await expect(page.getByText('Use at most 300 characters.')).toBeVisible();
  await expect(page.getByLabel('Your reply')).toHaveValue(text);
});
