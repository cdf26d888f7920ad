import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import { selectCaptionSizePt } from '../../../features/preferences/preferences-slice';
import type {
  Paragraph,
  TranscriptItem,
} from '../../../features/transcripts/paragraphs';
import { useAppSelector } from '../../../store/hooks';
import { isTurnContinuation } from './tail-items';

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
  handleTailItemsChange(items: TranscriptItem[]): void;
  handleTailRowLayout(tailIndex: number, heightPt: number): void;
}

export function useStickyParagraph(
  listRef: RefObject<List | null>,
  listItems: TranscriptItem[],
): StickyParagraph {
  const captionSizePt = useAppSelector(selectCaptionSizePt);
  const [stickyParagraph, setStickyParagraph] = useState<Paragraph | null>(
    null,
  );
  const layout = useRef({
    offsetY: 0,
    tailItems: [] as TranscriptItem[],
    tailHeights: [] as number[],
  }).current;

  function findStickyParagraph(): Paragraph | null {
    const { offsetY, tailItems, tailHeights } = layout;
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
    const [item, nextItem] = [row.index, row.index + 1].map(
      index => listItems.at(index) ?? tailItems.at(index - listItems.length),
    );
    const isNameAbove =
      isTurnContinuation(item) || offsetY > row.topY + NAME_INSET_PT;
    const isTurnLong =
      isTurnContinuation(nextItem) ||
      row.bottomY - offsetY > MIN_VISIBLE_HEIGHT_EM * captionSizePt;
    return item?.kind === 'paragraph' && isNameAbove && isTurnLong
      ? item
      : null;
  }

  function updateStickyParagraph(): void {
    const paragraph = findStickyParagraph();
    // A paragraph that only grew has the same name.
    if (
      paragraph?.id !== stickyParagraph?.id ||
      paragraph?.speakerId !== stickyParagraph?.speakerId
    ) {
      setStickyParagraph(paragraph);
    }
  }

  return {
    stickyParagraph,
    handleScroll(offsetY) {
      layout.offsetY = offsetY;
      updateStickyParagraph();
    },
    handleTailItemsChange(items) {
      layout.tailItems = items;
      updateStickyParagraph();
    },
    handleTailRowLayout(tailIndex, heightPt) {
      layout.tailHeights[tailIndex] = heightPt;
      updateStickyParagraph();
    },
  };
}
