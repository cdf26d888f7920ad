import type { Page } from '@playwright/test';
import type { SoundType } from '../../src/audio/sounds/sound-classifier';
import type { PhoneTestAnswer } from '../../src/features/alerts/phone-test-slice';
import { getButton, openTab, type Texts } from '../support/app';
import type { ScreenState, ScreenStates } from './screen-state';

type Navigate = NonNullable<ScreenState['navigate']>;

/** Opens the Alerts tab of `scenario`, then runs `steps` in order. */
function createState(scenario: string, ...steps: Navigate[]): ScreenState {
  return {
    scenario,
    async navigate(page, texts) {
      await openTab(page, texts.common.tabs.Alerts);
      for (const step of steps) {
        await step(page, texts);
      }
    },
  };
}

async function waitForAudio(page: Page): Promise<void> {
  await page.waitForFunction(
    () => preview.store.getState().alerts.monitoring.isAudioArriving,
  );
}

async function showLog(page: Page, { alerts }: Texts): Promise<void> {
  await page.getByRole('heading', { name: alerts.log.title }).waitFor();
  await getButton(page, alerts.log.showLog).click();
  await getButton(page, alerts.log.showRules).waitFor();
}

function expandSound(type: SoundType): Navigate {
  return async (page, { alerts }) => {
    const sound = alerts.soundTypes[type];
    await page.getByRole('button', { name: new RegExp(`^${sound}: `) }).click();
    await getButton(
      page,
      `${sound}: ${alerts.test.button}`,
    ).scrollIntoViewIfNeeded();
  };
}

async function openNightScreen(page: Page, { alerts }: Texts): Promise<void> {
  await getButton(page, alerts.night.title).click();
  await page.getByRole('dialog').waitFor();
}

async function openSnooze(page: Page, { alerts }: Texts): Promise<void> {
  await getButton(page, alerts.snooze.button).click();
  await page.getByRole('dialog').waitFor();
}

function pressSwitch(getName: (texts: Texts) => string): Navigate {
  return async (page, texts) => {
    await page
      .getByRole('switch', { name: getName(texts), exact: true })
      .click();
    await page.getByRole('dialog').waitFor();
  };
}

async function acknowledgeWarning(page: Page, texts: Texts): Promise<void> {
  await getButton(page, texts.alerts.acknowledge).click();
}

async function waitForAlarm(page: Page): Promise<void> {
  await page
    .getByRole('alertdialog')
    .getByRole('button', { disabled: false })
    .waitFor();
}

function createAnsweredState(answer: PhoneTestAnswer): ScreenState {
  return {
    scenario: 'alerts-phone-test-question',
    navigate: (page, { alerts }) =>
      getButton(page, alerts.phoneTest.answers[answer]).click(),
  };
}

export const alertsStates: ScreenStates = {
  'alerts-off': createState('ready'),
  'alerts-on': createState('alerts-on', waitForAudio),
  'alerts-safety-notice': createState(
    'ready',
    pressSwitch(({ alerts }) => alerts.master.label),
  ),
  'alerts-options': createState('alerts-on', expandSound('smoke_detector')),
  'alerts-options-repeat': createState('alerts-on', expandSound('baby_cry')),
  'alerts-sensitivity': createState(
    'alerts-on',
    expandSound('baby_cry'),
    async (page, { alerts }) => {
      await page
        .getByRole('button', { name: alerts.sensitivity.label })
        .click();
      await page.getByRole('dialog').waitFor();
    },
  ),
  'alerts-turn-off': createState(
    'alerts-on',
    pressSwitch(({ alerts }) => alerts.master.label),
  ),
  'alerts-turn-off-alarm': createState(
    'alerts-on',
    pressSwitch(({ alerts }) => alerts.soundTypes.carbon_monoxide),
  ),
  'alerts-night': createState('alerts-on', waitForAudio, openNightScreen),
  'alerts-night-problems': createState(
    'alerts-restricted',
    waitForAudio,
    openNightScreen,
  ),
  'alerts-night-card': createState(
    'alerts-baby',
    waitForAudio,
    openNightScreen,
  ),
  'alerts-phone-test': createState('alerts-on', async (page, { alerts }) => {
    await getButton(page, alerts.phoneTest.button).click();
    await page.getByRole('dialog').waitFor();
  }),
  'alerts-phone-test-waiting': { scenario: 'alerts-phone-test-waiting' },
  'alerts-phone-test-not-locked': { scenario: 'alerts-phone-test-not-locked' },
  'alerts-phone-test-question': { scenario: 'alerts-phone-test-question' },
  'alerts-phone-test-passed': createAnsweredState('passed'),
  'alerts-phone-test-not-felt': createAnsweredState('notFelt'),
  'alerts-phone-test-not-seen': {
    ...createAnsweredState('notSeen'),
    platform: 'ios',
  },
  'alerts-log': createState('alerts-on', showLog),
  'alerts-log-empty': createState('ready', showLog),
  'alerts-log-detail': createState(
    'alerts-on',
    showLog,
    async (page, { alerts }) => {
      const name = `${alerts.soundTypes.doorbell}, `;
      await page.getByRole('button', { name }).click();
      await page.getByRole('dialog').waitFor();
    },
  ),
  'alerts-log-clear': createState('alerts-on', async (page, { alerts }) => {
    await getButton(page, alerts.log.clear).click();
    await page.getByRole('dialog').waitFor();
  }),
  'alerts-banner': { scenario: 'alerts-doorbell' },
  'alerts-card-log': createState('alerts-baby', showLog),
  'alerts-card-several': { scenario: 'alerts-several' },
  'alerts-card-advice': { scenario: 'alerts-battery-chirp' },
  'alerts-snooze': { scenario: 'alerts-baby', navigate: openSnooze },
  'alerts-snoozed': createState(
    'alerts-baby',
    openSnooze,
    (page, { alerts }) => getButton(page, alerts.snooze.oneHour).click(),
    expandSound('baby_cry'),
  ),
  'alerts-alarm': { scenario: 'alerts-smoke', navigate: waitForAlarm },
  'alerts-two-alarms': {
    scenario: 'alerts-two-alarms',
    navigate: waitForAlarm,
  },
  'alerts-test-alarm': createState(
    'alerts-on',
    expandSound('smoke_detector'),
    (page, { alerts }) =>
      getButton(
        page,
        `${alerts.soundTypes.smoke_detector}: ${alerts.test.button}`,
      ).click(),
    waitForAlarm,
  ),
  'alerts-interrupted': createState('alerts-interrupted'),
  'alerts-capture-failed': createState('alerts-capture-failed'),
  'alerts-capture-failed-acknowledged': createState(
    'alerts-capture-failed',
    acknowledgeWarning,
  ),
  'alerts-model-failed': createState('alerts-model-failed'),
  'alerts-microphone-revoked': createState('alerts-microphone-revoked'),
  'alerts-microphone-denied': createState(
    'alerts-microphone-revoked',
    acknowledgeWarning,
  ),
  'alerts-notifications-denied': createState('alerts-notifications-denied'),
  'alerts-channel-blocked': createState('alerts-channel-blocked'),
  'alerts-no-bypass': createState('alerts-no-bypass'),
  'alerts-restricted': createState('alerts-restricted'),
  'alerts-ios-restricted': {
    ...createState('alerts-ios-restricted'),
    platform: 'ios',
  },
  'alerts-do-not-disturb': createState('alerts-do-not-disturb'),
};
