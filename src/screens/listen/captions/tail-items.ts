import { shallowEqual } from 'react-redux';
import {
  createSegment,
  insertEntry,
  isSegment,
} from '../../../features/transcripts/entries';
import {
  GAP_DURATION_MS,
  groupParagraphs,
  type TranscriptItem,
} from '../../../features/transcripts/paragraphs';
import type {
  Segment,
  TranscriptEntry,
} from '../../../features/transcripts/transcript-records';

const PARTIAL_ID_PREFIX = 'partial:';

/** What decides the bubble of a partial run. Unlike its text, it rarely changes. */
export interface PartialPlacement {
  speakerId: string | null;
  startMs: number;
}

/** The index of the partial run that `segment` represents, or null for a stored segment. */
export function getPartialRunIndex({ id }: Segment): number | null {
  return id.startsWith(PARTIAL_ID_PREFIX)
    ? Number(id.slice(PARTIAL_ID_PREFIX.length))
    : null;
}

/**
 * Words without a speaker yet continue the bubble before them, and move only
 * if the speaker turns out to differ. After the user's finished sentence,
 * another speaker is more likely.
 */
function predictSpeakerId(
  previous: TranscriptEntry | undefined,
  startMs: number,
  userSpeakerId: string | undefined,
): string | null {
  if (
    previous?.kind !== 'segment' ||
    startMs - previous.endMs >= GAP_DURATION_MS
  ) {
    return null;
  }
  const isUserFinal =
    previous.speakerId === userSpeakerId &&
    getPartialRunIndex(previous) === null;
  return isUserFinal ? null : previous.speakerId;
}

function isLaterSoundTag(
  item: TranscriptItem,
  partialStartMs: number,
): boolean {
  return item.kind === 'soundTag' && item.startMs > partialStartMs;
}

/** The index of the item that the partial result follows. */
export function findTailStartIndex(
  items: TranscriptItem[],
  partialStartMs = Infinity,
): number {
  let index = items.length - 1;
  while (index > 0 && isLaterSoundTag(items[index], partialStartMs)) {
    index -= 1;
  }
  return Math.max(0, index);
}

function hasSameContent(
  first: TranscriptItem,
  second: TranscriptItem,
): boolean {
  return (
    first.kind === 'paragraph' &&
    second.kind === 'paragraph' &&
    first.isTurnStart === second.isTurnStart &&
    shallowEqual(first.segments, second.segments)
  );
}

export function isTurnContinuation(item: TranscriptItem | undefined): boolean {
  return item?.kind === 'paragraph' && !item.isTurnStart;
}

/** `lastItems`, which end `entries`, with the partial runs grouped as their final results will be. */
export function createTailItems(
  entries: TranscriptEntry[],
  lastItems: TranscriptItem[],
  placements: PartialPlacement[],
  userSpeakerId: string | undefined,
): TranscriptItem[] {
  const entryCount = lastItems.flatMap<TranscriptEntry>(item =>
    item.kind === 'paragraph' ? item.segments : item,
  ).length;
  const tailEntries = entries.slice(entries.length - entryCount);
  // The entry before the tail decides whether its first paragraph starts a turn.
  const context = entries.slice(-entryCount - 1, entries.length - entryCount);
  // The newest words follow every bubble, also a later typed reply, which could push them out of view.
  let startMs = tailEntries.filter(isSegment).at(-1)?.startMs ?? 0;
  placements.forEach(({ speakerId, startMs: runStartMs }, index) => {
    startMs = Math.max(startMs, runStartMs);
    const previous = tailEntries
      .filter(entry => entry.startMs <= startMs)
      .at(-1);
    insertEntry(
      tailEntries,
      createSegment({
        id: PARTIAL_ID_PREFIX + index,
        text: '',
        startMs,
        endMs: startMs,
        speakerId:
          speakerId ?? predictSpeakerId(previous, startMs, userSpeakerId),
      }),
    );
  });
  // An item that no partial run continues keeps its identity, so that its row is not rendered again.
  return groupParagraphs([...context, ...tailEntries], {
    startIndex: context.length,
  }).map(
    item => lastItems.find(lastItem => hasSameContent(lastItem, item)) ?? item,
  );
}
