import { computeMean } from './feature-math';

/** YAMNet's input length: 0.975 s. */
export const WINDOW_SAMPLE_COUNT = 15_600;
/** Count of chunks that one window spans. */
export const WINDOW_CHUNK_COUNT = 10;

const TARGET_LEVEL_DBFS = -24;
/** An unprocessed phone microphone records a doorbell across a room at as little as -70 dBFS. */
const MAX_GAIN_DB = 45;

/** The level of the mean power. */
function computeMeanLevelDbfs(levelsDbfs: number[]): number {
  const powers = levelsDbfs.map(levelDbfs => 10 ** (levelDbfs / 10));
  return 10 * Math.log10(computeMean(powers));
}

/**
 * Scales `samples` to the target level, because YAMNet's scores depend on the
 * input level. Input that is shorter than a window is preceded by silence.
 */
export function createModelInput(
  samples: Float32Array,
  chunkLevelsDbfs: number[],
): Float32Array {
  const gainDb = Math.min(
    MAX_GAIN_DB,
    TARGET_LEVEL_DBFS - computeMeanLevelDbfs(chunkLevelsDbfs),
  );
  const gain = 10 ** (gainDb / 20);

  const input = new Float32Array(WINDOW_SAMPLE_COUNT);
  const sampleCount = samples.length;
  const offset = WINDOW_SAMPLE_COUNT - sampleCount;
  for (let index = 0; index < sampleCount; index++) {
    input[offset + index] = samples[index] * gain;
  }
  return input;
}
