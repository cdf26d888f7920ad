import { getButton, openApp } from './support/app';
import {
  expandSound,
  playDevices,
  pressOption,
  recordDevice,
} from './support/custom-sounds';
import { expect, test } from './support/fixtures';

const NEW_DEVICE_INDEX = 5;

test('a recorded and named sound appears under My sounds', async ({ page }) => {
  await openApp(page, { scenario: 'ready' });
  await recordDevice(page, NEW_DEVICE_INDEX);

  await page.getByRole('textbox', { name: 'Name' }).fill('  Gate   bell ');
  await getButton(page, 'Save').click();
  await getButton(page, 'Skip').click();

  await expect(
    page.getByRole('switch', { name: 'Gate bell', exact: true }),
  ).toBeChecked();
});

test('the trial confirms that the sound is recognized', async ({ page }) => {
  await openApp(page, { scenario: 'ready' });
  await recordDevice(page, NEW_DEVICE_INDEX);
  await page.getByRole('radio', { name: 'Intercom' }).click();
  await getButton(page, 'Save').click();

  await playDevices(page, [NEW_DEVICE_INDEX]);

  await expect(page.getByText(/recognized “Intercom”/)).toBeVisible();
});

test('a name of 31 characters is refused', async ({ page }) => {
  await openApp(page, { scenario: 'ready' });
  await recordDevice(page, NEW_DEVICE_INDEX);

  await page.getByRole('textbox', { name: 'Name' }).fill('a'.repeat(31));
  await getButton(page, 'Save').click();

  await expect(page.getByText('Use at most 30 characters.')).toBeVisible();
});

test('discarding the recordings returns to Alerts', async ({ page }) => {
  await openApp(page, { scenario: 'ready' });
  await recordDevice(page, NEW_DEVICE_INDEX);

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(
    page.getByRole('button', { name: /^Add a sound/ }),
  ).toBeVisible();
});

test('a sound can be renamed', async ({ page }) => {
  await openApp(page, { scenario: 'my-sounds' });
  await expandSound(page, 'Front door');
  await pressOption(page, 'Front door', 'Rename');

  await page.getByRole('textbox', { name: 'Name' }).fill('Back door');
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('switch', { name: 'Back door', exact: true }),
  ).toBeVisible();
});

test('a sound is deleted after a confirmation', async ({ page }) => {
  await openApp(page, { scenario: 'my-sounds' });
  await expandSound(page, 'Front door');

  await pressOption(page, 'Front door', 'Delete');
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('switch', { name: /Front door/ })).toHaveCount(0);
});
