import { Matrix, solve } from 'ml-matrix';

/** Least squares with a unit L2 penalty on `weights`, and none on `bias`. */
export function fitRidgeRegression(
  inputs: number[][],
  targets: number[],
): { weights: number[]; bias: number } {
  const design = new Matrix(inputs.map(input => [1, ...input]));
  const transposed = design.transpose();
  const penalty = Matrix.eye(design.columns).set(0, 0, 0);
  const [bias, ...weights] = solve(
    transposed.mmul(design).add(penalty),
    transposed.mmul(Matrix.columnVector(targets)),
  ).getColumn(0);
  return { weights, bias };
}
