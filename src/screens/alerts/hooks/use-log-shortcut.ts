import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Detection } from '../../../features/alerts/detection-repository';

/** The log counts as visible once this much of it is on screen. */
const MIN_VISIBLE_LOG_HEIGHT_PT = 100;

interface LogShortcut {
  listRef: RefObject<FlashListRef<Detection> | null>;
  isLogVisible: boolean;
  /** For the view that holds everything above the log. */
  handleControlsLayout(event: LayoutChangeEvent): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** Scrolls to the log, or back to the top if the log is visible. */
  toggleSection(): void;
}

export function useLogShortcut(): LogShortcut {
  const listRef = useRef<FlashListRef<Detection>>(null);
  const logOffsetPt = useRef(0);
  const [isLogVisible, setIsLogVisible] = useState(false);
  const isMotionReduced = useReducedMotion();

  return {
    listRef,
    isLogVisible,
    handleControlsLayout({ nativeEvent }) {
      logOffsetPt.current = nativeEvent.layout.height;
    },
    handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
      const bottomPt = contentOffset.y + layoutMeasurement.height;
      setIsLogVisible(
        bottomPt - logOffsetPt.current >= MIN_VISIBLE_LOG_HEIGHT_PT,
      );
    },
    toggleSection() {
      listRef.current?.scrollToOffset({
        offset: isLogVisible ? 0 : logOffsetPt.current,
        animated: !isMotionReduced,
      });
    },
  };
}
