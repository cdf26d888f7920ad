import { recordingProgressed } from '../../src/features/speakers/calibration/calibration-slice';
import { openDatabase } from '../../src/storage/database';
import { seedPreferences, seedVoiceProfile } from '../fakes/seed-data';
import { resetPermissions } from '../reset-permissions';
import type { Scenario, Scenarios } from './scenario';

const HELD_CAPTURED_MS = 2_700;

const onboarding: Scenario = {
  async beforeLaunch(services) {
    await seedPreferences(services, { onboardingDone: false });
    resetPermissions(services);
  },
};

/** The calibration scenarios take effect in Settings, under "Your voice". */
export const settingsScenarios: Scenarios = {
  onboarding,
  'onboarding-language-missing': {
    async beforeLaunch(services) {
      await onboarding.beforeLaunch?.(services);
      const [tag] = services.deviceInfo.getLanguageTags();
      services.speechRecognizer.languageStatuses.set(tag, 'notInstalled');
    },
  },
  'onboarding-no-recognizer': {
    async beforeLaunch(services) {
      await onboarding.beforeLaunch?.(services);
      services.speechRecognizer.getLanguages = async () => [];
    },
  },
  'onboarding-denied': {
    async beforeLaunch(services) {
      await onboarding.beforeLaunch?.(services);
      services.permissions.namesToDeny = [
        'microphone',
        'speechRecognition',
        'notifications',
      ];
    },
  },

  'calibration-unreadable': {
    async beforeLaunch(services) {
      await seedVoiceProfile(services);
      services.secretStore.shouldFailToRead = true;
    },
  },
  'calibration-denied': {
    beforeLaunch({ permissions }) {
      permissions.statuses.microphone = 'blocked';
    },
  },
  'calibration-too-quiet': {
    beforeLaunch({ audioCapture }) {
      // The input stays `quietRoom`.
      audioCapture.setInput = () => {};
    },
  },
  'calibration-weak': {
    beforeLaunch({ speakerEmbedder }) {
      speakerEmbedder.microphoneVoices = [1, 2, 3];
    },
  },
  'calibration-model-failed': {
    beforeLaunch({ speakerEmbedder }) {
      speakerEmbedder.shouldFail = true;
    },
  },
  'calibration-microphone-unavailable': {
    beforeLaunch({ audioCapture }) {
      audioCapture.shouldFailToStart = true;
    },
  },
  /** A recording that never advances, because no capture starts. */
  'calibration-held': {
    afterLaunch({ store, services }) {
      services.microphone.acquireCapture = async () => {
        store.dispatch(recordingProgressed(HELD_CAPTURED_MS));
      };
    },
  },

  'deletion-failed': {
    afterLaunch({ services }) {
      services.secretStore.deleteSecret = () =>
        Promise.reject(
          new Error('deleteSecret failed: the keychain is locked'),
        );
    },
  },
  'deletion-pending': {
    afterLaunch({ services }) {
      services.secretStore.deleteSecret = () => new Promise(() => {});
    },
  },
  'database-failed': {
    beforeLaunch({ database }) {
      database.shouldFailToOpen = true;
    },
  },
  'loader-failed': {
    async beforeLaunch({ database }) {
      await openDatabase(database);
      await database.execute('DROP TABLE detections');
    },
  },
  diagnostics: {
    afterLaunch({ services: { diagnostics } }) {
      diagnostics.recordError('notification.showFailed', new TypeError());
      diagnostics.recordError(
        'storage.writeFailed',
        new Error('database or disk is full'),
      );
      for (const durationMs of [18, 21, 19, 64]) {
        diagnostics.recordMeasurement('speakers.inferenceMs', durationMs);
      }
    },
  },
  'settings-failed': {
    beforeLaunch({ keyValueStore }) {
      keyValueStore.shouldFailToRead = true;
    },
  },
};
