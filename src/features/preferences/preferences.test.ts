import { launchTestApp } from '../../../test/launch-test-app';
import { WRITE_RETRY_INTERVAL_MS } from '../../storage/write-queue';
import { STORED_PREFERENCES } from './preferences';
import { preferencesChanged, selectCaptionSizePt } from './preferences-slice';

async function loadPreferences(json: string) {
  const { store } = await launchTestApp({
    beforeLaunch: ({ keyValueStore }) =>
      keyValueStore.setItem(STORED_PREFERENCES.key, json),
  });
  return store.getState().preferences;
}

it.each(['{}', '{"theme":', 'null', '[]', '7'])(
  'uses the defaults for the stored text %s',
  async json => {
    expect(await loadPreferences(json)).toEqual({
      fontSize: 'L',
      theme: 'system',
      language: null,
      recentLanguages: [],
      keywords: [],
      silentKeywords: [],
      keepAwake: true,
      autoSave: true,
      alertsEnabled: false,
      onboardingDone: false,
    });
  },
);

it('resets an invalid preference alone', async () => {
  expect(
    await loadPreferences('{"fontSize":"huge","theme":"dark"}'),
  ).toMatchObject({ fontSize: 'L', theme: 'dark' });
});

it('keeps a change across a relaunch', async () => {
  const { store, storage, settlePromises } = await launchTestApp();

  store.dispatch(preferencesChanged({ theme: 'darkHighContrast' }));
  await settlePromises();

  const relaunched = await launchTestApp({ storage });
  expect(relaunched.store.getState().preferences.theme).toBe(
    'darkHighContrast',
  );
});

it('writes the latest change once space is free again', async () => {
  const { store, storage, keyValueStore, clock } = await launchTestApp();
  keyValueStore.isFull = true;
  store.dispatch(preferencesChanged({ fontSize: 'S' }));
  store.dispatch(preferencesChanged({ fontSize: 'XL' }));
  await clock.advanceMsAsync(0);

  keyValueStore.isFull = false;
  await clock.advanceMsAsync(WRITE_RETRY_INTERVAL_MS);

  const relaunched = await launchTestApp({ storage });
  expect(relaunched.store.getState().preferences.fontSize).toBe('XL');
});

it.each([
  ['S', 1, 18],
  ['M', 1, 22],
  ['L', 1, 28],
  ['XL', 1, 36],
  ['XXL', 1, 46],
  ['S', 2, 34],
  ['XXL', 2, 46],
] as const)(
  'shows size %s at text scale %d in %d pt',
  async (fontSize, scale, expectedSizePt) => {
    const { store, textScale } = await launchTestApp({
      preferences: { fontSize },
    });

    textScale.setScale(scale);

    expect(selectCaptionSizePt(store.getState())).toBe(expectedSizePt);
  },
);
