import type { Page } from '@playwright/test';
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

async function openOptions(page: Page, { alerts }: Texts): Promise<void> {
  await page
    .getByRole('button', { name: `${alerts.soundTypes.smoke_detector}: ` })
    .click();
}

async function acknowledgeWarning(page: Page, texts: Texts): Promise<void> {
  await getButton(page, texts.alerts.acknowledge).click();
}

async function waitForAlarm(page: Page): Promise<void> {
  await page.getByRole('alertdialog').waitFor();
}

export const alertsStates: ScreenStates = {
  'alerts-off': createState('ready'),
  'alerts-on': createState('alerts-on', waitForAudio),
  'alerts-safety-notice': createState('ready', async (page, { alerts }) => {
    await page.getByRole('switch', { name: alerts.master.label }).click();
    await page.getByRole('dialog').waitFor();
  }),
  'alerts-options': createState('alerts-on', openOptions),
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
  'alerts-alarm': { scenario: 'alerts-smoke', navigate: waitForAlarm },
  'alerts-two-alarms': {
    scenario: 'alerts-two-alarms',
    navigate: waitForAlarm,
  },
  'alerts-test-alarm': createState(
    'alerts-on',
    openOptions,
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
  'alerts-do-not-disturb': createState('alerts-do-not-disturb'),
};
