import uuid from 'react-native-uuid';
import { t } from '../../i18n';
import {
  describeSpeaker,
  MAX_SPEAKER_COUNT,
} from '../speakers/speaker-assignment';
import type { Speaker, Transcript } from './transcript-records';
import { getSpeakerColors, PALETTES } from '../../theme/palettes';

const STORED_COLORS = getSpeakerColors(PALETTES.light);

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

/** The speakers that a correction can add: the user if absent, and the next numbered one within the limit. */
export function createUnusedSpeakers(transcript: Transcript): Speaker[] {
  // Color index 0 is the user or the sixth speaker, so it comes last.
  const unusedSpeakers = Array.from({ length: MAX_SPEAKER_COUNT }, (_, index) =>
    findOrCreateSpeaker(transcript, (index + 1) % MAX_SPEAKER_COUNT),
  ).filter(speaker => !transcript.speakers.includes(speaker));
  return [
    ...unusedSpeakers.filter(({ isUser }) => isUser),
    ...unusedSpeakers.filter(({ isUser }) => !isUser).slice(0, 1),
  ];
}
