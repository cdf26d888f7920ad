import type { Page } from '@playwright/test';
import { de } from '../../src/i18n/locales/de';
import { en } from '../../src/i18n/locales/en';
import { openApp, type PreviewParameters, type Texts } from '../support/app';
import { waitForStableLayout } from '../support/appearance';
import { alertsStates } from './alerts-states';
import { boostStates } from './boost-states';
import { calibrationStates } from './calibration-states';
import { customSoundsStates } from './custom-sounds-states';
import { historyStates } from './history-states';
import { listenStates } from './listen-states';
import { onboardingStates } from './onboarding-states';
import type { ScreenState, ScreenStates } from './screen-state';
import { settingsStates } from './settings-states';

export const SCREEN_STATES: ScreenStates = {
  ...listenStates,
  ...boostStates,
  ...alertsStates,
  ...customSoundsStates,
  ...historyStates,
  ...onboardingStates,
  ...calibrationStates,
  ...settingsStates,
};

export interface Variant extends PreviewParameters {
  width: number;
  height: number;
}

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

export const VARIANTS: Record<string, Variant> = {
  light: { ...PHONE, theme: 'light' },
  dark: { ...PHONE, theme: 'dark' },
  'small-german': {
    ...SMALL_PHONE,
    theme: 'lightHighContrast',
    locale: 'de-DE',
    fontSize: 'XXL',
  },
  'large-text': { ...SMALL_PHONE, theme: 'darkHighContrast', textScale: '2' },
  landscape: { width: 844, height: 390, theme: 'dark' },
  tablet: { width: 1180, height: 820, theme: 'light' },
};

async function navigateToState(
  page: Page,
  { navigate }: ScreenState,
  { locale }: Variant,
): Promise<void> {
  await navigate?.(page, locale === 'de-DE' ? (de as Texts) : en);
  await page.getByTestId('screen-flash').waitFor({ state: 'detached' });
  await waitForStableLayout(page);
}

export async function openState(
  page: Page,
  state: ScreenState,
  variant: Variant,
): Promise<void> {
  const { scenario, platform = 'android' } = state;
  const { width, height, ...parameters } = variant;
  await page.setViewportSize({ width, height });
  await openApp(page, { ...parameters, scenario, platform });
  await navigateToState(page, state, variant);
}

/** Returns to the state that `openState` opened, without loading the page again. */
export async function reopenState(
  page: Page,
  state: ScreenState,
  variant: Variant,
): Promise<void> {
  await page.evaluate(() => restartPreview());
  await page.locator('#app [role]').first().waitFor();
  await navigateToState(page, state, variant);
}
