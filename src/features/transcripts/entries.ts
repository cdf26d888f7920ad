import type { Segment, TranscriptEntry } from './transcript-records';

export function isSegment(entry: TranscriptEntry): entry is Segment {
  return entry.kind === 'segment';
}

export function isBookmarked(entry: TranscriptEntry): boolean {
  return isSegment(entry) && entry.isBookmarked;
}

export function createSegment(
  fields: Pick<Segment, 'id' | 'text' | 'startMs' | 'endMs'> & Partial<Segment>,
): Segment {
  return {
    kind: 'segment',
    speakerId: null,
    isTyped: false,
    isBookmarked: false,
    note: null,
    isTextCorrected: false,
    isSpeakerCorrected: false,
    ...fields,
  };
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

/** Mutates `entries`. An entry follows those that start at the same time. */
export function insertEntry(
  entries: TranscriptEntry[],
  entry: TranscriptEntry,
): void {
  const previousIndex = findLastEntryIndex(
    entries,
    ({ startMs }) => startMs <= entry.startMs,
  );
  entries.splice(previousIndex + 1, 0, entry);
}

export function getEntryEndMs(entry: TranscriptEntry): number {
  return isSegment(entry) ? entry.endMs : entry.startMs;
}
