import { splitGraphemes } from 'unicode-segmenter/grapheme';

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

export function exceedsGraphemeCount(text: string, maxLength: number): boolean {
  return truncateGraphemes(text, maxLength) !== text;
}
