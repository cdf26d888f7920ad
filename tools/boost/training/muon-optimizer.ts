import { computeRms } from '../../audio/augmentation';
import { Matrix } from './matrix';

const MOMENTUM = 0.95;
const WEIGHT_DECAY = 0.02;
const NEWTON_SCHULZ_STEP_COUNT = 5;
const NEWTON_SCHULZ_COEFFICIENTS = [3.4445, -4.775, 2.0315];

/** Replaces every singular value of `matrix` by about 1. */
function orthogonalize({ values, rowCount, columnCount }: Matrix): void {
  const norm = computeRms(values) * Math.sqrt(values.length) + 1e-20;
  for (let index = 0; index < values.length; index++) {
    values[index] /= norm;
  }
  const [linear, cubic, quintic] = NEWTON_SCHULZ_COEFFICIENTS;
  const matrix = new Matrix(rowCount, columnCount, values);
  const previous = new Matrix(rowCount, columnCount);
  const gram = new Matrix(rowCount, rowCount);
  const polynomial = new Matrix(rowCount, rowCount);
  for (let step = 0; step < NEWTON_SCHULZ_STEP_COUNT; step++) {
    previous.values.set(values);
    gram.addProduct(previous, previous.transpose(), 0);
    polynomial.values.set(gram.values);
    polynomial.addProduct(gram, gram, cubic, quintic);
    matrix.addProduct(polynomial, previous, linear);
  }
}

/** Muon: Nesterov momentum, orthogonalized for each weight matrix. */
export class MuonOptimizer {
  private readonly velocity: Float32Array;
  private readonly update: Matrix;

  constructor(private readonly parameters: Matrix) {
    this.velocity = new Float32Array(parameters.values.length);
    this.update = new Matrix(parameters.rowCount, parameters.columnCount);
  }

  applyGradients(gradients: Float32Array, learningRate: number): void {
    const { velocity, update } = this;
    for (let index = 0; index < gradients.length; index++) {
      velocity[index] = MOMENTUM * velocity[index] + gradients[index];
      update.values[index] = MOMENTUM * velocity[index] + gradients[index];
    }
    orthogonalize(update);
    // This gives the update an RMS of about 0.2, whatever the matrix's shape.
    const scale =
      0.2 * Math.sqrt(Math.max(update.rowCount, update.columnCount));
    const { values } = this.parameters;
    for (let index = 0; index < values.length; index++) {
      values[index] -=
        learningRate *
        (scale * update.values[index] + WEIGHT_DECAY * values[index]);
    }
  }
}
