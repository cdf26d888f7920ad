import type { Database } from '@sqlite.org/sqlite-wasm';
import { createMicrophone } from '../../src/audio/microphone/create-microphone';
import { createSpeechSynthesizer } from '../../src/audio/synthesis/create-speech-synthesizer';
import { getCaptureNotice } from '../../src/i18n/capture-notice';
import type { Clock } from '../../src/services/clock';
import { DiagnosticsLog } from '../../src/services/diagnostics/diagnostics-log';
import type { Services } from '../../src/store/services';
import { createFakeAlertServices } from './fake-alert-services';
import { FakeAudioCapture } from './fake-audio-capture';
import { createFakeBoostServices } from './fake-boost-services';
import {
  FakeAppLifecycle,
  FakeBackButton,
  FakeClipboard,
  FakeDeviceInfo,
  FakeScreenLock,
  FakeScreenReader,
  FakeShareSheet,
  FakeTextScale,
} from './fake-device';
import { FakePermissions } from './fake-permissions';
import { FakePlatformSynthesizer } from './fake-platform-synthesizer';
import { FakeSoundClassifier } from './fake-sound-classifier';
import { FakeSpeakerEmbedder } from './fake-speaker-embedder';
import { FakeSpeechRecognizer } from './fake-speech-recognizer';
import {
  FakeKeyValueStore,
  FakeSecretStore,
  type StringRecord,
} from './fake-stores';
import { WasmDatabase } from './wasm-database';

/** What survives the end of the process. */
export interface FakeStorage {
  connection: Database;
  items: StringRecord;
}

/** The result keeps the fakes' own types, so callers can script them. */
export function createFakeServices<ClockType extends Clock>(
  clock: ClockType,
  { connection, items }: FakeStorage,
) {
  const deviceInfo = new FakeDeviceInfo();
  const keyValueStore = new FakeKeyValueStore(items);
  const diagnostics = new DiagnosticsLog(clock, keyValueStore);
  const audioCapture = new FakeAudioCapture(clock);
  const microphone = createMicrophone({
    capture: audioCapture,
    clock,
    getCaptureNotice,
  });
  const platformSynthesizer = new FakePlatformSynthesizer(clock);
  const speakerEmbedder = new FakeSpeakerEmbedder(clock);
  const services = {
    clock,
    diagnostics,
    database: new WasmDatabase(connection),
    keyValueStore,
    secretStore: new FakeSecretStore(items),
    peopleSecretStore: new FakeSecretStore(items, 'keychain:people'),
    microphone,
    speechRecognizer: new FakeSpeechRecognizer(
      clock,
      deviceInfo,
      (range, voice) => speakerEmbedder.emitVoice(range, voice),
    ),
    speechSynthesizer: createSpeechSynthesizer(platformSynthesizer, clock),
    speakerEmbedder,
    soundClassifier: new FakeSoundClassifier(),
    appLifecycle: new FakeAppLifecycle(),
    backButton: new FakeBackButton(),
    clipboard: new FakeClipboard(),
    deviceInfo,
    permissions: new FakePermissions(),
    screenLock: new FakeScreenLock(),
    screenReader: new FakeScreenReader(),
    shareSheet: new FakeShareSheet(),
    textScale: new FakeTextScale(),
    ...createFakeAlertServices(clock),
    ...createFakeBoostServices(audioCapture, microphone, diagnostics),
  } satisfies Services;
  return { ...services, audioCapture, platformSynthesizer };
}

export type FakeServices<ClockType extends Clock = Clock> = ReturnType<
  typeof createFakeServices<ClockType>
>;
