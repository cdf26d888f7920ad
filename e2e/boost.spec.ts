import type { Locator, Page } from '@playwright/test';
import { FAKE_ROUTES } from '../dev/fakes/fake-boost-output';
import { getButton, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';

async function openBoost(page: Page, scenario: string): Promise<Locator> {
  await openApp(page, { scenario });
  await openTab(page, 'Boost');
  return page.getByRole('switch', { name: 'Boost' });
}

function isGateOpen(page: Page): Promise<boolean> {
  return page.evaluate(() => preview.services.boostOutput.isGateOpen);
}

function unplugHeadphones(page: Page): Promise<void> {
  return page.evaluate(
    route => preview.services.boostOutput.changeRoute(route),
    FAKE_ROUTES.speaker,
  );
}

test('without headphones, the toggle is disabled and the connect message shows', async ({
  page,
}) => {
  const toggle = await openBoost(page, 'ready');

  await expect(toggle).toBeDisabled();
  await expect(page.getByText('Connect headphones to start')).toBeVisible();
});

test('unplugging turns boost off at once and shows a banner on every tab', async ({
  page,
}) => {
  const toggle = await openBoost(page, 'boost-off');
  await expect(page.getByText('Connected: headphones')).toBeVisible();
  await toggle.click();
  await expect(toggle).toHaveText('On');
  expect(await isGateOpen(page)).toBe(true);

  await unplugHeadphones(page);

  expect(await page.evaluate(() => preview.store.getState().boost.status)).toBe(
    'off',
  );
  await expect(toggle).not.toBeChecked();
  const banner = page
    .getByRole('alert')
    .filter({ hasText: 'Your headphones were disconnected.' });
  await expect(banner).toBeVisible();
  await openTab(page, 'History');
  await getButton(banner, 'Dismiss').click();
  await expect(banner).toBeHidden();
});

test('a Bluetooth device is confirmed, used and forgotten', async ({
  page,
}) => {
  const toggle = await openBoost(page, 'boost-new-device');
  await expect(page.getByText(/Bluetooth adds a delay/)).toBeVisible();

  await toggle.click();
  await getButton(page, 'Yes, turn on').click();
  await expect(toggle).toHaveText('On');
  await getButton(page, 'Devices').click();
  await getButton(page, 'Forget this device: Everyday Buds').click();

  await expect(page.getByText('Connected: new device')).toBeVisible();
  expect(await isGateOpen(page)).toBe(false);
});

test('a drag at the top edge of the 56 pt slider sets the gain', async ({
  page,
}) => {
  await openBoost(page, 'boost-off');
  const slider = page.getByRole('slider', { name: 'Gain' });
  const { x, y, width, height } = (await slider.boundingBox())!;

  await page.mouse.move(x + width / 3, y + 1);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 1, { steps: 5 });
  await page.mouse.up();

  expect(height).toBeGreaterThanOrEqual(56);
  await expect(slider).toHaveAttribute('aria-valuetext', '15 dB');
});

test('the meter follows the input level', async ({ page }) => {
  await openBoost(page, 'boost-on');
  const litPath = page
    .getByRole('img', { name: 'Input level' })
    .locator('path')
    .last();
  const countLitSegments = async () =>
    (await litPath.getAttribute('d'))!.split('V').length - 1;
  await expect.poll(countLitSegments).toBeGreaterThan(10);

  await page.evaluate(() =>
    preview.services.audioCapture.setInput('quietRoom'),
  );

  await expect.poll(countLitSegments).toBeLessThan(5);
});
