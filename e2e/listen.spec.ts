import type { Page } from '@playwright/test';
import {
  emitFinal,
  emitPartial,
  getButton,
  openApp,
  startListening,
} from './support/app';
import { expect, test } from './support/fixtures';

function readStoredTexts(page: Page) {
  return page.evaluate(() =>
    preview.services.database.execute(
      `SELECT value ->> 'text' AS text
        FROM entry_blocks JOIN sessions ON sessions.id = session_id, json_each(entries)
        WHERE status = 'saved' AND value ->> 'kind' = 'segment' ORDER BY entry_blocks.rowid, key`,
    ),
  );
}

async function emitNumberedFinals(page: Page, first: number, last: number) {
  for (let number = first; number <= last; number += 1) {
    await emitFinal(page, `Sentence ${number}`, number % 2);
  }
}

test('stores what was said between Start and Stop', async ({ page }) => {
  await openApp(page, { scenario: 'ready' });
  await startListening(page);

  await emitPartial(page, 'Hello there');
  await getButton(page, 'Stop').click();

  await expect(page.getByText('Saved to History')).toBeVisible();
  await expect
    .poll(() => readStoredTexts(page))
    .toEqual([{ text: 'Hello there' }]);
});

test('plays a three-person conversation in the preview', async ({ page }) => {
  await openApp(page, { scenario: 'calibrated', conversation: 'on' });

  await startListening(page);

  await expect(page.getByTestId('partial-text')).toHaveCSS(
    'font-family',
    /Italic/,
  );
  await expect(page.getByTestId('speaker-label')).toHaveText([
    'Speaker 2',
    'You',
    'Speaker 3',
  ]);
});

test('renders captions at 46 pt for XXL', async ({ page }) => {
  await openApp(page, { scenario: 'listen-silent' });
  await emitFinal(page, 'Hello there');

  await getButton(page, 'Larger').click();
  await getButton(page, 'Larger').click();

  await expect(page.getByText('Hello there')).toHaveCSS('font-size', '46px');
});

test('shows the permission message and a settings button when the microphone is denied', async ({
  page,
}) => {
  await openApp(page, { scenario: 'microphone-prompt-denied' });

  await getButton(page, 'Start').click();
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await getButton(page, 'Open settings').click();

  expect(
    await page.evaluate(() => preview.services.permissions.openSettingsCount),
  ).toBe(1);
});

test('shows recognizer results with the browser offline', async ({
  page,
  context,
}) => {
  await openApp(page, { scenario: 'ready' });
  await page.evaluate(() =>
    Promise.all([...document.fonts].map(font => font.load())),
  );
  await context.setOffline(true);

  await startListening(page);
  await emitFinal(page, 'Hello there');

  await expect(page.getByText('Hello there')).toBeVisible();
});

test('keeps 46 pt for a caption with a word wider than its bubble', async ({
  page,
}) => {
  await openApp(page, { scenario: 'listen-silent', fontSize: 'XXL' });

  await emitFinal(page, 'Take hydrochlorothiazide');

  await expect(page.getByTestId('caption-text')).toHaveCSS('font-size', '46px');
});

test('discards a conversation on request when auto-save is off', async ({
  page,
}) => {
  await openApp(page, { scenario: 'listen-save-or-discard' });

  await getButton(page, 'Discard').click();

  await expect(page.getByText('See what people say')).toBeVisible();
  expect(await readStoredTexts(page)).toEqual([]);
});

test('resumes after a pause', async ({ page }) => {
  await openApp(page, { scenario: 'listen-paused' });
  await expect(page.getByText('Listening paused')).toBeVisible();

  await getButton(page, 'Resume').click();

  await expect(page.getByText('Listening', { exact: true })).toBeVisible();
});

test('keeps the speakers of a conversation across a pause', async ({
  page,
}) => {
  await openApp(page, { scenario: 'listen-dinner' });

  await getButton(page, 'Pause').click();
  await getButton(page, 'Resume').click();
  await expect(getButton(page, 'Pause')).toBeEnabled();
  await emitFinal(page, 'I am back again', 2);

  await expect(page.getByTestId('speaker-label').last()).toHaveText('Tom');
});

test('restores cleared captions with Undo', async ({ page }) => {
  await openApp(page, { scenario: 'listen-dinner' });
  await getButton(page, 'Clear').click();
  await expect(page.getByText('That will be the pizza.')).toBeHidden();

  await getButton(page, 'Undo').click();

  await expect(page.getByText('That will be the pizza.')).toBeVisible();
});

test('offers Save and Discard again after the back action closed the question', async ({
  page,
}) => {
  await openApp(page, { scenario: 'listen-save-or-discard' });
  await page.keyboard.press('Escape');

  await getButton(page, 'Save or discard').click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Saved to History')).toBeVisible();
});

test('shows a conversation that was cut off, and says so', async ({ page }) => {
  await openApp(page, { scenario: 'listen-cut-off' });

  await expect(page.getByText('Captions were cut off')).toBeVisible();
  await expect(page.getByTestId('caption-text').last()).toBeVisible();
});

test('does not claim that captions are kept while storage is full', async ({
  page,
}) => {
  await openApp(page, { scenario: 'listen-storage-full' });

  await page.evaluate(() => {
    preview.services.speechRecognizer.startError = 'failure';
    preview.services.speechRecognizer.emitError();
  });

  await expect(page.getByText('Captions stopped')).toBeVisible();
  await expect(page.getByText('are kept')).toBeHidden();
});

test('turns sound alerts on from the ready state', async ({ page }) => {
  await openApp(page, { scenario: 'ready' });

  await page.getByRole('button', { name: 'Sound alerts are off' }).click();

  await expect
    .poll(() =>
      page.evaluate(() => preview.store.getState().preferences.alertsEnabled),
    )
    .toBe(true);
});

test.describe('with fifty segments', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { scenario: 'listen-silent' });
    await emitNumberedFinals(page, 1, 50);
    await expect(page.getByText('Sentence 50')).toBeInViewport();
  });

  async function scrollUpToSegment(page: Page, text: string) {
    await page.mouse.move(200, 300);
    await expect(async () => {
      await page.mouse.wheel(0, -450);
      await expect(page.getByText(text)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });
    await expect(getButton(page, 'Jump to latest')).toBeVisible();
  }

  test('renders only the rows near the viewport', async ({ page }) => {
    expect(await page.getByTestId('caption-bubble').count()).toBeLessThan(25);
  });

  test('follows a partial result that grows', async ({ page }) => {
    await emitPartial(
      page,
      'These words fill several lines of the bubble until it grows',
    );

    await expect(page.getByTestId('partial-text')).toBeInViewport({ ratio: 1 });
  });

  test('keeps segment 10 in position when five more arrive', async ({
    page,
  }) => {
    await scrollUpToSegment(page, 'Sentence 10');
    const segment = page.getByText('Sentence 10');
    await segment.hover();
    const expectedBox = await segment.boundingBox();

    await emitNumberedFinals(page, 51, 55);
    await page.waitForTimeout(500);

    expect(await segment.boundingBox()).toEqual(expectedBox);
  });

  test('jumps to the latest segment', async ({ page }) => {
    await scrollUpToSegment(page, 'Sentence 10');

    await getButton(page, 'Jump to latest').click();

    await expect(page.getByText('Sentence 50')).toBeInViewport();
    await expect(page.getByRole('switch', { name: 'Pin' })).toBeChecked();
  });
});

for (const [device, viewport] of Object.entries({
  'phone in landscape': { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
})) {
  test(`gives captions most of the screen on a ${device}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, { scenario: 'listen-conversation' });

    const box = (await page.getByTestId('caption-list').boundingBox())!;

    expect(
      (box.width * box.height) / (viewport.width * viewport.height),
    ).toBeGreaterThan(0.68);
  });
}
