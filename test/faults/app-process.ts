import { FakeClock } from '../../dev/fakes/fake-clock';
import {
  createFakeServices,
  type FakeStorage,
} from '../../dev/fakes/fake-services';
import { createSpeechRecognizer } from '../../src/audio/speech/create-speech-recognizer';
import type { PlatformName } from '../../src/services/device';
import { createStore } from '../../src/app/create-store';
import { DictatingRecognizer } from './dictating-recognizer';

/** How long each kind of native call takes. */
export interface Latencies {
  audioMs: number;
  recognizerMs: number;
  storageMs: number;
  modelMs: number;
}

/**
 * The real store, microphone, recognizer wrapper and boost engine on platform
 * fakes. Every native call waits for the process's own clock, so a process
 * whose clock is no longer advanced is dead: none of its calls takes effect.
 */
export function createAppProcess(
  platform: PlatformName,
  storage: FakeStorage,
  { audioMs, recognizerMs, storageMs, modelMs }: Latencies,
) {
  const clock = new FakeClock();
  const fakes = createFakeServices(clock, storage);
  const platformRecognizer = new DictatingRecognizer(clock);
  fakes.deviceInfo.platform = platform;

  /** The method names of the native calls in progress. */
  const pendingCalls: string[] = [];

  function delayMethods(service, methodNames: string[], delayMs: number): void {
    for (const name of methodNames) {
      const method = service[name].bind(service);
      service[name] = async (...parameters) => {
        pendingCalls.push(name);
        await new Promise<void>(resolve => clock.setTimeout(resolve, delayMs));
        pendingCalls.splice(pendingCalls.indexOf(name), 1);
        return method(...parameters);
      };
    }
  }

  const { audioCapture, boostOutput, database } = fakes;
  delayMethods(audioCapture, ['startCapture', 'stopCapture'], audioMs);
  delayMethods(boostOutput, ['getRoute', 'openGate', 'closeGate'], audioMs);
  delayMethods(platformRecognizer, ['getLanguages', 'startTask'], recognizerMs);
  delayMethods(database, ['execute', 'executeBatch', 'deleteFiles'], storageMs);
  delayMethods(fakes.keyValueStore, ['setItem', 'clear'], storageMs);
  delayMethods(fakes.secretStore, ['writeSecret', 'deleteSecret'], storageMs);
  delayMethods(fakes.speakerEmbedder, ['embedRecording'], modelMs);
  fakes.speakerEmbedder.inferenceMs = modelMs;

  const services = {
    ...fakes,
    speechRecognizer: createSpeechRecognizer({
      ...fakes,
      platformRecognizer,
      platform,
    }),
  };
  const store = createStore(services);
  const app = {
    ...services,
    store,
    platformRecognizer,
    pendingCalls,
    lastChunkMs: -Infinity,
    pendingThunkCount: 0,
    rejections: [] as unknown[],

    isBusy(): boolean {
      const { status } = store.getState().captions;
      return (
        app.pendingThunkCount > 0 ||
        pendingCalls.length > 0 ||
        status === 'starting' ||
        status === 'stopping'
      );
    },

    /** Dispatches without waiting, so that the next command can overlap. */
    startAction(action): void {
      app.pendingThunkCount += 1;
      Promise.resolve(store.dispatch(action))
        .catch(error => app.rejections.push(error))
        .then(() => (app.pendingThunkCount -= 1));
    },
  };
  audioCapture.on('chunk', () => {
    app.lastChunkMs = clock.getMonotonicMs();
  });
  return app;
}

export type AppProcess = ReturnType<typeof createAppProcess>;
