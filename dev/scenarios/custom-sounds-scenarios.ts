import { MAX_CUSTOM_SOUND_COUNT } from '../../src/features/alerts/custom-sounds/custom-sound';
import { seedCustomSounds } from '../fakes/seed-custom-sounds';
import { seedPreferences } from '../fakes/seed-data';
import type { Scenario, Scenarios } from './scenario';

function createListeningScenario(
  sounds: Parameters<typeof seedCustomSounds>[1],
): Scenario {
  return {
    async beforeLaunch(services) {
      await seedPreferences(services, { alertsEnabled: true });
      await services.keyValueStore.setItem(
        'alerts',
        JSON.stringify({ hasSeenSafetyNotice: true }),
      );
      await seedCustomSounds(services.keyValueStore, sounds);
    },
  };
}

export const customSoundsScenarios: Scenarios = {
  'my-sounds': createListeningScenario([
    { name: 'Front door', icon: 'bell' },
    { name: 'Washing machine', icon: 'washingMachine', recordingCount: 1 },
  ]),
  'my-sounds-limit': createListeningScenario(
    Array.from({ length: MAX_CUSTOM_SOUND_COUNT }, (_, index) => ({
      name: `Intercom of apartment ${index + 1}`,
      icon: 'intercom',
    })),
  ),
};
