/** A word, or one character of a script without spaces. */
export interface Token {
  /** Lowercase and without punctuation, because recognizers revise both. */
  key: string;
  /** Includes the punctuation and space that follow. */
  text: string;
}

export interface Alignment {
  /** For each element of the second list, the index of the element of the first that it equals or replaces. */
  sourceIndexes: (number | undefined)[];
  /** Count of insertions, deletions and replacements. */
  editCount: number;
  equalCount: number;
}

// Thai, Lao, Myanmar, Khmer, kana and Han.
const UNSPACED =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff';
const THAI_AND_LAO_LEADING_VOWELS = '\\u0e40-\\u0e44\\u0ec0-\\u0ec4';
const COMBINING_MARKS =
  '\\u0e31\\u0e34-\\u0e3a\\u0e47-\\u0e4e\\u0eb1\\u0eb4-\\u0ebc\\u0ec8-\\u0ecd\\u102b-\\u103e\\u17b6-\\u17d3\\u3099\\u309a';
const SEPARATORS = '\\s、。，！？：；」』';
const TOKEN_PATTERN = new RegExp(
  `[「『]?[${THAI_AND_LAO_LEADING_VOWELS}]?[${UNSPACED}][${COMBINING_MARKS}]*|[^${SEPARATORS}${UNSPACED}「『]+`,
  'g',
);
const PUNCTUATION_PATTERN = /[.,!?;:'"()\-¡¿«»‘’“”„…–—「」『』،؟।]/g;

export function createKey(text: string): string {
  return text.toLowerCase().replace(PUNCTUATION_PATTERN, '');
}

/** The tokens' texts concatenate to `text`, unless it has only punctuation. */
export function splitTokens(text: string): Token[] {
  const starts = Array.from(text.matchAll(TOKEN_PATTERN), match => ({
    key: createKey(match[0]),
    textIndex: match.index,
  })).filter(({ key }) => key !== '');
  return starts.map(({ key, textIndex }, index) => ({
    key,
    text: text.slice(index === 0 ? 0 : textIndex, starts[index + 1]?.textIndex),
  }));
}

export function joinWords(words: readonly { text: string }[]): string {
  return words
    .map(({ text }) => text)
    .join('')
    .trim();
}

export function getKeys(tokens: readonly Token[]): string[] {
  return tokens.map(({ key }) => key);
}

/** Of two alignments with as many edits, the one with more equal elements has the lower cost. */
const EDIT_COST = 1_000;
const EQUAL_COST = -1;

/** `costs[row][column]` is the cost of turning `first.slice(row)` into `second.slice(column)`. */
function computeCosts(first: string[], second: string[]): Int32Array[] {
  const costs = Array.from(
    { length: first.length + 1 },
    () => new Int32Array(second.length + 1),
  );
  for (let row = first.length; row >= 0; row--) {
    for (let column = second.length; column >= 0; column--) {
      costs[row][column] =
        row === first.length || column === second.length
          ? (first.length - row + second.length - column) * EDIT_COST
          : Math.min(
              costs[row + 1][column + 1] +
                (first[row] === second[column] ? EQUAL_COST : EDIT_COST),
              costs[row + 1][column] + EDIT_COST,
              costs[row][column + 1] + EDIT_COST,
            );
    }
  }
  return costs;
}

/** A minimum edit distance alignment. A tie pairs the earliest elements, so added text counts as appended. */
export function alignKeys(first: string[], second: string[]): Alignment {
  // Most results only append, which the common prefix handles in linear time.
  let prefixLength = 0;
  while (
    prefixLength < first.length &&
    first[prefixLength] === second[prefixLength]
  ) {
    prefixLength++;
  }
  const costs = computeCosts(
    first.slice(prefixLength),
    second.slice(prefixLength),
  );
  const getCost = (row: number, column: number) =>
    costs[row - prefixLength][column - prefixLength];

  const sourceIndexes = second.map((_key, index) =>
    index < prefixLength ? index : undefined,
  );
  let equalCount = prefixLength;
  let row = prefixLength;
  let column = prefixLength;
  while (row < first.length && column < second.length) {
    const isEqual = first[row] === second[column];
    const cost = getCost(row, column);
    const pairCost = isEqual ? EQUAL_COST : EDIT_COST;
    if (cost === getCost(row + 1, column + 1) + pairCost) {
      equalCount += Number(isEqual);
      sourceIndexes[column++] = row++;
    } else if (cost === getCost(row + 1, column) + EDIT_COST) {
      row++;
    } else {
      column++;
    }
  }
  const editCount = Math.ceil(getCost(prefixLength, prefixLength) / EDIT_COST);
  return { sourceIndexes, editCount, equalCount };
}
