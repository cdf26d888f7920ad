import type { Page } from '@playwright/test';
import { getButton, openTab, type Texts } from '../support/app';
import {
  openVoiceSettings,
  recordAllSentences,
  recordSentence,
  startRecording,
} from '../support/calibration';
import type { ScreenState, ScreenStates } from './screen-state';

type StepName = keyof Texts['onboarding']['steps'];

async function advanceToStep(
  page: Page,
  { onboarding }: Texts,
  targetName: StepName,
): Promise<void> {
  for (const [name, { title }] of Object.entries(onboarding.steps)) {
    await page.getByRole('heading', { name: title }).waitFor();
    if (name === targetName) {
      return;
    }
    await getButton(page, onboarding.next)
      .or(getButton(page, onboarding.continue))
      .click();
  }
}

function createOnboardingState(stepName: StepName): ScreenState {
  return {
    scenario: 'onboarding',
    platform: 'ios',
    navigate: (page, texts) => advanceToStep(page, texts, stepName),
  };
}

function createCalibrationState(
  scenario: string,
  navigate?: ScreenState['navigate'],
): ScreenState {
  return {
    scenario,
    async navigate(page, texts) {
      await openVoiceSettings(page, texts);
      await getButton(page, texts.calibration.intro.start).click();
      await navigate?.(page, texts);
    },
  };
}

function openSettings(page: Page, texts: Texts): Promise<void> {
  return openTab(page, texts.common.tabs.Settings);
}

async function openLicenses(page: Page, texts: Texts): Promise<void> {
  await openSettings(page, texts);
  await getButton(page, texts.settings.licenses.title).click();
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
  'onboarding-captions': createOnboardingState('captions'),
  'onboarding-boost': createOnboardingState('boost'),
  'onboarding-alerts': createOnboardingState('alerts'),
  'onboarding-microphone': createOnboardingState('microphone'),
  'onboarding-speech-recognition': createOnboardingState('speechRecognition'),
  'onboarding-notifications': createOnboardingState('notifications'),
  'onboarding-voice': createOnboardingState('voice'),
  'onboarding-denied': {
    scenario: 'onboarding-denied',
    platform: 'ios',
    async navigate(page, texts) {
      await advanceToStep(page, texts, 'speechRecognition');
      await getButton(page, texts.common.back).click();
    },
  },

  'calibration-intro': { scenario: 'ready', navigate: openVoiceSettings },
  'calibration-profile': {
    scenario: 'calibrated',
    navigate: openVoiceSettings,
  },
  'calibration-delete': {
    scenario: 'calibrated',
    async navigate(page, texts) {
      await openVoiceSettings(page, texts);
      await getButton(page, texts.calibration.profile.delete).click();
    },
  },
  'calibration-ready': createCalibrationState('ready'),
  'calibration-denied': createCalibrationState('calibration-denied'),
  'calibration-recording': createCalibrationState(
    'calibration-held',
    startRecording,
  ),
  'calibration-too-quiet': createCalibrationState(
    'calibration-too-quiet',
    async (page, texts) => {
      await recordSentence(page, texts, -45);
      await page.getByText(texts.calibration.problems.tooQuiet.title).waitFor();
    },
  ),
  'calibration-interrupted': createCalibrationState(
    'calibration-held',
    async (page, texts) => {
      await startRecording(page, texts);
      await page.evaluate(() => {
        preview.services.appLifecycle.setForeground(false);
        preview.services.appLifecycle.setForeground(true);
      });
    },
  ),
  'calibration-microphone-unavailable': createCalibrationState(
    'calibration-microphone-unavailable',
    async (page, { calibration }) => {
      await getButton(page, calibration.record).click();
      await page
        .getByText(calibration.problems.microphoneUnavailable.title)
        .waitFor();
    },
  ),
  'calibration-model-failed': createCalibrationState(
    'calibration-model-failed',
    async (page, texts) => {
      await recordSentence(page, texts);
      await page
        .getByText(texts.calibration.problems.modelFailed.title)
        .waitFor();
    },
  ),
  'calibration-weak': createCalibrationState(
    'calibration-weak',
    async (page, texts) => {
      await recordAllSentences(page, texts);
      await page.getByText(texts.calibration.weak.title).waitFor();
    },
  ),
  'calibration-completed': createCalibrationState(
    'ready',
    async (page, texts) => {
      await recordAllSentences(page, texts);
      await page.getByText(texts.calibration.completed.title).waitFor();
    },
  ),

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
