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

/** One word of a query. It matches inside a longer word, so that results appear while typing. */
export interface SearchTerm {
  /** The term's spellings without a plural s. Every match starts with one of them. */
  stems: string[];
  /** A search line contains the term if it contains one of these. */
  substrings: string[];
}

export interface SearchQuery {
  /** Empty for a query of only spaces and punctuation. */
  terms: SearchTerm[];
  /** Matches all terms in the typed order. */
  phrasePattern: RegExp;
  termPattern: RegExp;
}

/** The form in which `text` is stored for search. Every word is followed by a space. */
export function createSearchLine(text: string): string {
  return `${listSpellings(text).join(' \t')} `;
}

function createTerm(spellings: string[]): SearchTerm {
  const stems = spellings.map(removePluralSuffix);
  // The singular must end its word: "news" does not find "newton".
  const singulars = stems
    .filter(stem => !spellings.includes(stem))
    .map(stem => `${stem} `);
  return { stems, substrings: [...spellings, ...singulars] };
}

function createTermPattern({ substrings }: SearchTerm): string {
  return createSpellingPattern(substrings).replace(/ (?=[|)])/g, '(?![^ ])');
}

export function parseSearchQuery(query: string): SearchQuery {
  const terms = splitSpelledWords(query).map(createTerm);
  const patterns = terms.map(createTermPattern);
  return {
    terms,
    phrasePattern: new RegExp(patterns.join('(?:s? )?'), 'g'),
    termPattern: new RegExp(patterns.join('|'), 'g'),
  };
}

/** Zero without a match. A line with the phrase scores highest; others score the number of terms they contain. */
export function scoreSearchLine(
  line: string,
  { terms, phrasePattern }: SearchQuery,
): number {
  const termCount = terms.filter(({ substrings }) =>
    substrings.some(substring => line.includes(substring)),
  ).length;
  const hasPhrase =
    termCount > 0 &&
    termCount === terms.length &&
    line.search(phrasePattern) !== -1;
  return termCount + Number(hasPhrase);
}

/** The occurrences of the phrase in `text`, or without one, of each term. */
export function findSearchMatches(
  text: string,
  query: SearchQuery,
): TextRange[] {
  const score = scoreSearchLine(createSearchLine(text), query);
  if (score === 0) {
    return [];
  }
  const pattern =
    score > query.terms.length ? query.phrasePattern : query.termPattern;
  return removeOverlaps(findPatternRanges(listMappedSpellings(text), pattern));
}
