import { MODEL_CLASS_COUNT } from '../../src/audio/sounds/head-features';

/** YAMNet's output with the scores of `scoreByIndex`, and zero for every other class. */
export function createClassScores(scoreByIndex: Record<number, number>) {
  return new Float32Array(MODEL_CLASS_COUNT).map(
    (_, index) => scoreByIndex[index] ?? 0,
  );
}
