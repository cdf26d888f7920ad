import { CHUNK_SAMPLE_COUNT, SAMPLE_RATE_HZ } from './audio-format';
import { createPowerSpectrum } from './power-spectrum';

const FRAME_SAMPLE_COUNT = 1024;
const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / FRAME_SAMPLE_COUNT;
/** 250 Hz to 5 kHz. */
const FIRST_BIN = 16;
const END_BIN = 320;
/** A band is this share of its frequency wide, and at least one bin. */
const RELATIVE_BAND_WIDTH = 0.012;
/** -120 dBFS, which is about the 16-bit quantization noise of one bin. */
const POWER_FLOOR = 1e-12;
/** Count of bands on each side of a band that form its local mean. */
const LOCAL_MEAN_RADIUS = 16;

function listBandEdgeBins(): number[] {
  const edgeBins = [FIRST_BIN];
  for (let bin = FIRST_BIN; bin < END_BIN; edgeBins.push(bin)) {
    bin += Math.max(1, Math.round(RELATIVE_BAND_WIDTH * bin));
  }
  return edgeBins;
}

const BAND_EDGE_BINS = listBandEdgeBins();

export const BAND_COUNT = BAND_EDGE_BINS.length - 1;

/** The fine spectrum of one chunk. Its consumers share it, and must not modify it. */
export interface BandSpectrum {
  /** Level of the strongest bin of each band. A steady sine has about its RMS level in dBFS. */
  levelsDb: readonly number[];
  /** For each band, the mean of `levelsDb` over the bands within 16 of it. */
  localMeansDb: readonly number[];
  /** The highest of `levelsDb`. */
  maxLevelDb: number;
}

const computePowers = createPowerSpectrum(
  FRAME_SAMPLE_COUNT,
  BAND_EDGE_BINS[BAND_COUNT],
);
const spectraBySamples = new WeakMap<Int16Array, BandSpectrum>();

export function getBandFrequencyHz(band: number): number {
  const centerBin = (BAND_EDGE_BINS[band] + BAND_EDGE_BINS[band + 1] - 1) / 2;
  return centerBin * BIN_WIDTH_HZ;
}

/** The band that contains `frequencyHz`, which must be from 250 Hz to 5 kHz. */
export function findBand(frequencyHz: number): number {
  const bin = Math.round(frequencyHz / BIN_WIDTH_HZ);
  return BAND_EDGE_BINS.findIndex(edgeBin => edgeBin > bin) - 1;
}

function computeBandLevelsDb(powers: Float32Array): number[] {
  const levelsDb: number[] = [];
  for (let band = 0; band < BAND_COUNT; band++) {
    const endBin = BAND_EDGE_BINS[band + 1];
    let maxPower = 0;
    for (let bin = BAND_EDGE_BINS[band]; bin < endBin; bin++) {
      if (powers[bin] > maxPower) {
        maxPower = powers[bin];
      }
    }
    levelsDb.push(10 * Math.log10(maxPower + POWER_FLOOR));
  }
  return levelsDb;
}

function computeLocalMeansDb(levelsDb: number[]): number[] {
  const meansDb: number[] = [];
  let sumDb = 0;
  let count = 0;
  for (let band = -LOCAL_MEAN_RADIUS; band < BAND_COUNT; band++) {
    if (band + LOCAL_MEAN_RADIUS < BAND_COUNT) {
      sumDb += levelsDb[band + LOCAL_MEAN_RADIUS];
      count++;
    }
    if (band > LOCAL_MEAN_RADIUS) {
      sumDb -= levelsDb[band - LOCAL_MEAN_RADIUS - 1];
      count--;
    }
    if (band >= 0) {
      meansDb.push(sumDb / count);
    }
  }
  return meansDb;
}

/**
 * The spectrum of the last 64 ms of a chunk's `samples`. The first call for a
 * chunk computes it, and later calls return the same object, so a chunk that
 * no consumer asks for costs nothing.
 */
export function getBandSpectrum(samples: Int16Array): BandSpectrum {
  let spectrum = spectraBySamples.get(samples);
  if (!spectrum) {
    const levelsDb = computeBandLevelsDb(
      computePowers(samples, CHUNK_SAMPLE_COUNT - FRAME_SAMPLE_COUNT),
    );
    spectrum = {
      levelsDb,
      localMeansDb: computeLocalMeansDb(levelsDb),
      maxLevelDb: Math.max(...levelsDb),
    };
    spectraBySamples.set(samples, spectrum);
  }
  return spectrum;
}
