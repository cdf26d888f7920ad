/** A word, or one character of a script without spaces. */
export interface Token {
  /** Lowercase and without punctuation, because recognizers revise both. */
  key: string;
  /** Index of the token's first character in its text. */
  textIndex: number;
}

export interface PrefixAlignment {
  /** Count of leading tokens that restate the earlier text. */
  tokenCount: number;
  /** Fraction of the earlier text's characters found in those tokens. */
  retainedRatio: number;
}

// Thai, Lao, Myanmar, Khmer, kana and Han.
const UNSPACED =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff';
const THAI_MARKS = '\\u0e31\\u0e34-\\u0e3a\\u0e47-\\u0e4e';
const SEPARATORS = '\\s、。，！？：；';
const TOKEN_PATTERN = new RegExp(
  `[${UNSPACED}][${THAI_MARKS}]*|[^${SEPARATORS}${UNSPACED}]+`,
  'g',
);
const PUNCTUATION_PATTERN = /[.,!?;:'"()\-¡¿«»‘’“”„…–—「」،؟।]/g;

export function splitTokens(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), match => ({
    key: match[0].toLowerCase().replace(PUNCTUATION_PATTERN, ''),
    textIndex: match.index,
  })).filter(({ key }) => key !== '');
}

export function joinKeys(tokens: Token[]): string {
  return tokens.map(({ key }) => key).join('');
}

export function isNumeral(token: Token | undefined): boolean {
  return token !== undefined && /^\d/.test(token.key);
}

export function countCommonPrefix(first: Token[], second: Token[]): number {
  let count = 0;
  while (count < first.length && first[count].key === second[count]?.key) {
    count++;
  }
  return count;
}

/** Element `n` is the length of the longest common subsequence of `first` and the first `n` characters of `second`. */
export function computeMatchLengths(
  first: string,
  second: string,
): Uint16Array {
  const lengths = new Uint16Array(second.length + 1);
  for (const character of first) {
    let diagonal = 0;
    for (let index = 1; index <= second.length; index++) {
      const above = lengths[index];
      lengths[index] =
        character === second[index - 1]
          ? diagonal + 1
          : Math.max(above, lengths[index - 1]);
      diagonal = above;
    }
  }
  return lengths;
}

/**
 * Finds the prefix of `tokens` that is fewest character insertions and
 * deletions away from `earlier`. A tie selects the shorter prefix, so a word
 * that replaces an earlier one counts as new instead of being dropped.
 */
export function alignPrefix(
  earlier: Token[],
  tokens: Token[],
): PrefixAlignment {
  const commonCount = countCommonPrefix(earlier, tokens);
  if (commonCount === earlier.length) {
    return { tokenCount: commonCount, retainedRatio: 1 };
  }
  const earlierTail = joinKeys(earlier.slice(commonCount));
  const tail = tokens.slice(commonCount);
  const matchLengths = computeMatchLengths(earlierTail, joinKeys(tail));

  let best = { tokenCount: commonCount, matchLength: 0, score: 0 };
  let prefixLength = 0;
  tail.forEach(({ key }, index) => {
    prefixLength += key.length;
    const matchLength = matchLengths[prefixLength];
    const score = 2 * matchLength - prefixLength;
    if (score > best.score) {
      best = { tokenCount: commonCount + index + 1, matchLength, score };
    }
  });

  // "take twenty five" becomes "take 25": the numeral restates the last words.
  const lastToken = earlier[earlier.length - 1];
  const isNumberFormatted =
    isNumeral(tokens[best.tokenCount]) &&
    !isNumeral(lastToken) &&
    best.matchLength === 0;
  const lostLength = earlierTail.length - best.matchLength;
  return {
    tokenCount: best.tokenCount + (isNumberFormatted ? 1 : 0),
    retainedRatio: 1 - lostLength / joinKeys(earlier).length,
  };
}
