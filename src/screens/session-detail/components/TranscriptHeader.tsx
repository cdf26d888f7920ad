import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScopeHeading } from '../../../components/accessibility/ScopeHeading';
import { AppText } from '../../../components/AppText';
import { HighlightedText } from '../../../components/HighlightedText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { isSegment } from '../../../features/transcripts/entries';
import {
  getSessionDetails,
  getSessionTitle,
} from '../../../features/transcripts/history/session-labels';
import { listSpeakersWithSegments } from '../../../features/transcripts/speakers';
import type { Transcript } from '../../../features/transcripts/transcript-records';
import { formatDate } from '../../../i18n/format';
import {
  findSearchMatches,
  type SearchQuery,
} from '../../../text/search-query';
import { SPEAKER_ACCENTS } from '../../../theme/palettes';
import { WhoIsThisSheet } from '../../transcript/corrections/WhoIsThisSheet';

interface HeaderPartProps {
  transcript: Transcript;
  /** Highlighted wherever it matches. */
  query?: SearchQuery;
}

function MatchedText({
  text,
  query,
}: {
  text: string;
  query?: SearchQuery;
}): ReactElement {
  return (
    <HighlightedText
      text={text}
      ranges={query ? findSearchMatches(text, query) : []}
    />
  );
}

export function TranscriptTitle({
  transcript,
  query,
}: HeaderPartProps): ReactElement {
  const { session } = transcript;
  const speakers = useMemo(
    () => listSpeakersWithSegments(transcript),
    [transcript],
  );
  return (
    <View className="gap-0.5">
      <ScopeHeading variant="headline">
        <MatchedText text={getSessionTitle(session)} query={query} />
      </ScopeHeading>
      <AppText variant="status" weight="regular" color="textMuted">
        {[
          formatDate(Date.parse(session.startedAt), 'fullDate'),
          ...getSessionDetails(session, speakers.length),
        ].join('\u00a0· ')}
      </AppText>
    </View>
  );
}

/** The people of the conversation. A tap asks who one of them is. */
export function SpeakerList({
  transcript,
  query,
}: HeaderPartProps): ReactElement {
  const { t } = useTranslation();
  const { session, entries } = transcript;
  const speakers = useMemo(
    () => listSpeakersWithSegments(transcript),
    [transcript],
  );
  const [segmentId, setSegmentId] = useState<string>();
  const findFirstSegmentId = (speakerId: string) =>
    entries.find(entry => isSegment(entry) && entry.speakerId === speakerId)
      ?.id;

  return (
    <View className="flex-row flex-wrap gap-x-4 border-b border-border">
      {speakers.map(({ id, label, colorIndex }) => (
        <Touchable
          role="button"
          key={id}
          label={t('history.detail.renameSpeaker', { label })}
          className="max-w-full flex-row items-center gap-1.5"
          onPress={() => setSegmentId(findFirstSegmentId(id))}
        >
          <AppText
            variant="status"
            color={SPEAKER_ACCENTS[colorIndex]}
            className="shrink"
          >
            <MatchedText text={label} query={query} />
          </AppText>
          <Icon icon={Pencil} color="textMuted" size={14} />
        </Touchable>
      ))}
      {segmentId !== undefined && (
        <WhoIsThisSheet
          sessionId={session.id}
          segmentId={segmentId}
          onClose={() => setSegmentId(undefined)}
        />
      )}
    </View>
  );
}
