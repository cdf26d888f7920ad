import { computeCosineSimilarity } from '../../../audio/embedding/vector-math';

/** Shares of an embedding's squared norm; see `computeSimilarity`. */
export const VOICE_OFFSET = 0.54;
export const PROFILE_OFFSET = 0.64;
const SEGMENT_OFFSET = 0.52;
const SEGMENT_OFFSET_SLOPE = 0.09;

const REFERENCE_BLOCK_COUNT = 30;
const MIN_BLOCK_COUNT = 8;
const MAX_BLOCK_COUNT = 100;

/** Short segments of one voice agree less, so their offset is higher. */
export function getSegmentOffset(blockCount: number): number {
  const limitedCount = Math.min(
    MAX_BLOCK_COUNT,
    Math.max(MIN_BLOCK_COUNT, blockCount),
  );
  return (
    SEGMENT_OFFSET -
    SEGMENT_OFFSET_SLOPE * Math.log(limitedCount / REFERENCE_BLOCK_COUNT)
  );
}

/**
 * The cosine of two 64-value embeddings `[sqrt(1 - offset) * unitVoiceVector, sqrt(offset)]`.
 * The last value is shared by all voices, and puts the model's scores on the
 * scale of the fixed thresholds.
 */
export function computeSimilarity(
  first: Float32Array,
  firstOffset: number,
  second: Float32Array,
  secondOffset: number,
): number {
  return (
    Math.sqrt(firstOffset * secondOffset) +
    Math.sqrt((1 - firstOffset) * (1 - secondOffset)) *
      computeCosineSimilarity(first, second)
  );
}
