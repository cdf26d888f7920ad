import type { SoundType } from './sound-classifier';

/** An everyday type, or `sounder`: the timbre of a smoke detector, fire horn or fire bell, which alone raises no alert. */
export type HeadOutput = SoundType | 'sounder';

/** A network with one hidden layer of rectified linear units, as `npm run train:sounds` writes it. */
export interface HeadParameters {
  outputs: HeadOutput[];
  /** For each feature: its weights to the hidden units, then its direct weights to the outputs. */
  featureWeights: number[][];
  /** Of the hidden units, then of the outputs. */
  biases: number[];
  /** For each output: its weights from the hidden units. */
  hiddenWeights: number[][];
}

export interface CalibratedHead extends HeadParameters {
  /** For each output, the evidence that counts as a confidence of 0.7. */
  thresholds: number[];
}

/** Inputs of the hidden units, then the outputs' sums over the features. */
export function applyFeatureWeights(
  { featureWeights, biases }: HeadParameters,
  features: Float32Array,
): Float64Array {
  const sums = Float64Array.from(biases);
  const sumCount = sums.length;
  const featureCount = features.length;
  for (let featureIndex = 0; featureIndex < featureCount; featureIndex++) {
    const value = features[featureIndex];
    // Most of YAMNet's scores are zero.
    if (value !== 0) {
      const weights = featureWeights[featureIndex];
      for (let index = 0; index < sumCount; index++) {
        sums[index] += value * weights[index];
      }
    }
  }
  return sums;
}

/** One logit for each of `outputs`, from the result of `applyFeatureWeights`. */
export function computeLogits(
  { hiddenWeights }: HeadParameters,
  sums: Float64Array,
): number[] {
  return hiddenWeights.map((weights, outputIndex) => {
    let logit = sums[weights.length + outputIndex];
    for (let index = 0; index < weights.length; index++) {
      if (sums[index] > 0) {
        logit += sums[index] * weights[index];
      }
    }
    return logit;
  });
}

export function applySigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
