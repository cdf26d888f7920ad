import { FakeAudioCapture } from '../../dev/fakes/fake-audio-capture';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { createMemoryDiagnostics } from '../../dev/fakes/fake-diagnostics';
import { DetectionFilter } from '../../src/features/alerts/detection-filter';
import {
  DEFAULT_SOUND_RULES,
  type SoundRules,
} from '../../src/features/alerts/sound-rules';
import {
  CHUNK_SAMPLE_COUNT,
  convertSamplesToMs,
} from '../../src/audio/audio-format';
import { createMicrophone } from '../../src/audio/microphone/create-microphone';
import type { ModelRunner } from '../../src/audio/model-runner';
import { createSoundClassifier } from '../../src/audio/sounds/create-sound-classifier';
import { WINDOW_CHUNK_COUNT } from '../../src/audio/sounds/model-input';
import {
  SOUND_TYPES,
  type SoundScore,
} from '../../src/audio/sounds/sound-classifier';
import type { CalibratedHead } from '../../src/audio/sounds/sound-head';
import { convertToPcm } from './synthesis/signals';

const CHUNK_MS = convertSamplesToMs(CHUNK_SAMPLE_COUNT);

const ALL_ENABLED_RULES = Object.fromEntries(
  SOUND_TYPES.map(type => [
    type,
    { ...DEFAULT_SOUND_RULES[type], enabled: true },
  ]),
) as SoundRules;

export interface ReplayDetection extends SoundScore {
  /** Position in the audio at which the alert fires. */
  timeMs: number;
}

/** `startMs` is a multiple of 100. */
interface Interval {
  startMs: number;
  durationMs: number;
}

export interface ReplayOptions {
  runner: ModelRunner;
  rules?: SoundRules;
  head?: CalibratedHead;
  /** When the phone's loudspeaker plays. */
  ownNoises?: Interval[];
  ownVibrations?: Interval[];
  /** Ends the replay at the first detection that it accepts. */
  isLastDetection?(detection: ReplayDetection): boolean;
}

interface ReplayResult {
  detections: ReplayDetection[];
  inferenceCount: number;
}

/**
 * Streams `audio` through a new microphone, classifier and detection filter.
 * Simulated time stops during an inference, so the result does not depend on
 * the machine. It rejects if an inference fails.
 */
export async function replayAudio(
  audio: Float32Array,
  {
    runner,
    rules = ALL_ENABLED_RULES,
    head,
    ownNoises = [],
    ownVibrations = [],
    isLastDetection = () => false,
  }: ReplayOptions,
): Promise<ReplayResult> {
  const clock = new FakeClock();
  const capture = new FakeAudioCapture(clock);
  capture.setInput('none');
  const microphone = createMicrophone({
    capture,
    clock,
    getCaptureNotice: () => ({ channelName: '', title: '', body: '' }),
  });
  const inferences: Promise<Float32Array>[] = [];
  const observedRunner: ModelRunner = {
    loadModel: () => runner.loadModel(),
    runModel(input) {
      const inference = runner.runModel(input);
      inferences.push(inference);
      return inference;
    },
  };
  const classifier = createSoundClassifier({
    microphone,
    runner: observedRunner,
    clock,
    diagnostics: createMemoryDiagnostics(clock),
    head,
  });

  const filter = new DetectionFilter();
  const detections: ReplayDetection[] = [];
  classifier.on('detection', scores => {
    const timeMs = clock.getMonotonicMs();
    for (const score of filter.filterScores(scores, rules, timeMs)) {
      detections.push({ ...score, timeMs });
    }
  });

  const isStarting = ({ startMs }: Interval): boolean =>
    startMs === clock.getMonotonicMs();

  await runner.loadModel();
  await microphone.acquireCapture('alerts');
  classifier.start();
  // Silence completes the first window of a shorter recording.
  const pcm = new Int16Array(
    Math.max(audio.length, WINDOW_CHUNK_COUNT * CHUNK_SAMPLE_COUNT),
  );
  pcm.set(convertToPcm(audio));
  for (
    let index = 0;
    index < pcm.length && !detections.some(isLastDetection);
    index += CHUNK_SAMPLE_COUNT
  ) {
    ownVibrations
      .filter(isStarting)
      .forEach(({ durationMs }) => classifier.reportOwnVibration(durationMs));
    ownNoises
      .filter(isStarting)
      .forEach(({ durationMs }) => classifier.reportOwnNoise(durationMs));
    clock.advanceMs(CHUNK_MS);
    capture.emitSamples(pcm.subarray(index, index + CHUNK_SAMPLE_COUNT));
    await inferences.at(-1);
    await clock.advanceMsAsync(0);
  }
  classifier.stop();
  await microphone.releaseCapture('alerts');
  return { detections, inferenceCount: inferences.length };
}
