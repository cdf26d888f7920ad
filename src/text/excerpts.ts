import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { truncateGraphemes } from './graphemes';
import { findSearchMatches, parseSearchQuery } from './search-query';

const EXCERPT_PREFIX_LENGTH = 24;
const EXCERPT_SUFFIX_LENGTH = 48;

const FIRST_WORD = /^\S{0,20}\s/;
/** The last word with its preceding punctuation, unless it is a long run of an unspaced script. */
const LAST_WORD = /[,.;:]?\s\S{0,20}$/;

/** Keeps at most `maxLength` characters, ending at a word boundary, and marks the cut with an ellipsis. */
export function shortenText(text: string, maxLength: number): string {
  const truncated = truncateGraphemes(text, maxLength);
  return truncated === text ? text : `${truncated.replace(LAST_WORD, '')}…`;
}

function shortenStart(text: string, maxLength: number): string {
  const truncated = [...splitGraphemes(text)].slice(-maxLength).join('');
  return truncated === text ? text : `…${truncated.replace(FIRST_WORD, '')}`;
}

/** The part of `text` around the first match of `query`, which is kept whole. */
export function createExcerpt(text: string, query: string): string {
  const { start, end } = findSearchMatches(
    text,
    parseSearchQuery(query),
  )[0] ?? {
    start: 0,
    end: 0,
  };
  return [
    shortenStart(text.slice(0, start), EXCERPT_PREFIX_LENGTH),
    text.slice(start, end),
    shortenText(text.slice(end), EXCERPT_SUFFIX_LENGTH),
  ].join('');
}
