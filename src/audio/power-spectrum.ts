import FFT from 'fft.js';
import { INT16_FULL_SCALE } from './level';

/** Returns the powers of the frame that starts at `startIndex`, in a new array. */
export type PowerSpectrumFunction = (
  samples: Int16Array,
  startIndex: number,
) => Float32Array;

/**
 * Creates a Hann-windowed transform of `frameSampleCount` samples, a power of
 * two, that yields the first `binCount` bins. A sine at the center of a bin
 * has its mean square there, relative to full scale.
 */
export function createPowerSpectrum(
  frameSampleCount: number,
  binCount: number,
): PowerSpectrumFunction {
  const fft = new FFT(frameSampleCount);
  const scale = Math.sqrt(8) / frameSampleCount / INT16_FULL_SCALE;
  // Hermes indexes plain arrays faster than typed arrays.
  const hannWindow = Array.from(
    { length: frameSampleCount },
    (_, index) => scale * Math.sin((Math.PI * index) / frameSampleCount) ** 2,
  );
  const frame = hannWindow.slice();
  const complexBins: number[] = fft.createComplexArray();

  return (samples, startIndex) => {
    for (let index = 0; index < frameSampleCount; index++) {
      frame[index] = samples[startIndex + index] * hannWindow[index];
    }
    fft.realTransform(complexBins, frame);
    const powers = new Float32Array(binCount);
    for (let bin = 0; bin < binCount; bin++) {
      const real = complexBins[2 * bin];
      const imaginary = complexBins[2 * bin + 1];
      powers[bin] = real * real + imaginary * imaginary;
    }
    return powers;
  };
}
