import {
  createVoiceEmbedding,
  USER_VOICE,
} from '../../../../dev/fakes/fake-speaker-embedder';
import { seedVoiceProfile } from '../../../../dev/fakes/seed-data';
import {
  openCalibration,
  readAllSentences,
} from '../../../../test/helpers/calibration-harness';
import { launchTestApp, type TestApp } from '../../../../test/launch-test-app';
import { WRITE_RETRY_INTERVAL_MS } from '../../../storage/write-queue';
import { deleteVoiceProfile, loadVoiceProfile } from './calibration-thunks';

const NEW_VOICE = 5;

async function readProfileAfterRelaunch({ storage }: TestApp) {
  const { store } = await launchTestApp({ storage });
  return store.getState().calibration.voiceProfile;
}

async function openRecalibration(
  microphoneVoices = [NEW_VOICE, NEW_VOICE, NEW_VOICE],
) {
  const app = await openCalibration({ beforeLaunch: seedVoiceProfile });
  app.speakerEmbedder.microphoneVoices = microphoneVoices;
  return app;
}

it('stores a profile after three sentences', async () => {
  const app = await openCalibration();

  await readAllSentences(app);

  expect(await readProfileAfterRelaunch(app)).toMatchObject({
    embedding: createVoiceEmbedding(USER_VOICE),
    sampleCount: 3,
    quality: 1,
  });
});

it('keeps the embedding in the keychain', async () => {
  const app = await openCalibration();

  await readAllSentences(app);

  expect(await app.secretStore.readSecret()).toBe(
    JSON.stringify(createVoiceEmbedding(USER_VOICE)),
  );
});

it('replaces the profile on a second calibration', async () => {
  const app = await openRecalibration();

  await readAllSentences(app);

  expect(await readProfileAfterRelaunch(app)).toMatchObject({
    embedding: createVoiceEmbedding(NEW_VOICE),
  });
});

it('keeps the existing profile after a weak calibration', async () => {
  const app = await openRecalibration([1, 2, 3]);

  await readAllSentences(app);

  expect(app.store.getState().calibration.status).toBe('weak');
  expect(await readProfileAfterRelaunch(app)).toMatchObject({
    id: 'sample-profile',
  });
});

describe.each<[string, (app: TestApp) => void]>([
  ['database', app => (app.database.isFull = true)],
  [
    'keychain',
    app =>
      (app.secretStore.writeSecret = () =>
        Promise.reject(new Error('writeSecret failed'))),
  ],
])('when the %s write fails', (_name, breakStorage) => {
  async function recalibrateWithFailure() {
    const app = await openRecalibration();
    breakStorage(app);
    await readAllSentences(app);
    return app;
  }

  it('keeps the stored embedding', async () => {
    const app = await recalibrateWithFailure();

    expect(await readProfileAfterRelaunch(app)).toMatchObject({
      embedding: createVoiceEmbedding(USER_VOICE),
    });
  });

  it('reports the write failure', async () => {
    const { store } = await recalibrateWithFailure();

    expect(store.getState().app.hasWriteFailed).toBe(true);
  });
});

it('stores the profile once space is free again', async () => {
  const app = await openRecalibration();
  app.database.isFull = true;
  await readAllSentences(app);

  app.database.isFull = false;
  await app.clock.advanceMsAsync(WRITE_RETRY_INTERVAL_MS);

  expect(await readProfileAfterRelaunch(app)).toMatchObject({
    embedding: createVoiceEmbedding(NEW_VOICE),
  });
});

it('deletes the profile from the keychain and the database', async () => {
  const app = await launchTestApp({ beforeLaunch: seedVoiceProfile });

  app.store.dispatch(deleteVoiceProfile());
  await app.settlePromises();

  expect(await app.secretStore.readSecret()).toBeNull();
  expect(await app.database.execute('SELECT * FROM voice_profiles')).toEqual(
    [],
  );
});

it('removes the keychain item of an earlier installation', async () => {
  const { secretStore } = await launchTestApp({
    beforeLaunch: services => services.secretStore.writeSecret('[1]'),
  });

  expect(await secretStore.readSecret()).toBeNull();
});

describe('a profile that the keychain does not return', () => {
  function launchUnreadable() {
    return launchTestApp({
      async beforeLaunch(services) {
        await seedVoiceProfile(services);
        services.secretStore.shouldFailToRead = true;
      },
    });
  }

  it('is reported as unreadable', async () => {
    const { store } = await launchUnreadable();

    expect(store.getState().calibration.isProfileUnreadable).toBe(true);
  });

  it('loads on a later attempt', async () => {
    const app = await launchUnreadable();
    app.secretStore.shouldFailToRead = false;

    await app.store.dispatch(loadVoiceProfile());

    expect(app.store.getState().calibration).toMatchObject({
      voiceProfile: { id: 'sample-profile' },
      isProfileUnreadable: false,
    });
  });
});

it('loads the 64 projected values that version 1.0 stored', async () => {
  const embedding = createVoiceEmbedding(USER_VOICE).slice(0, 64);

  const { store } = await launchTestApp({
    async beforeLaunch(services) {
      await seedVoiceProfile(services);
      await services.secretStore.writeSecret(JSON.stringify(embedding));
    },
  });

  expect(store.getState().calibration.voiceProfile).toMatchObject({
    embedding,
  });
});
