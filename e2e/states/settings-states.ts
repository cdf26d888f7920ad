import type { Page } from '@playwright/test';
import { getButton, openTab, type Texts } from '../support/app';
import type { ScreenStates } from './screen-state';

function openSettings(page: Page, texts: Texts): Promise<void> {
  return openTab(page, texts.common.tabs.Settings);
}

async function openLicenses(page: Page, texts: Texts): Promise<void> {
  await openSettings(page, texts);
  await getButton(page, texts.settings.licenses.title).click();
}

async function openDiagnostics(page: Page, texts: Texts): Promise<void> {
  await openSettings(page, texts);
  await page.getByRole('button', { name: texts.diagnostics.title }).click();
}

async function openDeletionDialog(page: Page, texts: Texts): Promise<void> {
  await openSettings(page, texts);
  await getButton(page, texts.settings.deletion.allData.label).click();
}

async function confirmDeletion(page: Page, texts: Texts): Promise<void> {
  await openDeletionDialog(page, texts);
  await getButton(page, texts.settings.deletion.allData.confirm).click();
}

export const settingsStates: ScreenStates = {
  'settings-captions': { scenario: 'calibrated', navigate: openSettings },
  'settings-theme': {
    scenario: 'ready',
    async navigate(page, texts) {
      await openSettings(page, texts);
      await page
        .getByRole('heading', { name: texts.settings.theme.title })
        .evaluate(heading => heading.scrollIntoView());
    },
  },
  'settings-about': {
    scenario: 'ready',
    async navigate(page, texts) {
      await openSettings(page, texts);
      await getButton(
        page,
        texts.settings.licenses.title,
      ).scrollIntoViewIfNeeded();
    },
  },
  'deletion-confirm': { scenario: 'ready', navigate: openDeletionDialog },
  'deletion-pending': {
    scenario: 'deletion-pending',
    navigate: confirmDeletion,
  },
  'deletion-failed': {
    scenario: 'deletion-failed',
    async navigate(page, texts) {
      await confirmDeletion(page, texts);
      await page.getByText(texts.settings.deletion.failedTitle).waitFor();
    },
  },
  'deletion-incomplete': {
    scenario: 'deletion-failed',
    async navigate(page, texts) {
      await confirmDeletion(page, texts);
      await getButton(page, texts.common.close).click();
      await page.waitForFunction(
        () => preview.store.getState().app.isDeletionIncomplete,
      );
      await openSettings(page, texts);
      await page
        .getByText(texts.settings.deletion.allData.incomplete)
        .scrollIntoViewIfNeeded();
    },
  },
  'privacy-policy': {
    scenario: 'ready',
    async navigate(page, texts) {
      await openSettings(page, texts);
      await getButton(page, texts.privacyPolicy.title).click();
    },
  },
  'diagnostics-empty': { scenario: 'ready', navigate: openDiagnostics },
  'diagnostics-log': { scenario: 'diagnostics', navigate: openDiagnostics },
  'licenses-credits': { scenario: 'ready', navigate: openLicenses },
  'licenses-text': {
    scenario: 'ready',
    async navigate(page, texts) {
      await openLicenses(page, texts);
      await getButton(page, 'MIT').click();
    },
  },

  'recovery-database': {
    scenario: 'database-failed',
    async navigate(page, texts) {
      await getButton(page, texts.common.tryAgain).click();
      await page.getByText(texts.settings.recovery.retryFailed).waitFor();
    },
  },
  'recovery-loader': { scenario: 'loader-failed' },
  'recovery-settings': { scenario: 'settings-failed' },
  'recovery-reset': {
    scenario: 'settings-failed',
    navigate: (page, texts) =>
      getButton(page, texts.settings.recovery.settings.erase).click(),
  },
  'recovery-render-error': {
    scenario: 'ready',
    async navigate(page, texts) {
      await page.evaluate(() => {
        // React logs the error that this state provokes.
        console.error = () => {};
        Object.defineProperty(preview.services.deviceInfo, 'appVersion', {
          get() {
            throw new Error('appVersion is unreadable');
          },
        });
      });
      await openSettings(page, texts);
      await page.getByText(texts.settings.recovery.renderError.title).waitFor();
    },
  },
};
