import type { Page } from '@playwright/test';
import { getButton, openTab, type Texts } from './app';

export async function openVoiceSettings(
  page: Page,
  texts: Texts,
): Promise<void> {
  await openTab(page, texts.common.tabs.Settings);
  await page
    .getByRole('button', { name: texts.settings.captions.voice })
    .click();
}

export async function startRecording(page: Page, texts: Texts): Promise<void> {
  await getButton(page, texts.calibration.record).click();
  await page.waitForFunction(
    () => preview.store.getState().calibration.status === 'recording',
  );
}

/** Delivers 0.5 s of room noise, 4.5 s at `levelDbfs` and 2 s of room noise, without waiting in real time. */
export async function recordSentence(
  page: Page,
  texts: Texts,
  levelDbfs = -25,
): Promise<void> {
  await startRecording(page, texts);
  await page.evaluate(speechLevelDbfs => {
    const sampleRateHz = 16_000;
    const samples = Int16Array.from(
      { length: 7 * sampleRateHz },
      (_value, index) => {
        const isSpeech =
          index >= 0.5 * sampleRateHz && index < 5 * sampleRateHz;
        const amplitude =
          32_768 * 10 ** ((isSpeech ? speechLevelDbfs : -60) / 20);
        return index % 2 === 0 ? amplitude : -amplitude;
      },
    );
    preview.services.audioCapture.emitSamples(samples);
  }, levelDbfs);
}

export async function recordAllSentences(
  page: Page,
  texts: Texts,
): Promise<void> {
  for (const sentence of Object.values(texts.calibration.sentences)) {
    await page.getByText(sentence).waitFor();
    await recordSentence(page, texts);
  }
}
