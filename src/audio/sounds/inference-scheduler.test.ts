import { createClassScores } from '../../../test/helpers/class-scores';
import {
  createPromiseWithResolver,
  startClassifier,
} from '../../../test/helpers/sound-classifier-harness';
import { SeededRandom } from '../../../tools/audio/seeded-random';
import {
  addNoiseFloor,
  padAudio,
  scaleToLevel,
} from '../../../tools/sounds/scenes';
import {
  createSilence,
  synthesizeTone,
} from '../../../tools/sounds/synthesis/signals';
import { CHUNK_SAMPLE_COUNT } from '../audio-format';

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

  it('runs every 5 s on faint, stationary input', async () => {
    const { clock, runner } = await startClassifier({ input: 'quietRoom' });

    await clock.advanceMsAsync(60_000);

    expect(runner.runModel).toHaveBeenCalledTimes(12);
  });

  it('runs at once when a tone starts that is fainter than the background noise', async () => {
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
