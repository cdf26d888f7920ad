import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Speaker } from '../../../features/transcripts/transcript-records';
import { truncateGraphemes } from '../../../text/graphemes';
import { getSpeakerColors } from '../../../theme/palettes';
import { useTheme } from '../../../theme/theme-context';
import { AppText } from '../../../components/AppText';

export type SpeakerAppearance = Pick<Speaker, 'label' | 'colorIndex'>;

/** The number of "Speaker 3", or the first character of a name. */
function getInitial(label: string): string {
  return (
    /\s(\d)$/.exec(label)?.[1] ?? truncateGraphemes(label, 1).toUpperCase()
  );
}

export function useSpeakerColor(speaker: SpeakerAppearance | null): string {
  const { palette } = useTheme();
  return speaker === null
    ? palette.textMuted
    : getSpeakerColors(palette)[speaker.colorIndex];
}

interface SpeakerAvatarProps {
  speaker: SpeakerAppearance | null;
  sizePt?: number;
}

export function SpeakerAvatar({
  speaker,
  sizePt = 26,
}: SpeakerAvatarProps): ReactElement {
  const backgroundColor = useSpeakerColor(speaker);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: sizePt, height: sizePt, backgroundColor }}
    >
      <AppText weight="bold" color="card" sizePt={Math.round(sizePt * 0.58)}>
        {speaker === null ? '?' : getInitial(speaker.label)}
      </AppText>
    </View>
  );
}
