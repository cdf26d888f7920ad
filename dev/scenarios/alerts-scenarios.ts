import type { UnknownAction } from '@reduxjs/toolkit';
import {
  countdownStarted,
  phoneTestOpened,
  testAlarmStarted,
  testAlarmTimedOut,
} from '../../src/features/alerts/phone-test-slice';
import { STORED_ALERT_SETTINGS } from '../../src/features/alerts/alert-settings';
import type {
  SoundScore,
  SoundType,
} from '../../src/audio/sounds/sound-classifier';
import { openDatabase } from '../../src/storage/database';
import { writeDetection } from '../../src/features/alerts/detection-repository';
import { PHONE_TEST_DELAY_MS } from '../../src/features/alerts/phone-test';
import type { FakeServices } from '../fakes/fake-services';
import { seedPreferences } from '../fakes/seed-data';
import type { Preview } from '../preview';
import type { Scenario, Scenarios } from './scenario';

const MINUTE_MS = 60_000;

/** Oldest first. */
const SAMPLE_DETECTIONS: (SoundScore & {
  ageMinutes: number;
  durationMinutes?: number;
  count?: number;
})[] = [
  { type: 'carbon_monoxide', confidence: 0.95, ageMinutes: 4_400 },
  {
    type: 'dog_bark',
    confidence: 0.81,
    ageMinutes: 3_010,
    durationMinutes: 12,
    count: 14,
  },
  { type: 'phone_ring', confidence: 0.88, ageMinutes: 1_700 },
  { type: 'siren', confidence: 0.76, ageMinutes: 1_520 },
  {
    type: 'baby_cry',
    confidence: 0.9,
    ageMinutes: 310,
    durationMinutes: 2,
    count: 12,
  },
  { type: 'timer', confidence: 0.84, ageMinutes: 95 },
  { type: 'knock', confidence: 0.73, ageMinutes: 13 },
  { type: 'doorbell', confidence: 0.94, ageMinutes: 12 },
];

async function seedAlertsOn(services: FakeServices): Promise<void> {
  const { keyValueStore, database, clock } = services;
  await seedPreferences(services, { alertsEnabled: true });
  await keyValueStore.setItem(
    STORED_ALERT_SETTINGS.key,
    JSON.stringify({ hasSeenSafetyNotice: true }),
  );
  await openDatabase(database);
  for (const {
    ageMinutes,
    durationMinutes = 0,
    count = 1,
    ...score
  } of SAMPLE_DETECTIONS) {
    const epochMs = clock.getEpochMs() - ageMinutes * MINUTE_MS;
    await writeDetection(database, {
      ...score,
      id: `sample-${score.type}`,
      detectedAt: new Date(epochMs).toISOString(),
      lastDetectedAt: new Date(
        epochMs + durationMinutes * MINUTE_MS,
      ).toISOString(),
      count,
    });
  }
}

/** Alerts are on, and the log has entries. */
function createAlertsOnScenario(scenario: Scenario = {}): Scenario {
  return {
    ...scenario,
    async beforeLaunch(services) {
      await seedAlertsOn(services);
      await scenario.beforeLaunch?.(services);
    },
  };
}

function createDetectionScenario(...types: SoundType[]): Scenario {
  return createAlertsOnScenario({
    afterLaunch: ({ services }: Preview) =>
      services.soundClassifier.emitDetection(
        ...types.map(type => ({ type, confidence: 0.94 })),
      ),
  });
}

/** "Test my phone" after `actions`, without its delays. */
function createPhoneTestScenario(...actions: UnknownAction[]): Scenario {
  return createAlertsOnScenario({
    afterLaunch: ({ store }) =>
      [phoneTestOpened(), countdownStarted(), ...actions].forEach(action =>
        store.dispatch(action),
      ),
  });
}

/** Restarts the countdown before it ends, so that an audit of any length sees the same state. */
function holdCountdown({
  store,
  services,
}: Pick<Preview, 'store' | 'services'>): void {
  store.dispatch(phoneTestOpened());
  store.dispatch(countdownStarted());
  services.clock.setTimeout(() => {
    if (store.getState().alerts.phoneTest.step === 'waiting') {
      holdCountdown({ store, services });
    }
  }, PHONE_TEST_DELAY_MS / 2);
}

export const alertsScenarios: Scenarios = {
  'alerts-on': createAlertsOnScenario(),
  'alerts-doorbell': createDetectionScenario('doorbell'),
  'alerts-baby': createDetectionScenario('baby_cry'),
  'alerts-several': createDetectionScenario('siren', 'doorbell', 'dog_bark'),
  'alerts-battery-chirp': createDetectionScenario('smoke_alarm_battery'),
  'alerts-smoke': createDetectionScenario('smoke_detector'),
  'alerts-two-alarms': createDetectionScenario('carbon_monoxide', 'fire_alarm'),
  'alerts-phone-test-waiting': createAlertsOnScenario({
    afterLaunch: holdCountdown,
  }),
  'alerts-phone-test-not-locked': createPhoneTestScenario(
    testAlarmStarted({ isForeground: true }),
    testAlarmTimedOut(),
  ),
  'alerts-phone-test-question': createPhoneTestScenario(
    testAlarmStarted({ isForeground: false }),
    testAlarmTimedOut(),
  ),
  'alerts-interrupted': createAlertsOnScenario({
    afterLaunch: ({ services }) => services.audioCapture.interruptCapture(),
  }),
  'alerts-capture-failed': createAlertsOnScenario({
    beforeLaunch({ audioCapture }) {
      audioCapture.shouldFailToStart = true;
    },
  }),
  'alerts-model-failed': createAlertsOnScenario({
    afterLaunch: ({ services }) =>
      services.soundClassifier.emitModelStatus('failed'),
  }),
  'alerts-microphone-revoked': createAlertsOnScenario({
    beforeLaunch({ permissions }) {
      permissions.statuses.microphone = 'blocked';
    },
  }),
  'alerts-notifications-denied': createAlertsOnScenario({
    beforeLaunch({ permissions }) {
      permissions.statuses.notifications = 'blocked';
    },
  }),
  'alerts-channel-blocked': createAlertsOnScenario({
    beforeLaunch({ notifier }) {
      notifier.blockedChannelIds = ['alarm'];
    },
  }),
  'alerts-no-bypass': createAlertsOnScenario({
    beforeLaunch({ systemSettings }) {
      systemSettings.delivery.isPolicyAccessGranted = false;
    },
  }),
  'alerts-restricted': createAlertsOnScenario({
    beforeLaunch({ systemSettings }) {
      systemSettings.battery = { level: 0.12, isPluggedIn: false };
      Object.assign(systemSettings.delivery, {
        areAlarmsMuted: true,
        isBackgroundRestricted: true,
        isBatterySaverOn: true,
      });
    },
  }),
  'alerts-ios-restricted': createAlertsOnScenario({
    beforeLaunch({ systemSettings }) {
      Object.assign(systemSettings.delivery, {
        canVibrate: false,
        isTimeSensitiveAllowed: false,
        isSummaryOn: true,
      });
    },
  }),
  'alerts-do-not-disturb': createAlertsOnScenario({
    beforeLaunch({ systemSettings }) {
      systemSettings.delivery.isDoNotDisturbActive = true;
    },
  }),
};
