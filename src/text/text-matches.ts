import { lruMemoize } from '@reduxjs/toolkit';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { foldText, normalizeForSearch, WHITE_SPACE } from './search-text';

/** A half-open range of UTF-16 indexes. */
export interface TextRange {
  start: number;
  end: number;
}

interface FoldedText {
  text: string;
  /** For each index of `text`, the original grapheme that it came from. */
  sourceRanges: TextRange[];
}

const WORD_CHARACTER = /[\p{L}\p{N}\p{M}]/u;
// The name Don is in "Don's", but not in "don't".
const NEGATION_SUFFIX = /^'t\b/;
// Korean has spaces, but attaches particles to names.
const UNSPACED_SCRIPT =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]/u;

function foldWithSourceRanges(original: string): FoldedText {
  let text = '';
  const sourceRanges: TextRange[] = [];
  for (const { segment, index } of graphemeSegments(original)) {
    const folded = foldText(segment).replace(WHITE_SPACE, ' ');
    if (folded === ' ' && text.endsWith(' ')) {
      continue;
    }
    text += folded;
    while (sourceRanges.length < text.length) {
      sourceRanges.push({ start: index, end: index + segment.length });
    }
  }
  return { text, sourceRanges };
}

/** Each listed word is looked up in the same text, several times for each partial result. */
const getFoldedText = lruMemoize(foldWithSourceRanges);

function isSpacedWordCharacter(character: string): boolean {
  return WORD_CHARACTER.test(character) && !UNSPACED_SCRIPT.test(character);
}

function isWordBoundary(text: string, index: number): boolean {
  if (NEGATION_SUFFIX.test(text.slice(index, index + 3))) {
    return false;
  }
  return (
    !isSpacedWordCharacter(text.charAt(index - 1)) ||
    !isSpacedWordCharacter(text.charAt(index))
  );
}

function findMatches(
  original: string,
  query: string,
  isBoundary: (text: string, index: number) => boolean,
): TextRange[] {
  const normalizedQuery = normalizeForSearch(query);
  // Most texts have no match, and folding a whole text is far cheaper than mapping it.
  if (
    normalizedQuery === '' ||
    !normalizeForSearch(original).includes(normalizedQuery)
  ) {
    return [];
  }
  const { text, sourceRanges } = getFoldedText(original);
  const matches: TextRange[] = [];
  let start = text.indexOf(normalizedQuery);
  while (start !== -1) {
    const end = start + normalizedQuery.length;
    const isMatch = isBoundary(text, start) && isBoundary(text, end);
    if (isMatch) {
      matches.push({
        start: sourceRanges[start].start,
        end: sourceRanges[end - 1].end,
      });
    }
    start = text.indexOf(normalizedQuery, isMatch ? end : start + 1);
  }
  return matches;
}

/** Occurrences of `query` in `text`, ignoring case, accents and quote style. */
export function findSubstringMatches(text: string, query: string): TextRange[] {
  return findMatches(text, query, () => true);
}

/** Like `findSubstringMatches`, but whole words only in scripts that have spaces. */
export function findWordMatches(text: string, phrase: string): TextRange[] {
  return findMatches(text, phrase, isWordBoundary);
}
