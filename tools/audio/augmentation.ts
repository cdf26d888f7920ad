import FFT from 'fft.js';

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

/** A transform's tables take longer to build than a transform takes to run. */
const fftsBySize = new Map<number, FFT>();

function getFft(size: number): FFT {
  const fft = fftsBySize.get(size) ?? new FFT(size);
  fftsBySize.set(size, fft);
  return fft;
}

/** The bins of the zero-padded `audio`, as interleaved real and imaginary parts. */
function computeSpectrum(audio: Float32Array, fft: FFT): Float64Array {
  const paddedAudio = new Float64Array(fft.size);
  paddedAudio.set(audio);
  const spectrum = new Float64Array(2 * fft.size);
  fft.realTransform(spectrum, paddedAudio);
  fft.completeSpectrum(spectrum);
  return spectrum;
}

/** Convolves `audio` with `roomResponse`, and keeps the length and RMS of `audio`. */
export function applyRoomResponse(
  audio: Float32Array,
  roomResponse: Float32Array,
): Float32Array {
  const fft = getFft(
    2 ** Math.ceil(Math.log2(audio.length + roomResponse.length)),
  );
  const spectrum = computeSpectrum(audio, fft);
  const room = computeSpectrum(roomResponse, fft);
  for (let index = 0; index < spectrum.length; index += 2) {
    const real = spectrum[index];
    const imaginary = spectrum[index + 1];
    spectrum[index] = real * room[index] - imaginary * room[index + 1];
    spectrum[index + 1] = real * room[index + 1] + imaginary * room[index];
  }
  const complexSamples = new Float64Array(2 * fft.size);
  fft.inverseTransform(complexSamples, spectrum);
  return scaleToRms(
    audio.map((_, index) => complexSamples[2 * index]),
    computeRms(audio),
  );
}
