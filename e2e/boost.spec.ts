import type { Locator, Page } from '@playwright/test';
import { FAKE_ROUTES } from '../dev/fakes/fake-boost-output';
import { GUARD_INTERVAL_MS } from '../src/components/input-guard/input-guard';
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

function getDisconnectionBanner(page: Page): Locator {
  return page
    .getByRole('alert')
    .filter({ hasText: 'Your headphones were disconnected.' });
}

function readParameters(page: Page) {
  return page.evaluate(() => preview.services.boostOutput.parameters);
}

test('the toggle turns boost on with headphones', async ({ page }) => {
  const toggle = await openBoost(page, 'boost-off');
  await expect(page.getByText('Connected: headphones')).toBeVisible();

  await toggle.click();

  await expect(toggle).toHaveText('On');
  expect(await isGateOpen(page)).toBe(true);
});

test('unplugging turns boost off and shows a banner', async ({ page }) => {
  const toggle = await openBoost(page, 'boost-on');

  await unplugHeadphones(page);

  await expect(toggle).not.toBeChecked();
  await expect(getDisconnectionBanner(page)).toBeVisible();
});

test('the banner can be dismissed on another tab', async ({ page }) => {
  await openBoost(page, 'boost-disconnected');
  await openTab(page, 'History');

  await getButton(getDisconnectionBanner(page), 'Dismiss').click();

  await expect(getDisconnectionBanner(page)).toBeHidden();
});

test('a Bluetooth route explains its delay', async ({ page }) => {
  await openBoost(page, 'boost-new-device');

  await expect(page.getByText(/Bluetooth adds a delay/)).toBeVisible();
});

test('confirming a Bluetooth device starts boost', async ({ page }) => {
  const toggle = await openBoost(page, 'boost-new-device');

  await toggle.click();
  await getButton(page, 'Yes, turn on').click();

  await expect(toggle).toHaveText('On');
});

test('forgetting the device in use stops boost', async ({ page }) => {
  await openBoost(page, 'boost-bluetooth');

  await getButton(page, 'Devices').click();
  await getButton(page, 'Forget this device: Everyday Buds').click();

  await expect(page.getByText('Connected: new device')).toBeVisible();
  expect(await isGateOpen(page)).toBe(false);
});

test('a double tap on the right end of "Yes, turn on" leaves the sliders unchanged', async ({
  page,
}) => {
  await openApp(page, { scenario: 'boost-new-device' });
  await openTab(page, 'Boost');
  await page.getByRole('switch', { name: 'Boost' }).click();
  const { x, y, width, height } = (await getButton(
    page,
    'Yes, turn on',
  ).boundingBox())!;
  await page.evaluate(() => {
    preview.services.screenReader.isRunning = false;
  });
  // Twice the interval, so that the dialog's layout has settled too.
  await page.waitForTimeout(2 * GUARD_INTERVAL_MS);

  for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
    await page.mouse.click(x + 0.8 * width, y + height / 2, { delay: 80 });
  }

  await expect.poll(() => isGateOpen(page)).toBe(true);
  expect(await readParameters(page)).toMatchObject({ gainDb: 20, balance: 0 });
});

test('undoing the howl reduction restores the gain', async ({ page }) => {
  await openBoost(page, 'boost-howl');

  await getButton(page, 'Undo').click();

  await expect(page.getByText('Boost turned itself down')).toBeHidden();
  expect(
    await page.evaluate(() => preview.services.boostOutput.howlReductionDb),
  ).toBe(0);
});

test('kept tuning shows the profile of each ear', async ({ page }) => {
  await openBoost(page, 'boost-on');
  await page.getByRole('button', { name: /^Tune for my ears/ }).click();
  await getButton(page, 'Next').click();

  for (const number of [1, 2, 3, 4, 5, 6]) {
    await page.getByText(`${number} of 6`).waitFor();
    await getButton(page, 'Now hear 2').click();
    await getButton(
      page,
      number <= 3 ? '2 is clearer' : 'They sound the same',
    ).click();
  }
  await getButton(page, 'Next').click();
  await getButton(page, 'Keep').click();

  await expect(
    page.getByText('Left: brighter · Right: balanced'),
  ).toBeVisible();
});

test('leaving tuning restores the previous gain', async ({ page }) => {
  await openBoost(page, 'boost-on');
  await page.getByRole('button', { name: /^Tune for my ears/ }).click();
  await page.getByText('Make the voice comfortable').waitFor();
  await getButton(page, 'Louder').click();

  await getButton(page, 'Back').click();

  await expect.poll(() => readParameters(page)).toMatchObject({ gainDb: 20 });
});

test('a drag at the top edge of the 56 pt slider sets the gain', async ({
  page,
}) => {
  await openBoost(page, 'boost-off');
  const slider = page.getByRole('slider', { name: 'Loudness' });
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
  const bars = page.getByRole('img', { name: 'Input level' }).locator('path');
  const measureHeightPt = () =>
    bars.evaluate((path: SVGPathElement) => path.getBBox().height);
  await expect.poll(measureHeightPt).toBeGreaterThan(25);

  await page.evaluate(() =>
    preview.services.audioCapture.setInput('quietRoom'),
  );

  await expect.poll(measureHeightPt).toBeLessThan(10);
});
