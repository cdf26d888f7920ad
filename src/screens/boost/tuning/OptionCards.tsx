import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { LevelBars } from '../../../components/LevelBars';
import { Touchable } from '../../../components/Touchable';
import { useViewport } from '../../../components/use-viewport';
import type { TuningOption } from '../../../features/boost/tuning';
import { useTheme } from '../../../theme/theme-context';
import { useOutline } from '../../../theme/use-outline';

const OPTIONS: TuningOption[] = [1, 2];

interface OptionCardsProps {
  getText(option: TuningOption): string;
  /** What a screen reader says, if it is more than the visible text. */
  getLabel?(option: TuningOption): string;
  textSizePt: number;
  playingOption: TuningOption;
  onPlay(option: TuningOption): void;
}

/** Two sounds, of which exactly one plays. */
export function OptionCards({
  getText,
  getLabel = getText,
  textSizePt,
  playingOption,
  onPlay,
}: OptionCardsProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const outline = useOutline();
  const { height } = useViewport();
  const playingStyle = {
    backgroundColor: palette.blueTint,
    borderColor: palette.primaryText,
    borderWidth: 3,
  };
  return (
    <View role="radiogroup" className="flex-row gap-3">
      {OPTIONS.map(option => {
        const isPlaying = option === playingOption;
        const stateText = t(
          isPlaying ? 'boost.tuning.playing' : 'boost.tuning.tapToHear',
        );
        return (
          <Touchable
            key={option}
            role="radio"
            label={`${getLabel(option)}, ${stateText}`}
            actionKey={getLabel(option)}
            aria-checked={isPlaying}
            className={clsx(
              'flex-1 items-center justify-center rounded-[24px] bg-card px-2',
              height > 700 ? 'h-44 gap-2' : 'py-2',
            )}
            style={isPlaying ? playingStyle : outline}
            onPress={() => onPlay(option)}
          >
            <AppText
              weight="bold"
              sizePt={textSizePt}
              color={isPlaying ? 'primaryText' : 'text'}
            >
              {getText(option)}
            </AppText>
            <View className="min-h-7 flex-row flex-wrap items-center justify-center gap-x-2">
              {isPlaying && <LevelBars color="primaryText" heightPt={26} />}
              <AppText
                variant="status"
                color={isPlaying ? 'primaryText' : 'textMuted'}
                className="text-center"
              >
                {stateText}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
