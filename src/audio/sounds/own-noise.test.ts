import { createClassScores } from '../../../test/helpers/class-scores';
import {
  createAlarm,
  DOG_SCORES,
  startClassifier,
} from '../../../test/helpers/sound-classifier-harness';
import { SeededRandom } from '../../../tools/audio/seeded-random';
import { addNoiseFloor } from '../../../tools/sounds/scenes';
import { createSilence } from '../../../tools/sounds/synthesis/signals';

const SMOKE_DETECTOR_SCORES = { 382: 0.9, 393: 0.95, 394: 0.9, 475: 0.6 };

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
