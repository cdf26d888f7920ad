import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useInputLevel } from '../../../components/use-input-level';
import { useAppSelector } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme-context';

const BAR_WEIGHTS = [0.4, 0.75, 0.5, 1, 0.6];
const BAR_WIDTH_PT = 5;
const BAR_PITCH_PT = 9;

/** Both show the input level. `amplified` is a larger copy that illustrates the output. */
const VARIANTS = {
  input: { heightPt: 48, color: 'textMuted' },
  amplified: { heightPt: 112, color: 'primaryText' },
} as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** One vertical stroke for each bar. At `level` 0 only its round caps remain. */
function createBarPath(level: number, heightPt: number): string {
  'worklet';
  return BAR_WEIGHTS.map((weight, index) => {
    const length = Math.max(1, level * weight * (heightPt - BAR_WIDTH_PT));
    return `M${(index + 0.5) * BAR_PITCH_PT} ${
      (heightPt - length) / 2
    }v${length}`;
  }).join('');
}

/** The level animates on the UI thread, and causes no render. */
export function LevelMeter({
  variant,
}: {
  variant: keyof typeof VARIANTS;
}): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { heightPt, color } = VARIANTS[variant];
  const isOn = useAppSelector(state => state.boost.status === 'on');
  const level = useInputLevel(isOn);
  const barProps = useAnimatedProps(() => ({
    d: createBarPath(level.get(), heightPt),
  }));

  return (
    <View
      accessible={variant === 'input'}
      aria-hidden={variant !== 'input'}
      role="img"
      aria-label={t('boost.inputLevel')}
    >
      <Svg width={BAR_WEIGHTS.length * BAR_PITCH_PT} height={heightPt}>
        <AnimatedPath
          animatedProps={barProps}
          stroke={palette[isOn ? color : 'controlBorder']}
          strokeWidth={BAR_WIDTH_PT}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
