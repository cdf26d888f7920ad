import type { VoiceBlock } from '../../../audio/embedding/speaker-embedder';
import {
  computeDotProduct,
  sumVectors,
} from '../../../audio/embedding/vector-math';

export const USER_SIMILARITY_THRESHOLD = 0.75;
export const SPEAKER_SIMILARITY_THRESHOLD = 0.7;

const SEGMENT_OFFSET = 0.505;
const LOG_DURATION_OFFSET_GAIN = 0.09;
const NOISE_OFFSET_GAIN = 0.055;

const REFERENCE_BLOCK_COUNT = 30;
const MIN_BLOCK_COUNT = 8;
const MAX_BLOCK_COUNT = 100;
const NOISY_SNR_DB = 14;
const QUIET_SNR_DB = 24;

/** Any amount of speech. Each field is a sum over its blocks. */
export interface SpeechSummary {
  /** Of the voice vectors. Cosine similarity ignores scale, so it is equivalent to the mean. */
  sum: Float32Array;
  blockCount: number;
  /** A block counts from 0 at `QUIET_SNR_DB` to 1 at `NOISY_SNR_DB`. */
  noisyBlockCount: number;
}

export interface SegmentSummary extends SpeechSummary {
  /** For `createComparisonVector`. */
  offset: number;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Short and noisy segments of one voice agree less, so their offset is higher. */
export function summarizeSegment(segment: VoiceBlock[]): SegmentSummary {
  const blockCount = segment.length;
  const snrDb =
    segment.reduce((sum, block) => sum + block.snrDb, 0) / blockCount;
  const noiseWeight = clampValue(
    (QUIET_SNR_DB - snrDb) / (QUIET_SNR_DB - NOISY_SNR_DB),
    0,
    1,
  );
  const relativeDuration =
    clampValue(blockCount, MIN_BLOCK_COUNT, MAX_BLOCK_COUNT) /
    REFERENCE_BLOCK_COUNT;
  return {
    sum: sumVectors(segment.map(block => block.voiceVector)),
    blockCount,
    noisyBlockCount: noiseWeight * blockCount,
    offset:
      SEGMENT_OFFSET +
      NOISE_OFFSET_GAIN * noiseWeight -
      LOG_DURATION_OFFSET_GAIN * Math.log(relativeDuration),
  };
}

/** `summaries` must not be empty. */
export function combineSummaries(summaries: SpeechSummary[]): SpeechSummary {
  return {
    sum: sumVectors(summaries.map(({ sum }) => sum)),
    blockCount: summaries.reduce((count, item) => count + item.blockCount, 0),
    noisyBlockCount: summaries.reduce(
      (count, item) => count + item.noisyBlockCount,
      0,
    ),
  };
}

/**
 * The factor by which noise in a mean of `blockCount` blocks lowers its cosines. At
 * `halfNoiseBlockCount`, half of the mean's squared norm is noise.
 */
export function computeAttenuation(
  blockCount: number,
  halfNoiseBlockCount: number,
): number {
  return Math.sqrt(blockCount / (blockCount + halfNoiseBlockCount));
}

/**
 * The 64-value unit vector `[sqrt(1 - offset) * direction, sqrt(offset)]`. The dot product
 * of two is their cosine similarity. The last value is shared by all voices, and
 * puts the model's scores on the scale of the fixed thresholds.
 */
export function createComparisonVector(
  voiceVector: Float32Array,
  offset: number,
): Float32Array {
  const { length } = voiceVector;
  const gain = Math.sqrt(
    (1 - offset) / (computeDotProduct(voiceVector, voiceVector) || 1),
  );
  const vector = new Float32Array(length + 1);
  for (let index = 0; index < length; index++) {
    vector[index] = gain * voiceVector[index];
  }
  vector[length] = Math.sqrt(offset);
  return vector;
}
