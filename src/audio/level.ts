/** Magnitude of the 16-bit sample that corresponds to 0 dBFS. */
export const INT16_FULL_SCALE = 32_768;

/** The level reported for digital silence. */
export const MIN_LEVEL_DBFS = -100;

/** RMS level of 16-bit samples, or of floats in [-1, 1], from `MIN_LEVEL_DBFS` to 0. */
export function computeLevelDbfs(samples: Int16Array | Float32Array): number {
  const sampleCount = samples.length;
  let sumOfSquares = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    sumOfSquares += sample * sample;
  }
  if (sumOfSquares === 0) {
    return MIN_LEVEL_DBFS;
  }
  const fullScale = samples instanceof Int16Array ? INT16_FULL_SCALE : 1;
  const rms = Math.sqrt(sumOfSquares / sampleCount) / fullScale;
  return Math.max(MIN_LEVEL_DBFS, 20 * Math.log10(rms));
}
