import { isSegment } from './entries';
import { groupParagraphs, type TranscriptItem } from './paragraphs';
import type { Segment, TranscriptEntry } from './transcript-records';

/**
 * Each bookmarked segment with the segment before it, since people bookmark
 * what they have just read. Adjacent ones form one passage.
 */
export function listBookmarkedPassages(
  entries: readonly TranscriptEntry[],
): Segment[][] {
  const passages: Segment[][] = [];
  let previous: Segment | undefined;
  for (const segment of entries.filter(isSegment)) {
    if (segment.isBookmarked) {
      const passage = passages.at(-1);
      if (passage !== undefined && passage.at(-1) === previous) {
        passage.push(segment);
      } else {
        passages.push(previous === undefined ? [segment] : [previous, segment]);
      }
    }
    previous = segment;
  }
  return passages;
}

/** Like `groupParagraphs`, but a long turn never breaks between a bookmark and the sentence before it. */
export function groupReadingParagraphs(
  entries: readonly TranscriptEntry[],
): TranscriptItem[] {
  return groupParagraphs(entries, {
    canBreakBefore: (segment, previous) =>
      !segment.isBookmarked || previous.isBookmarked,
  });
}

/** Splits a paragraph so that each bookmarked segment ends a run, which also holds the segment before it. */
export function splitAtBookmarks(segments: Segment[]): Segment[][] {
  const runs: Segment[][] = [];
  segments.forEach((segment, index) => {
    const isRunStart =
      index === 0 ||
      segments[index - 1].isBookmarked ||
      (!segment.isBookmarked && segments[index + 1]?.isBookmarked);
    if (isRunStart) {
      runs.push([]);
    }
    runs[runs.length - 1].push(segment);
  });
  return runs;
}
