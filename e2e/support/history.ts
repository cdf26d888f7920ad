import type { Locator, Page } from '@playwright/test';
import { en } from '../../src/i18n/locales/en';
import { getButton, openTab, type Texts } from './app';

export async function openHistory(
  page: Page,
  texts: Texts = en,
): Promise<void> {
  await openTab(page, texts.common.tabs.History);
}

export async function searchHistory(
  page: Page,
  query: string,
  texts: Texts = en,
): Promise<void> {
  await page.getByLabel(texts.history.search.label).fill(query);
}

export function getSessionRows(page: Page): Locator {
  return page.getByTestId('session-row');
}

export async function openSession(page: Page, title: string): Promise<void> {
  await getSessionRows(page).filter({ hasText: title }).click();
  await page.getByTestId('transcript-list').waitFor();
}

/** The bubble with `text` on the screen in front, whether Listen or a saved transcript. */
export function getBubble(page: Page, text: string): Locator {
  return page
    .getByRole('button')
    .and(page.getByTestId('caption-bubble'))
    .filter({ hasText: text });
}

export async function clickDialogButton(
  page: Page,
  name: string,
): Promise<void> {
  await getButton(page.getByRole('dialog'), name).click();
}
