import { createBoostEngine } from '../audio/boost/create-boost-engine';
import { createSpeakerEmbedder } from '../audio/embedding/create-speaker-embedder';
import { createMicrophone } from '../audio/microphone/create-microphone';
import { createSoundClassifier } from '../audio/sounds/create-sound-classifier';
import { createSpeechRecognizer } from '../audio/speech/create-speech-recognizer';
import { createSpeechSynthesizer } from '../audio/synthesis/create-speech-synthesizer';
import { getCaptureNotice } from '../i18n/capture-notice';
import { DiagnosticsLog } from '../services/diagnostics/diagnostics-log';
import type { Services } from '../store/services';
import { createAlertServices } from './create-alert-services';
import { createAppLifecycle } from './create-app-lifecycle';
import { createAudioCapture } from './create-audio-capture';
import { createBackButton } from './create-back-button';
import { createBoostOutput } from './create-boost-output';
import { createDeviceInfo } from './create-device-info';
import { createKeyValueStore } from './create-key-value-store';
import { createModelRunner } from './create-model-runner';
import { createPermissions } from './create-permissions';
import { createPlatformRecognizer } from './create-platform-recognizer';
import { createPlatformSynthesizer } from './create-platform-synthesizer';
import { createScreenLock } from './create-screen-lock';
import { createScreenReader } from './create-screen-reader';
import { createSecretStore } from './create-secret-store';
import { createShareSheet } from './create-share-sheet';
import { createSqlDatabase } from './create-sql-database';
import { createTextClipboard } from './create-text-clipboard';
import { createTextScale } from './create-text-scale';
import { deviceClock as clock } from './device-clock';

/** Call it once: the services subscribe to native events for the life of the process. */
export function createDeviceServices(): Services {
  const deviceInfo = createDeviceInfo();
  const keyValueStore = createKeyValueStore();
  const diagnostics = new DiagnosticsLog(clock, keyValueStore);
  const microphone = createMicrophone({
    capture: createAudioCapture(),
    clock,
    getCaptureNotice,
  });

  return {
    clock,
    diagnostics,

    database: createSqlDatabase(),
    keyValueStore,
    secretStore: createSecretStore('voice-profile'),
    peopleSecretStore: createSecretStore('people'),

    microphone,
    speechRecognizer: createSpeechRecognizer({
      platformRecognizer: createPlatformRecognizer(),
      microphone,
      clock,
      diagnostics,
      platform: deviceInfo.platform,
    }),
    speechSynthesizer: createSpeechSynthesizer(
      createPlatformSynthesizer(),
      clock,
    ),
    speakerEmbedder: createSpeakerEmbedder({
      runner: createModelRunner('speaker-embedder.tflite'),
      clock,
      diagnostics,
    }),
    soundClassifier: createSoundClassifier({
      microphone,
      runner: createModelRunner('sound-classifier.tflite'),
      clock,
      diagnostics,
    }),
    boostEngine: createBoostEngine({
      output: createBoostOutput(),
      microphone,
      diagnostics,
    }),

    appLifecycle: createAppLifecycle(),
    backButton: createBackButton(),
    clipboard: createTextClipboard(),
    deviceInfo,
    permissions: createPermissions(deviceInfo.platform),
    screenLock: createScreenLock(),
    screenReader: createScreenReader(diagnostics),
    shareSheet: createShareSheet(),
    textScale: createTextScale(),
    ...createAlertServices(diagnostics),
  };
}
