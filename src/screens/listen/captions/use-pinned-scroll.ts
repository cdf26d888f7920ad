import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollViewProps } from 'react-native';
import { pinChanged } from '../../../features/captions/captions-slice';
import { selectCaptionSizePt } from '../../../features/preferences/preferences-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useServices } from '../../../store/services-context';

/** Within this distance of the end, the list counts as showing the latest text. */
const END_TOLERANCE_PT = 32;
/** After a rotation or a new text size, the list measures its rows again and moves the offset itself. */
const RELAYOUT_DURATION_MS = 500;

/** Follows new text while the pin is on. Scrolling up turns it off; scrolling back to the end turns it on. */
export function usePinnedScroll<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
): Omit<ScrollViewProps, 'maintainVisibleContentPosition'> {
  const dispatch = useAppDispatch();
  const isPinned = useAppSelector(state => state.captions.isPinned);
  const { clock } = useServices();
  const captionSizePt = useAppSelector(selectCaptionSizePt);
  const relayoutEndMs = useRef(0);
  const isDragging = useRef(false);
  const previousScroll = useRef({ offset: 0, maxOffset: 0, width: 0 });

  function followLatest(): void {
    if (isPinned && !isDragging.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  function beginRelayout(): void {
    relayoutEndMs.current = clock.getMonotonicMs() + RELAYOUT_DURATION_MS;
  }

  useEffect(followLatest, [isPinned, listRef]);
  useEffect(beginRelayout, [captionSizePt, clock]);

  return {
    onLayout() {
      beginRelayout();
      followLatest();
    },
    onContentSizeChange: followLatest,
    onScrollBeginDrag() {
      isDragging.current = true;
    },
    onScrollEndDrag() {
      isDragging.current = false;
    },
    onScroll({
      nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }) {
      const offset = contentOffset.y;
      const maxOffset = contentSize.height - layoutMeasurement.height;
      const previous = previousScroll.current;
      previousScroll.current = {
        offset,
        maxOffset,
        width: layoutMeasurement.width,
      };
      if (layoutMeasurement.width !== previous.width) {
        beginRelayout();
      }
      if (
        isPinned &&
        !isDragging.current &&
        clock.getMonotonicMs() < relayoutEndMs.current
      ) {
        followLatest();
        return;
      }

      // When measured rows replace estimates, the offset and its maximum move together.
      const movement = offset - previous.offset;
      const resize = maxOffset - previous.maxOffset;
      const isAtEnd = maxOffset - offset <= END_TOLERANCE_PT;
      if (isPinned && !isAtEnd && movement < Math.min(resize, 0) - 1) {
        dispatch(pinChanged(false));
      } else if (!isPinned && isAtEnd && movement > Math.max(resize, 0)) {
        dispatch(pinChanged(true));
      }
    },
  };
}
