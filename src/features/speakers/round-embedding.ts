const SIGNIFICANT_DIGIT_COUNT = 4;

/** Shortens the JSON of a keychain item to a third. */
export function roundEmbedding(embedding: ArrayLike<number>): number[] {
  return Array.from(embedding, value =>
    Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)),
  );
}
