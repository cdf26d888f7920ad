import { createDeviceTemplate } from '../../../../dev/fakes/seed-custom-sounds';
import { launchWithSounds } from '../../../../test/helpers/custom-sound-harness';
import { launchTestApp, type TestApp } from '../../../../test/launch-test-app';
import {
  MAX_CUSTOM_SOUND_COUNT,
  STORED_CUSTOM_SOUNDS,
  type CustomSound,
} from './custom-sound';
import { selectCustomSounds } from './custom-sound-selectors';
import { customSoundSaved } from './custom-sounds-slice';

const SOUND: CustomSound = {
  id: 'custom:new',
  name: 'Intercom',
  icon: 'intercom',
  template: createDeviceTemplate(3),
  recordingCount: 3,
};

function listNames({ store }: TestApp): string[] {
  return selectCustomSounds(store.getState()).map(({ name }) => name);
}

it('loads the other sounds when one record is invalid', async () => {
  const app = await launchWithSounds([
    { name: 'Damaged', template: ['?'] },
    { name: 'Washer' },
  ]);

  expect(listNames(app)).toEqual(['Washer']);
});

it('leaves an invalid record in storage when another sound is saved', async () => {
  const app = await launchWithSounds([{ name: 'Damaged', template: ['?'] }]);

  app.store.dispatch(customSoundSaved(SOUND));
  await app.settlePromises();

  expect(await app.keyValueStore.getItem(STORED_CUSTOM_SOUNDS.key)).toMatch(
    /Intercom.*Damaged/,
  );
});

it('stores a sound that was saved on a full phone once space is free', async () => {
  const app = await launchWithSounds();
  app.keyValueStore.isFull = true;
  app.store.dispatch(customSoundSaved(SOUND));
  await app.settlePromises();
  expect(app.store.getState().app.hasWriteFailed).toBe(true);

  app.keyValueStore.isFull = false;
  await app.clock.advanceMsAsync(10_000);

  expect(listNames(await launchTestApp({ storage: app.storage }))).toEqual([
    'Intercom',
  ]);
});

it('refuses a sound beyond the limit', async () => {
  const app = await launchWithSounds();

  for (let index = 0; index <= MAX_CUSTOM_SOUND_COUNT; index++) {
    app.store.dispatch(customSoundSaved({ ...SOUND, id: `custom:${index}` }));
  }

  expect(listNames(app)).toHaveLength(MAX_CUSTOM_SOUND_COUNT);
});
