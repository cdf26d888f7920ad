import { useEffect, useMemo, useRef, useState } from 'react';
import { findInTranscript } from '../../../features/transcripts/find-in-transcript';
import { MAX_QUERY_LENGTH } from '../../../features/transcripts/history/history-slice';
import type { TranscriptEntry } from '../../../features/transcripts/transcript-records';
import { useServices } from '../../../store/services-context';
import { exceedsGraphemeCount } from '../../../text/graphemes';
import { parseSearchQuery, type SearchQuery } from '../../../text/search-query';

/** The segments that match `query`, and the one to show. */
export interface FindResult {
  query: SearchQuery;
  segmentIds: string[];
  /** A new object for each request to show the match. Null without a match. */
  selection: { segmentId: string } | null;
}

export interface Find {
  isQueryTooLong: boolean;
  /** Null for a blank query, and until the first search ends. */
  result: FindResult | null;
  /** Selects the next (1) or previous (-1) match. After the last comes the first. */
  stepMatch(step: 1 | -1): void;
}

/** A new query selects its best match; the first one selects `initialSegmentId`. An edit keeps the selection. */
export function useFind(
  entries: readonly TranscriptEntry[],
  queryText: string,
  initialSegmentId: string | undefined,
): Find {
  const { clock } = useServices();
  const [result, setResult] = useState<FindResult | null>(null);
  const isQueryTooLong = exceedsGraphemeCount(queryText, MAX_QUERY_LENGTH);
  const query = useMemo(
    () => parseSearchQuery(isQueryTooLong ? '' : queryText),
    [isQueryTooLong, queryText],
  );
  const initial = useRef({ query, segmentId: initialSegmentId }).current;

  useEffect(() => {
    if (query.terms.length === 0) {
      setResult(null);
      return;
    }
    let isCancelled = false;
    // A cancelled search never resumes.
    const yieldTask = () =>
      new Promise<void>(resolve =>
        clock.setTimeout(() => isCancelled || resolve(), 0),
      );
    findInTranscript(entries, query, yieldTask).then(
      ({ segmentIds, bestIndex }) => {
        const segmentId =
          segmentIds.find(
            id => query === initial.query && id === initial.segmentId,
          ) ?? segmentIds.at(bestIndex);
        const selection = segmentId === undefined ? null : { segmentId };
        if (!isCancelled) {
          setResult(previous => ({
            query,
            segmentIds,
            selection:
              previous?.query === query &&
              segmentIds.includes(previous.selection?.segmentId ?? '')
                ? previous.selection
                : selection,
          }));
        }
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [clock, entries, initial, query]);

  function stepMatch(step: 1 | -1): void {
    setResult(previous => {
      if (!previous?.selection) {
        return previous;
      }
      const { segmentIds, selection } = previous;
      const index = segmentIds.indexOf(selection.segmentId) + step;
      const segmentId =
        segmentIds[(index + segmentIds.length) % segmentIds.length];
      return { ...previous, selection: { segmentId } };
    });
  }

  return { isQueryTooLong, result, stepMatch };
}
