import { applyFft } from './fft';
import type { ComplexSignal } from './fft';

export function computeRms(audio: Float32Array): number {
  let squareSum = 0;
  for (let index = 0; index < audio.length; index++) {
    squareSum += audio[index] * audio[index];
  }
  return Math.sqrt(squareSum / audio.length);
}

/** Returns a copy of `audio` whose RMS is `targetRms`. Silence stays silent. */
export function scaleToRms(
  audio: Float32Array,
  targetRms: number,
): Float32Array {
  const rms = computeRms(audio);
  const gain = rms === 0 ? 0 : targetRms / rms;
  return audio.map(sample => sample * gain);
}

/** Adds `noise`, looped from `noiseStartIndex`, at `snrDb` below the RMS of `audio`. */
export function mixNoise(
  audio: Float32Array,
  noise: Float32Array,
  snrDb: number,
  noiseStartIndex = 0,
): Float32Array {
  const loopedNoise = audio.map(
    (_, index) => noise[(noiseStartIndex + index) % noise.length],
  );
  const scaledNoise = scaleToRms(
    loopedNoise,
    computeRms(audio) * 10 ** (-snrDb / 20),
  );
  return audio.map((sample, index) => sample + scaledNoise[index]);
}

function computeSpectrum(audio: Float32Array, fftSize: number): ComplexSignal {
  const signal = {
    real: new Float64Array(fftSize),
    imaginary: new Float64Array(fftSize),
  };
  signal.real.set(audio);
  applyFft(signal);
  return signal;
}

/** Convolves `audio` with `roomResponse`, and keeps the length and RMS of `audio`. */
export function applyRoomResponse(
  audio: Float32Array,
  roomResponse: Float32Array,
): Float32Array {
  const fftSize = 2 ** Math.ceil(Math.log2(audio.length + roomResponse.length));
  const { real, imaginary } = computeSpectrum(audio, fftSize);
  const room = computeSpectrum(roomResponse, fftSize);
  for (let bin = 0; bin < fftSize; bin++) {
    const productReal =
      real[bin] * room.real[bin] - imaginary[bin] * room.imaginary[bin];
    imaginary[bin] =
      real[bin] * room.imaginary[bin] + imaginary[bin] * room.real[bin];
    real[bin] = productReal;
  }
  // An FFT with swapped components is the inverse FFT, up to a scale factor.
  applyFft({ real: imaginary, imaginary: real });
  return scaleToRms(
    new Float32Array(real.subarray(0, audio.length)),
    computeRms(audio),
  );
}
