import { FakeAudioCapture } from '../../dev/fakes/fake-audio-capture';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { createMemoryDiagnostics } from '../../dev/fakes/fake-diagnostics';
import { FakePlatformRecognizer } from '../../dev/fakes/fake-platform-recognizer';
import { createMicrophone } from '../../src/audio/microphone/create-microphone';
import { createSpeechRecognizer } from '../../src/audio/speech/create-speech-recognizer';
import type {
  FinalResult,
  RecognizedText,
} from '../../src/audio/speech/speech-recognizer';
import type { PlatformName } from '../../src/services/device';

/** The real recognizer and microphone over fakes, with every event recorded. */
export async function setUpRecognizer(platform: PlatformName) {
  const clock = new FakeClock();
  const diagnostics = createMemoryDiagnostics(clock);
  const capture = new FakeAudioCapture(clock);
  const platformRecognizer = new FakePlatformRecognizer();
  const microphone = createMicrophone({
    capture,
    clock,
    getCaptureNotice: () => ({ channelName: '', title: '', body: '' }),
  });
  const recognizer = createSpeechRecognizer({
    platformRecognizer,
    microphone,
    clock,
    diagnostics,
    platform,
  });
  const partials: string[] = [];
  const finals: FinalResult[] = [];
  const errors: string[] = [];
  const problems: (string | null)[] = [];
  /** The finals as their revisions leave them. */
  const textsById = new Map<number, RecognizedText>();
  recognizer.on('partial', ({ text }) => partials.push(text));
  recognizer.on('final', result => {
    finals.push(result);
    textsById.set(result.id, result);
  });
  recognizer.on('revision', result => textsById.set(result.finalId, result));
  recognizer.on('problemChanged', problem => problems.push(problem));
  recognizer.on('error', ({ reason }) => errors.push(reason));
  await microphone.acquireCapture('captions');

  function playSpeech(durationMs: number): void {
    capture.setInput('speech');
    clock.advanceMs(durationMs);
    capture.setInput('quietRoom');
  }

  return {
    clock,
    capture,
    platformRecognizer,
    recognizer,
    partials,
    finals,
    errors,
    problems,
    diagnostics,
    getWords: () => [...textsById.values()].flatMap(({ words }) => words),
    playSpeech,
    /** Plays 300 ms of speech before each partial. */
    speakPartials(...texts: string[]): void {
      for (const text of texts) {
        playSpeech(300);
        platformRecognizer.emitPartial(text);
      }
    },
    /** Stops without an answer from the platform, and returns the last text of every final. */
    async stopAndGetTexts(): Promise<string[]> {
      const stopped = recognizer.stop();
      await clock.advanceMsAsync(3_000);
      await stopped;
      return [...textsById.values()].map(({ text }) => text).filter(Boolean);
    },
  };
}

/** A started recognizer that has received 1 s of a quiet room. */
export async function startRecognizer(platform: PlatformName) {
  const harness = await setUpRecognizer(platform);
  await harness.recognizer.start('en-US');
  harness.clock.advanceMs(1_000);
  return harness;
}
