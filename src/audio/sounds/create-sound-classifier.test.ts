import {
  FakeAudioCapture,
  type FakeAudioInput,
} from '../../../dev/fakes/fake-audio-capture';
import { FakeClock } from '../../../dev/fakes/fake-clock';
import { SeededRandom } from '../../../tools/audio/seeded-random';
import {
  addNoiseFloor,
  padAudio,
  scaleToLevel,
} from '../../../tools/sounds/scenes';
import {
  convertToPcm,
  createGate,
  createSilence,
  synthesizeTone,
  T3_SEGMENTS_MS,
  T4_SEGMENTS_MS,
} from '../../../tools/sounds/synthesis/signals';
import { DetectionFilter } from '../../alerts/detection-filter';
import { DEFAULT_SOUND_RULES } from '../../alerts/sound-rules';
import { CHUNK_SAMPLE_COUNT } from '../audio-format';
import { createMicrophone } from '../microphone/create-microphone';
import { createSoundClassifier } from './create-sound-classifier';
import { MODEL_CLASS_COUNT } from './head-features';
import type { SoundType } from './sound-classifier';

/** Scores by YAMNet class index. */
const DOG_SCORES = { 67: 0.9, 68: 0.9, 69: 0.95, 70: 0.85, 73: 0.7 };
const TODDLER_SCORES = { 19: 0.8, 20: 0.3 };
const SMOKE_DETECTOR_SCORES = { 382: 0.9, 393: 0.95, 394: 0.9, 475: 0.6 };

function createClassScores(scoreByIndex: Record<number, number>) {
  return new Float32Array(MODEL_CLASS_COUNT).map(
    (_, index) => scoreByIndex[index] ?? 0,
  );
}

function createAlarm(
  segmentsMs: number[],
  pitchHz: number,
  durationMs = 12_000,
) {
  const gate = createGate(segmentsMs);
  return scaleToLevel(synthesizeTone({ durationMs, pitchHz, gate }), -30);
}

function createPromiseWithResolver<Value>() {
  let resolve: (value: Value) => void = () => {};
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

async function startClassifier({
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
  const classifier = createSoundClassifier({ microphone, runner, clock });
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
    playAudio,
  };
}

describe('detection', () => {
  it('fires one baby_cry for a toddler who scores mostly as crying', async () => {
    const { clock, alertTypes } = await startClassifier({
      classScores: TODDLER_SCORES,
    });

    await clock.advanceMsAsync(3000);

    expect(alertTypes).toEqual(['baby_cry']);
  });

  it('emits no event for a window without a candidate', async () => {
    const { classifier, clock } = await startClassifier({
      classScores: { 0: 0.95 },
    });
    const listener = jest.fn();
    classifier.on('detection', listener);

    await clock.advanceMsAsync(3000);

    expect(listener).not.toHaveBeenCalled();
  });

  it('discards an inference that completes after stop', async () => {
    const { classifier, clock, runner, alertTypes } = await startClassifier();
    const inference = createPromiseWithResolver<Float32Array>();
    runner.runModel.mockReturnValue(inference.promise);
    await clock.advanceMsAsync(1000);

    classifier.stop();
    inference.resolve(createClassScores(DOG_SCORES));
    await clock.advanceMsAsync(1000);

    expect(alertTypes).toEqual([]);
  });

  it('detects again after a restart', async () => {
    const { classifier, clock, alertTypes } = await startClassifier({
      classScores: DOG_SCORES,
    });
    classifier.stop();

    classifier.start();
    await clock.advanceMsAsync(2000);

    expect(alertTypes).toEqual(['dog_bark']);
  });
});

describe('cadence', () => {
  it('fires carbon_monoxide for T4', async () => {
    const { playAudio, alertTypes } = await startClassifier({
      isModelMissing: true,
    });

    await playAudio(createAlarm(T4_SEGMENTS_MS, 3100));

    expect(alertTypes).toEqual(['carbon_monoxide']);
  });

  it.each([
    ['smoke_detector', 'fire_alarm', 3100],
    ['fire_alarm', 'smoke_detector', 520],
  ])(
    'with %s disabled, fires %s for T3 at %d Hz',
    async (disabledType, expectedType, pitchHz) => {
      const disabledRule = {
        ...DEFAULT_SOUND_RULES.fire_alarm,
        enabled: false,
      };
      const { playAudio, alertTypes } = await startClassifier({
        rules: { ...DEFAULT_SOUND_RULES, [disabledType]: disabledRule },
        isModelMissing: true,
      });

      await playAudio(createAlarm(T3_SEGMENTS_MS, pitchHz));

      expect(alertTypes).toEqual([expectedType]);
    },
  );

  it('detects an alarm below the level at which inference is skipped', async () => {
    const { playAudio, alertTypes } = await startClassifier({
      isModelMissing: true,
    });

    await playAudio(scaleToLevel(createAlarm(T3_SEGMENTS_MS, 520), -70));

    expect(alertTypes).toEqual(['fire_alarm']);
  });
});

describe('inference schedule', () => {
  it('runs twice a second on loud input', async () => {
    const { clock, runner } = await startClassifier();

    await clock.advanceMsAsync(10_900);

    expect(runner.runModel).toHaveBeenCalledTimes(20);
  });

  it('keeps running twice a second on loud input that does not change', async () => {
    const { playAudio, runner } = await startClassifier();

    await playAudio(
      addNoiseFloor(createSilence(10_900), new SeededRandom(1), -40),
    );

    expect(runner.runModel).toHaveBeenCalledTimes(20);
  });

  it('runs every 5 s in a quiet room', async () => {
    const { clock, runner } = await startClassifier({ input: 'quietRoom' });

    await clock.advanceMsAsync(60_000);

    expect(runner.runModel).toHaveBeenCalledTimes(12);
  });

  it('runs at once when a tone starts that is fainter than the quiet room', async () => {
    const { playAudio, runner } = await startClassifier();
    const tone = scaleToLevel(
      synthesizeTone({ durationMs: 1000, pitchHz: 700 }),
      -66,
    );
    const audio = addNoiseFloor(
      padAudio(tone, 3000, 0),
      new SeededRandom(1),
      -60,
    );

    await playAudio(audio.subarray(0, 32 * CHUNK_SAMPLE_COUNT));

    expect(runner.runModel).toHaveBeenCalledTimes(2);
  });

  it('drops the windows that are due during a slow inference', async () => {
    const { clock, runner } = await startClassifier();
    const inference = createPromiseWithResolver<Float32Array>();
    runner.runModel.mockReturnValueOnce(inference.promise);
    await clock.advanceMsAsync(6000);

    inference.resolve(createClassScores({}));
    await clock.advanceMsAsync(400);

    expect(runner.runModel).toHaveBeenCalledTimes(2);
  });
});

describe('model status', () => {
  it('is reported once while the model works', async () => {
    const { clock, statuses } = await startClassifier();

    await clock.advanceMsAsync(3000);

    expect(statuses).toEqual(['ready']);
  });

  it('is reported once while every retry fails', async () => {
    const { clock, statuses } = await startClassifier({ isModelMissing: true });

    await clock.advanceMsAsync(20_000);

    expect(statuses).toEqual(['failed']);
  });

  it('returns to ready when a retry succeeds', async () => {
    const { clock, runner, statuses } = await startClassifier({
      isModelMissing: true,
    });
    await clock.advanceMsAsync(1000);

    runner.runModel.mockResolvedValue(createClassScores({}));
    await clock.advanceMsAsync(5000);

    expect(statuses).toEqual(['failed', 'ready']);
  });

  it('becomes failed when an inference does not settle', async () => {
    const { clock, runner, statuses } = await startClassifier();
    runner.runModel.mockReturnValue(new Promise(() => {}));

    await clock.advanceMsAsync(11_000);

    expect(statuses).toEqual(['ready', 'failed']);
  });
});

describe('own noise', () => {
  it('suppresses an ordinary sound', async () => {
    const { classifier, clock, alertTypes } = await startClassifier({
      classScores: DOG_SCORES,
    });

    classifier.reportOwnNoise(5000);
    await clock.advanceMsAsync(6000);

    expect(alertTypes).toEqual([]);
  });

  it('stops suppressing 2 s after its end', async () => {
    const { classifier, clock, alertTypes } = await startClassifier({
      classScores: DOG_SCORES,
    });

    classifier.reportOwnNoise(1000);
    await clock.advanceMsAsync(3000);

    expect(alertTypes).toEqual(['dog_bark']);
  });

  it('is not shortened by a later, shorter report', async () => {
    const { classifier, clock, alertTypes } = await startClassifier({
      classScores: DOG_SCORES,
    });

    classifier.reportOwnNoise(5000);
    classifier.reportOwnNoise(100);
    await clock.advanceMsAsync(5000);

    expect(alertTypes).toEqual([]);
  });

  it('suppresses a short notification sound that scores as a smoke detector', async () => {
    const { classifier, runner, playAudio, alertTypes } = await startClassifier(
      {
        classScores: SMOKE_DETECTOR_SCORES,
      },
    );

    classifier.reportOwnNoise(2000);
    await playAudio(createAlarm([300, 100], 3100, 1500));
    runner.runModel.mockResolvedValue(createClassScores({}));
    await playAudio(
      addNoiseFloor(createSilence(5000), new SeededRandom(1), -40),
    );

    expect(alertTypes).toEqual([]);
  });

  it('does not suppress a sustained alarm without a standard cadence', async () => {
    const { classifier, playAudio, alertTypes } = await startClassifier({
      classScores: SMOKE_DETECTOR_SCORES,
    });

    classifier.reportOwnNoise(10_000);
    await playAudio(createAlarm([300, 100], 3100, 5000));

    expect(alertTypes).toEqual(['smoke_detector']);
  });
});
