import { createClassScores } from '../../../test/helpers/class-scores';
import { startClassifier } from '../../../test/helpers/sound-classifier-harness';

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

describe('diagnostics', () => {
  it('measures the duration of each inference', async () => {
    const { clock, runner, diagnostics } = await startClassifier();
    runner.runModel.mockImplementation(
      () =>
        new Promise(resolve =>
          clock.setTimeout(() => resolve(createClassScores({})), 40),
        ),
    );

    await clock.advanceMsAsync(1900);

    expect(
      diagnostics.getContent().measurements['sounds.inferenceMs'],
    ).toMatchObject({ count: 2, maximum: 40 });
  });

  it('records one error while every retry fails', async () => {
    const { clock, diagnostics } = await startClassifier({
      isModelMissing: true,
    });

    await clock.advanceMsAsync(20_000);

    expect(diagnostics.getContent().errors).toMatchObject([
      { code: 'sounds.loadFailed' },
    ]);
  });

  it('records an inference that does not settle', async () => {
    const { clock, runner, diagnostics } = await startClassifier();
    runner.runModel.mockReturnValue(new Promise(() => {}));

    await clock.advanceMsAsync(11_000);

    expect(diagnostics.getContent().events).toMatchObject([
      { code: 'sounds.inferenceTimedOut' },
    ]);
  });
});
