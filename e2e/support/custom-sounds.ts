import type { Page } from '@playwright/test';
import {
  createDeviceScene,
  getDeviceTune,
} from '../../dev/fakes/device-sounds';
import { en } from '../../src/i18n/locales/en';
import { getButton, openTab, type Texts } from './app';

/** Delivers `samples` to the microphone at once. */
export async function playScene(
  page: Page,
  samples: Int16Array,
): Promise<void> {
  await page.waitForFunction(() => preview.services.audioCapture.isCapturing);
  await page.evaluate(
    json =>
      preview.services.audioCapture.emitSamples(
        Int16Array.from(JSON.parse(json)),
      ),
    JSON.stringify([...samples]),
  );
}

export async function playDevices(
  page: Page,
  deviceIndexes: number[],
): Promise<void> {
  for (const deviceIndex of deviceIndexes) {
    await playScene(page, createDeviceScene(getDeviceTune(deviceIndex)));
  }
}

export async function openAlertsTab(
  page: Page,
  texts: Texts = en,
): Promise<void> {
  await page.evaluate(() => {
    preview.conversation.isEnabled = false;
  });
  await openTab(page, texts.common.tabs.Alerts);
}

export async function openEnrollment(
  page: Page,
  texts: Texts = en,
): Promise<void> {
  await openAlertsTab(page, texts);
  await page.getByRole('button', { name: texts.customSounds.add }).click();
  await page.getByRole('heading', { name: texts.customSounds.add }).waitFor();
}

export async function startRecording(
  page: Page,
  texts: Texts = en,
): Promise<void> {
  await openEnrollment(page, texts);
  await getButton(page, texts.customSounds.intro.start).click();
  await page.getByText(texts.customSounds.recording.listening).waitFor();
}

/** Records the device `deviceIndex` three times, and waits for the naming step. */
export async function recordDevice(
  page: Page,
  deviceIndex: number,
  texts: Texts = en,
): Promise<void> {
  await startRecording(page, texts);
  await playDevices(page, [deviceIndex, deviceIndex, deviceIndex]);
  await getButton(page, texts.common.save).waitFor();
}

export async function expandSound(
  page: Page,
  name: string,
  texts: Texts = en,
): Promise<void> {
  await openAlertsTab(page, texts);
  const row = page.getByRole('button', { name, expanded: false });
  await row.evaluate(element => element.scrollIntoView({ block: 'start' }));
  await row.click();
}

export function pressOption(
  page: Page,
  soundName: string,
  option: string,
): Promise<void> {
  return page
    .getByRole('button', { name: new RegExp(`${soundName}.* ${option}$`) })
    .click();
}
