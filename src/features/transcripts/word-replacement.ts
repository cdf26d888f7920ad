import { exceedsGraphemeCount } from '../../text/graphemes';
import { findWordMatches } from '../../text/text-matches';
import { isSegment } from './entries';
import { MAX_SEGMENT_LENGTH } from './limits';
import type { TranscriptEntry } from './transcript-records';

export interface WordReplacement {
  /** One or more whole words, in any spelling that a search accepts. */
  word: string;
  replacement: string;
}

/** Returns `entry` itself if it is a typed reply, is unaffected, or would become too long. */
export function replaceWord(
  entry: TranscriptEntry,
  { word, replacement }: WordReplacement,
): TranscriptEntry {
  if (!isSegment(entry) || entry.isTyped) {
    return entry;
  }
  const text = findWordMatches(entry.text, word).reduceRight(
    (result, { start, end }) =>
      result.slice(0, start) + replacement + result.slice(end),
    entry.text,
  );
  return text === entry.text || exceedsGraphemeCount(text, MAX_SEGMENT_LENGTH)
    ? entry
    : { ...entry, text, isTextCorrected: true };
}

/** The number of segments that `wordReplaced` would change. */
export function countAffectedSegments(
  entries: TranscriptEntry[],
  wordReplacement: WordReplacement,
): number {
  return entries.filter(entry => replaceWord(entry, wordReplacement) !== entry)
    .length;
}
