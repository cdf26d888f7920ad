import { FakePlatformRecognizer } from '../../../dev/fakes/fake-platform-recognizer';
import {
  readStoredSessions,
  startCaptioning,
} from '../../../test/helpers/caption-harness';
import { createSpeechRecognizer } from '../../audio/speech/create-speech-recognizer';
import type { PlatformName } from '../../services/device';
import { stopCaptions } from './caption-thunks';

/** The store on the real recognizer wrapper; only the platform's raw events are scripted. */
async function startOnPlatform(platform: PlatformName) {
  const platformRecognizer = new FakePlatformRecognizer();
  const app = await startCaptioning({
    beforeLaunch(services) {
      Object.assign(services, {
        speechRecognizer: createSpeechRecognizer({
          ...services,
          platformRecognizer,
          platform,
        }),
      });
    },
  });

  async function speakPartial(text: string) {
    app.audioCapture.setInput('speech');
    await app.clock.advanceMsAsync(800);
    app.audioCapture.setInput('quietRoom');
    platformRecognizer.emitPartial(text);
  }

  async function tapStop() {
    app.store.dispatch(stopCaptions());
    await app.clock.advanceMsAsync(4_000);
  }

  return { app, platformRecognizer, speakPartial, tapStop };
}

it.each([
  ['reset', 'after dinner'],
  ['cumulative', 'take two tablets after dinner'],
])(
  'saves both iOS utterances once when the text is %s',
  async (_name, secondPartial) => {
    const { app, speakPartial, tapStop } = await startOnPlatform('ios');

    await speakPartial('take two tablets');
    await app.clock.advanceMsAsync(2_000);
    await speakPartial(secondPartial);
    await tapStop();

    expect(await readStoredSessions(app)).toEqual([
      { status: 'saved', texts: ['take two tablets', 'after dinner'] },
    ]);
  },
);

it('records through five Android silence timeouts', async () => {
  const { app, platformRecognizer } = await startOnPlatform('android');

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
  const { app, platformRecognizer } = await startOnPlatform('android');

  platformRecognizer.emitError({ domain: 'android', code: 13 });
  await app.clock.advanceMsAsync(4_000);

  expect(app.getCaptions()).toMatchObject({
    status: 'idle',
    problem: 'languageUnavailable',
  });
  expect(platformRecognizer.startedTasks).toHaveLength(1);
});

it.each(['ios', 'android'] as const)(
  'saves the text on %s when Stop precedes the final result',
  async platform => {
    const { app, speakPartial, tapStop } = await startOnPlatform(platform);

    await speakPartial('Hello there');
    await tapStop();

    expect(await readStoredSessions(app)).toEqual([
      { status: 'saved', texts: ['Hello there'] },
    ]);
  },
);
