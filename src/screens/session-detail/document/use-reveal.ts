import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { TranscriptItem } from '../../../features/transcripts/paragraphs';
import { useServices } from '../../../store/services-context';

const CHECK_INTERVAL_MS = 32;
/** The list moves its rows for a few frames after a scroll, as it measures them. */
const STABLE_CHECK_COUNT = 4;
const MAX_CHECK_COUNT = 150;
/** Where the bottom of the marker goes, and where it may stay, as fractions of the viewport's height. */
const TARGET_POSITION = 0.45;
const MIN_POSITION = 0.25;
const MAX_POSITION = 0.7;

/** A row to show, identified by its index. The row renders the marker, which ends at the line to show. */
export interface RevealRequest {
  itemIndex: number;
}

interface RevealRefs {
  listRef: RefObject<FlashListRef<TranscriptItem> | null>;
  viewportRef: RefObject<View | null>;
  markerRef: RefObject<View | null>;
}

function measureView(view: View): Promise<{ top: number; height: number }> {
  return new Promise(resolve =>
    view.measureInWindow((_left, top, _width, height) =>
      resolve({ top, height }),
    ),
  );
}

/** Resolves to the offset that the list must scroll to, or to null if the marker is in position. */
async function findScrollOffset(
  list: FlashListRef<TranscriptItem>,
  viewport: View,
  marker: View | null,
  itemIndex: number,
): Promise<number | null> {
  if (marker === null) {
    return list.getFirstItemOffset() + (list.getLayout(itemIndex)?.y ?? 0);
  }
  const [viewportBox, markerBox] = await Promise.all(
    [viewport, marker].map(measureView),
  );
  const position =
    (markerBox.top + markerBox.height - viewportBox.top) / viewportBox.height;
  if (position >= MIN_POSITION && position <= MAX_POSITION) {
    return null;
  }
  const offset = list.getAbsoluteLastScrollOffset();
  const maxOffset =
    list.getFirstItemOffset() +
    list.getChildContainerDimensions().height -
    viewportBox.height;
  const targetOffset = Math.max(
    0,
    Math.min(
      maxOffset,
      offset + (position - TARGET_POSITION) * viewportBox.height,
    ),
  );
  // At either end of the list, the marker is as close as it can get.
  return Math.abs(targetOffset - offset) < 1 ? null : targetOffset;
}

/**
 * Scrolls until the marker is in view. The list only estimates the rows that it
 * has not rendered, so one scroll can miss by screens: this measures and corrects.
 */
export function useReveal(
  { listRef, viewportRef, markerRef }: RevealRefs,
  request: RevealRequest | null,
  onFinish: () => void,
): void {
  const { clock } = useServices();
  const onFinishRef = useRef(onFinish);
  onFinishRef.current = onFinish;

  useEffect(() => {
    if (request === null) {
      return;
    }
    let isCancelled = false;
    async function revealMarker(itemIndex: number): Promise<void> {
      let stableCount = 0;
      for (
        let checkCount = 0;
        checkCount < MAX_CHECK_COUNT && stableCount < STABLE_CHECK_COUNT;
        checkCount += 1
      ) {
        const [list, viewport] = [listRef.current, viewportRef.current];
        const offset =
          list &&
          viewport &&
          (await findScrollOffset(
            list,
            viewport,
            markerRef.current,
            itemIndex,
          ));
        if (isCancelled) {
          return;
        }
        stableCount = offset === null ? stableCount + 1 : 0;
        if (offset !== null) {
          list?.scrollToOffset({ offset, animated: false });
        }
        await new Promise<void>(resolve =>
          clock.setTimeout(resolve, CHECK_INTERVAL_MS),
        );
      }
      if (!isCancelled) {
        onFinishRef.current();
      }
    }
    revealMarker(request.itemIndex);
    return () => {
      isCancelled = true;
    };
  }, [clock, listRef, markerRef, request, viewportRef]);
}
