import { clsx } from 'clsx';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Icon, type IconComponent } from '../../../components/Icon';
import { convertToMeterLevel } from '../../../components/use-input-level';
import { useViewport } from '../../../components/use-viewport';
import { useServices } from '../../../store/services-context';
import { getTintToken, type Accent } from '../../../theme/palettes';
import { useTheme } from '../../../theme/theme-context';

const BAR_COUNT = 19;
const BAR_WIDTH_PT = 6;
const BAR_PITCH_PT = 13;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function createBarPath(levels: number[], heightPt: number): string {
  'worklet';
  return levels
    .map((level, index) => {
      const length = Math.max(1, level * (heightPt - BAR_WIDTH_PT));
      return `M${(index + 0.5) * BAR_PITCH_PT} ${
        (heightPt - length) / 2
      }v${length}`;
    })
    .join('');
}

/** The level of each of the last chunks, newest at the right. It causes no render. */
function LevelHistory({ heightPt }: { heightPt: number }): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { microphone } = useServices();
  const levels = useSharedValue<number[]>(new Array(BAR_COUNT).fill(0));
  useEffect(() => {
    let history: number[] = new Array(BAR_COUNT).fill(0);
    return microphone.on('chunk', ({ levelDbfs }) => {
      history = [...history.slice(1), convertToMeterLevel(levelDbfs)];
      levels.set(history);
    });
  }, [levels, microphone]);
  const barProps = useAnimatedProps(() => ({
    d: createBarPath(levels.get(), heightPt),
  }));
  return (
    <View accessible role="img" aria-label={t('customSounds.recording.level')}>
      <Svg width={BAR_COUNT * BAR_PITCH_PT} height={heightPt}>
        <AnimatedPath
          animatedProps={barProps}
          stroke={palette.blue}
          strokeWidth={BAR_WIDTH_PT}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

interface SoundPanelProps {
  icon: IconComponent;
  accent?: Accent;
  /** Shows the live level, for a user who cannot hear whether the sound plays. */
  isListening?: boolean;
}

/** The illustration of an enrollment step. A low viewport shows the level without the icon. */
export function SoundPanel({
  icon,
  accent = 'blue',
  isListening = false,
}: SoundPanelProps): ReactElement {
  const { palette } = useTheme();
  const { height, isNarrow } = useViewport();
  const isTall = height > 760 && !isNarrow;
  return (
    <View
      className={clsx(
        'items-center justify-center gap-2 rounded-[24px]',
        isTall ? 'h-40' : 'h-20',
      )}
      style={{
        backgroundColor: palette[getTintToken(accent)],
        borderColor: palette[accent],
        borderWidth: palette.outlineWidth,
      }}
    >
      {(isTall || !isListening) && (
        <Icon
          icon={icon}
          color={accent}
          size={isTall && !isListening ? 80 : 48}
        />
      )}
      {isListening && <LevelHistory heightPt={64} />}
    </View>
  );
}
