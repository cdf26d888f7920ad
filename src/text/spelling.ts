import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { collapseWhiteSpace, foldText, WHITE_SPACE } from './search-text';

/** A half-open range of UTF-16 indexes. */
export interface TextRange {
  start: number;
  end: number;
}

/** One spelling of a text, and for each of its indexes the grapheme that it came from. */
export interface MappedSpelling {
  text: string;
  sourceRanges: TextRange[];
}

/** Unicode also counts % & @ # * _ and the backslash as punctuation, but people search for them. */
const PUNCTUATION = /[^\P{P}%&@#*_\\]+/gu;
/** The same for ASCII, which most folded text is. On Hermes a Unicode class is several times slower. */
const ASCII_PUNCTUATION = /[!"'(),\-./:;?[\]{}]+/g;
const NON_ASCII = /[^ -~]/;
/** Separates words although no space does: "X-ray", "and/or". */
const WORD_SEPARATOR = /[\s\p{Cc}\p{Pd}/]+/u;

const UMLAUT = /[äöüø]|[aou]\u0308/i;
const UMLAUTS = new RegExp(UMLAUT, 'gi');

function foldSpelling(text: string): string {
  const folded = foldText(text);
  return folded.replace(
    NON_ASCII.test(folded) ? PUNCTUATION : ASCII_PUNCTUATION,
    '',
  );
}

function foldExpandedSpelling(text: string): string {
  return foldSpelling(text.replace(UMLAUTS, '$&e'));
}

function listFolds(text: string): ((text: string) => string)[] {
  return UMLAUT.test(text)
    ? [foldSpelling, foldExpandedSpelling]
    : [foldSpelling];
}

/**
 * `text` without case, accents and punctuation. A text with an umlaut has a
 * second spelling: "Müller" is "muller" and "mueller", while "toe" is not "to".
 */
export function listSpellings(text: string): string[] {
  return listFolds(text).map(fold => collapseWhiteSpace(fold(text)));
}

/** `listSpellings` for locating a match. It is far slower, so test the plain spellings first. */
export function listMappedSpellings(original: string): MappedSpelling[] {
  return listFolds(original).map(fold => {
    let text = '';
    const sourceRanges: TextRange[] = [];
    for (const { segment, index } of graphemeSegments(original)) {
      const folded = fold(segment).replace(WHITE_SPACE, ' ');
      if (folded !== ' ' || !text.endsWith(' ')) {
        text += folded;
      }
      while (sourceRanges.length < text.length) {
        sourceRanges.push({ start: index, end: index + segment.length });
      }
    }
    return { text, sourceRanges };
  });
}

/** The spellings of each word of typed `text`. Punctuation alone is no word. */
export function splitSpelledWords(text: string): string[][] {
  return text
    .split(WORD_SEPARATOR)
    .map(listSpellings)
    .filter(([spelling]) => spelling !== '');
}

/** The word without a plural s, or the word itself: "tablets" is "tablet", but "yes" and "glass" stay. */
export function removePluralSuffix(spelling: string): string {
  return /^.{2,}[a-rt-z]s$/.test(spelling) ? spelling.slice(0, -1) : spelling;
}

/** A regular expression source for any of `spellings`. */
export function createSpellingPattern(spellings: string[]): string {
  const escaped = spellings.map(spelling =>
    spelling.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'),
  );
  return `(?:${escaped.join('|')})`;
}

/** Sorts `ranges`, and drops each that overlaps an earlier or longer one. */
export function removeOverlaps<Range extends TextRange>(
  ranges: Range[],
): Range[] {
  let coveredEnd = 0;
  return [...ranges]
    .sort(
      (first, second) => first.start - second.start || second.end - first.end,
    )
    .filter(({ start, end }) => {
      const isSeparate = start >= coveredEnd;
      coveredEnd = isSeparate ? end : coveredEnd;
      return isSeparate;
    });
}

/** Every range of the original text where the global `pattern` matches, overlapping ones included. */
export function findPatternRanges(
  spellings: MappedSpelling[],
  pattern: RegExp,
): TextRange[] {
  const ranges: TextRange[] = [];
  for (const { text, sourceRanges } of spellings) {
    pattern.lastIndex = 0;
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      ranges.push({
        start: sourceRanges[match.index].start,
        end: sourceRanges[match.index + match[0].length - 1].end,
      });
      pattern.lastIndex = match.index + 1;
    }
  }
  return ranges;
}
