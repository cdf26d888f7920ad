import { computeDotProduct } from '../../../audio/embedding/vector-math';
import { getPauseWeight, type Block } from './blocks';

const SWITCH_COST = 0.85;
const PAUSE_DISCOUNT = 0.7;

/** For each block, the index of its unit mean on the path with the highest sum of dot products. */
export function findBestPath(
  blocks: Block[],
  unitMeans: Float32Array[],
): number[] {
  const stateCount = unitMeans.length;
  const scores = new Array<number>(stateCount).fill(0);
  const previousStates = new Uint8Array(blocks.length * stateCount);
  let bestState = 0;
  blocks.forEach(({ voiceVector }, index) => {
    const switchState = bestState;
    const switchScore =
      scores[switchState] -
      SWITCH_COST * (1 - PAUSE_DISCOUNT * getPauseWeight(blocks, index));
    bestState = 0;
    for (let state = 0; state < stateCount; state++) {
      const shouldSwitch = switchScore > scores[state];
      previousStates[index * stateCount + state] = shouldSwitch
        ? switchState
        : state;
      scores[state] =
        (shouldSwitch ? switchScore : scores[state]) +
        computeDotProduct(voiceVector, unitMeans[state]);
      if (scores[state] > scores[bestState]) {
        bestState = state;
      }
    }
  });

  const path = new Array<number>(blocks.length);
  for (let index = blocks.length - 1; index >= 0; index--) {
    path[index] = bestState;
    bestState = previousStates[index * stateCount + bestState];
  }
  return path;
}
