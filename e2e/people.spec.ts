import { getButton, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { clickDialogButton } from './support/history';

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'people' });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'People' }).click();
});

test('renames a remembered person', async ({ page }) => {
  await getButton(page, 'Rename Tom').click();

  await page.getByRole('textbox').fill('Thomas');
  await clickDialogButton(page, 'Save');

  await expect(getButton(page, 'Rename Thomas')).toBeVisible();
});

test('refuses the name of another person', async ({ page }) => {
  await getButton(page, 'Rename Tom').click();

  await page.getByRole('textbox').fill('anna');
  await clickDialogButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText(
    '“anna” is already in the list.',
  );
});

test('removes a forgotten person from the keychain', async ({ page }) => {
  await getButton(page, 'Forget Tom').click();

  await clickDialogButton(page, 'Forget');

  await expect(getButton(page, 'Forget Tom')).toBeHidden();
  expect(
    await page.evaluate(() => preview.services.peopleSecretStore.readSecret()),
  ).not.toContain('Tom');
});
