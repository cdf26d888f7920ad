import { Matrix } from 'ml-matrix';
import {
  accumulateVector,
  computeDotProduct,
  computeMeanVector,
  multiplyMatrix,
  scaleVector,
} from '../../src/audio/embedding/vector-math';
import type { ModelRunner } from '../../src/audio/model-runner';
import { fitRidgeRegression } from './ridge-regression';
import { STATISTICS_LENGTH } from './training-examples';

const CHANNEL_COUNT = STATISTICS_LENGTH / 3;
/** A mean and a standard deviation for each channel. */
export const POOLED_LENGTH = 2 * CHANNEL_COUNT;
const CORRECTION_PENALTY = 0.3;

/** The change of the affine `outputLayer`'s output for a unit change of each input. */
export async function measureOutputColumns(
  outputLayer: ModelRunner,
): Promise<Float32Array[]> {
  const bias = await outputLayer.runModel(new Float32Array(POOLED_LENGTH));
  const columns: Float32Array[] = [];
  for (let index = 0; index < POOLED_LENGTH; index++) {
    const input = new Float32Array(POOLED_LENGTH).with(index, 1);
    const column = await outputLayer.runModel(input);
    accumulateVector(column, bias, -1);
    columns.push(column);
  }
  return columns;
}

/** The derivative of the published model's pooling and output layer at `meanStatistics`. */
function linearizePooling(
  meanStatistics: Float32Array,
  outputColumns: Float32Array[],
): Matrix {
  // With S0, S1 and S2 the means of w, w * x and w * x²: mean = S1 / S0, deviation² = S2 / S0 - mean².
  const derivative = Matrix.zeros(POOLED_LENGTH, STATISTICS_LENGTH);
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const [s0, s1, s2] = [0, 1, 2].map(part => part * CHANNEL_COUNT + channel);
    const weight = meanStatistics[s0];
    const mean = meanStatistics[s1] / weight;
    const variance = meanStatistics[s2] / weight - mean ** 2;
    const deviationGain = 1 / (2 * Math.sqrt(variance) * weight);
    const deviationRow = CHANNEL_COUNT + channel;
    derivative
      .set(channel, s0, -mean / weight)
      .set(channel, s1, 1 / weight)
      .set(deviationRow, s0, (mean ** 2 - variance) * deviationGain)
      .set(deviationRow, s1, -2 * mean * deviationGain)
      .set(deviationRow, s2, deviationGain);
  }
  return new Matrix(outputColumns).transpose().mmul(derivative);
}

/**
 * A linear map from the block statistics of noisy speech to its centered clean
 * embedding: the linearized output layer, plus a ridge regression on its errors.
 */
export function fitBlockEmbeddingMap(
  statistics: Float32Array[],
  cleanEmbeddings: Float32Array[],
  outputColumns: Float32Array[],
): number[][] {
  const linearized = linearizePooling(
    computeMeanVector(statistics),
    outputColumns,
  );
  const rows = linearized.to2DArray().map(row => Float32Array.from(row));
  const estimates = statistics.map(vector => multiplyMatrix(rows, vector));
  const center = computeMeanVector(cleanEmbeddings);

  // The targets are normalized, and the model's output is not.
  let productSum = 0;
  let squareSum = 0;
  estimates.forEach((estimate, index) => {
    productSum += computeDotProduct(estimate, cleanEmbeddings[index]);
    squareSum += computeDotProduct(estimate, estimate);
  });
  const gain = productSum / squareSum;

  const errors = estimates.map((estimate, index) => {
    const error = scaleVector(estimate, -gain);
    accumulateVector(error, cleanEmbeddings[index]);
    accumulateVector(error, center, -1);
    return error;
  });
  return linearized
    .mul(gain)
    .add(fitRidgeRegression(statistics, errors, CORRECTION_PENALTY))
    .to2DArray();
}
