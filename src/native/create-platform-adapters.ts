import type { BoostOutput } from '../audio/boost/boost-output';
import type { AudioCapture } from '../audio/microphone/audio-capture';
import type { ModelRunner } from '../audio/model-runner';
import type { PlatformRecognizer } from '../audio/speech/platform-recognizer';
import type {
  AppLifecycle,
  DeviceInfo,
  ScreenLock,
  ScreenReader,
  ShareSheet,
  TextClipboard,
} from '../services/device';
import type { KeyValueStore } from '../services/key-value-store';
import type { Permissions } from '../services/permissions';
import type { SecretStore } from '../services/secret-store';
import type { SqlDatabase } from '../services/sql-database';
import { createAppLifecycle } from './create-app-lifecycle';
import { createAudioCapture } from './create-audio-capture';
import { createBoostOutput } from './create-boost-output';
import { createDeviceInfo } from './create-device-info';
import { createKeyValueStore } from './create-key-value-store';
import { createModelRunner } from './create-model-runner';
import { createPermissions } from './create-permissions';
import { createPlatformRecognizer } from './create-platform-recognizer';
import { createScreenLock } from './create-screen-lock';
import { createScreenReader } from './create-screen-reader';
import { createSecretStore } from './create-secret-store';
import { createShareSheet } from './create-share-sheet';
import { createSqlDatabase } from './create-sql-database';
import { createTextClipboard } from './create-text-clipboard';

interface PlatformAdapters {
  sqlDatabase: SqlDatabase;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  permissions: Permissions;
  deviceInfo: DeviceInfo;
  appLifecycle: AppLifecycle;
  screenLock: ScreenLock;
  clipboard: TextClipboard;
  screenReader: ScreenReader;
  shareSheet: ShareSheet;
  speakerModelRunner: ModelRunner;
  soundModelRunner: ModelRunner;
  audioCapture: AudioCapture;
  platformRecognizer: PlatformRecognizer;
  boostOutput: BoostOutput;
}

/** Call it once: the adapters subscribe to native events for the life of the process. */
export function createPlatformAdapters(): PlatformAdapters {
  const deviceInfo = createDeviceInfo();

  return {
    sqlDatabase: createSqlDatabase(),
    keyValueStore: createKeyValueStore(),
    secretStore: createSecretStore(),
    permissions: createPermissions(deviceInfo.platform),
    deviceInfo,
    appLifecycle: createAppLifecycle(),
    screenLock: createScreenLock(),
    clipboard: createTextClipboard(),
    screenReader: createScreenReader(),
    shareSheet: createShareSheet(),
    speakerModelRunner: createModelRunner('speaker-embedder.tflite'),
    soundModelRunner: createModelRunner('sound-classifier.tflite'),
    audioCapture: createAudioCapture(),
    platformRecognizer: createPlatformRecognizer(),
    boostOutput: createBoostOutput(),
  };
}
