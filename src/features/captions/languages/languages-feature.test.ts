import { launchTestApp, type TestApp } from '../../../../test/launch-test-app';
import { startCaptions, stopCaptions } from '../caption-thunks';
import { chooseLanguage, downloadLanguage } from './language-thunks';
import {
  selectLanguageAvailability,
  selectRecognitionLanguage,
} from './languages-slice';

const DOWNLOAD_TIMEOUT_MS = 10_000;

function getLanguage({ store }: TestApp) {
  return selectRecognitionLanguage(store.getState());
}

describe('a downloaded language', () => {
  async function launchDownloading() {
    const app = await launchTestApp();
    await app.store.dispatch(downloadLanguage('fr-FR'));
    return app;
  }

  it('is chosen when it is ready, with no picker open', async () => {
    const app = await launchDownloading();

    await app.clock.advanceMsAsync(DOWNLOAD_TIMEOUT_MS);

    expect(getLanguage(app)).toMatchObject({
      tag: 'fr-FR',
      status: 'installed',
    });
  });

  it('does not replace a language that the user chose meanwhile', async () => {
    const app = await launchDownloading();

    app.store.dispatch(chooseLanguage('de-DE'));
    await app.clock.advanceMsAsync(DOWNLOAD_TIMEOUT_MS);

    expect(getLanguage(app).tag).toBe('de-DE');
  });

  it('is chosen only after the running conversation', async () => {
    const app = await launchDownloading();
    await app.store.dispatch(startCaptions());
    await app.clock.advanceMsAsync(DOWNLOAD_TIMEOUT_MS);
    expect(getLanguage(app).tag).toBe('en-US');

    await app.store.dispatch(stopCaptions());
    await app.clock.advanceMsAsync(DOWNLOAD_TIMEOUT_MS);

    expect(getLanguage(app).tag).toBe('fr-FR');
  });

  it('is no longer polled for', async () => {
    const app = await launchDownloading();
    await app.clock.advanceMsAsync(DOWNLOAD_TIMEOUT_MS);
    const getLanguages = jest.spyOn(app.speechRecognizer, 'getLanguages');

    await app.clock.advanceMsAsync(DOWNLOAD_TIMEOUT_MS);

    expect(getLanguages).not.toHaveBeenCalled();
  });
});

it('reports a phone without an on-device recognizer', async () => {
  const { store } = await launchTestApp({
    beforeLaunch: ({ speechRecognizer }) =>
      (speechRecognizer.getLanguages = async () => []),
  });

  expect(selectLanguageAvailability(store.getState())).toBe('noRecognizer');
});

it("names the phone's language when the recognizer lacks it", async () => {
  const app = await launchTestApp({
    beforeLaunch: ({ deviceInfo }) => (deviceInfo.languageTags = ['nl-NL']),
  });

  expect(selectLanguageAvailability(app.store.getState())).toBe('unsupported');
  expect(getLanguage(app).displayName).toBe('Nederlands');
});
