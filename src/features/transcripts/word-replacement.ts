import { exceedsGraphemeCount } from '../../text/graphemes';
import { createWordMatcher } from '../../text/word-matcher';
import { isSegment } from './entries';
import { MAX_SEGMENT_LENGTH } from './limits';
import type { TranscriptEntry } from './transcript-records';

export interface WordReplacement {
  /** One or more whole words, in any spelling that a search accepts. */
  word: string;
  replacement: string;
}

/** Keeps an entry itself if it is a typed reply, is unaffected, or would become too long. */
export function replaceWord(
  entries: TranscriptEntry[],
  { word, replacement }: WordReplacement,
): TranscriptEntry[] {
  const findWord = createWordMatcher([word], { ignoresPlural: false });
  return entries.map(entry => {
    if (!isSegment(entry) || entry.isTyped) {
      return entry;
    }
    const text = findWord(entry.text).reduceRight(
      (result, { start, end }) =>
        result.slice(0, start) + replacement + result.slice(end),
      entry.text,
    );
    return text === entry.text || exceedsGraphemeCount(text, MAX_SEGMENT_LENGTH)
      ? entry
      : { ...entry, text, isTextCorrected: true };
  });
}

/** The number of segments that `wordReplaced` would change. */
export function countAffectedSegments(
  entries: TranscriptEntry[],
  wordReplacement: WordReplacement,
): number {
  return replaceWord(entries, wordReplacement).filter(
    (entry, index) => entry !== entries[index],
  ).length;
}
