import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { pinChanged } from '../../../features/captions/captions-slice';
import type { TranscriptItem } from '../../../features/transcripts/paragraphs';
import type { Session } from '../../../features/transcripts/transcript-records';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SegmentOptionsSheet } from '../../transcript/corrections/SegmentOptionsSheet';
import { WhoIsThisSheet } from '../../transcript/corrections/WhoIsThisSheet';
import { CaptionRow } from './CaptionRow';
import type { SheetRequest } from './ParagraphBubble';
import { StickyName } from './StickyName';
import { isTurnContinuation, useCaptionItems } from './use-caption-items';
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
  const items = useCaptionItems();
  const { listItems, tailItems } = items;
  const listRef = useRef<FlashListRef<TranscriptItem>>(null);
  const scrollProps = usePinnedScroll(listRef);
  const { stickyParagraph, handleScroll, handleTailRowLayout } =
    useStickyParagraph(listRef, items);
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
        renderItem={({ item, index }) =>
          renderRow(item, listItems[index + 1] ?? tailItems[0])
        }
        ListFooterComponent={
          <View>
            {tailItems.map((item, index) => (
              <View
                key={index}
                onLayout={({ nativeEvent }) =>
                  handleTailRowLayout(index, nativeEvent.layout.height)
                }
              >
                {renderRow(item, tailItems[index + 1])}
              </View>
            ))}
          </View>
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
