import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import {
  selectPartialRuns,
  selectVisibleEntries,
} from '../../../features/captions/caption-selectors';
import { pinChanged } from '../../../features/captions/captions-slice';
import {
  createParagraphGrouper,
  type TranscriptItem,
} from '../../../features/transcripts/paragraphs';
import type { Session } from '../../../features/transcripts/transcript-records';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SegmentOptionsSheet } from '../../transcript/corrections/SegmentOptionsSheet';
import { WhoIsThisSheet } from '../../transcript/corrections/WhoIsThisSheet';
import { CaptionRow } from './CaptionRow';
import { CaptionTail } from './CaptionTail';
import type { SheetRequest } from './ParagraphBubble';
import { StickyName } from './StickyName';
import { findTailStartIndex, isTurnContinuation } from './tail-items';
import { usePinnedScroll } from './use-pinned-scroll';
import { useStickyParagraph } from './use-sticky-paragraph';

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end' },
});

function JumpToLatestButton(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPinned = useAppSelector(state => state.captions.isPinned);
  return isPinned ? null : (
    <Button
      label={t('listen.jumpToLatest')}
      icon={ArrowDown}
      isCompact
      className="mx-4 mt-1 self-center"
      onPress={() => dispatch(pinChanged(true))}
    />
  );
}

export function CaptionList({ session }: { session: Session }): ReactElement {
  const entries = useAppSelector(selectVisibleEntries);
  const [groupEntries] = useState(createParagraphGrouper);
  const items = groupEntries(entries);
  const tailIndex = useAppSelector(state =>
    findTailStartIndex(items, selectPartialRuns(state).at(0)?.startMs),
  );
  const [listItems, lastItems] = useMemo(
    () => [items.slice(0, tailIndex), items.slice(tailIndex)],
    [items, tailIndex],
  );
  const listRef = useRef<FlashListRef<TranscriptItem>>(null);
  const scrollProps = usePinnedScroll(listRef);
  const {
    stickyParagraph,
    handleScroll,
    handleTailItemsChange,
    handleTailRowLayout,
  } = useStickyParagraph(listRef, listItems);
  const [request, setRequest] = useState<SheetRequest | null>(null);
  // The release that ends a long press can also arrive as a tap.
  const requestSheet = useCallback(
    (newRequest: SheetRequest) => setRequest(current => current ?? newRequest),
    [],
  );
  const closeSheet = useCallback(() => setRequest(null), []);

  function renderRow(
    item: TranscriptItem,
    nextItem: TranscriptItem | undefined,
  ): ReactElement {
    return (
      <CaptionRow
        item={item}
        session={session}
        isContinued={isTurnContinuation(nextItem)}
        onRequestSheet={requestSheet}
      />
    );
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="caption-list"
        data={listItems}
        keyExtractor={item => item.id}
        getItemType={item => item.kind}
        renderItem={({ item, index }) => renderRow(item, items[index + 1])}
        ListFooterComponent={
          <CaptionTail
            entries={entries}
            lastItems={lastItems}
            renderRow={renderRow}
            onItemsChange={handleTailItemsChange}
            onRowLayout={handleTailRowLayout}
          />
        }
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
        onScroll={event => {
          scrollProps.onScroll?.(event);
          handleScroll(event.nativeEvent.contentOffset.y);
        }}
      />
      {stickyParagraph && (
        <StickyName
          sessionId={session.id}
          paragraph={stickyParagraph}
          onRequestSheet={requestSheet}
        />
      )}
      <JumpToLatestButton />
      {request?.sheet === 'options' && (
        <SegmentOptionsSheet
          sessionId={session.id}
          segmentId={request.segmentId}
          paragraphSegmentIds={request.paragraphSegmentIds}
          onClose={closeSheet}
        />
      )}
      {request?.sheet === 'whoIsThis' && (
        <WhoIsThisSheet
          sessionId={session.id}
          segmentId={request.segmentId}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
