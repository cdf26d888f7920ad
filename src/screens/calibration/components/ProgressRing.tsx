import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import {
  CHUNK_SAMPLE_COUNT,
  convertSamplesToMs,
} from '../../../audio/audio-format';
import { useTheme } from '../../../theme/theme-context';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Progress arrives once per chunk, so this timing moves the arc at a constant speed. */
const CHUNK_TIMING = {
  duration: convertSamplesToMs(CHUNK_SAMPLE_COUNT),
  easing: Easing.linear,
};

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  diameterPt: number;
  strokeWidthPt: number;
}

export function ProgressRing({
  progress,
  diameterPt,
  strokeWidthPt,
  children,
}: PropsWithChildren<ProgressRingProps>): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const center = diameterPt / 2;
  const radius = center - strokeWidthPt / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: strokeWidthPt,
  };

  const shownProgress = useSharedValue(progress);
  useEffect(
    () => shownProgress.set(withTiming(progress, CHUNK_TIMING)),
    [progress, shownProgress],
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownProgress.get()),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('calibration.ring.label')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Svg width={diameterPt} height={diameterPt}>
        <Circle
          {...circle}
          stroke={palette.controlBorder}
          strokeOpacity={0.3}
        />
        <AnimatedCircle
          {...circle}
          stroke={palette.primary}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
          animatedProps={arcProps}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center gap-2">
        {children}
      </View>
    </View>
  );
}
