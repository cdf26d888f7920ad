import {
  CholeskyDecomposition,
  EigenvalueDecomposition,
  inverse,
  Matrix,
} from 'ml-matrix';
import { computeMeanVector } from '../../src/audio/embedding/vector-math';

/** Added to the within-speaker variances, as a fraction of their mean. */
const REGULARIZATION = 0.5;

export interface SpeakerClass {
  vectors: Float32Array[];
  corpus: string;
  weight: number;
}

function computeScatter(
  vectors: ArrayLike<number>[],
  center: ArrayLike<number>,
): Matrix {
  const centered = new Matrix(vectors).subRowVector(Array.from(center));
  return centered.transpose().mmul(centered).div(vectors.length);
}

function computeWeightedMean(
  classes: SpeakerClass[],
  computeValue: (speaker: SpeakerClass) => Matrix,
): Matrix {
  const [first, ...others] = classes;
  const sum = computeValue(first).clone().mul(first.weight);
  others.forEach(speaker =>
    sum.add(computeValue(speaker).clone().mul(speaker.weight)),
  );
  return sum.div(
    classes.reduce((weightSum, { weight }) => weightSum + weight, 0),
  );
}

function computeCentroid(classes: SpeakerClass[]): number[] {
  return computeWeightedMean(classes, ({ vectors }) =>
    Matrix.rowVector(computeMeanVector(vectors)),
  ).getRow(0);
}

/** People in one conversation share a microphone, so corpus differences are a nuisance. */
function computeCorpusScatter(classes: SpeakerClass[], mean: number[]): Matrix {
  const scatterByCorpus: Record<string, Matrix> = {};
  for (const corpus of new Set(classes.map(speaker => speaker.corpus))) {
    const centroid = computeCentroid(
      classes.filter(speaker => speaker.corpus === corpus),
    );
    scatterByCorpus[corpus] = computeScatter([centroid], mean);
  }
  return computeWeightedMean(classes, ({ corpus }) => scatterByCorpus[corpus]);
}

/**
 * Regularized linear discriminant analysis. Each row is a direction,
 * in descending order of between-speaker to nuisance variance.
 */
export function fitDiscriminants(
  classes: SpeakerClass[],
  directionCount: number,
): number[][] {
  const mean = computeCentroid(classes);
  const between = computeWeightedMean(classes, ({ vectors }) =>
    computeScatter([computeMeanVector(vectors)], mean),
  );
  const within = computeWeightedMean(classes, ({ vectors }) =>
    computeScatter(vectors, computeMeanVector(vectors)),
  );
  const nuisance = Matrix.eye(mean.length)
    .mul((REGULARIZATION * within.trace()) / mean.length)
    .add(within)
    .add(computeCorpusScatter(classes, mean));

  // Whitening reduces the generalized eigenproblem to a symmetric one.
  const whitening = inverse(
    new CholeskyDecomposition(nuisance).lowerTriangularMatrix,
  );
  const { eigenvectorMatrix } = new EigenvalueDecomposition(
    whitening.mmul(between).mmul(whitening.transpose()),
    { assumeSymmetric: true },
  );
  const ascendingDirections = eigenvectorMatrix
    .transpose()
    .mmul(whitening)
    .to2DArray();
  return ascendingDirections.toReversed().slice(0, directionCount);
}
