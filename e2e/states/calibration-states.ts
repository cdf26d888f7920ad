import { getButton } from '../support/app';
import {
  openVoiceSettings,
  recordAllSentences,
  recordSentence,
  startRecording,
} from '../support/calibration';
import type { ScreenState, ScreenStates } from './screen-state';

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

export const calibrationStates: ScreenStates = {
  'calibration-intro': { scenario: 'ready', navigate: openVoiceSettings },
  'calibration-profile': {
    scenario: 'calibrated',
    navigate: openVoiceSettings,
  },
  'calibration-unreadable': {
    scenario: 'calibration-unreadable',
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
      await recordSentence(page, texts, -58);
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
};
