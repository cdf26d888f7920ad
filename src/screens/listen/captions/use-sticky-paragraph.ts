import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import { selectCaptionSizePt } from '../../../features/preferences/preferences-slice';
import type {
  Paragraph,
  TranscriptItem,
} from '../../../features/transcripts/paragraphs';
import { useAppSelector } from '../../../store/hooks';
import { isTurnContinuation, type CaptionItems } from './use-caption-items';

/** The padding above a bubble's name. */
const NAME_INSET_PT = 8;
/** A turn with less than this in view keeps its last two lines uncovered instead. */
const MIN_VISIBLE_HEIGHT_EM = 3.4;

type List = FlashListRef<TranscriptItem>;

interface RowPosition {
  /** Counts the tail's rows after the list's. */
  index: number;
  topY: number;
  bottomY: number;
}

function findRowAt(
  list: List,
  listItemCount: number,
  tailHeights: number[],
  y: number,
): RowPosition | null {
  const listTopY = list.getFirstItemOffset();
  const lastLayout =
    listItemCount > 0 ? list.getLayout(listItemCount - 1) : undefined;
  let topY = listTopY + (lastLayout ? lastLayout.y + lastLayout.height : 0);
  if (y < topY) {
    const index = list.getFirstVisibleIndex();
    const layout = index >= 0 ? list.getLayout(index) : undefined;
    return layout
      ? {
          index,
          topY: listTopY + layout.y,
          bottomY: listTopY + layout.y + layout.height,
        }
      : null;
  }
  for (const [tailIndex, height] of tailHeights.entries()) {
    if (y < topY + height) {
      return { index: listItemCount + tailIndex, topY, bottomY: topY + height };
    }
    topY += height;
  }
  return null;
}

interface StickyParagraph {
  /** The paragraph at the top edge of the list, if its turn's name is above that edge. */
  stickyParagraph: Paragraph | null;
  handleScroll(offsetY: number): void;
  handleTailRowLayout(tailIndex: number, heightPt: number): void;
}

export function useStickyParagraph(
  listRef: RefObject<List | null>,
  { listItems, tailItems }: CaptionItems,
): StickyParagraph {
  const captionSizePt = useAppSelector(selectCaptionSizePt);
  const [stickyIndex, setStickyIndex] = useState<number | null>(null);
  const geometry = useRef({ offsetY: 0, tailHeights: [] as number[] }).current;
  const getItem = (index: number): TranscriptItem | undefined =>
    listItems[index] ?? tailItems[index - listItems.length];

  function findStickyIndex(): number | null {
    const { offsetY, tailHeights } = geometry;
    const row =
      listRef.current && offsetY > 0
        ? findRowAt(
            listRef.current,
            listItems.length,
            tailHeights.slice(0, tailItems.length),
            offsetY,
          )
        : null;
    if (row === null) {
      return null;
    }
    const isNameAbove =
      isTurnContinuation(getItem(row.index)) ||
      offsetY > row.topY + NAME_INSET_PT;
    const isTurnLong =
      isTurnContinuation(getItem(row.index + 1)) ||
      row.bottomY - offsetY > MIN_VISIBLE_HEIGHT_EM * captionSizePt;
    return isNameAbove && isTurnLong ? row.index : null;
  }

  const stickyItem = stickyIndex === null ? undefined : getItem(stickyIndex);
  return {
    stickyParagraph: stickyItem?.kind === 'paragraph' ? stickyItem : null,
    handleScroll(offsetY) {
      geometry.offsetY = offsetY;
      setStickyIndex(findStickyIndex());
    },
    handleTailRowLayout(tailIndex, heightPt) {
      geometry.tailHeights[tailIndex] = heightPt;
      setStickyIndex(findStickyIndex());
    },
  };
}
