import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme-context';

/** Below this width per unit of text scale, layouts omit decoration. */
const MIN_REGULAR_WIDTH_PT = 280;
const MIN_REGULAR_HEIGHT_PT = 500;

interface Viewport {
  width: number;
  height: number;
  isLandscape: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** The width is small relative to the system text size. */
  isNarrow: boolean;
}

export function useViewport(): Viewport {
  const { width, height } = useSafeAreaFrame();
  const { textScale } = useTheme();
  return {
    width,
    height,
    isLandscape: width > height,
    isShort: width > height && height < MIN_REGULAR_HEIGHT_PT,
    isNarrow: width / textScale < MIN_REGULAR_WIDTH_PT,
  };
}
