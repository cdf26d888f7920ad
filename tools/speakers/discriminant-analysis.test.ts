import { normalizeVector } from '../../src/audio/embedding/vector-math';
import { fitDiscriminants } from './discriminant-analysis';

function fitFirstDirection(classes) {
  return Array.from(normalizeVector(fitDiscriminants(classes, 1)[0]), Math.abs);
}

describe('fitDiscriminants', () => {
  it('selects the axis that separates speakers, not the one that varies most', () => {
    const classes = [-1, 1].map(voice => ({
      vectors: [
        [-5, voice],
        [5, voice],
      ],
      corpus: 'a',
      weight: 1,
    }));

    expect(fitFirstDirection(classes)).toEqual([
      expect.closeTo(0),
      expect.closeTo(1),
    ]);
  });

  it('prefers a speaker difference to a larger corpus difference', () => {
    const classes = [-5, 5].flatMap(channel =>
      [-1, 1].map(voice => ({
        vectors: [
          [channel - 0.1, voice],
          [channel + 0.1, voice],
        ],
        corpus: `corpus ${channel}`,
        weight: 1,
      })),
    );

    expect(fitFirstDirection(classes)).toEqual([
      expect.closeTo(0),
      expect.closeTo(1),
    ]);
  });
});
