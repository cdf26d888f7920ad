import { exceedsGraphemeCount } from './graphemes';
import { collapseWhiteSpace } from './search-text';

export type TypedTextResult =
  | { error: null; text: string }
  | { error: 'empty' | 'tooLong' };

const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}]/u;

/** The rule for every name, title and message that the user types. */
export function parseTypedText(
  input: string,
  maxLength: number,
): TypedTextResult {
  const text = collapseWhiteSpace(input);
  if (!VISIBLE_CHARACTER.test(text)) {
    return { error: 'empty' };
  }
  if (exceedsGraphemeCount(text, maxLength)) {
    return { error: 'tooLong' };
  }
  return { error: null, text };
}
