import uuid from 'react-native-uuid';
import { t } from '../i18n';
import { describeSpeaker } from '../speakers/speaker-assignment';
import type { Speaker, Transcript } from '../storage/transcript-records';
import { PALETTES } from '../theme/palettes';

const STORED_COLORS = PALETTES.light.speakers;

/** Index into the active palette's `speakers`. An unknown stored color maps to the last one. */
export function getColorIndex({ color }: Pick<Speaker, 'color'>): number {
  const colorIndex = STORED_COLORS.indexOf(color);
  return colorIndex === -1 ? STORED_COLORS.length - 1 : colorIndex;
}

/** The transcript's speaker with `colorIndex`, or a new one with the default label. */
export function findOrCreateSpeaker(
  { session, speakers }: Transcript,
  colorIndex: number,
): Speaker {
  const { isUser, number } = describeSpeaker(
    colorIndex,
    session.hasVoiceProfile,
  );
  return (
    speakers.find(speaker => getColorIndex(speaker) === colorIndex) ?? {
      id: uuid.v4(),
      label: isUser
        ? t('transcript.you')
        : t('transcript.numberedSpeaker', { number }),
      color: STORED_COLORS[colorIndex],
      isUser,
    }
  );
}
