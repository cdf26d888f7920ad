import { createClassScores } from '../../../test/helpers/class-scores';
import {
  createAlarm,
  createPromiseWithResolver,
  DOG_SCORES,
  startClassifier,
} from '../../../test/helpers/sound-classifier-harness';
import { scaleToLevel } from '../../../tools/sounds/scenes';
import {
  T3_SEGMENTS_MS,
  T4_SEGMENTS_MS,
} from '../../../tools/sounds/synthesis/signals';
import { DEFAULT_SOUND_RULES } from '../../features/alerts/sound-rules';

const TODDLER_SCORES = { 19: 0.8, 20: 0.3 };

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
