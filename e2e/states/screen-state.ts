import type { Page } from '@playwright/test';
import type { PreviewParameters, Texts } from '../support/app';

/** One state of a screen, for the screenshots and the accessibility audit. */
export interface ScreenState extends Pick<PreviewParameters, 'platform'> {
  scenario: string;
  /** Taps from the scenario to the state, and waits for it. `texts` is the active locale. */
  navigate?(page: Page, texts: Texts): Promise<void>;
}

export type ScreenStates = Record<string, ScreenState>;
