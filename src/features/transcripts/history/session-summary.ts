import {
  createSearchLine,
  scoreSearchLine,
  type SearchQuery,
} from '../../../text/search-query';
import type { Session, TranscriptEntry } from '../transcript-records';

export interface SessionMatch {
  /** The segment to show for the query. Null without a query, or if only the title or a name matches. */
  matchId: string | null;
  /** The text of that segment, or its note if the note matches better. */
  matchText: string | null;
}

export interface SessionSummary extends Session, SessionMatch {
  /** One for each speaker. */
  colorIndexes: number[];
}

export function isListed({ status, endedAt }: Session): boolean {
  return status === 'saved' || (status === 'recording' && endedAt !== null);
}

/** The first line with the phrase, or else the first with the most terms. Returns -1 without a match. */
export function findBestLineIndex(lines: string[], query: SearchQuery): number {
  let bestIndex = -1;
  let bestScore = 0;
  for (
    let index = 0;
    index < lines.length && bestScore <= query.terms.length;
    index += 1
  ) {
    const score = scoreSearchLine(lines[index], query);
    if (score > bestScore) {
      bestIndex = index;
      bestScore = score;
    }
  }
  return bestIndex;
}

export function describeMatch(
  entry: TranscriptEntry | undefined,
  query: SearchQuery,
): SessionMatch {
  if (entry?.kind !== 'segment') {
    return { matchId: null, matchText: null };
  }
  const texts = entry.note === null ? [entry.text] : [entry.text, entry.note];
  const bestIndex = findBestLineIndex(texts.map(createSearchLine), query);
  return { matchId: entry.id, matchText: texts[bestIndex] ?? entry.text };
}
