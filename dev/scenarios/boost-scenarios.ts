import {
  STORED_BOOST_SETTINGS,
  type BoostSettings,
} from '../../src/features/boost/boost-settings';
import {
  refreshRoute,
  startBoost,
} from '../../src/features/boost/boost-thunks';
import { FAKE_ROUTES } from '../fakes/fake-boost-output';
import type { FakeServices } from '../fakes/fake-services';
import type { Preview } from '../preview';
import type { Scenario, Scenarios } from './scenario';

function connectWiredHeadphones({ boostOutput }: FakeServices): void {
  boostOutput.changeRoute(FAKE_ROUTES.wiredHeadphones);
}

async function startWithSpeech({ store, services }: Preview): Promise<void> {
  services.audioCapture.setInput('speech');
  await store.dispatch(refreshRoute());
  await store.dispatch(startBoost());
}

/** Boost is on with wired headphones when `causeEvent` runs. */
function createEventScenario(
  causeEvent: (services: FakeServices) => void,
): Scenario {
  return {
    beforeLaunch: connectWiredHeadphones,
    async afterLaunch(preview) {
      await startWithSpeech(preview);
      causeEvent(preview.services);
    },
  };
}

const BLUETOOTH_SETTINGS: Partial<BoostSettings> = {
  gainDb: 30,
  balance: -0.4,
  noiseReduction: true,
  confirmedDevices: [FAKE_ROUTES.bluetoothA2dp, FAKE_ROUTES.bluetoothLe],
};

export const boostScenarios: Scenarios = {
  'boost-off': { beforeLaunch: connectWiredHeadphones },
  'boost-on': {
    beforeLaunch: connectWiredHeadphones,
    afterLaunch: startWithSpeech,
  },
  'boost-starting': {
    beforeLaunch: connectWiredHeadphones,
    afterLaunch(preview) {
      preview.services.audioCapture.startCapture = () => new Promise(() => {});
      startWithSpeech(preview);
    },
  },
  'boost-new-device': {
    beforeLaunch: ({ boostOutput }) =>
      boostOutput.changeRoute(FAKE_ROUTES.bluetoothA2dp),
  },
  'boost-bluetooth': {
    async beforeLaunch({ boostOutput, keyValueStore }) {
      boostOutput.changeRoute(FAKE_ROUTES.bluetoothA2dp);
      await keyValueStore.setItem(
        STORED_BOOST_SETTINGS.key,
        JSON.stringify(BLUETOOTH_SETTINGS),
      );
    },
    afterLaunch: startWithSpeech,
  },
  'boost-loudspeaker': {
    async beforeLaunch({ boostOutput, keyValueStore }) {
      const car = { ...FAKE_ROUTES.bluetoothA2dp, name: 'Car' };
      boostOutput.changeRoute(car);
      await keyValueStore.setItem(
        STORED_BOOST_SETTINGS.key,
        JSON.stringify({ loudspeakers: [car] }),
      );
    },
  },
  'boost-howl': createEventScenario(({ boostOutput }) =>
    boostOutput.simulateHowl(),
  ),
  'boost-muted': createEventScenario(({ boostOutput }) => {
    boostOutput.volume = 0;
  }),
  'boost-output-changed': createEventScenario(({ boostOutput }) =>
    boostOutput.changeRoute(FAKE_ROUTES.hearingAid),
  ),
  'boost-disconnected': createEventScenario(({ boostOutput }) =>
    boostOutput.changeRoute(FAKE_ROUTES.speaker),
  ),
  'boost-interrupted': createEventScenario(({ audioCapture }) =>
    audioCapture.interruptCapture(),
  ),
  'boost-failed': createEventScenario(({ audioCapture }) =>
    audioCapture.failCapture(),
  ),
  'boost-start-failed': {
    beforeLaunch(services) {
      connectWiredHeadphones(services);
      services.boostOutput.shouldFailToOpen = true;
    },
    afterLaunch: startWithSpeech,
  },
  'boost-microphone-denied': {
    beforeLaunch({ permissions }) {
      permissions.statuses.microphone = 'blocked';
    },
  },
};
