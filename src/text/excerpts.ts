import { truncateGraphemes } from './graphemes';

/** The last word with its preceding punctuation, unless it is a long run of an unspaced script. */
const LAST_WORD = /[,.;:]?\s\S{0,20}$/;

/** Keeps at most `maxLength` characters, ending at a word boundary, and marks the cut with an ellipsis. */
export function shortenText(text: string, maxLength: number): string {
  const truncated = truncateGraphemes(text, maxLength);
  return truncated === text ? text : `${truncated.replace(LAST_WORD, '')}…`;
}
