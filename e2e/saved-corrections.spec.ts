import type { Page } from '@playwright/test';
import { emitFinal, getButton, openApp } from './support/app';
import { chooseRadio, openSentenceOptions } from './support/captions';
import { expect, test } from './support/fixtures';
import {
  clickDialogButton,
  getSessionRows,
  openHistory,
  openSession,
  searchHistory,
} from './support/history';

function getSavedElements(
  page: Page,
  testId: 'caption-text' | 'speaker-label',
) {
  return page.getByTestId('transcript-list').getByTestId(testId);
}

async function chooseOption(page: Page, name: string) {
  await getSavedElements(page, 'caption-text')
    .filter({ hasText: 'Good morning' })
    .click();
  await clickDialogButton(page, name);
}

function expectFirstLabel(page: Page, label: string) {
  return expect(getSavedElements(page, 'speaker-label').first()).toHaveText(
    label,
  );
}

test.describe('in a saved conversation', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { scenario: 'history' });
    await openHistory(page);
    await openSession(page, 'check-up');
  });

  test('Undo reverts a move', async ({ page }) => {
    await chooseOption(page, 'Who is this?');
    await chooseRadio(page, 'You');
    await chooseRadio(page, 'Only this caption');
    await clickDialogButton(page, 'Save');
    await expectFirstLabel(page, 'You');

    await getButton(page, 'Undo').click();

    await expectFirstLabel(page, 'Doctor');
  });

  test('a join lowers the speaker count in History', async ({ page }) => {
    await chooseOption(page, 'Who is this?');
    await chooseRadio(page, 'Speaker 3');
    await clickDialogButton(page, 'Save');

    await getButton(page, 'Back').click();

    await expect(
      getSessionRows(page).filter({ hasText: 'check-up' }),
    ).toContainText('2 speakers');
  });

  test('a renamed speaker keeps the name when reopened', async ({ page }) => {
    await getButton(page, 'Rename Doctor').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('My GP');
    await clickDialogButton(page, 'Save');

    await getButton(page, 'Back').click();
    await openSession(page, 'check-up');

    await expectFirstLabel(page, 'My GP');
  });

  test('search finds a corrected word', async ({ page }) => {
    await chooseOption(page, 'Correct the text');
    await page.getByLabel('What was said').fill('How is the insomnia?');
    await clickDialogButton(page, 'Save');
    await getButton(page, 'Back').click();

    await searchHistory(page, 'insomnia');

    await expect(getSessionRows(page)).toHaveText([/How is the insomnia\?/]);
  });
});

test('a bookmark that was set live is in the saved conversation', async ({
  page,
}) => {
  await openApp(page, { scenario: 'listen-silent' });
  await emitFinal(page, 'First remark', 1);
  await emitFinal(page, 'Second remark', 2);
  await openSentenceOptions(page, 'Second remark');
  await clickDialogButton(page, 'Bookmark');

  await getButton(page, 'Stop').click();
  await openHistory(page);
  await openSession(page, 'First remark');

  await expect(page.getByTestId('bookmarked-passage')).toContainText(
    'Second remark',
  );
});
