import type { Segment, SoundTag, TranscriptEntry } from './transcript-records';

/** A paragraph ends at the first segment boundary after this many characters, which bounds the cost of rendering one. */
const PARAGRAPH_LENGTH = 240;
/** A pause this long starts a new turn, which shows its time. */
export const GAP_DURATION_MS = 60_000;

/** Consecutive segments of one speaker. A turn is one or more paragraphs. */
export interface Paragraph {
  kind: 'paragraph';
  /** The id of the first segment. */
  id: string;
  segments: Segment[];
  speakerId: string | null;
  isTyped: boolean;
  /** False where a long turn continues. */
  isTurnStart: boolean;
  isAfterGap: boolean;
}

export type TranscriptItem = Paragraph | SoundTag;

function isSameTurn(
  previous: Segment,
  next: Pick<Segment, 'speakerId' | 'isTyped' | 'startMs'>,
): boolean {
  return (
    previous.speakerId === next.speakerId &&
    previous.isTyped === next.isTyped &&
    next.startMs - previous.endMs < GAP_DURATION_MS
  );
}

export function isParagraphFull({ segments }: Paragraph): boolean {
  let length = 0;
  for (const { text } of segments) {
    length += text.length;
  }
  return length >= PARAGRAPH_LENGTH;
}

function createParagraph(
  segment: Segment,
  previous: TranscriptEntry | undefined,
): Paragraph {
  const previousEndMs =
    previous?.kind === 'segment' ? previous.endMs : previous?.startMs ?? 0;
  return {
    kind: 'paragraph',
    id: segment.id,
    segments: [segment],
    speakerId: segment.speakerId,
    isTyped: segment.isTyped,
    isTurnStart: previous?.kind !== 'segment' || !isSameTurn(previous, segment),
    isAfterGap: segment.startMs - previousEndMs >= GAP_DURATION_MS,
  };
}

interface GroupingOptions {
  /** Omits the entries before this index, at which an item starts. */
  startIndex?: number;
  /** Whether a full paragraph may end between two segments of a turn. */
  canBreakBefore?(segment: Segment, previous: Segment): boolean;
}

export function groupParagraphs(
  entries: readonly TranscriptEntry[],
  { startIndex = 0, canBreakBefore = () => true }: GroupingOptions = {},
): TranscriptItem[] {
  const items: TranscriptItem[] = [];
  let paragraph: Paragraph | null = null;
  for (let index = startIndex; index < entries.length; index += 1) {
    const entry = entries[index];
    const previous = entries[index - 1];
    if (entry.kind !== 'segment') {
      paragraph = null;
      items.push(entry);
    } else if (
      paragraph !== null &&
      previous.kind === 'segment' &&
      isSameTurn(previous, entry) &&
      !(isParagraphFull(paragraph) && canBreakBefore(entry, previous))
    ) {
      paragraph.segments.push(entry);
    } else {
      paragraph = createParagraph(entry, previous);
      items.push(paragraph);
    }
  }
  return items;
}

function countEntries(item: TranscriptItem): number {
  return item.kind === 'paragraph' ? item.segments.length : 1;
}

function isSameItem(first: TranscriptItem, second?: TranscriptItem): boolean {
  if (first.kind !== 'paragraph' || second?.kind !== 'paragraph') {
    return first === second;
  }
  return (
    first.isTurnStart === second.isTurnStart &&
    first.isAfterGap === second.isAfterGap &&
    first.segments.length === second.segments.length &&
    first.segments.every((segment, index) => segment === second.segments[index])
  );
}

/**
 * A memoized `groupParagraphs` for one list. It regroups from the first
 * changed entry, and an unchanged item keeps its identity.
 */
export function createParagraphGrouper(): (
  entries: readonly TranscriptEntry[],
) => TranscriptItem[] {
  let lastEntries: readonly TranscriptEntry[] = [];
  let items: TranscriptItem[] = [];

  return entries => {
    if (entries === lastEntries) {
      return items;
    }
    const sharedCount = Math.min(entries.length, lastEntries.length);
    let changedIndex = 0;
    while (
      changedIndex < sharedCount &&
      entries[changedIndex] === lastEntries[changedIndex]
    ) {
      changedIndex += 1;
    }
    // The changed entry may join the paragraph before it, so that one is regrouped too.
    let keptCount = items.length;
    let startIndex = lastEntries.length;
    while (keptCount > 0 && startIndex >= changedIndex) {
      keptCount -= 1;
      startIndex -= countEntries(items[keptCount]);
    }
    const oldItems = new Map(
      items.slice(keptCount).map(item => [item.id, item]),
    );
    const newItems = groupParagraphs(entries, { startIndex }).map(item => {
      const oldItem = oldItems.get(item.id);
      return oldItem && isSameItem(item, oldItem) ? oldItem : item;
    });
    items = items.slice(0, keptCount).concat(newItems);
    lastEntries = entries;
    return items;
  };
}
