import type { Locator, Page } from '@playwright/test';
import type { en } from '../../src/i18n/locales/en';
import '../../dev/preview';

export type Texts = typeof en;

export interface PreviewParameters {
  scenario?: string;
  theme?: string;
  fontSize?: string;
  locale?: string;
  textScale?: string;
  platform?: 'ios' | 'android';
  /** Off by default, so that a test scripts every result. */
  conversation?: 'on' | 'off';
  /** On by default, which bypasses the input guard: a script clicks faster than anyone reads. */
  screenReader?: 'on' | 'off';
}

export async function openApp(
  page: Page,
  parameters: PreviewParameters = {},
): Promise<void> {
  const query = new URLSearchParams({
    conversation: 'off',
    screenReader: 'on',
    ...parameters,
  });
  await page.goto(`/?${query}`);
  await page.locator('#app [role]').first().waitFor();
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Emits a final result. Voice 0 is the calibrated user. */
export async function emitFinal(
  page: Page,
  text: string,
  voice = 1,
): Promise<void> {
  await page.evaluate(
    result =>
      preview.services.speechRecognizer.emitFinal(result.text, result.voice),
    { text, voice },
  );
}

export async function emitPartial(page: Page, text: string): Promise<void> {
  await page.evaluate(
    partialText => preview.services.speechRecognizer.emitPartial(partialText),
    text,
  );
}

export async function startListening(page: Page): Promise<void> {
  await getButton(page, 'Start').click();
  await page.waitForFunction(
    () => preview.services.speechRecognizer.activeRequest !== null,
  );
}
