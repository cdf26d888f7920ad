import {
  emitFinal,
  getButton,
  openApp,
  openTab,
  startListening,
} from './support/app';
import { expect, test } from './support/fixtures';

test('highlights a listed name and vibrates when someone says it', async ({
  page,
}) => {
  await openApp(page, { scenario: 'ready' });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Word alerts' }).click();
  await page.getByLabel('Name or word').fill('Ann');
  await getButton(page, 'Add').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Listen');
  await startListening(page);

  await emitFinal(page, 'We announce that ANN is next');

  await expect(page.getByTestId('highlight')).toHaveText(['ANN']);
  expect(
    await page.evaluate(() => preview.services.haptics.briefVibrationCount),
  ).toBe(1);
});
