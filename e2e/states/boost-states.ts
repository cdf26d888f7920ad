import type { Page } from '@playwright/test';
import { getButton, openTab, type Texts } from '../support/app';
import type { ScreenState, ScreenStates } from './screen-state';

async function openBoostTab(page: Page, texts: Texts): Promise<void> {
  await openTab(page, texts.common.tabs.Boost);
  await page.getByRole('heading', { name: texts.boost.title }).waitFor();
}

function createTabState(scenario: string): ScreenState {
  return { scenario, navigate: openBoostTab };
}

export const boostStates: ScreenStates = {
  'boost-no-headphones': createTabState('ready'),
  'boost-off': createTabState('boost-off'),
  'boost-starting': createTabState('boost-starting'),
  'boost-on': createTabState('boost-on'),
  'boost-new-device': createTabState('boost-new-device'),
  'boost-bluetooth-high-gain': createTabState('boost-bluetooth'),
  'boost-disconnected': createTabState('boost-disconnected'),
  'boost-interrupted': createTabState('boost-interrupted'),
  'boost-failed': createTabState('boost-failed'),
  'boost-start-failed': createTabState('boost-start-failed'),
  'boost-microphone-denied': createTabState('boost-microphone-denied'),
  'boost-banner-on-listen': { scenario: 'boost-disconnected' },
  'boost-controls': {
    scenario: 'boost-bluetooth',
    async navigate(page, texts) {
      await openBoostTab(page, texts);
      await page
        .getByRole('slider', { name: texts.boost.balance.label })
        .evaluate(slider => slider.scrollIntoView({ block: 'center' }));
    },
  },
  'boost-confirmation': {
    scenario: 'boost-new-device',
    async navigate(page, texts) {
      await openBoostTab(page, texts);
      await page.getByRole('switch', { name: texts.boost.title }).click();
      await getButton(page, texts.boost.confirmation.confirm).waitFor();
    },
  },
  'boost-devices': {
    scenario: 'boost-bluetooth',
    async navigate(page, texts) {
      await openBoostTab(page, texts);
      await getButton(page, texts.boost.devices.title).click();
      await page.getByText(texts.boost.devices.explanation).waitFor();
    },
  },
};
