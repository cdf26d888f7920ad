import type { Page } from '@playwright/test';
import {
  emitFinal,
  getButton,
  openApp,
  openTab,
  startListening,
} from './support/app';
import {
  chooseRadio,
  getLiveBubble,
  openSentenceOptions,
} from './support/captions';
import { expect, test } from './support/fixtures';
import { clickDialogButton } from './support/history';

function expectLabel(page: Page, text: string, label: string) {
  return expect(
    getLiveBubble(page, text).getByTestId('speaker-label'),
  ).toHaveText(label);
}

async function openWhoIsThis(page: Page, text: string) {
  await openSentenceOptions(page, text);
  await clickDialogButton(page, 'Who is this?');
}

async function saveName(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await clickDialogButton(page, 'Save');
}

async function correctSentence(
  page: Page,
  text: string,
  correctedText: string,
) {
  await openSentenceOptions(page, text);
  await clickDialogButton(page, 'Correct the text');
  await page.getByLabel('What was said').fill(correctedText);
  await clickDialogButton(page, 'Save');
}

test.describe('with two speakers', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { scenario: 'calibrated' });
    await startListening(page);
    await emitFinal(page, 'First remark.', 1);
    await emitFinal(page, 'Second remark.', 2);
    await emitFinal(page, 'Third remark.', 2);
    await expectLabel(page, 'Third remark', 'Speaker 3');
  });

  test('a long press opens "Who is this?", which renames the speaker', async ({
    page,
  }) => {
    await page.getByText('Speaker 2').click({ delay: 1_000 });
    await saveName(page, '  Mom ');

    await expectLabel(page, 'First remark', 'Mom');
  });

  test('the back action asks before it discards a typed name', async ({
    page,
  }) => {
    await openWhoIsThis(page, 'First');
    await page.getByRole('textbox').fill('Mom');

    await page.keyboard.press('Escape');
    await getButton(
      page.getByRole('dialog', { name: 'Discard your changes?' }),
      'Cancel',
    ).click();

    await expect(page.getByRole('textbox')).toHaveValue('Mom');
  });

  test('one sentence moves to a new speaker', async ({ page }) => {
    await openWhoIsThis(page, 'Third');
    await chooseRadio(page, 'Someone new');
    await clickDialogButton(page, 'Save');

    await expect(page.getByTestId('speaker-label')).toHaveText([
      'Speaker 2',
      'Speaker 3',
      'Speaker 4',
    ]);
  });

  test('a name for only one sentence leaves the others with their speaker', async ({
    page,
  }) => {
    await openWhoIsThis(page, 'Third');
    await chooseRadio(page, 'Only this caption');
    await saveName(page, 'Carl');

    await expect(page.getByTestId('speaker-label')).toHaveText([
      'Speaker 2',
      'Speaker 3',
      'Carl',
    ]);
  });

  test('a join applies to the segments that follow', async ({ page }) => {
    await openWhoIsThis(page, 'Second');
    await chooseRadio(page, 'Speaker 2');
    await clickDialogButton(page, 'Save');

    await emitFinal(page, 'Fourth remark.', 2);

    await expectLabel(page, 'Fourth remark', 'Speaker 2');
  });

  test('the name of another speaker joins the two', async ({ page }) => {
    await openWhoIsThis(page, 'First');
    await saveName(page, 'Anna');

    await openWhoIsThis(page, 'Second');
    await saveName(page, 'anna');

    await expect(page.getByTestId('speaker-label')).toHaveText(['Anna']);
  });

  test('a speaker can be joined with a user who has not spoken', async ({
    page,
  }) => {
    await openWhoIsThis(page, 'Second');
    await chooseRadio(page, 'You');
    await clickDialogButton(page, 'Save');

    await expectLabel(page, 'Third remark', 'You');
  });

  test('Undo reverts a join', async ({ page }) => {
    await openWhoIsThis(page, 'Second');
    await chooseRadio(page, 'Speaker 2');
    await clickDialogButton(page, 'Save');

    await getButton(page, 'Undo').click();

    await expectLabel(page, 'Second remark', 'Speaker 3');
  });

  test('a name alone remembers no voice', async ({ page }) => {
    await openWhoIsThis(page, 'Second');
    await saveName(page, 'Priya');

    await openTab(page, 'Settings');

    await expect(page.getByText('No remembered voices')).toBeVisible();
  });

  test('a remembered voice is named in the next conversation', async ({
    page,
  }) => {
    for (const text of ['One.', 'Two.', 'Three.', 'Four.', 'Five.', 'Six.']) {
      await emitFinal(page, text, 2);
    }
    await openWhoIsThis(page, 'Second');
    await page.getByRole('switch', { name: 'Remember this voice' }).click();
    await saveName(page, 'Priya');
    await getButton(page, 'Stop').click();

    await startListening(page);
    await emitFinal(page, 'Hello again, everyone.', 2);
    await emitFinal(page, 'It is good to be back.', 2);

    await expectLabel(page, 'good to be back', 'Priya');
  });

  test('Copy text copies only the tapped sentence', async ({ page }) => {
    await openSentenceOptions(page, 'Third');

    await clickDialogButton(page, 'Copy text');

    expect(await page.evaluate(() => preview.services.clipboard.text)).toBe(
      'Third remark.',
    );
  });

  test('the options step to the next sentence of the paragraph', async ({
    page,
  }) => {
    await openSentenceOptions(page, 'Second');

    await clickDialogButton(page, 'Next sentence');

    await expect(page.getByTestId('segment-quote')).toHaveText(
      '“Third remark.”',
    );
  });

  test('a bookmark marks only its sentence', async ({ page }) => {
    await openSentenceOptions(page, 'Third');

    await clickDialogButton(page, 'Bookmark');

    await expect(page.getByText('Third remark.')).toHaveCSS(
      'text-decoration-line',
      'underline',
    );
    await expect(page.getByText('Second remark.')).toHaveCSS(
      'text-decoration-line',
      'none',
    );
  });

  test('a note appears in the bubble', async ({ page }) => {
    await openSentenceOptions(page, 'Third');
    await clickDialogButton(page, 'Add a note');

    await page.getByRole('textbox').fill('Ask again');
    await clickDialogButton(page, 'Save');

    await expect(getLiveBubble(page, 'Third remark')).toContainText(
      'Ask again',
    );
  });
});

test.describe('after the correction of a name', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { scenario: 'listen-silent' });
    await emitFinal(page, 'Shivon is here.');
    await emitFinal(page, 'Ask Shivon.');
    await correctSentence(page, 'is here', 'Siobhán is here.');
  });

  test('no other sentence changes by itself', async ({ page }) => {
    await clickDialogButton(page, 'Close');

    await expect(page.getByTestId('caption-text')).toHaveText([
      'Siobhán is here.',
      'Ask Shivon.',
    ]);
  });

  test('the name is replaced throughout on request', async ({ page }) => {
    await page.getByRole('button', { name: 'Replace it everywhere' }).click();

    await expect(page.getByTestId('caption-text')).toHaveText([
      'Siobhán is here.',
      'Ask Siobhán.',
    ]);
  });

  test('the name is passed to the recognizer on request', async ({ page }) => {
    await page.getByRole('button', { name: 'Add it to My words' }).click();

    await expect
      .poll(() =>
        page.evaluate(
          () => preview.services.speechRecognizer.activeRequest?.biasingPhrases,
        ),
      )
      .toEqual(['Siobhán']);
  });
});
