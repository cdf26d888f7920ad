import { USER_VOICE } from '../../../../dev/fakes/fake-speaker-embedder';
import { seedVoiceProfile } from '../../../../dev/fakes/seed-data';
import { startCaptioning } from '../../../../test/helpers/caption-harness';
import { startOnPlatform } from '../../../../test/helpers/platform-caption-harness';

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

it.each([
  ['Mary-Jane', 'ask Mary Jane first'],
  ['Mrs Smith', 'Mrs. Smith, please'],
  ['OBrien', "Mr O'Brien is next"],
  ['Müller', 'Frau Mueller bitte'],
  ['Margaret.', 'Margaret, dinner'],
  ['Tom, Tommy', 'hello Tommy'],
])('vibrates for the stored entry "%s" in "%s"', async (keyword, text) => {
  const app = await startCaptioning({ preferences: { keywords: [keyword] } });

  await app.speakText(text);

  expect(app.haptics.briefVibrationCount).toBe(1);
});

it('does not vibrate at a question for the stored entry "?"', async () => {
  const app = await startCaptioning({ preferences: { keywords: ['?'] } });

  await app.speakText('Are you ready?');

  expect(app.haptics.briefVibrationCount).toBe(0);
});

describe('an entry without vibration', () => {
  const options = {
    preferences: { keywords: ['Ramipril'], silentKeywords: ['Ramipril'] },
  };

  it('biases the recognizer', async () => {
    const app = await startCaptioning(options);

    expect(app.speechRecognizer.activeRequest?.biasingPhrases).toEqual([
      'Ramipril',
    ]);
  });

  it('does not vibrate', async () => {
    const app = await startCaptioning(options);

    await app.speakText('Take Ramipril daily');

    expect(app.haptics.briefVibrationCount).toBe(0);
  });
});

describe.each(['ios', 'android'] as const)(
  'with a voice profile on %s',
  platform => {
    const startWithProfile = () =>
      startOnPlatform(platform, {
        preferences,
        beforeLaunch: seedVoiceProfile,
      });

    it.each([
      ['with its label', false],
      ['when the speaker model fails', true],
    ])('vibrates within 2 s of a last word %s', async (_name, shouldFail) => {
      const app = await startWithProfile();
      app.speakerEmbedder.shouldFail = shouldFail;

      await app.speakWords('hello Ann');
      await app.clock.advanceMsAsync(2_000);

      expect(app.haptics.briefVibrationCount).toBe(1);
    });

    it("does not vibrate for the user's partial", async () => {
      const app = await startWithProfile();

      await app.speakWords(
        'good morning I am Ann and I read captions',
        USER_VOICE,
      );
      await app.stopAndReadCaptions();

      expect(app.haptics.briefVibrationCount).toBe(0);
    });

    it('vibrates for a name that only a late result holds', async () => {
      const app = await startWithProfile();
      await app.speakWords('please come in now and');
      await app.clock.advanceMsAsync(8_000);

      await app.closeUtterance('Please come in now, Ann.');

      expect(app.haptics.briefVibrationCount).toBe(1);
    });
  },
);

it.each([46, 47, 48, 49, 50])(
  'vibrates once for a name at word %d of a monologue that is split after 15 s',
  async nameIndex => {
    const app = await startOnPlatform('android', { preferences });
    const words = Array.from({ length: 60 }, (_value, index) =>
      index === nameIndex ? 'Ann' : `word${index}`,
    );

    await app.speakWords(words.join(' '));
    await app.closeUtterance();

    expect(app.getSegments()).toHaveLength(2);
    expect(app.haptics.briefVibrationCount).toBe(1);
  },
);
