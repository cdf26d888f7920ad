/* eslint-disable no-bitwise */
import { SAMPLE_RATE_HZ } from '../audio-format';

const FRAME_SAMPLE_COUNT = 256;
/** A real frame is transformed as half as many complex values, which halves the cost on Hermes. */
const FFT_SIZE = FRAME_SAMPLE_COUNT / 2;

export const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / FRAME_SAMPLE_COUNT;
/** Bins from 0 to 5 kHz. */
export const BIN_COUNT = 80;

function createTable(
  length: number,
  computeValue: (index: number) => number,
): Float64Array {
  return Float64Array.from({ length }, (_, index) => computeValue(index));
}

function reverseIndexBits(index: number): number {
  let reversedIndex = 0;
  for (let bit = 1; bit < FFT_SIZE; bit <<= 1) {
    reversedIndex = (reversedIndex << 1) | (index & bit ? 1 : 0);
  }
  return reversedIndex;
}

const ANGLE_STEP = (2 * Math.PI) / FRAME_SAMPLE_COUNT;
const COSINES = createTable(FFT_SIZE, index => Math.cos(ANGLE_STEP * index));
const SINES = createTable(FFT_SIZE, index => -Math.sin(ANGLE_STEP * index));
const BIT_REVERSED_INDEXES = createTable(FFT_SIZE, reverseIndexBits);
const HANN_WINDOW = createTable(
  FRAME_SAMPLE_COUNT,
  index => 0.5 - 0.5 * Math.cos(ANGLE_STEP * index),
);

const realParts = new Float64Array(FFT_SIZE);
const imaginaryParts = new Float64Array(FFT_SIZE);

/** In-place radix-2 FFT of values that are already in bit-reversed order. */
function applyButterflies(real: Float64Array, imaginary: Float64Array): void {
  for (let halfSize = 1; halfSize < FFT_SIZE; halfSize *= 2) {
    const size = 2 * halfSize;
    for (let offset = 0; offset < halfSize; offset++) {
      const cosine = COSINES[(offset * FFT_SIZE) / halfSize];
      const sine = SINES[(offset * FFT_SIZE) / halfSize];
      for (let even = offset; even < FFT_SIZE; even += size) {
        const odd = even + halfSize;
        const oddReal = real[odd];
        const oddImaginary = imaginary[odd];
        const productReal = oddReal * cosine - oddImaginary * sine;
        const productImaginary = oddReal * sine + oddImaginary * cosine;
        const evenReal = real[even];
        const evenImaginary = imaginary[even];
        real[even] = evenReal + productReal;
        imaginary[even] = evenImaginary + productImaginary;
        real[odd] = evenReal - productReal;
        imaginary[odd] = evenImaginary - productImaginary;
      }
    }
  }
}

/** Power of each bin, in arbitrary units, of the 16 ms that start at `startIndex`. */
export function computeFramePowers(
  samples: Int16Array,
  startIndex: number,
): Float32Array {
  const real = realParts;
  const imaginary = imaginaryParts;
  for (let index = 0; index < FFT_SIZE; index++) {
    const offset = 2 * BIT_REVERSED_INDEXES[index];
    real[index] = samples[startIndex + offset] * HANN_WINDOW[offset];
    imaginary[index] =
      samples[startIndex + offset + 1] * HANN_WINDOW[offset + 1];
  }
  applyButterflies(real, imaginary);

  const powers = new Float32Array(BIN_COUNT);
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    // Separates the spectra of the even and the odd samples, then combines them.
    const mirrorBin = (FFT_SIZE - bin) % FFT_SIZE;
    const evenReal = real[bin] + real[mirrorBin];
    const evenImaginary = imaginary[bin] - imaginary[mirrorBin];
    const oddReal = imaginary[bin] + imaginary[mirrorBin];
    const oddImaginary = real[mirrorBin] - real[bin];
    const cosine = COSINES[bin];
    const sine = SINES[bin];
    const binReal = evenReal + oddReal * cosine - oddImaginary * sine;
    const binImaginary = evenImaginary + oddReal * sine + oddImaginary * cosine;
    powers[bin] = binReal * binReal + binImaginary * binImaginary;
  }
  return powers;
}
