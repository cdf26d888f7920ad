import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';
import { useInterval } from '../../../components/use-interval';

/** FlashList reapplies `initialScrollIndex` for 100 ms after its first layout, which would undo an earlier scroll. */
const INITIAL_SCROLL_DURATION_MS = 200;

interface ScrollToIndex {
  /** Pass it to the list's `onLoad`. */
  handleLoad(): void;
  scrollToIndex(index: number): void;
}

/** Defers a scroll until the list has finished its initial one. */
export function useScrollToIndex<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
): ScrollToIndex {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'ready'>(
    'loading',
  );
  const [request, setRequest] = useState<{ index: number } | null>(null);
  useInterval(
    () => setStatus('ready'),
    status === 'loaded' ? INITIAL_SCROLL_DURATION_MS : null,
  );

  useEffect(() => {
    if (status === 'ready' && request !== null) {
      listRef.current?.scrollToIndex(request);
    }
  }, [status, request, listRef]);

  return {
    handleLoad: () => setStatus('loaded'),
    scrollToIndex: index => setRequest({ index }),
  };
}
