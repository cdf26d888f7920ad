import type { TranscriptItem } from '../../../features/transcripts/paragraphs';
import type { Segment } from '../../../features/transcripts/transcript-records';

/** The segments of a document on the scrubber's scale, where 0 is the first one's start and 1 the last one's. */
export interface Timeline {
  segments: Segment[];
  bookmarks: Segment[];
  getFraction(timeMs: number): number;
}

export function getItemStartMs(item: TranscriptItem): number {
  return (item.kind === 'paragraph' ? item.segments[0] : item).startMs;
}

export function createTimeline(items: TranscriptItem[]): Timeline {
  const segments = items.flatMap(item =>
    item.kind === 'paragraph' ? item.segments : [],
  );
  const startMs = segments.at(0)?.startMs ?? 0;
  const durationMs = Math.max(1, (segments.at(-1)?.startMs ?? 0) - startMs);
  return {
    segments,
    bookmarks: segments.filter(({ isBookmarked }) => isBookmarked),
    getFraction: timeMs =>
      Math.min(1, Math.max(0, (timeMs - startMs) / durationMs)),
  };
}

/** The nearest bookmark within `snapFraction` of `fraction`, or else the first segment at or after it. */
export function findSegmentAt(
  { segments, bookmarks, getFraction }: Timeline,
  fraction: number,
  snapFraction: number,
): Segment | undefined {
  const getDistance = ({ startMs }: Segment) =>
    Math.abs(getFraction(startMs) - fraction);
  const [bookmark] = bookmarks
    .filter(segment => getDistance(segment) <= snapFraction)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return (
    bookmark ??
    segments.find(({ startMs }) => getFraction(startMs) >= fraction) ??
    segments.at(-1)
  );
}
