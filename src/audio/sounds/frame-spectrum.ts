import { SAMPLE_RATE_HZ } from '../audio-format';
import { createPowerSpectrum } from '../power-spectrum';

const FRAME_SAMPLE_COUNT = 256;

export const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / FRAME_SAMPLE_COUNT;
/** Bins from 0 to 5 kHz. */
export const BIN_COUNT = 80;

/** Power of each bin of the 16 ms that start at `startIndex`. */
export const computeFramePowers = createPowerSpectrum(
  FRAME_SAMPLE_COUNT,
  BIN_COUNT,
);
