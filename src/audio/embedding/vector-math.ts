type Vector = ArrayLike<number>;

export function computeDotProduct(first: Vector, second: Vector): number {
  const { length } = first;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    sum += first[index] * second[index];
  }
  return sum;
}

/** The similarity of a zero vector to any vector is 0. */
export function computeCosineSimilarity(first: Vector, second: Vector): number {
  const lengthProduct = Math.sqrt(
    computeDotProduct(first, first) * computeDotProduct(second, second),
  );
  return lengthProduct === 0
    ? 0
    : computeDotProduct(first, second) / lengthProduct;
}

/** Adds `weight * vector` to `target`, in place. */
export function accumulateVector(
  target: Float32Array,
  vector: Vector,
  weight = 1,
): void {
  const { length } = target;
  for (let index = 0; index < length; index++) {
    target[index] += weight * vector[index];
  }
}

export function scaleVector(vector: Vector, factor: number): Float32Array {
  const scaled = new Float32Array(vector.length);
  accumulateVector(scaled, vector, factor);
  return scaled;
}

/** Scales `vector` to unit length. A zero vector stays zero. */
export function normalizeVector(vector: Vector): Float32Array {
  return scaleVector(
    vector,
    1 / (Math.sqrt(computeDotProduct(vector, vector)) || 1),
  );
}

/** `vectors` must not be empty. */
export function sumVectors(vectors: readonly Vector[]): Float32Array {
  const sum = new Float32Array(vectors[0].length);
  vectors.forEach(vector => accumulateVector(sum, vector));
  return sum;
}

/** `vectors` must not be empty. */
export function computeMeanVector(vectors: readonly Vector[]): Float32Array {
  return scaleVector(sumVectors(vectors), 1 / vectors.length);
}

/** `matrix` has one row per output value. */
export function multiplyMatrix(
  matrix: readonly Vector[],
  vector: Vector,
): Float32Array {
  return Float32Array.from(matrix, row => computeDotProduct(row, vector));
}
