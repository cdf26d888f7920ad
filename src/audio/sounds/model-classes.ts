import type { SoundType } from './sound-classifier';

interface ModelClass {
  classIndexes: number[];
  /** The YAMNet score that counts as a confidence of 0.7. Hardly any negative training recording reaches it. */
  thresholdScore: number;
}

const THRESHOLD_ODDS = 0.7 / 0.3;

/** The types that YAMNet has a dependable class for. */
const MODEL_CLASSES: Partial<Record<SoundType, ModelClass>> = {
  // "Doorbell" and "Ding-dong".
  doorbell: { classIndexes: [349, 350], thresholdScore: 0.16 },
  // "Knock".
  knock: { classIndexes: [353], thresholdScore: 0.82 },
  // "Crying, sobbing" and "Baby cry, infant cry".
  baby_cry: { classIndexes: [19, 20], thresholdScore: 0.75 },
  // "Bark".
  dog_bark: { classIndexes: [70], thresholdScore: 0.8 },
  // "Alarm clock".
  timer: { classIndexes: [389], thresholdScore: 0.4 },
};

/** The confidence in `type` that YAMNet's own class gives, or 0 if it has none. */
export function computeClassConfidence(
  type: SoundType,
  classScores: Float32Array,
): number {
  const modelClass = MODEL_CLASSES[type];
  if (!modelClass) {
    return 0;
  }
  const score = Math.max(
    ...modelClass.classIndexes.map(index => classScores[index]),
  );
  const odds = THRESHOLD_ODDS * (score / modelClass.thresholdScore) ** 2;
  return odds / (1 + odds);
}
