type Vector = ArrayLike<number>;

export function computeDotProduct(first: Vector, second: Vector): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += first[index] * second[index];
  }
  return sum;
}

/** Scales `vector` to unit length. A zero vector stays zero. */
export function normalizeVector(vector: Vector): number[] {
  const length = Math.sqrt(computeDotProduct(vector, vector)) || 1;
  return Array.from(vector, value => value / length);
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

export function addVectors(first: Vector, second: Vector): number[] {
  return Array.from(first, (value, index) => value + second[index]);
}

/** `vectors` must not be empty. */
export function computeMeanVector(vectors: number[][]): number[] {
  return vectors.reduce(addVectors).map(sum => sum / vectors.length);
}
