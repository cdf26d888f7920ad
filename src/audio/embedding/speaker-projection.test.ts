import { poolWindowEmbeddings, projectEmbedding } from './speaker-projection';
import { computeCosineSimilarity } from './vector-math';

/** The similarity of two orthogonal voices recorded in the same condition. */
function computeUnrelatedSimilarity(noiseEstimate, durationMs) {
  const projection = {
    mean: [0, 0],
    matrix: [
      [1, 0],
      [0, 1],
    ],
    noiseEstimator: { weights: [0, 0], bias: noiseEstimate },
  };
  return computeCosineSimilarity(
    projectEmbedding(projection, [1, 0], durationMs),
    projectEmbedding(projection, [0, 1], durationMs),
  );
}

describe('poolWindowEmbeddings', () => {
  it('weights windows equally, whatever their magnitude', () => {
    expect(
      poolWindowEmbeddings([
        [9, 0],
        [0, 2],
      ]),
    ).toEqual([expect.closeTo(Math.SQRT1_2), expect.closeTo(Math.SQRT1_2)]);
  });
});

describe('projectEmbedding', () => {
  it('raises similarities in noise', () => {
    expect(computeUnrelatedSimilarity(1, 3_000)).toBeGreaterThan(
      computeUnrelatedSimilarity(0, 3_000),
    );
  });

  it('raises similarities for short audio', () => {
    expect(computeUnrelatedSimilarity(0, 1_000)).toBeGreaterThan(
      computeUnrelatedSimilarity(0, 3_000),
    );
  });

  it('keeps unrelated voices below the speaker threshold in extreme conditions', () => {
    expect(computeUnrelatedSimilarity(100, 0)).toBeLessThan(0.7);
  });
});
