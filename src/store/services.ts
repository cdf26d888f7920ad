import type { AlertServices } from '../services/alert-services';
import type { BoostEngine } from '../audio/boost/boost-engine';
import type { SpeakerEmbedder } from '../audio/embedding/speaker-embedder';
import type { Microphone } from '../audio/microphone/microphone';
import type { SoundClassifier } from '../audio/sounds/sound-classifier';
import type { SpeechRecognizer } from '../audio/speech/speech-recognizer';
import type { SpeechSynthesizer } from '../audio/synthesis/speech-synthesizer';
import type { Clock } from '../services/clock';
import type {
  AppLifecycle,
  BackButton,
  DeviceInfo,
  ScreenLock,
  ScreenReader,
  ShareSheet,
  TextClipboard,
  TextScale,
} from '../services/device';
import type { StoredDiagnostics } from '../services/diagnostics/diagnostics-log';
import type { KeyValueStore } from '../services/key-value-store';
import type { Permissions } from '../services/permissions';
import type { SecretStore } from '../services/secret-store';
import type { SqlDatabase } from '../services/sql-database';

/** Everything that the app needs from the phone. The entry point supplies it. */
export interface Services extends AlertServices {
  clock: Clock;
  diagnostics: StoredDiagnostics;

  database: SqlDatabase;
  keyValueStore: KeyValueStore;
  /** Holds the voice profile. */
  secretStore: SecretStore;
  peopleSecretStore: SecretStore;

  microphone: Microphone;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  speakerEmbedder: SpeakerEmbedder;
  soundClassifier: SoundClassifier;
  boostEngine: BoostEngine;

  appLifecycle: AppLifecycle;
  backButton: BackButton;
  clipboard: TextClipboard;
  deviceInfo: DeviceInfo;
  permissions: Permissions;
  screenLock: ScreenLock;
  screenReader: ScreenReader;
  shareSheet: ShareSheet;
  textScale: TextScale;
}
