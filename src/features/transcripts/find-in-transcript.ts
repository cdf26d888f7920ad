import { scoreSearchLine, type SearchQuery } from '../../text/search-query';
import { ENTRIES_PER_TASK, getEntrySearchLine } from './search-lines';
import type { TranscriptEntry } from './transcript-records';

export interface TranscriptMatches {
  /** In order, the segments with every term; if none has them all, those with any. */
  segmentIds: string[];
  /** The index in `segmentIds` to show first: the first phrase match, if there is one. */
  bestIndex: number;
}

/** Searches texts and notes. It awaits `yieldTask` between parts of a long transcript. */
export async function findInTranscript(
  entries: readonly TranscriptEntry[],
  query: SearchQuery,
  yieldTask: () => Promise<void>,
): Promise<TranscriptMatches> {
  const matches: { id: string; score: number }[] = [];
  let bestScore = 0;
  for (let start = 0; start < entries.length; start += ENTRIES_PER_TASK) {
    if (start > 0) {
      await yieldTask();
    }
    for (const entry of entries.slice(start, start + ENTRIES_PER_TASK)) {
      const score = scoreSearchLine(getEntrySearchLine(entry), query);
      if (score > 0) {
        matches.push({ id: entry.id, score });
        bestScore = Math.max(bestScore, score);
      }
    }
  }
  const minScore = bestScore >= query.terms.length ? query.terms.length : 1;
  const shownMatches = matches.filter(({ score }) => score >= minScore);
  return {
    segmentIds: shownMatches.map(({ id }) => id),
    bestIndex: Math.max(
      0,
      shownMatches.findIndex(({ score }) => score === bestScore),
    ),
  };
}
