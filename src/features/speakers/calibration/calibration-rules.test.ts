import fc from 'fast-check';
import { FakeClock } from '../../../../dev/fakes/fake-clock';
import { FakeSpeakerEmbedder } from '../../../../dev/fakes/fake-speaker-embedder';
import {
  checkCalibrationSample,
  computeVoiceProfile,
  isWeakCalibration,
} from './calibration-rules';

const FOUR_SECOND_SAMPLE_COUNT = 64_000;

const embedder = new FakeSpeakerEmbedder(new FakeClock());

function createAudio(sampleCount, levelDbfs) {
  return new Float32Array(sampleCount).fill(10 ** (levelDbfs / 20));
}

describe('checkCalibrationSample', () => {
  it('accepts exactly 4 s just above -40 dBFS after 20 dB of gain', () => {
    expect(
      checkCalibrationSample(createAudio(FOUR_SECOND_SAMPLE_COUNT, -59.9)),
    ).toBe('accepted');
  });

  it('rejects audio one sample short of 4 s', () => {
    expect(
      checkCalibrationSample(createAudio(FOUR_SECOND_SAMPLE_COUNT - 1, -20)),
    ).toBe('tooShort');
  });

  it('rejects audio just below -40 dBFS after 20 dB of gain', () => {
    expect(
      checkCalibrationSample(createAudio(FOUR_SECOND_SAMPLE_COUNT, -60.1)),
    ).toBe('tooQuiet');
  });

  it('rejects digital silence', () => {
    expect(
      checkCalibrationSample(new Float32Array(FOUR_SECOND_SAMPLE_COUNT)),
    ).toBe('tooQuiet');
  });

  it('measures the average level, not the peak', () => {
    const audio = new Float32Array(FOUR_SECOND_SAMPLE_COUNT);
    audio[0] = 0.1;

    expect(checkCalibrationSample(audio)).toBe('tooQuiet');
  });
});

describe('computeVoiceProfile', () => {
  const embeddings = [
    [1, 0],
    [1, 0],
    [0, 1],
  ];

  it('averages the embeddings', () => {
    expect(computeVoiceProfile(embedder, embeddings).embedding).toEqual([
      0.6667, 0.3333,
    ]);
  });

  it('reports the mean pairwise similarity as quality', () => {
    expect(computeVoiceProfile(embedder, embeddings).quality).toBeCloseTo(
      (1 + 0.5 + 0.5) / 3,
    );
  });

  it('keeps quality between 0 and 1 for any embeddings', () => {
    const embedding = fc.array(fc.integer({ min: -9, max: 9 }), {
      minLength: 3,
      maxLength: 3,
    });

    fc.assert(
      fc.property(fc.tuple(embedding, embedding, embedding), samples => {
        const { quality } = computeVoiceProfile(embedder, samples);

        expect(quality).toBeGreaterThanOrEqual(0);
        expect(quality).toBeLessThanOrEqual(1);
      }),
      { seed: 1 },
    );
  });

  it('throws unless there are three embeddings', () => {
    expect(() => computeVoiceProfile(embedder, embeddings.slice(1))).toThrow(
      'needs 3 embeddings, received 2',
    );
  });
});

describe('isWeakCalibration', () => {
  it.each([
    [0.59, true],
    [0.6, false],
  ])('maps quality %d to %s', (quality, expected) => {
    expect(isWeakCalibration(quality)).toBe(expected);
  });
});
