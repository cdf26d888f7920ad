import type { Page } from '@playwright/test';
import {
  createDeviceScene,
  createVoiceScene,
  getDeviceTune,
} from '../../dev/fakes/device-sounds';
import { listeningStopped } from '../../src/features/alerts/custom-sounds/enrollment-slice';
import { getButton, type Texts } from '../support/app';
import {
  expandSound,
  openAlertsTab,
  openEnrollment,
  playDevices,
  playScene,
  pressOption,
  recordDevice,
  startRecording,
} from '../support/custom-sounds';
import type { ScreenState, ScreenStates } from './screen-state';

type CustomSoundTexts = Texts['customSounds'];

const WASHER = 'Washing machine';
const NEW_DEVICE_INDEX = 5;

/** Starts a recording, runs `act`, and waits for the text that `getText` selects. */
function createRecordingState(
  act: (page: Page, texts: Texts) => Promise<unknown>,
  getText: (texts: CustomSoundTexts) => string,
): ScreenState {
  return {
    scenario: 'my-sounds',
    async navigate(page, texts) {
      await startRecording(page, texts);
      await act(page, texts);
      await page.getByText(getText(texts.customSounds)).first().waitFor();
    },
  };
}

/** Ends the listening as its timeout does. */
function expireTimeout(page: Page): Promise<unknown> {
  return page.evaluate(
    action => preview.store.dispatch(action),
    listeningStopped('timeout'),
  );
}

function playFaintDevice(page: Page): Promise<void> {
  return playScene(
    page,
    createDeviceScene(getDeviceTune(NEW_DEVICE_INDEX), { levelDbfs: -59 }),
  );
}

async function saveNewSound(page: Page, texts: Texts): Promise<void> {
  await recordDevice(page, NEW_DEVICE_INDEX, texts);
  await page
    .getByRole('radio', { name: texts.customSounds.naming.icons.intercom })
    .click();
  await getButton(page, texts.common.save).click();
  await page
    .getByText(texts.customSounds.trial.listening.title)
    .first()
    .waitFor();
}

function createOptionState(getOption: (texts: Texts) => string): ScreenState {
  return {
    scenario: 'my-sounds',
    async navigate(page, texts) {
      await expandSound(page, WASHER, texts);
      await pressOption(page, WASHER, getOption(texts));
    },
  };
}

export const customSoundsStates: ScreenStates = {
  'my-sounds-expanded': {
    scenario: 'my-sounds',
    navigate: (page, texts) => expandSound(page, WASHER, texts),
  },
  'my-sounds-limit': {
    scenario: 'my-sounds-limit',
    async navigate(page, texts) {
      await openAlertsTab(page, texts);
      await page
        .getByText(texts.customSounds.limit.body)
        .evaluate(element => element.scrollIntoView({ block: 'center' }));
    },
  },
  'my-sounds-rename': createOptionState(texts => texts.customSounds.edit),
  'my-sounds-improve': createOptionState(texts => texts.customSounds.improve),
  'my-sounds-deletion': createOptionState(texts => texts.common.delete),
  'my-sounds-intro': { scenario: 'ready', navigate: openEnrollment },
  'my-sounds-microphone-denied': {
    scenario: 'ready',
    async navigate(page, texts) {
      await openEnrollment(page, texts);
      await page.evaluate(() => {
        preview.services.permissions.statuses.microphone = 'blocked';
      });
      await getButton(page, texts.customSounds.intro.start).click();
      await page
        .getByText(texts.customSounds.microphoneDenied)
        .first()
        .waitFor();
    },
  },
  'my-sounds-recording': createRecordingState(
    page => playDevices(page, [NEW_DEVICE_INDEX]),
    texts => texts.recording.titles.second,
  ),
  'my-sounds-recording-hint': createRecordingState(
    playFaintDevice,
    texts => texts.hints.tooQuiet,
  ),
  'my-sounds-speech': createRecordingState(
    async (page, texts) => {
      await playScene(page, createVoiceScene());
      await page.getByText(texts.customSounds.hints.speech).first().waitFor();
      await expireTimeout(page);
    },
    texts => texts.problems.speech.title,
  ),
  'my-sounds-timeout': createRecordingState(
    expireTimeout,
    texts => texts.problems.timeout.title,
  ),
  'my-sounds-different': createRecordingState(
    page => playDevices(page, [3, 5, 8]),
    texts => texts.problems.different.title,
  ),
  'my-sounds-duplicate': createRecordingState(
    page => playDevices(page, [0, 0, 0]),
    texts => texts.duplicate.body,
  ),
  'my-sounds-interrupted': createRecordingState(
    async page => {
      await playDevices(page, [NEW_DEVICE_INDEX]);
      await page.evaluate(() => {
        preview.services.appLifecycle.setForeground(false);
        preview.services.appLifecycle.setForeground(true);
      });
    },
    texts => texts.problems.interrupted.title,
  ),
  'my-sounds-naming': {
    scenario: 'ready',
    navigate: (page, texts) => recordDevice(page, NEW_DEVICE_INDEX, texts),
  },
  'my-sounds-discard': {
    scenario: 'ready',
    async navigate(page, texts) {
      await recordDevice(page, NEW_DEVICE_INDEX, texts);
      await getButton(page, texts.common.back).click();
      await page.getByText(texts.customSounds.discard.title).first().waitFor();
    },
  },
  'my-sounds-trial': { scenario: 'ready', navigate: saveNewSound },
  'my-sounds-storage-full': {
    scenario: 'ready',
    async navigate(page, texts) {
      await page.evaluate(() => {
        preview.services.keyValueStore.isFull = true;
      });
      await saveNewSound(page, texts);
      await page.getByText(texts.common.saveFailed).first().waitFor();
    },
  },
  'my-sounds-trial-matched': {
    scenario: 'ready',
    async navigate(page, texts) {
      await saveNewSound(page, texts);
      await playDevices(page, [NEW_DEVICE_INDEX]);
      await page
        .getByText(texts.customSounds.trial.matched.title)
        .first()
        .waitFor();
    },
  },
  'my-sounds-trial-stopped': {
    scenario: 'ready',
    async navigate(page, texts) {
      await saveNewSound(page, texts);
      await expireTimeout(page);
      await page
        .getByText(texts.customSounds.trial.stopped.title)
        .first()
        .waitFor();
    },
  },
};
