import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import type {
  Paragraph,
  TranscriptItem,
} from '../../../features/transcripts/paragraphs';
import type { Transcript } from '../../../features/transcripts/transcript-records';
import { SoundTagLine } from '../../transcript/components/SoundTagLine';
import { SegmentOptionsSheet } from '../../transcript/corrections/SegmentOptionsSheet';
import type { FindResult } from '../hooks/use-find';
import { ParagraphRow } from './ParagraphRow';
import { TimeScrubber } from './TimeScrubber';
import { getItemStartMs } from './timeline';
import { useReveal, type RevealRequest } from './use-reveal';

/** A shorter transcript is quicker to scroll, and keeps the width for its text. */
const MIN_SCRUBBER_ITEM_COUNT = 15;
/** Any part of a row counts as visible, since a row can be taller than the screen. */
const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 0,
  minimumViewTime: 0,
};

interface SegmentRequest extends RevealRequest {
  segmentId: string;
}

function createRequest(
  items: TranscriptItem[],
  segmentId: string,
): SegmentRequest | null {
  const itemIndex = items.findIndex(
    item =>
      item.kind === 'paragraph' &&
      item.segments.some(({ id }) => id === segmentId),
  );
  return itemIndex === -1 ? null : { itemIndex, segmentId };
}

interface DocumentListProps {
  transcript: Transcript;
  items: TranscriptItem[];
  /** Its matches are highlighted, and each new selection is scrolled into view. */
  findResult: FindResult | null;
  header: ReactElement;
}

/** The paragraphs of a saved transcript, with the time scrubber. A tap on a sentence opens its options. */
export function DocumentList({
  transcript: { session },
  items,
  findResult,
  header,
}: DocumentListProps): ReactElement {
  const listRef = useRef<FlashListRef<TranscriptItem>>(null);
  const viewportRef = useRef<View>(null);
  const markerRef = useRef<View>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [topMs, setTopMs] = useState(0);
  const [options, setOptions] = useState<{
    segmentId: string;
    paragraphSegmentIds: string[];
  }>();
  const [request, setRequest] = useState<SegmentRequest | null>(null);
  const revealSegment = (segmentId: string) =>
    setRequest(createRequest(items, segmentId));
  useReveal(
    { listRef, viewportRef, markerRef },
    isLoaded ? request : null,
    () => setRequest(null),
  );

  const selection = findResult?.selection ?? null;
  const [revealedSelection, setRevealedSelection] =
    useState<typeof selection>(null);
  if (selection !== revealedSelection) {
    setRevealedSelection(selection);
    if (selection !== null) {
      revealSegment(selection.segmentId);
    }
  }

  const matchedIds = useMemo(
    () => new Set(findResult?.segmentIds),
    [findResult?.segmentIds],
  );
  const openOptions = useCallback(
    (segmentId: string, { segments }: Paragraph) =>
      setOptions({
        segmentId,
        paragraphSegmentIds: segments.map(({ id }) => id),
      }),
    [],
  );
  const query = findResult?.query;
  const renderItem = useCallback(
    ({ item, index }: { item: TranscriptItem; index: number }) =>
      item.kind === 'soundTag' ? (
        <SoundTagLine tag={item} className="px-4 py-1.5" />
      ) : (
        <ParagraphRow
          session={session}
          paragraph={item}
          query={query}
          matchedIds={matchedIds}
          selectedId={
            item.segments.find(({ id }) => id === selection?.segmentId)?.id
          }
          marker={
            index === request?.itemIndex
              ? { segmentId: request.segmentId, ref: markerRef }
              : undefined
          }
          onPress={openOptions}
        />
      ),
    [session, query, matchedIds, selection, request, openOptions],
  );

  return (
    <View ref={viewportRef} collapsable={false} className="flex-1 flex-row">
      <View className="flex-1">
        <FlashList
          ref={listRef}
          testID="transcript-list"
          data={items}
          keyExtractor={item => item.id}
          getItemType={item => item.kind}
          renderItem={renderItem}
          ListHeaderComponent={header}
          ListFooterComponent={<View className="h-3" />}
          showsVerticalScrollIndicator={items.length < MIN_SCRUBBER_ITEM_COUNT}
          keyboardDismissMode="on-drag"
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={({ viewableItems: [first] }) =>
            first && setTopMs(getItemStartMs(first.item))
          }
          onLoad={() => setIsLoaded(true)}
          onScrollBeginDrag={() => setRequest(null)}
        />
      </View>
      {items.length >= MIN_SCRUBBER_ITEM_COUNT && (
        <TimeScrubber
          session={session}
          items={items}
          shownMs={topMs}
          onSelect={revealSegment}
        />
      )}
      {options !== undefined && (
        <SegmentOptionsSheet
          sessionId={session.id}
          {...options}
          onClose={() => setOptions(undefined)}
        />
      )}
    </View>
  );
}
