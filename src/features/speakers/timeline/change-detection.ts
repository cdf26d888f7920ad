import { VOICE_VECTOR_LENGTH } from '../../../audio/embedding/speaker-embedder';
import {
  accumulateVector,
  computeDotProduct,
} from '../../../audio/embedding/vector-math';
import { getPauseWeight, type Block, type Segment } from './blocks';

/** Shrinks the score of a short segment, whose mean is mostly noise. */
const PRIOR_BLOCK_COUNT = 12;
const CHANGE_COST = 4;
const PAUSE_DISCOUNT = 0.6;
/** Within continuous sound, only every nth block can begin a segment. The cost is quadratic in their count. */
const BOUNDARY_STRIDE = 2;

interface Boundary {
  index: number;
  /** Of the voice vectors before `index`. */
  prefixSum: Float32Array;
  squaredNorm: number;
  /** Of the best segmentation up to `index`, less the cost of a change there. */
  score: number;
  previous: Boundary | null;
}

function createBoundary(
  index: number,
  prefixSum: Float32Array,
  changeCost: number,
  earlierBoundaries: Boundary[],
): Boundary {
  const squaredNorm = computeDotProduct(prefixSum, prefixSum);
  let score = index === 0 ? 0 : -Infinity;
  let previous: Boundary | null = null;
  for (const start of earlierBoundaries) {
    const segmentSquaredNorm =
      squaredNorm +
      start.squaredNorm -
      2 * computeDotProduct(prefixSum, start.prefixSum);
    const candidateScore =
      start.score +
      segmentSquaredNorm / (index - start.index + PRIOR_BLOCK_COUNT);
    if (candidateScore > score) {
      score = candidateScore;
      previous = start;
    }
  }
  return { index, prefixSum, squaredNorm, score: score - changeCost, previous };
}

/**
 * Splits `blocks` where the voice changes. Dynamic programming maximizes the sum
 * of `|segment sum|² / (blockCount + PRIOR_BLOCK_COUNT)`, less a cost for each change.
 */
export function detectSegments(blocks: Block[]): Segment[] {
  const boundaries: Boundary[] = [];
  const sum = new Float32Array(VOICE_VECTOR_LENGTH);
  blocks.forEach(({ blockIndex, voiceVector }, index) => {
    const pauseWeight = getPauseWeight(blocks, index);
    if (pauseWeight > 0 || blockIndex % BOUNDARY_STRIDE === 0) {
      const cost = CHANGE_COST * (1 - PAUSE_DISCOUNT * pauseWeight);
      boundaries.push(createBoundary(index, sum.slice(), cost, boundaries));
    }
    accumulateVector(sum, voiceVector);
  });

  const segments: Segment[] = [];
  let end = createBoundary(blocks.length, sum, 0, boundaries);
  for (; end.previous !== null; end = end.previous) {
    segments.unshift(blocks.slice(end.previous.index, end.index));
  }
  return segments;
}
