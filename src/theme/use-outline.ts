import type { ViewStyle } from 'react-native';
import { useTheme } from './theme-context';

/** The border that sets cards and controls apart in the high-contrast palettes. */
export function useOutline(): ViewStyle {
  const { palette } = useTheme();
  return { borderWidth: palette.outlineWidth, borderColor: palette.border };
}
