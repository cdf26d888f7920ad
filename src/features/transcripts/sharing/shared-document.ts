import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import { getSoundLabel } from '../../alerts/sound-labels';
import { listBookmarkedPassages } from '../bookmarks';
import { getSessionDetails, getSessionTitle } from '../history/session-labels';
import { getSegmentLabel } from '../segment-label';
import { findSpeaker, listSpeakersWithSegments } from '../speakers';
import type {
  Segment,
  SoundTag,
  Transcript,
  TranscriptEntry,
} from '../transcript-records';

/** What every format shares. No text in it is escaped. */
export interface SharedDocument {
  title: string;
  detailLines: string[];
  /** Runs of consecutive entries: the whole transcript, or one for each bookmark. */
  passages: TranscriptEntry[][];
  getLabel(segment: Segment): string;
  formatTime(entry: TranscriptEntry): string;
}

export function createSharedDocument(
  transcript: Transcript,
  isBookmarksOnly: boolean,
): SharedDocument {
  const { session, entries } = transcript;
  const startEpochMs = Date.parse(session.startedAt);
  const details = [
    formatDate(startEpochMs, 'fullDate'),
    ...getSessionDetails(session, listSpeakersWithSegments(transcript).length),
  ];
  return {
    title: getSessionTitle(session),
    detailLines: [
      details.join(' · '),
      ...(isBookmarksOnly ? [t('history.bookmarks.only')] : []),
    ],
    passages: isBookmarksOnly ? listBookmarkedPassages(entries) : [entries],
    getLabel: segment =>
      segment.isTyped
        ? t('history.share.typedReply')
        : getSegmentLabel(segment, findSpeaker(transcript, segment.speakerId)),
    formatTime: ({ startMs }) => formatDate(startEpochMs + startMs, 'time'),
  };
}

export function describeSoundTag(tag: SoundTag): string {
  return `(${t('transcript.soundTag', { sound: getSoundLabel(tag) })})`;
}

export function describeBookmark({ note }: Segment): string {
  return note === null
    ? t('transcript.bookmarked')
    : t('history.share.note', { note });
}
