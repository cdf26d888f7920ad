import { BIN_WIDTH_HZ } from '../frame-spectrum';
import {
  computeProminenceDb,
  FRAMES_PER_CHUNK,
  SILENCE,
  type Spectrogram,
} from '../spectrogram';

/** 400 Hz to 4 kHz, and one bin beyond each end. */
const FIRST_BIN = Math.round(400 / BIN_WIDTH_HZ) - 1;
const LAST_BIN = Math.round(4000 / BIN_WIDTH_HZ) + 1;

/** 7 dB. */
const MIN_RISE_POWER_RATIO = 5;
const MIN_PROMINENCE_DB = 5;
/** Bounds the work that one chunk causes. */
const MAX_ONSET_COUNT = 3;

export interface ToneOnset {
  bin: number;
  /** The first frame of the chunk in which the tone rose. */
  frameIndex: number;
}

/** The most prominent spectral peaks that rose in the newest chunk. */
export function findToneOnsets(spectrogram: Spectrogram): ToneOnset[] {
  // The previous chunk is left out, because it may hold the first milliseconds of the tone.
  const [newest, , second = SILENCE, first = SILENCE] = spectrogram
    .getNewestChunkSpectra(4)
    .reverse();
  const bins: number[] = [];
  for (let bin = FIRST_BIN; bin <= LAST_BIN; bin++) {
    const power = newest[bin];
    if (
      power > (MIN_RISE_POWER_RATIO * (first[bin] + second[bin])) / 2 &&
      power > newest[bin - 1] &&
      power >= newest[bin + 1] &&
      computeProminenceDb(newest, bin) >= MIN_PROMINENCE_DB
    ) {
      bins.push(bin);
    }
  }
  return bins
    .sort(
      (firstBin, secondBin) =>
        computeProminenceDb(newest, secondBin) -
        computeProminenceDb(newest, firstBin),
    )
    .slice(0, MAX_ONSET_COUNT)
    .map(bin => ({
      bin,
      frameIndex: spectrogram.endFrameIndex - FRAMES_PER_CHUNK,
    }));
}
