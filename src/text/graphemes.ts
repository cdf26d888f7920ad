import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The longest emoji has 15 code units. Without a bound, one letter could carry any number of accents. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Keeps at most `maxLength` user-perceived characters, so no emoji is cut in half. */
export function truncateGraphemes(text: string, maxLength: number): string {
  let result = '';
  let graphemeCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (graphemeCount === maxLength) {
      break;
    }
    result += grapheme;
    graphemeCount += 1;
  }
  return result;
}

/** Whether `text` has more than `maxLength` user-perceived characters. */
export function exceedsGraphemeCount(text: string, maxLength: number): boolean {
  return (
    text.length > maxLength * MAX_CODE_UNITS_PER_CHARACTER ||
    truncateGraphemes(text, maxLength) !== text
  );
}
