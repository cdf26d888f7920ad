import { clsx } from 'clsx';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useOutline } from '../theme/use-outline';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const PULSE_DURATION_MS = 1_200;
const PULSE_SCALE = 0.93;
const RING_WIDTH_PT = 16;

interface RoundButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** The visible word, if it is shorter than `label`. */
  text?: string;
  icon: IconComponent;
  diameterPt: number;
  /** Filled with the accent color, instead of gray. */
  isHighlighted?: boolean;
  isPulsing?: boolean;
}

function Rings({ isPulsing }: { isPulsing: boolean }): ReactElement {
  const scale = useSharedValue(1);
  useEffect(() => {
    // Reanimated skips both animations under Reduce Motion.
    scale.set(
      isPulsing
        ? withRepeat(
            withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }),
            -1,
            true,
          )
        : withTiming(1),
    );
  }, [isPulsing, scale]);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
      <View className="absolute inset-0 rounded-full bg-primary opacity-10" />
      <View className="absolute inset-4 rounded-full bg-primary opacity-20" />
    </Animated.View>
  );
}

/** The main control of Listen and Boost. */
export function RoundButton({
  label,
  text = label,
  icon,
  diameterPt,
  isHighlighted = true,
  isPulsing = false,
  ...touchableProps
}: RoundButtonProps): ReactElement {
  const outline = useOutline();
  const color = isHighlighted ? 'onPrimary' : 'text';
  return (
    <View className="self-center" style={{ padding: 2 * RING_WIDTH_PT }}>
      {isHighlighted && <Rings isPulsing={isPulsing} />}
      <Touchable
        label={label}
        className={clsx(
          'items-center justify-center gap-1 rounded-full',
          isHighlighted ? 'bg-primary' : 'bg-control',
        )}
        style={[
          { width: diameterPt, height: diameterPt },
          !isHighlighted && outline,
        ]}
        {...touchableProps}
      >
        <Icon icon={icon} color={color} size={Math.round(diameterPt / 3)} />
        <AppText weight="bold" color={color} sizePt={24}>
          {text}
        </AppText>
      </Touchable>
    </View>
  );
}
