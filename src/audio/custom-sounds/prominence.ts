import {
  BAND_COUNT,
  getBandFrequencyHz,
  type BandSpectrum,
} from '../band-spectrum';

/** The prominence of each band in one 100 ms frame, in dB. */
export type Frame = readonly number[];

/** The bands below 1 kHz, which hold most of the power of a voice. */
export const VOICE_BAND_COUNT = Array.from({ length: BAND_COUNT }).findIndex(
  (_, band) => getBandFrequencyHz(band) >= 1_000,
);

const MAX_PROMINENCE_DB = 18;
/** A band this far below the strongest one is inaudible at a distance, and is ignored. */
export const DYNAMIC_RANGE_DB = 45;

const FLOOR_MARGIN_DB = 2;
/** The background starts as the mean of these frames, then follows with a time constant of 5 s. */
const WARM_UP_FRAME_COUNT = 5;
const BACKGROUND_RATE = 0.02;

/** Measures how far each band exceeds both its neighbors and its own recent level. */
export class ProminenceTracker {
  private backgroundDb: number[];
  private frameCount: number;

  /** The background starts as the mean of `quietSpectra`, if there are any. */
  constructor(quietSpectra: readonly BandSpectrum[] = []) {
    this.backgroundDb = [
      ...computeMeanFrame(quietSpectra.map(({ levelsDb }) => levelsDb)),
    ];
    this.frameCount = quietSpectra.length;
  }

  /** Also adds `spectrum` to the background. */
  computeFrame({ levelsDb, localMeansDb, maxLevelDb }: BandSpectrum): Frame {
    if (this.frameCount++ === 0) {
      this.backgroundDb = [...levelsDb];
    }
    const { backgroundDb, frameCount } = this;
    const rate =
      frameCount <= WARM_UP_FRAME_COUNT ? 1 / frameCount : BACKGROUND_RATE;
    const minFloorDb = maxLevelDb - DYNAMIC_RANGE_DB;
    const frame: number[] = new Array(BAND_COUNT).fill(0);
    // Comparisons instead of Math.max and Math.min, whose calls are slow on Hermes.
    for (let band = 0; band < frame.length; band++) {
      const levelDb = levelsDb[band];
      const pastDb = backgroundDb[band];
      const localDb = localMeansDb[band];
      const floorDb = (pastDb > localDb ? pastDb : localDb) + FLOOR_MARGIN_DB;
      const excessDb = levelDb - (floorDb > minFloorDb ? floorDb : minFloorDb);
      if (excessDb > 0) {
        frame[band] =
          excessDb < MAX_PROMINENCE_DB ? excessDb : MAX_PROMINENCE_DB;
      }
      backgroundDb[band] = pastDb + rate * (levelDb - pastDb);
    }
    return frame;
  }

  /** The level of the strongest band that is at least `minRiseDb` above the background, or -Infinity. */
  findRisenLevelDb({ levelsDb }: BandSpectrum, minRiseDb: number): number {
    if (this.frameCount < WARM_UP_FRAME_COUNT) {
      return -Infinity;
    }
    const { backgroundDb } = this;
    // The neighbors guard against one band's estimate being low by chance.
    const hasRisen = (levelDb: number, band: number) =>
      levelDb - backgroundDb[band] >= minRiseDb &&
      levelDb -
        ((backgroundDb[band - 1] ?? backgroundDb[band]) +
          (backgroundDb[band + 1] ?? backgroundDb[band])) /
          2 >=
        minRiseDb;
    return Math.max(...levelsDb.filter(hasRisen));
  }
}

export function computeDotProduct(first: Frame, second: Frame): number {
  let sum = 0;
  for (let band = 0; band < first.length; band++) {
    sum += first[band] * second[band];
  }
  return sum;
}

export function computeEnergy(frame: Frame): number {
  return computeDotProduct(frame, frame);
}

export function computeMeanFrame(frames: readonly Frame[]): Frame {
  const mean: number[] = new Array(BAND_COUNT).fill(0);
  for (const frame of frames) {
    for (let band = 0; band < mean.length; band++) {
      mean[band] += frame[band] / frames.length;
    }
  }
  return mean;
}
