import {
  createTemplate,
  type SoundTemplate,
} from '../../src/audio/custom-sounds/sound-template';
import {
  STORED_CUSTOM_SOUNDS,
  type CustomSound,
} from '../../src/features/alerts/custom-sounds/custom-sound';
import type { KeyValueStore } from '../../src/services/key-value-store';
import {
  createDeviceScene,
  findRecordings,
  getDeviceTune,
} from './device-sounds';

export function createDeviceTemplate(deviceIndex: number): SoundTemplate {
  const [{ frames }] = findRecordings(
    createDeviceScene(getDeviceTune(deviceIndex)),
  );
  return createTemplate([frames]);
}

/** The sound at index N has the ID `custom:N` and the tune of device N. */
export function seedCustomSounds(
  keyValueStore: KeyValueStore,
  sounds: (Pick<CustomSound, 'name'> & Partial<CustomSound>)[],
): Promise<void> {
  const records = sounds.map((sound, index) => ({
    id: `custom:${index}`,
    icon: 'waveform',
    template: createDeviceTemplate(index),
    recordingCount: 3,
    ...sound,
  }));
  return keyValueStore.setItem(
    STORED_CUSTOM_SOUNDS.key,
    JSON.stringify({ sounds: records }),
  );
}
