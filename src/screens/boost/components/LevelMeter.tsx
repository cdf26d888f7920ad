import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useInputLevel } from '../../../components/use-input-level';
import { useAppSelector } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme-context';

const HEIGHT_PT = 24;
const SEGMENT_WIDTH_PT = 7;
const SEGMENT_PITCH_PT = 11;
/** Unlit segments are thinner, so that color is not the only difference. */
const UNLIT_SEGMENT_WIDTH_PT = 4;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** One vertical stroke for each segment, inset for its round caps. */
function createSegmentPath(segmentCount: number): string {
  'worklet';
  const inset = SEGMENT_WIDTH_PT / 2;
  let path = 'M0 0';
  for (let index = 0; index < segmentCount; index++) {
    const x = (index + 0.5) * SEGMENT_PITCH_PT;
    path += `M${x} ${inset}V${HEIGHT_PT - inset}`;
  }
  return path;
}

/** The level animates on the UI thread, and causes no render. */
export function LevelMeter(): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const isOn = useAppSelector(state => state.boost.status === 'on');
  const level = useInputLevel(isOn);
  const [widthPt, setWidthPt] = useState(0);
  const segmentCount = Math.floor(widthPt / SEGMENT_PITCH_PT);
  const litSegmentProps = useAnimatedProps(() => ({
    d: createSegmentPath(Math.round(level.get() * segmentCount)),
  }));

  return (
    <Card
      accessible
      role="img"
      aria-label={t('boost.inputLevel')}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2"
    >
      <AppText variant="label">{t('boost.input')}</AppText>
      <View
        className="flex-1"
        onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={HEIGHT_PT}>
          <Path
            d={createSegmentPath(segmentCount)}
            stroke={palette.controlBorder}
            strokeOpacity={0.35}
            strokeWidth={UNLIT_SEGMENT_WIDTH_PT}
            strokeLinecap="round"
          />
          <AnimatedPath
            animatedProps={litSegmentProps}
            stroke={palette.successText}
            strokeWidth={SEGMENT_WIDTH_PT}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </Card>
  );
}
