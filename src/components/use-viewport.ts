import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme-context';

/** Below this width per unit of text scale, decoration gives way to text. */
const MIN_COMFORTABLE_WIDTH_PT = 280;
const MIN_COMFORTABLE_HEIGHT_PT = 500;

interface Viewport {
  width: number;
  height: number;
  isLandscape: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** The system text size is large for the width. */
  isCramped: boolean;
}

export function useViewport(): Viewport {
  const { width, height } = useSafeAreaFrame();
  const { textScale } = useTheme();
  return {
    width,
    height,
    isLandscape: width > height,
    isShort: width > height && height < MIN_COMFORTABLE_HEIGHT_PT,
    isCramped: width / textScale < MIN_COMFORTABLE_WIDTH_PT,
  };
}
