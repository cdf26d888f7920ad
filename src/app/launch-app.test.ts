import { seedVoiceProfile } from '../../dev/fakes/seed-data';
import { launchTestApp } from '../../test/launch-test-app';
import { launchApp } from './launch-app';

it('has the stored theme when the launch finishes', async () => {
  const { store } = await launchTestApp({
    preferences: { theme: 'darkHighContrast' },
  });

  expect(store.getState()).toMatchObject({
    app: { launchStatus: 'ready' },
    preferences: { theme: 'darkHighContrast' },
  });
});

it('reports a database that cannot open, with the stored theme', async () => {
  const { store } = await launchTestApp({
    preferences: { theme: 'dark' },
    beforeLaunch: ({ database }) => (database.shouldFailToOpen = true),
  });

  expect(store.getState()).toMatchObject({
    app: { launchStatus: 'databaseFailed' },
    preferences: { theme: 'dark' },
  });
});

it('finds the data intact when a retry opens the database', async () => {
  const { store, database } = await launchTestApp({
    async beforeLaunch(services) {
      await seedVoiceProfile(services);
      services.database.shouldFailToOpen = true;
    },
  });

  database.shouldFailToOpen = false;
  await store.dispatch(launchApp());

  expect(store.getState()).toMatchObject({
    app: { launchStatus: 'ready' },
    calibration: { voiceProfile: { id: 'sample-profile' } },
  });
});

it('refuses a database of a newer app version', async () => {
  const { store } = await launchTestApp({
    beforeLaunch: ({ database }) =>
      database.execute('PRAGMA user_version = 999'),
  });

  expect(store.getState().app.launchStatus).toBe('databaseFailed');
});

it('reports settings that cannot be read', async () => {
  const { store } = await launchTestApp({
    beforeLaunch: ({ keyValueStore }) =>
      (keyValueStore.shouldFailToRead = true),
  });

  expect(store.getState().app.launchStatus).toBe('settingsFailed');
});

it('does not overwrite unreadable settings with the defaults', async () => {
  const { store, keyValueStore } = await launchTestApp({
    preferences: { fontSize: 'XXL' },
    beforeLaunch: services => (services.keyValueStore.shouldFailToRead = true),
  });

  keyValueStore.shouldFailToRead = false;
  await store.dispatch(launchApp());

  expect(store.getState().preferences.fontSize).toBe('XXL');
});

it('launches without a profile when the keychain item is corrupt', async () => {
  const { store } = await launchTestApp({
    async beforeLaunch(services) {
      await seedVoiceProfile(services);
      await services.secretStore.writeSecret('{');
    },
  });

  expect(store.getState()).toMatchObject({
    app: { launchStatus: 'ready' },
    calibration: { voiceProfile: null },
  });
});

it('launches when a permission cannot be read', async () => {
  const { store } = await launchTestApp({
    beforeLaunch({ permissions }) {
      permissions.getStatus = () =>
        Promise.reject(new Error('getStatus failed'));
    },
  });

  expect(store.getState().app.launchStatus).toBe('ready');
});

describe('when a record loader throws', () => {
  function launchWithFailingLoader(integrityResult: string) {
    return launchTestApp({
      beforeLaunch({ database }) {
        const execute = database.execute.bind(database);
        database.execute = async (sql, parameters) => {
          if (sql.includes('FROM detections')) {
            throw new TypeError('undefined is not a function');
          }
          return sql.includes('quick_check') && integrityResult !== 'ok'
            ? [{ quick_check: integrityResult }]
            : execute(sql, parameters);
        };
      },
    });
  }

  it('does not report an intact database as damaged', async () => {
    const { store } = await launchWithFailingLoader('ok');

    expect(store.getState().app.launchStatus).toBe('loaderFailed');
  });

  it('reports a database that fails its integrity check', async () => {
    const { store } = await launchWithFailingLoader('Page 2 is never used');

    expect(store.getState().app.launchStatus).toBe('databaseFailed');
  });
});
