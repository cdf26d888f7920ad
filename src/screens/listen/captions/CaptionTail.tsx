import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  selectLiveTranscript,
  selectPartialRuns,
} from '../../../features/captions/caption-selectors';
import type { TranscriptItem } from '../../../features/transcripts/paragraphs';
import type { TranscriptEntry } from '../../../features/transcripts/transcript-records';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { createTailItems, type PartialPlacement } from './tail-items';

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

interface CaptionTailProps {
  entries: TranscriptEntry[];
  /** The items at the end of `entries` that the list leaves to the tail. */
  lastItems: TranscriptItem[];
  renderRow(
    item: TranscriptItem,
    nextItem: TranscriptItem | undefined,
  ): ReactElement;
  onItemsChange(items: TranscriptItem[]): void;
  onRowLayout(tailIndex: number, heightPt: number): void;
}

/** The last rows and the partial result. They are outside the virtualized list, which a partial result never renders again. */
export function CaptionTail({
  entries,
  lastItems,
  renderRow,
  onItemsChange,
  onRowLayout,
}: CaptionTailProps): ReactElement {
  const placements = useAppSelector(
    selectPartialPlacements,
    arePlacementsEqual,
  );
  const userSpeakerId = useAppSelector(
    state =>
      selectLiveTranscript(state)?.speakers.find(({ isUser }) => isUser)?.id,
  );
  const items = useMemo(
    () => createTailItems(entries, lastItems, placements, userSpeakerId),
    [entries, lastItems, placements, userSpeakerId],
  );
  useLayoutEffect(() => onItemsChange(items), [items, onItemsChange]);

  return (
    <View>
      {items.map((item, index) => (
        <View
          key={index}
          onLayout={({ nativeEvent }) =>
            onRowLayout(index, nativeEvent.layout.height)
          }
        >
          {renderRow(item, items[index + 1])}
        </View>
      ))}
    </View>
  );
}
