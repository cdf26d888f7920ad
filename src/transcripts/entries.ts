import type { Segment, TranscriptEntry } from '../storage/transcript-records';

export function isSegment(entry: TranscriptEntry): entry is Segment {
  return entry.kind === 'segment';
}

/** Searches from the end, where live changes occur. Returns -1 if no entry matches. */
export function findLastEntryIndex(
  entries: readonly TranscriptEntry[],
  isMatch: (entry: TranscriptEntry) => boolean,
): number {
  let index = entries.length - 1;
  while (index >= 0 && !isMatch(entries[index])) {
    index -= 1;
  }
  return index;
}

export function getEntryEndMs(entry: TranscriptEntry): number {
  return isSegment(entry) ? entry.endMs : entry.startMs;
}
