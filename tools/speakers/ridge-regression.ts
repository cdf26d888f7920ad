import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { accumulateVector } from '../../src/audio/embedding/vector-math';

/** The mean of `first[n] * second[n]ᵀ`. */
function computeMoments(first: Float32Array[], second: Float32Array[]): Matrix {
  const rows = Array.from(first[0], () => new Float32Array(second[0].length));
  first.forEach((vector, index) =>
    vector.forEach((value, row) =>
      accumulateVector(rows[row], second[index], value),
    ),
  );
  return new Matrix(rows).div(first.length);
}

/**
 * Least squares without a bias, with one row per target value. `penalty` is the L2
 * penalty on each weight, as a fraction of its input's mean square.
 */
export function fitRidgeRegression(
  inputs: Float32Array[],
  targets: Float32Array[],
  penalty: number,
): Matrix {
  const moments = computeMoments(inputs, inputs);
  moments.add(Matrix.diag(moments.diag()).mul(penalty));
  return new CholeskyDecomposition(moments)
    .solve(computeMoments(inputs, targets))
    .transpose();
}
