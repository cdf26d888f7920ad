import { foldText } from './search-text';
import {
  createSpellingPattern,
  findPatternRanges,
  listMappedSpellings,
  listSpellings,
  removeOverlaps,
  removePluralSuffix,
  splitSpelledWords,
  type TextRange,
} from './spelling';

export interface WordMatch extends TextRange {
  entryIndex: number;
}

/** Returns the matches in order and without overlaps. */
export type WordMatcher = (text: string) => WordMatch[];

interface WordMatcherOptions {
  /** Whether "tablet" and "tablets" match each other. The default is true. */
  ignoresPlural?: boolean;
}

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const WORD_CHARACTER = /[\p{L}\p{N}\p{M}]/u;
// Korean has spaces, but attaches particles to names.
const UNSPACED_SCRIPT =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]/u;
/** Unlike a thousands separator, it changes the number: 1.5 is not 15. */
const DECIMAL_SEPARATOR = /\d[.,](?!\d{3}\b)\d/;
/** "We'll" is not "well". The name Don is in "Don's", but not in "don't". */
const CONTRACTION = /'(?:t|d|ll|re|ve|m)\b/;
const MIN_SINGULAR_LENGTH = 3;

function isSpacedWordCharacter(character: string): boolean {
  return WORD_CHARACTER.test(character) && !UNSPACED_SCRIPT.test(character);
}

function isWordBoundary(text: string, index: number): boolean {
  const before = text.slice(Math.max(0, index - 2), index);
  const after = foldText(text.slice(index, index + 3));
  const isInsideNumber =
    (/\d$/.test(before) && /^[.,]\d/.test(after)) ||
    (/\d[.,]$/.test(before) && /^\d/.test(after));
  if (isInsideNumber || /^'t\b/.test(after)) {
    return false;
  }
  return (
    !isSpacedWordCharacter(text.charAt(index - 1)) ||
    !isSpacedWordCharacter(text.charAt(index))
  );
}

function hasSameMeaningfulPunctuation(found: string, entry: string): boolean {
  return [DECIMAL_SEPARATOR, CONTRACTION].every(
    pattern => pattern.test(foldText(found)) === pattern.test(foldText(entry)),
  );
}

/** Equal for entries that differ only in case, accents, punctuation or spaces. Empty without a letter or digit. */
export function getWordKey(entry: string): string {
  const key = listSpellings(entry)[0].replace(/ /g, '');
  return LETTER_OR_DIGIT.test(key) ? key : '';
}

function createEntryPattern(words: string[][], ignoresPlural: boolean): RegExp {
  const patterns = words.map((spellings, index) => {
    const hasPlural =
      ignoresPlural &&
      index === words.length - 1 &&
      spellings[0].length >= MIN_SINGULAR_LENGTH;
    return hasPlural
      ? `${createSpellingPattern(spellings.map(removePluralSuffix))}s?`
      : createSpellingPattern(spellings);
  });
  return new RegExp(patterns.join(' ?'), 'g');
}

/** "Ann's" has the spelling "anns", but the match is the name alone. */
function removePossessive(text: string, { start, end }: TextRange): TextRange {
  const isPossessive = foldText(text.slice(start, end)).endsWith("'s");
  return { start, end: isPossessive ? end - 2 : end };
}

/** Finds `entries` by the spelling rules of search, as whole words in scripts that have spaces. */
export function createWordMatcher(
  entries: readonly string[],
  { ignoresPlural = true }: WordMatcherOptions = {},
): WordMatcher {
  const candidates = entries.flatMap((entry, entryIndex) => {
    if (getWordKey(entry) === '') {
      return [];
    }
    const words = splitSpelledWords(entry);
    const stems = words[0].map(removePluralSuffix);
    const pattern = createEntryPattern(words, ignoresPlural);
    const isPossessive = foldText(entry).includes("'s");
    return [{ entry, entryIndex, stems, pattern, isPossessive }];
  });

  return text => {
    // This runs for every partial result, and most contain no entry.
    const spelledText = listSpellings(text).join('\n');
    const presentCandidates = candidates.filter(({ stems }) =>
      stems.some(stem => spelledText.includes(stem)),
    );
    const spellings =
      presentCandidates.length > 0 ? listMappedSpellings(text) : [];
    const matches = presentCandidates.flatMap(
      ({ entry, entryIndex, pattern, isPossessive }) =>
        findPatternRanges(spellings, pattern)
          .map(range =>
            isPossessive || !ignoresPlural
              ? range
              : removePossessive(text, range),
          )
          .filter(
            ({ start, end }) =>
              isWordBoundary(text, start) &&
              isWordBoundary(text, end) &&
              hasSameMeaningfulPunctuation(text.slice(start, end), entry),
          )
          .map(range => ({ ...range, entryIndex })),
    );
    return removeOverlaps(matches);
  };
}
