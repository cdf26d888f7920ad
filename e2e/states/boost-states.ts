import type { Page } from '@playwright/test';
import { COMPARISON_COUNT } from '../../src/features/boost/tuning';
import { getButton, openTab, type Texts } from '../support/app';
import type { ScreenState, ScreenStates } from './screen-state';

async function openBoostTab(page: Page, texts: Texts): Promise<void> {
  await openTab(page, texts.common.tabs.Boost);
  await page.getByRole('heading', { name: texts.boost.title }).waitFor();
}

function createTabState(scenario: string): ScreenState {
  return { scenario, navigate: openBoostTab };
}

function createBannerState(
  scenario: string,
  getText: (texts: Texts) => string,
): ScreenState {
  return {
    scenario,
    async navigate(page, texts) {
      await openBoostTab(page, texts);
      await page.getByText(getText(texts)).waitFor();
    },
  };
}

/** Opens tuning, and presses the buttons that `getLabels` names in turn. */
function createTuningState(
  scenario: string,
  getLabels: (tuning: Texts['boost']['tuning']) => string[] = () => [],
): ScreenState {
  return {
    scenario,
    async navigate(page, texts) {
      const { tuning } = texts.boost;
      await openBoostTab(page, texts);
      await getButton(page, `${tuning.title}, ${tuning.duration}`).click();
      await page.getByRole('heading', { name: tuning.title }).waitFor();
      for (const label of getLabels(tuning)) {
        await getButton(page, label).click();
      }
    },
  };
}

function listLabelsUntilBalance({
  next,
  comparison,
}: Texts['boost']['tuning']): string[] {
  return [next, ...Array(COMPARISON_COUNT).fill(comparison.same)];
}

export const boostStates: ScreenStates = {
  'boost-no-headphones': createTabState('ready'),
  'boost-off': createTabState('boost-off'),
  'boost-starting': createTabState('boost-starting'),
  'boost-on': createTabState('boost-on'),
  'boost-new-device': createTabState('boost-new-device'),
  'boost-bluetooth-high-gain': createTabState('boost-bluetooth'),
  'boost-loudspeaker': createTabState('boost-loudspeaker'),
  'boost-howl': createBannerState(
    'boost-howl',
    texts => texts.boost.howl.title,
  ),
  'boost-howl-dismissed': {
    scenario: 'boost-howl',
    async navigate(page, texts) {
      await openBoostTab(page, texts);
      await getButton(page, texts.common.dismiss).click();
    },
  },
  'boost-muted': createBannerState(
    'boost-muted',
    texts => texts.boost.volume.mutedTitle,
  ),
  'boost-output-changed': createTabState('boost-output-changed'),
  'boost-tuning-no-headphones': createTuningState('ready'),
  'boost-tuning-off': createTuningState('boost-off'),
  'boost-tuning-loudness': createTuningState('boost-on'),
  'boost-tuning-comparison': createTuningState(
    'boost-on',
    ({ next, comparison }) => [next, comparison.same, comparison.hearSecond],
  ),
  'boost-tuning-balance': createTuningState('boost-on', listLabelsUntilBalance),
  'boost-tuning-result': createTuningState('boost-on', tuning => [
    ...listLabelsUntilBalance(tuning),
    tuning.next,
  ]),
  'boost-tuned': createTuningState('boost-on', tuning => [
    ...listLabelsUntilBalance(tuning),
    tuning.next,
    tuning.result.keep,
  ]),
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
