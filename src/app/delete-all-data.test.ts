import { createVoiceBlocks } from '../../dev/fakes/fake-speaker-embedder';
import { seedVoiceProfile } from '../../dev/fakes/seed-data';
import {
  openCalibration,
  startReading,
} from '../../test/helpers/calibration-harness';
import {
  launchTestApp,
  type TestApp,
  type TestAppOptions,
} from '../../test/launch-test-app';
import { startCaptions } from '../features/captions/caption-thunks';
import { addSoundTag, addTypedReply } from '../features/captions/live-entries';
import { chooseLanguage } from '../features/captions/languages/language-thunks';
import { STORED_PREFERENCES } from '../features/preferences/preferences';
import { preferencesChanged } from '../features/preferences/preferences-slice';
import { WRITE_RETRY_INTERVAL_MS } from '../storage/write-queue';
import { deleteAllData, relaunchApp, resetSettings } from './delete-all-data';

/** Launches with something in every store, and with captions running. */
async function launchPopulatedApp(options?: TestAppOptions) {
  const app = await launchTestApp({
    beforeLaunch: seedVoiceProfile,
    ...options,
  });
  app.store.dispatch(chooseLanguage('en-US'));
  app.store.dispatch(
    preferencesChanged({ theme: 'dark', keywords: ['Margaret'] }),
  );
  await app.store.dispatch(startCaptions());
  app.speechRecognizer.emitFinal('Take two tablets');
  app.store.dispatch(addTypedReply('Thank you'));
  app.store.dispatch(addSoundTag({ id: 'tag', type: 'doorbell' }));
  await app.shareSheet.shareTextFile('Doctor', 'Take two tablets');
  await app.settlePromises();
  return app;
}

function listNonEmptyTables({ storage: { connection } }: TestApp) {
  return connection
    .selectValues(
      "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
    )
    .filter(
      name => connection.selectValue(`SELECT count(*) FROM ${name}`) !== 0,
    );
}

it('empties every table', async () => {
  const app = await launchPopulatedApp();
  expect(listNonEmptyTables(app)).toEqual([
    'entry_blocks',
    'sessions',
    'voice_profiles',
  ]);

  await app.store.dispatch(deleteAllData());

  expect(listNonEmptyTables(app)).toEqual([]);
});

it('empties the keychain and the key-value store', async () => {
  const { store, storage, settlePromises } = await launchPopulatedApp();

  await store.dispatch(deleteAllData());
  await settlePromises();

  expect(storage.items).toEqual({});
});

it('deletes the shared files', async () => {
  const { store, shareSheet } = await launchPopulatedApp();

  await store.dispatch(deleteAllData());

  expect(shareSheet.shares).toEqual([]);
});

it('launches into onboarding with the default preferences', async () => {
  const { store } = await launchPopulatedApp();

  await store.dispatch(deleteAllData());

  expect(store.getState().app.launchStatus).toBe('ready');
  expect(store.getState().preferences).toEqual(
    STORED_PREFERENCES.schema.parse({}),
  );
});

it('stops running captions', async () => {
  const { store, speechRecognizer, audioCapture } = await launchPopulatedApp();

  await store.dispatch(deleteAllData());

  expect(speechRecognizer.activeRequest).toBeNull();
  expect(audioCapture.isCapturing).toBe(false);
});

it('stops sound alerts', async () => {
  const app = await launchTestApp({ preferences: { alertsEnabled: true } });
  await app.clock.advanceMsAsync(1_000);
  expect(app.audioCapture.isCapturing).toBe(true);

  await app.store.dispatch(deleteAllData());
  await app.clock.advanceMsAsync(WRITE_RETRY_INTERVAL_MS);

  expect(app.audioCapture.isCapturing).toBe(false);
});

it('writes no setting after it has stopped sound alerts', async () => {
  const app = await launchTestApp({ preferences: { alertsEnabled: true } });
  await app.clock.advanceMsAsync(1_000);

  await app.store.dispatch(deleteAllData());
  await app.clock.advanceMsAsync(WRITE_RETRY_INTERVAL_MS);

  expect(app.storage.items).toEqual({});
});

it('stops a calibration recording', async () => {
  const app = await openCalibration();
  await startReading(app, 1_000);

  await app.store.dispatch(deleteAllData());

  expect(app.audioCapture.isCapturing).toBe(false);
});

it('leaves no save decision with auto-save off', async () => {
  const { store } = await launchPopulatedApp({
    preferences: { autoSave: false },
  });

  await store.dispatch(deleteAllData());

  expect(store.getState().captions.undecidedSessionIds).toEqual([]);
});

it('drops the pending writes of a full disk', async () => {
  const app = await launchPopulatedApp();
  app.database.isFull = true;
  app.speechRecognizer.emitFinal('After dinner');
  await app.settlePromises();

  await app.store.dispatch(deleteAllData());
  app.database.isFull = false;
  await app.clock.advanceMsAsync(WRITE_RETRY_INTERVAL_MS);

  expect(listNonEmptyTables(app)).toEqual([]);
});

it('drops a speaker label that arrives during the deletion', async () => {
  const app = await launchPopulatedApp();
  let resolveEmbedding = (_blocks: unknown) => {};
  app.speakerEmbedder.embedRecording = () =>
    new Promise(resolve => (resolveEmbedding = resolve));
  app.speechRecognizer.emitFinal('After dinner');
  app.shareSheet.deleteSharedFiles = async () => {
    resolveEmbedding(createVoiceBlocks(2, 0, 20));
    await app.settlePromises();
  };

  await app.store.dispatch(deleteAllData());
  await app.clock.advanceMsAsync(WRITE_RETRY_INTERVAL_MS);

  expect(listNonEmptyTables(app)).toEqual([]);
  expect(app.store.getState().app.hasWriteFailed).toBe(false);
});

it('replaces a database that cannot open', async () => {
  const { store } = await launchTestApp({
    beforeLaunch({ database }) {
      database.shouldFailToOpen = true;
      jest
        .spyOn(database, 'execute')
        .mockRejectedValueOnce(new Error('The database is not open'));
    },
  });

  await store.dispatch(deleteAllData());

  expect(store.getState().app.launchStatus).toBe('ready');
});

describe('when a step fails', () => {
  async function launchWithOneFailure() {
    const app = await launchPopulatedApp();
    jest
      .spyOn(app.secretStore, 'deleteSecret')
      .mockRejectedValueOnce(new Error('deleteSecret failed'));
    await expect(app.store.dispatch(deleteAllData())).rejects.toThrow(
      'deleteSecret failed',
    );
    return app;
  }

  it('does not return to onboarding', async () => {
    const { store } = await launchWithOneFailure();

    await store.dispatch(relaunchApp());

    expect(store.getState()).toMatchObject({
      app: { launchStatus: 'ready' },
      preferences: { onboardingDone: true },
    });
  });

  it('reports the incomplete deletion after a restart', async () => {
    const { storage } = await launchWithOneFailure();

    const { store } = await launchTestApp({ storage });

    expect(store.getState().app.isDeletionIncomplete).toBe(true);
  });

  it('finishes on a second attempt', async () => {
    const { store, storage } = await launchWithOneFailure();

    await store.dispatch(deleteAllData());

    expect(storage.items).toEqual({});
  });
});

it('keeps the database and the profile when it resets unreadable settings', async () => {
  const { store } = await launchTestApp({
    async beforeLaunch(services) {
      await seedVoiceProfile(services);
      services.keyValueStore.shouldFailToRead = true;
    },
  });

  await store.dispatch(resetSettings());

  expect(store.getState()).toMatchObject({
    app: { launchStatus: 'ready' },
    calibration: { voiceProfile: { id: 'sample-profile' } },
  });
});
