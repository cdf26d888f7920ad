import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../theme/theme-context';
import type { TurnAppearance } from './use-turn-appearance';

const DOT_SIZE_RATIO = 0.68;

interface SpeakerNameProps {
  appearance: TurnAppearance;
  /** Screen readers skip it, so that the words follow the name directly. */
  time?: string;
  testID: string;
}

export function SpeakerName({
  appearance,
  time,
  testID,
}: SpeakerNameProps): ReactElement {
  const { label, isOwn, nameColor, nameSizePt } = appearance;
  const { palette } = useTheme();
  const dotSizePt = Math.round(nameSizePt * DOT_SIZE_RATIO);
  return (
    <View className="flex-row items-center gap-1.5">
      {!isOwn && (
        <View
          className="rounded-full"
          style={{
            width: dotSizePt,
            height: dotSizePt,
            backgroundColor: palette[nameColor],
          }}
        />
      )}
      <View className="shrink flex-row flex-wrap gap-x-2">
        <AppText
          testID={testID}
          aria-label={`${label}:`}
          weight="bold"
          sizePt={nameSizePt}
          color={nameColor}
          className="shrink"
        >
          {label}
        </AppText>
        {time !== undefined && (
          <AppText
            testID="turn-time"
            aria-hidden
            sizePt={nameSizePt}
            color={isOwn ? 'onPrimary' : 'textMuted'}
          >
            {time}
          </AppText>
        )}
      </View>
    </View>
  );
}
