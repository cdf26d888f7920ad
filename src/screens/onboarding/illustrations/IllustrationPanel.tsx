import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import type { Palette } from '../../../theme/palettes';
import { ThemeContext, useTheme } from '../../../theme/theme-context';
import { useOutline } from '../../../theme/use-outline';

const CANVAS_SIZE_PT = { width: 340, height: 320 };
const MAX_SCALE = 1.2;

function getTintColor({ background, primary, isDark }: Palette): string {
  const primaryShare = isDark ? 0.26 : 0.15;
  return interpolateColor(primaryShare, [0, 1], [background, primary], 'RGB', {
    gamma: 1,
  });
}

/** A tinted panel that takes the free space. `children` are laid out at one size and scaled to fit it. */
export function IllustrationPanel({
  children,
}: PropsWithChildren): ReactElement {
  const { palette } = useTheme();
  const outline = useOutline();
  const [scale, setScale] = useState(0);
  // Text in an illustration is part of the picture, so it ignores the system text size.
  const theme = useMemo(() => ({ palette, textScale: 1 }), [palette]);

  return (
    <View
      aria-hidden
      className="max-h-[420px] min-h-40 flex-1 items-center justify-center overflow-hidden rounded-[32px]"
      style={[outline, { backgroundColor: getTintColor(palette) }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(
          Math.min(
            MAX_SCALE,
            layout.width / CANVAS_SIZE_PT.width,
            layout.height / CANVAS_SIZE_PT.height,
          ),
        )
      }
    >
      <View
        className="absolute justify-center gap-3 p-5"
        style={{ ...CANVAS_SIZE_PT, transform: [{ scale }] }}
      >
        <ThemeContext value={theme}>{children}</ThemeContext>
      </View>
    </View>
  );
}
