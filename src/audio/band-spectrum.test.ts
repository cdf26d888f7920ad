import { CHUNK_SAMPLE_COUNT, SAMPLE_RATE_HZ } from './audio-format';
import {
  BAND_COUNT,
  getBandFrequencyHz,
  getBandSpectrum,
} from './band-spectrum';
import { computeLevelDbfs } from './level';

function createSineChunk(frequencyHz: number): Int16Array {
  return Int16Array.from(
    { length: CHUNK_SAMPLE_COUNT },
    (_, index) =>
      3000 * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ),
  );
}

it('has 186 bands, which is the width of the stored templates', () => {
  expect(BAND_COUNT).toBe(186);
});

it.each([260, 1000, 3100, 4900])(
  'has its maximum in the band of a sine of %d Hz',
  frequencyHz => {
    const { levelsDb, maxLevelDb } = getBandSpectrum(
      createSineChunk(frequencyHz),
    );

    const peakHz = getBandFrequencyHz(levelsDb.indexOf(maxLevelDb));

    expect(peakHz / frequencyHz).toBeCloseTo(1, 1);
  },
);

it('measures the RMS level of a sine', () => {
  const samples = createSineChunk(1000);

  expect(getBandSpectrum(samples).maxLevelDb).toBeCloseTo(
    computeLevelDbfs(samples),
    1,
  );
});

it.each([0, 16, 17, 100, 185])(
  'averages the bands within 16 of band %d',
  band => {
    const { levelsDb, localMeansDb } = getBandSpectrum(createSineChunk(1010));
    const localLevelsDb = levelsDb.slice(Math.max(0, band - 16), band + 17);

    expect(localMeansDb[band]).toBeCloseTo(
      localLevelsDb.reduce((sum, levelDb) => sum + levelDb) /
        localLevelsDb.length,
    );
  },
);

it('has finite levels in digital silence', () => {
  expect(getBandSpectrum(new Int16Array(CHUNK_SAMPLE_COUNT)).maxLevelDb).toBe(
    -120,
  );
});

it('computes the spectrum of a chunk once', () => {
  const samples = createSineChunk(1000);

  expect(getBandSpectrum(samples)).toBe(getBandSpectrum(samples));
});
