import uuid from 'react-native-uuid';
import { t } from '../../i18n';
import {
  MAX_SPEAKER_COUNT,
  USER_VOICE_ID,
  type VoiceCorrections,
  type VoiceId,
} from '../speakers/timeline/speaker-timeline';
import type { OpenTranscript, Speaker, Transcript } from './transcript-records';

const USER_COLOR_INDEX = 0;

/** With a voice profile the user is number 1. Without one, the sixth speaker gets the user's unused color. */
function deriveColorIndex(
  { isUser, number }: Pick<Speaker, 'isUser' | 'number'>,
  hasVoiceProfile: boolean,
): number {
  if (isUser) {
    return USER_COLOR_INDEX;
  }
  return hasVoiceProfile
    ? 1 + ((number - 2) % (MAX_SPEAKER_COUNT - 1))
    : number % MAX_SPEAKER_COUNT;
}

export function getDefaultLabel({
  isUser,
  number,
}: Pick<Speaker, 'isUser' | 'number'>): string {
  return isUser
    ? t('transcript.you')
    : t('transcript.numberedSpeaker', { number });
}

export function findSpeaker(
  { speakers }: Transcript,
  speakerId: string | null,
): Speaker | null {
  return speakers.find(({ id }) => id === speakerId) ?? null;
}

/** The speakers to list and count. Scans the entries, so it is not for each partial result. */
export function listSpeakersWithSegments({
  speakers,
  entries,
}: Transcript): Speaker[] {
  return speakers.filter(({ id }) =>
    entries.some(entry => entry.kind === 'segment' && entry.speakerId === id),
  );
}

export function listColorIndexes(transcript: Transcript): number[] {
  return listSpeakersWithSegments(transcript)
    .map(({ colorIndex }) => colorIndex)
    .sort();
}

/** The lowest number that neither a speaker nor an undo of the last correction needs. */
function findFreeNumber(transcript: OpenTranscript): number {
  const { session, speakers, lastCorrection } = transcript;
  const usedNumbers = [...speakers, lastCorrection?.previousSpeaker].map(
    speaker => speaker?.number,
  );
  let number = session.hasVoiceProfile ? 2 : 1;
  while (usedNumbers.includes(number)) {
    number += 1;
  }
  return number;
}

function createSpeaker(
  transcript: OpenTranscript,
  id: string,
  voiceIds: VoiceId[],
): Speaker {
  const isUser = voiceIds.includes(USER_VOICE_ID);
  const number = isUser ? 1 : findFreeNumber(transcript);
  return {
    id,
    number,
    label: getDefaultLabel({ isUser, number }),
    colorIndex: deriveColorIndex(
      { isUser, number },
      transcript.session.hasVoiceProfile,
    ),
    isUser,
    isNamed: false,
    personId: null,
    voiceIds,
  };
}

/** The speaker of `voiceId` after joins, or the one that its first word will add. */
export function resolveVoiceSpeaker(
  transcript: OpenTranscript,
  voiceId: VoiceId,
): Speaker {
  return (
    transcript.speakers.find(({ voiceIds }) => voiceIds.includes(voiceId)) ??
    createSpeaker(transcript, `${transcript.session.id}-voice-${voiceId}`, [
      voiceId,
    ])
  );
}

/** The speakers that a correction can add: the user if they have no segment, and someone new within the limit. */
export function createUnusedSpeakers(transcript: OpenTranscript): Speaker[] {
  const speakers = listSpeakersWithSegments(transcript);
  const canAddUser =
    transcript.session.hasVoiceProfile &&
    !speakers.some(({ isUser }) => isUser);
  const hasFreeSlot = speakers.length + Number(canAddUser) < MAX_SPEAKER_COUNT;
  return [
    ...(canAddUser ? [resolveVoiceSpeaker(transcript, USER_VOICE_ID)] : []),
    ...(hasFreeSlot ? [createSpeaker(transcript, uuid.v4(), [])] : []),
  ];
}

/** What the speaker timeline must know about the user's corrections to `speakers`. */
export function getVoiceCorrections(speakers: Speaker[]): VoiceCorrections {
  return {
    joinedVoiceIds: speakers
      .map(({ voiceIds }) => voiceIds)
      .filter(voiceIds => voiceIds.length > 1),
    confirmedVoiceIds: speakers
      .filter(({ isNamed, voiceIds }) => isNamed || voiceIds.length > 1)
      .flatMap(({ voiceIds }) => voiceIds),
    manualSpeakerCount: speakers.filter(({ voiceIds }) => voiceIds.length === 0)
      .length,
  };
}
