import type { SoundScore, SoundType } from './sound-classifier';

interface ClassFloor {
  classIndexes: number[];
  /** The YAMNet score that counts as a confidence of 0.7. Hardly any negative training recording reaches it. */
  thresholdScore: number;
}

/**
 * The head knows few real doorbells, no real fire alarm and no toddler, so for
 * these types a high score of YAMNet's own classes is enough.
 */
const CLASS_FLOORS: Partial<Record<SoundType, ClassFloor>> = {
  // "Doorbell" and "Ding-dong".
  doorbell: { classIndexes: [349, 350], thresholdScore: 0.16 },
  // "Fire alarm".
  fire_alarm: { classIndexes: [394], thresholdScore: 0.45 },
  // "Crying, sobbing" and "Baby cry, infant cry".
  baby_cry: { classIndexes: [19, 20], thresholdScore: 0.75 },
};

const THRESHOLD_ODDS = 0.7 / 0.3;

/** Raises `score` to the confidence that YAMNet's own classes give. */
export function applyClassFloor(
  score: SoundScore,
  classScores: Float32Array,
): SoundScore {
  const floor = CLASS_FLOORS[score.type];
  if (!floor) {
    return score;
  }
  const classScore = Math.max(
    ...floor.classIndexes.map(index => classScores[index]),
  );
  const odds = THRESHOLD_ODDS * (classScore / floor.thresholdScore) ** 2;
  return {
    ...score,
    confidence: Math.max(score.confidence, odds / (1 + odds)),
  };
}
