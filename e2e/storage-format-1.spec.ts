import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { FORMAT_1 } from '../test/fixtures/format-1';
import { getButton, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';

declare const sqlite3Ready: Promise<Sqlite3Static>;

test('the preview opens the local storage of format 1', async ({ page }) => {
  await openApp(page, { scenario: 'ready' });
  await page.evaluate(async ({ databaseSql, items }) => {
    const sqlite3 = await sqlite3Ready;
    new sqlite3.oo1.JsStorageDb('local').exec(databaseSql).close();
    Object.assign(localStorage, items);
  }, FORMAT_1);

  await openApp(page);
  await getButton(page, 'Save').click();
  await openTab(page, 'History');
  await page.getByText('Knee check-up').click();

  await expect(
    page.getByText('Take fifteen milligrams twice a day.'),
  ).toBeVisible();
});
