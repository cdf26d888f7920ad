import { readStoredSessions } from '../../../test/helpers/caption-harness';
import { startOnPlatform } from '../../../test/helpers/platform-caption-harness';
import { startCaptions } from './caption-thunks';
import { chooseLanguage } from './languages/language-thunks';

async function readSavedTexts(app) {
  await app.stopAndReadCaptions();
  const [{ status, texts }] = await readStoredSessions(app);
  expect(status).toBe('saved');
  return texts;
}

it.each([
  ['reset', 'after dinner'],
  ['cumulative', 'take two tablets after dinner'],
])(
  'saves both iOS utterances once when the text is %s',
  async (_name, secondPartial) => {
    const app = await startOnPlatform('ios');

    await app.speakPartial('take two tablets');
    await app.clock.advanceMsAsync(2_000);
    await app.speakPartial(secondPartial);

    expect(await readSavedTexts(app)).toEqual([
      'take two tablets',
      'after dinner',
    ]);
  },
);

describe.each([
  ['ios', 1_500],
  ['android', 2_300],
] as const)('on %s, after %d ms of silence', (platform, silenceMs) => {
  async function reviseLate(partial: string, result: string) {
    const app = await startOnPlatform(platform);
    await app.speakWords(partial);
    await app.clock.advanceMsAsync(400 + silenceMs);
    app.platformRecognizer.emitUtterance(result);
    return app;
  }

  const REVISIONS = [
    ['Take 15 milligrams', 'Take 50 milligrams'],
    ['You can drive', "You can't drive"],
    ['can', "can't"],
    ['It is safe', 'It is not safe'],
    ['100', '150 euros'],
    ['It costs 100', 'It costs 150 euros'],
  ];

  it.each(REVISIONS)('shows "%s" as "%s"', async (partial, result) => {
    const app = await reviseLate(partial, result);

    expect(app.getSegments()).toMatchObject([{ text: result }]);
  });

  it.each(REVISIONS)('saves "%s" as "%s"', async (partial, result) => {
    const app = await reviseLate(partial, result);

    expect(await readSavedTexts(app)).toEqual([result]);
  });
});

it('saves a sentence that starts like the one-word utterance before it on iOS', async () => {
  const app = await startOnPlatform('ios');
  await app.speakPartial('No');
  app.platformRecognizer.emitUtterance('No');

  await app.speakPartial('No I');
  await app.speakPartial('No I cannot come');

  expect(await readSavedTexts(app)).toEqual(['No', 'No I cannot come']);
});

it('saves a word that is repeated without a result in between on Android', async () => {
  const app = await startOnPlatform('android');

  await app.speakPartial('No');
  await app.clock.advanceMsAsync(2_300);
  await app.speakPartial('No');

  expect(await readSavedTexts(app)).toEqual(['No', 'No']);
});

it('skips no audio at a language change that the platform does not answer', async () => {
  const app = await startOnPlatform('android');
  await app.playVoice(1_000);
  const changeIndex = app.microphone.getEndSampleIndex();

  app.store.dispatch(chooseLanguage('es-ES'));
  await app.playVoice(2_000);

  const task = app.platformRecognizer.getCurrentTask();
  expect(task.language).toBe('es-ES');
  expect(task.fromSampleIndex).toBeLessThanOrEqual(changeIndex);
});

it('keeps listening, and says so, when speech produces no words', async () => {
  const app = await startOnPlatform('android');
  await app.speakPartial('Hello');

  await app.playVoice(30_000);

  expect(app.getCaptions()).toMatchObject({
    status: 'listening',
    speechProblem: 'noWords',
  });
});

it('records through five Android silence timeouts', async () => {
  const app = await startOnPlatform('android');
  const { platformRecognizer } = app;

  platformRecognizer.emitFinal('hello');
  for (let count = 0; count < 5; count += 1) {
    await app.clock.advanceMsAsync(5_000);
    platformRecognizer.emitError({ domain: 'android', code: 6 });
  }
  await app.clock.advanceMsAsync(5_000);
  platformRecognizer.emitFinal('again');

  expect(await readStoredSessions(app)).toEqual([
    { status: 'recording', texts: ['hello', 'again'] },
  ]);
});

it('becomes idle, without a retry, when the language is reported as not downloaded', async () => {
  const app = await startOnPlatform('android');

  app.platformRecognizer.emitError({ domain: 'android', code: 13 });
  await app.clock.advanceMsAsync(4_000);

  expect(app.getCaptions()).toMatchObject({
    status: 'idle',
    problem: 'languageUnavailable',
  });
  expect(app.platformRecognizer.startedTasks).toHaveLength(1);
});

it.each(['ios', 'android'] as const)(
  'saves the text on %s when Stop precedes the final result',
  async platform => {
    const app = await startOnPlatform(platform);

    await app.speakPartial('Hello there');

    expect(await readSavedTexts(app)).toEqual(['Hello there']);
  },
);

it('queries no language list at Start once the language is known', async () => {
  const app = await startOnPlatform('android');
  await app.stopAndReadCaptions();
  const getLanguages = jest.spyOn(app.platformRecognizer, 'getLanguages');

  await app.store.dispatch(startCaptions());

  expect(app.getCaptions().status).toBe('listening');
  expect(getLanguages).not.toHaveBeenCalled();
});
