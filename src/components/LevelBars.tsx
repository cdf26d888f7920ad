import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { ColorToken } from '../theme/palettes';
import { useTheme } from '../theme/theme-context';
import { useInputLevel } from './use-input-level';

const BAR_WEIGHTS = [0.5, 0.8, 1, 0.65, 0.95, 0.75, 0.45];
const MIN_BAR_SCALE = 0.18;

interface BarProps {
  level: SharedValue<number>;
  weight: number;
  style: ViewStyle;
}

function Bar({ level, weight, style }: BarProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleY: MIN_BAR_SCALE + (1 - MIN_BAR_SCALE) * weight * level.get() },
    ],
  }));
  return <Animated.View style={[style, animatedStyle]} />;
}

interface LevelBarsProps {
  color: ColorToken;
  heightPt: number;
}

/** Bars that follow the microphone level, to show that sound is arriving. */
export function LevelBars({ color, heightPt }: LevelBarsProps): ReactElement {
  const { palette } = useTheme();
  const level = useInputLevel();
  const barWidth = Math.round(Math.max(3, heightPt / 12));
  const barStyle = {
    width: barWidth,
    height: heightPt,
    borderRadius: barWidth,
    backgroundColor: palette[color],
  };
  return (
    <View aria-hidden className="flex-row" style={{ gap: barWidth }}>
      {BAR_WEIGHTS.map(weight => (
        <Bar key={weight} level={level} weight={weight} style={barStyle} />
      ))}
    </View>
  );
}
