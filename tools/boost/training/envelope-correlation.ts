/** STOI limits the output envelope to 15 dB of distortion. */
const CLIPPING_RATIO = 1 + 10 ** (15 / 20);
const EPSILON = 1e-12;

/**
 * Returns STOI's correlation of the first `count` points of two envelopes, and
 * replaces `output` by the correlation's gradient with respect to it.
 */
export function correlateEnvelopes(
  target: Float64Array,
  output: Float64Array,
  count: number,
): number {
  let targetSum = 0;
  let targetEnergy = 0;
  let outputEnergy = 0;
  for (let index = 0; index < count; index++) {
    targetSum += target[index];
    targetEnergy += target[index] * target[index];
    outputEnergy += output[index] * output[index];
  }
  const limitRatio = CLIPPING_RATIO * Math.sqrt(outputEnergy / targetEnergy);

  let clippedSum = 0;
  let clippedEnergy = 0;
  let productSum = 0;
  for (let index = 0; index < count; index++) {
    const clipped = Math.min(output[index], limitRatio * target[index]);
    clippedSum += clipped;
    clippedEnergy += clipped * clipped;
    productSum += clipped * target[index];
  }
  const targetMean = targetSum / count;
  const clippedMean = clippedSum / count;
  // The added shares keep the gradient small for a steady target, such as a tone.
  const targetVariation = 1.01 * targetEnergy - targetSum * targetMean;
  const clippedVariation = 1.01 * clippedEnergy - clippedSum * clippedMean;
  const norm = Math.sqrt(targetVariation * clippedVariation) + EPSILON;
  const correlation = (productSum - targetSum * clippedMean) / norm;

  // A clipped point follows the output's energy, through `limitRatio`.
  const computeSlope = (index: number, clipped: number): number =>
    (target[index] - targetMean) / norm -
    (correlation * (1.01 * clipped - clippedMean)) / clippedVariation;
  let energySlope = 0;
  for (let index = 0; index < count; index++) {
    const limit = limitRatio * target[index];
    if (output[index] > limit) {
      energySlope += (computeSlope(index, limit) * limit) / outputEnergy;
    }
  }
  for (let index = 0; index < count; index++) {
    const isClipped = output[index] > limitRatio * target[index];
    output[index] =
      energySlope * output[index] +
      (isClipped ? 0 : computeSlope(index, output[index]));
  }
  return correlation;
}
