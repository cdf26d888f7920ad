import type { SeededRandom } from '../../audio/seeded-random';
import { Matrix } from './matrix';
import { MuonOptimizer } from './muon-optimizer';

/** An affine layer. Each row of an input or output matrix is one example. */
export class DenseLayer {
  /** One row for each input. */
  readonly weights: Matrix;
  readonly biases: Matrix;
  /** The gradients of the weights, then those of the biases. */
  private readonly gradients: Matrix;
  private readonly optimizer: MuonOptimizer;
  private ones = new Matrix(0, 1);

  constructor(
    readonly inputCount: number,
    readonly outputCount: number,
    random: SeededRandom,
  ) {
    const parameters = new Matrix(inputCount + 1, outputCount);
    this.weights = parameters.sliceRows(0, inputCount);
    this.biases = parameters.sliceRows(inputCount, 1);
    this.gradients = new Matrix(inputCount + 1, outputCount);
    this.optimizer = new MuonOptimizer(parameters);
    const limit = 1 / Math.sqrt(inputCount);
    this.weights.values.set(
      this.weights.values.map(() => random.drawFloat(-limit, limit)),
    );
  }

  computeOutput(input: Matrix, output: Matrix): void {
    const biases = this.biases.values;
    for (let row = 0; row < input.rowCount; row++) {
      output.values.set(biases, row * biases.length);
    }
    output.addProduct(input, this.weights);
  }

  addOutput(input: Matrix, output: Matrix): void {
    output.addProduct(this.getOnes(input.rowCount), this.biases);
    output.addProduct(input, this.weights);
  }

  addInputGradient(outputGradient: Matrix, inputGradient: Matrix): void {
    inputGradient.addProduct(outputGradient, this.weights.transpose());
  }

  /** Takes one optimizer step. Call it after the step's last `addInputGradient`. */
  updateParameters(
    input: Matrix,
    outputGradient: Matrix,
    learningRate: number,
  ): void {
    const { gradients, inputCount } = this;
    gradients
      .sliceRows(0, inputCount)
      .addProduct(input.transpose(), outputGradient, 0);
    gradients
      .sliceRows(inputCount, 1)
      .addProduct(this.getOnes(input.rowCount).transpose(), outputGradient, 0);
    this.optimizer.applyGradients(gradients.values, learningRate);
  }

  private getOnes(rowCount: number): Matrix {
    if (this.ones.rowCount < rowCount) {
      this.ones = new Matrix(rowCount, 1, new Float32Array(rowCount).fill(1));
    }
    return this.ones.sliceRows(0, rowCount);
  }
}
