import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import {
  selectLiveTranscript,
  selectPartialRuns,
  selectVisibleEntries,
} from '../../../features/captions/caption-selectors';
import {
  createParagraphGrouper,
  type TranscriptItem,
} from '../../../features/transcripts/paragraphs';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import {
  createTailItems,
  findTailStartIndex,
  type PartialPlacement,
} from './tail-items';

export interface CaptionItems {
  /** The virtualized rows. A partial result does not change them. */
  listItems: TranscriptItem[];
  /** The rows after them: the last stored items and the partial runs. */
  tailItems: TranscriptItem[];
}

function selectPartialPlacements(state: RootState): PartialPlacement[] {
  // Android queues the view updates of a paused activity and replays them all at unlock.
  return state.app.isForeground
    ? selectPartialRuns(state).map(({ speaker, startMs }) => ({
        speakerId: speaker?.id ?? null,
        startMs,
      }))
    : [];
}

function arePlacementsEqual(
  first: PartialPlacement[],
  second: PartialPlacement[],
): boolean {
  return (
    first.length === second.length &&
    first.every((placement, index) => shallowEqual(placement, second[index]))
  );
}

export function useCaptionItems(): CaptionItems {
  const entries = useAppSelector(selectVisibleEntries);
  const placements = useAppSelector(
    selectPartialPlacements,
    arePlacementsEqual,
  );
  const userSpeakerId = useAppSelector(
    state =>
      selectLiveTranscript(state)?.speakers.find(({ isUser }) => isUser)?.id,
  );
  const [groupEntries] = useState(createParagraphGrouper);
  const items = groupEntries(entries);
  const tailIndex = findTailStartIndex(items, placements);
  const listItems = useMemo(
    () => items.slice(0, tailIndex),
    [items, tailIndex],
  );
  const tailItems = useMemo(
    () =>
      createTailItems(
        entries,
        items.slice(tailIndex),
        placements,
        userSpeakerId,
      ),
    [entries, items, tailIndex, placements, userSpeakerId],
  );
  return { listItems, tailItems };
}

export function isTurnContinuation(item: TranscriptItem | undefined): boolean {
  return item?.kind === 'paragraph' && !item.isTurnStart;
}
