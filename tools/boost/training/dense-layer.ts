import type { SeededRandom } from '../../audio/seeded-random';

const FIRST_MOMENT_DECAY = 0.9;
const SECOND_MOMENT_DECAY = 0.99;

/** Trainable values, with their accumulated gradients and Adam's moments. */
class Parameters {
  readonly values: Float64Array;
  readonly gradients: Float64Array;
  private readonly firstMoments: Float64Array;
  private readonly secondMoments: Float64Array;

  constructor(count: number) {
    this.values = new Float64Array(count);
    this.gradients = new Float64Array(count);
    this.firstMoments = new Float64Array(count);
    this.secondMoments = new Float64Array(count);
  }

  /** One Adam step. The learning rate's warm-up replaces bias correction. */
  applyGradients(learningRate: number): void {
    const { values, gradients, firstMoments, secondMoments } = this;
    for (let index = 0; index < values.length; index++) {
      const gradient = gradients[index];
      firstMoments[index] +=
        (1 - FIRST_MOMENT_DECAY) * (gradient - firstMoments[index]);
      secondMoments[index] +=
        (1 - SECOND_MOMENT_DECAY) * (gradient ** 2 - secondMoments[index]);
      values[index] -=
        (learningRate * firstMoments[index]) /
        (Math.sqrt(secondMoments[index]) + 1e-8);
    }
    gradients.fill(0);
  }
}

/**
 * An affine layer with `weights[outputIndex * inputCount + inputIndex]`. Both
 * passes handle four outputs at a time, which more than halves the training
 * time, so `outputCount` must be a multiple of 4.
 */
export class DenseLayer {
  readonly weights: Parameters;
  readonly biases: Parameters;

  constructor(
    readonly inputCount: number,
    readonly outputCount: number,
    random: SeededRandom,
  ) {
    this.weights = new Parameters(inputCount * outputCount);
    this.biases = new Parameters(outputCount);
    const limit = 1 / Math.sqrt(inputCount);
    this.weights.values.set(
      this.weights.values.map(() => random.drawFloat(-limit, limit)),
    );
  }

  computeOutput(input: Float64Array, output: Float64Array): void {
    const { inputCount, outputCount } = this;
    const weights = this.weights.values;
    const biases = this.biases.values;
    for (let row = 0; row < outputCount; row += 4) {
      let sum0 = biases[row];
      let sum1 = biases[row + 1];
      let sum2 = biases[row + 2];
      let sum3 = biases[row + 3];
      for (let column = 0; column < inputCount; column++) {
        const value = input[column];
        const index = row * inputCount + column;
        sum0 += value * weights[index];
        sum1 += value * weights[index + inputCount];
        sum2 += value * weights[index + 2 * inputCount];
        sum3 += value * weights[index + 3 * inputCount];
      }
      output[row] = sum0;
      output[row + 1] = sum1;
      output[row + 2] = sum2;
      output[row + 3] = sum3;
    }
  }

  /** Accumulates the parameters' gradients and adds to `inputGradient`. */
  backpropagate(
    input: Float64Array,
    outputGradient: Float64Array,
    inputGradient: Float64Array,
  ): void {
    const { inputCount, outputCount } = this;
    const { values: weights, gradients } = this.weights;
    for (let row = 0; row < outputCount; row++) {
      this.biases.gradients[row] += outputGradient[row];
    }
    for (let row = 0; row < outputCount; row += 4) {
      const gradient0 = outputGradient[row];
      const gradient1 = outputGradient[row + 1];
      const gradient2 = outputGradient[row + 2];
      const gradient3 = outputGradient[row + 3];
      for (let column = 0; column < inputCount; column++) {
        const value = input[column];
        const index0 = row * inputCount + column;
        const index1 = index0 + inputCount;
        const index2 = index1 + inputCount;
        const index3 = index2 + inputCount;
        gradients[index0] += gradient0 * value;
        gradients[index1] += gradient1 * value;
        gradients[index2] += gradient2 * value;
        gradients[index3] += gradient3 * value;
        inputGradient[column] +=
          gradient0 * weights[index0] +
          gradient1 * weights[index1] +
          gradient2 * weights[index2] +
          gradient3 * weights[index3];
      }
    }
  }

  applyGradients(learningRate: number): void {
    this.weights.applyGradients(learningRate);
    this.biases.applyGradients(learningRate);
  }
}
