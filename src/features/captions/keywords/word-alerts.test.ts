import { USER_VOICE } from '../../../../dev/fakes/fake-speaker-embedder';
import { seedVoiceProfile } from '../../../../dev/fakes/seed-data';
import { startCaptioning } from '../../../../test/helpers/caption-harness';

const preferences = { keywords: ['Ann', 'José', '图书馆'] };

it('biases the recognizer with the listed words', async () => {
  const app = await startCaptioning({ preferences });

  expect(app.speechRecognizer.activeRequest?.biasingPhrases).toEqual(
    preferences.keywords,
  );
});

it('vibrates at a partial result when no voice profile exists', async () => {
  const app = await startCaptioning({ preferences });

  app.speechRecognizer.emitPartial('Ann, could');

  expect(app.haptics.briefVibrationCount).toBe(1);
});

describe.each([
  ['without a voice profile', undefined],
  ['with a voice profile', seedVoiceProfile],
])('%s', (_name, beforeLaunch) => {
  async function countVibrations(...utterances: string[][]) {
    const app = await startCaptioning({ preferences, beforeLaunch });
    for (const partials of utterances) {
      partials.forEach(text => app.speechRecognizer.emitPartial(text));
      await app.speakText(partials[partials.length - 1]);
    }
    return app.haptics.briefVibrationCount;
  }

  it('vibrates once however often partials repeat the word', async () => {
    expect(await countVibrations(['Ann', 'Ann is', 'Ann is Ann, José'])).toBe(
      1,
    );
  });

  it('vibrates again for the next utterance', async () => {
    expect(await countVibrations(['Ann'], ['Ann'])).toBe(2);
  });

  it('ignores a word that is still growing into another', async () => {
    expect(await countVibrations(['We ann', 'We announce'])).toBe(0);
  });

  it('ignores case and accents', async () => {
    expect(await countVibrations(['hello JOSE'])).toBe(1);
  });

  it('matches a substring in a script without spaces', async () => {
    expect(await countVibrations(['明天在图书馆见'])).toBe(1);
  });
});

it('does not vibrate when the user says the word', async () => {
  const app = await startCaptioning({
    preferences,
    beforeLaunch: seedVoiceProfile,
  });

  app.speechRecognizer.emitPartial('I am Ann and');
  await app.speakText('I am Ann and I read captions', USER_VOICE);

  expect(app.haptics.briefVibrationCount).toBe(0);
});

it('does not cut the vibration of an alarm short', async () => {
  const app = await startCaptioning({
    preferences: { ...preferences, alertsEnabled: true },
  });
  app.soundClassifier.emitDetection({ type: 'fire_alarm', confidence: 0.9 });

  await app.speakText('Ann, get out');

  expect(app.haptics.briefVibrationCount).toBe(0);
});
