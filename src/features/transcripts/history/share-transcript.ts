import { getSoundLabel } from '../../alerts/sound-labels';
import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import type { Transcript, TranscriptEntry } from '../transcript-records';
import type { AppThunk } from '../../../store/types';
import { collapseWhiteSpace } from '../../../text/search-text';
import { isBookmarked } from '../entries';
import { getSegmentLabel } from '../segment-label';
import { listSpeakersWithSegments } from '../speakers';
import { getSessionDetails, getSessionTitle } from './session-labels';

/**
 * In UTF-16 code units. An Android intent carries the text several times
 * through a 1 MB buffer that the whole process shares.
 */
export const MAX_SHARED_TEXT_LENGTH = 50_000;

/** Path separators, what Windows and memory cards reserve, and what has a meaning in a file URL. */
const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]|\p{Cf}/gu;

export interface ShareOptions {
  isBookmarksOnly: boolean;
}

function formatEntry(entry: TranscriptEntry, { speakers }: Transcript): string {
  if (entry.kind === 'soundTag') {
    const sound = getSoundLabel(entry);
    return `(${t('transcript.soundTag', { sound })})`;
  }
  const speaker = speakers.find(({ id }) => id === entry.speakerId) ?? null;
  const label = entry.isTyped
    ? t('history.share.typedReply')
    : getSegmentLabel(entry, speaker);
  return `${label}: ${entry.text}`;
}

function formatTranscript(
  transcript: Transcript,
  { isBookmarksOnly }: ShareOptions,
): string {
  const { session, entries } = transcript;
  const startEpochMs = Date.parse(session.startedAt);
  const headerLines = [
    getSessionTitle(session),
    [
      formatDate(startEpochMs, 'fullDate'),
      ...getSessionDetails(
        session,
        listSpeakersWithSegments(transcript).length,
      ),
    ].join(' · '),
    ...(isBookmarksOnly ? [t('history.bookmarks.only')] : []),
  ];
  const entryLines = (
    isBookmarksOnly ? entries.filter(isBookmarked) : entries
  ).map(entry => {
    const time = formatDate(startEpochMs + entry.startMs, 'time');
    return `[${time}] ${formatEntry(entry, transcript)}`;
  });
  return [...headerLines, '', ...entryLines].join('\n');
}

function createFileName(title: string): string {
  const name = collapseWhiteSpace(
    title.replace(UNSAFE_FILE_NAME_CHARACTERS, ' '),
  );
  // A leading dot hides a file, and Windows refuses a trailing one.
  return name.replace(/^[. ]+|[. ]+$/g, '') || t('history.untitled');
}

/** Resolves to false if the share sheet could not be opened. */
export function shareTranscript(
  transcript: Transcript,
  options: ShareOptions,
): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { shareSheet }) => {
    const title = getSessionTitle(transcript.session);
    const text = formatTranscript(transcript, options);
    try {
      await (text.length > MAX_SHARED_TEXT_LENGTH
        ? shareSheet.shareTextFile(createFileName(title), text)
        : shareSheet.shareText(title, text));
      return true;
    } catch {
      return false;
    }
  };
}
