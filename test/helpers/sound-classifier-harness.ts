import {
  FakeAudioCapture,
  type FakeAudioInput,
} from '../../dev/fakes/fake-audio-capture';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { createMemoryDiagnostics } from '../../dev/fakes/fake-diagnostics';
import { DetectionFilter } from '../../src/features/alerts/detection-filter';
import {
  DEFAULT_SOUND_RULES,
  isAlarmType,
} from '../../src/features/alerts/sound-rules';
import { CHUNK_SAMPLE_COUNT } from '../../src/audio/audio-format';
import { createMicrophone } from '../../src/audio/microphone/create-microphone';
import { createSoundClassifier } from '../../src/audio/sounds/create-sound-classifier';
import type { SoundType } from '../../src/audio/sounds/sound-classifier';
import { applyRoomResponse } from '../../tools/audio/augmentation';
import { SeededRandom } from '../../tools/audio/seeded-random';
import { addNoiseFloor, scaleToLevel } from '../../tools/sounds/scenes';
import {
  convertToPcm,
  createGate,
  synthesizeRoomResponse,
  synthesizeTone,
} from '../../tools/sounds/synthesis/signals';
import { createClassScores } from './class-scores';

/** Scores by YAMNet class index. */
export const DOG_SCORES = { 67: 0.9, 68: 0.9, 69: 0.95, 70: 0.85, 73: 0.7 };

export function createAlarm(
  segmentsMs: number[],
  pitchHz: number,
  durationMs = 12_000,
) {
  const gate = createGate(segmentsMs);
  return scaleToLevel(synthesizeTone({ durationMs, pitchHz, gate }), -30);
}

export function createPromiseWithResolver<Value>() {
  let resolve: (value: Value) => void = () => {};
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

export async function startClassifier({
  input = 'speech' as FakeAudioInput,
  classScores = {},
  rules = DEFAULT_SOUND_RULES,
  isModelMissing = false,
} = {}) {
  const clock = new FakeClock();
  const capture = new FakeAudioCapture(clock);
  capture.setInput(input);
  const microphone = createMicrophone({
    capture,
    clock,
    getCaptureNotice: () => ({ channelName: '', title: '', body: '' }),
  });
  const runner = {
    loadModel: jest.fn().mockResolvedValue(undefined),
    runModel: jest.fn().mockResolvedValue(createClassScores(classScores)),
  };
  if (isModelMissing) {
    runner.loadModel.mockRejectedValue(new Error('No model file'));
    runner.runModel.mockRejectedValue(new Error('No model file'));
  }
  const diagnostics = createMemoryDiagnostics(clock);
  const classifier = createSoundClassifier({
    microphone,
    runner,
    clock,
    diagnostics,
  });
  const filter = new DetectionFilter();
  const alertTypes: SoundType[] = [];
  const statuses: string[] = [];
  classifier.on('detection', scores => {
    const alerts = filter.filterScores(scores, rules, clock.getMonotonicMs());
    alertTypes.push(...alerts.map(({ type }) => type));
  });
  classifier.on('modelStatusChanged', status => statuses.push(status));
  await microphone.acquireCapture('alerts');
  classifier.start();

  async function playAudio(audio: Float32Array) {
    capture.setInput('none');
    const pcm = convertToPcm(audio);
    for (let index = 0; index < pcm.length; index += CHUNK_SAMPLE_COUNT) {
      capture.emitSamples(pcm.subarray(index, index + CHUNK_SAMPLE_COUNT));
      await clock.advanceMsAsync(100);
    }
  }

  return {
    classifier,
    clock,
    capture,
    runner,
    alertTypes,
    statuses,
    diagnostics,
    playAudio,
    /** The distinct persistent alarms among `alertTypes`. */
    listAlarmTypes: () => [...new Set(alertTypes.filter(isAlarmType))],
  };
}

/** `audio` in a room with a reverberation time of 0.5 s, over the noise of a microphone. */
export function addRoom(
  audio: Float32Array,
  levelDbfs = -40,
  random = new SeededRandom(1),
) {
  const reverberantAudio = applyRoomResponse(
    audio,
    synthesizeRoomResponse(random, 72, 0.08),
  );
  return addNoiseFloor(scaleToLevel(reverberantAudio, levelDbfs), random, -72);
}
