import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RenameSpeakerDialog } from '../../transcript/corrections/RenameSpeakerDialog';
import { HighlightedText } from '../../../components/HighlightedText';
import { Icon } from '../../../components/Icon';
import { SectionLabel } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import {
  useSpeakerColor,
  type SpeakerAppearance,
} from '../../transcript/components/SpeakerAvatar';
import {
  getSessionDetails,
  getSessionTitle,
} from '../../../features/transcripts/history/session-labels';
import { formatDate } from '../../../i18n/format';
import type { Transcript } from '../../../features/transcripts/transcript-records';
import { findSubstringMatches } from '../../../text/text-matches';
import { useOutline } from '../../../theme/use-outline';

function SpeakerDot({ speaker }: { speaker: SpeakerAppearance }): ReactElement {
  const backgroundColor = useSpeakerColor(speaker);
  return <View className="h-3 w-3 rounded-full" style={{ backgroundColor }} />;
}

function SpeakerChips({
  transcript: { session, speakers },
}: {
  transcript: Transcript;
}): ReactElement {
  const { t } = useTranslation();
  const outline = useOutline();
  const [speakerId, setSpeakerId] = useState<string | null>(null);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {speakers.map(speaker => (
        <Touchable
          role="button"
          key={speaker.id}
          label={t('history.detail.renameSpeaker', { label: speaker.label })}
          className="max-w-full flex-row items-center gap-1.5 rounded-[28px] bg-card px-3 py-1"
          style={outline}
          onPress={() => setSpeakerId(speaker.id)}
        >
          <SpeakerDot speaker={speaker} />
          <AppText variant="status" className="shrink">
            {speaker.label}
          </AppText>
          <Icon icon={Pencil} color="textMuted" size={16} />
        </Touchable>
      ))}
      {speakerId !== null && (
        <RenameSpeakerDialog
          sessionId={session.id}
          speakerId={speakerId}
          onClose={() => setSpeakerId(null)}
        />
      )}
    </View>
  );
}

interface TranscriptHeaderProps {
  transcript: Transcript;
  query: string;
  isBookmarksOnly: boolean;
}

export function TranscriptHeader({
  transcript,
  query,
  isBookmarksOnly,
}: TranscriptHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { session, speakers } = transcript;
  const title = getSessionTitle(session);
  return (
    <View className="gap-3 px-4 pb-4 pt-1">
      <View className="gap-1">
        <AppText role="heading" variant="title">
          <HighlightedText
            text={title}
            ranges={findSubstringMatches(title, query)}
          />
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {[
            formatDate(Date.parse(session.startedAt), 'fullDate'),
            ...getSessionDetails(session, speakers.length),
          ].join('\u00a0· ')}
        </AppText>
      </View>
      {isBookmarksOnly ? (
        <SectionLabel title={t('history.bookmarks.only')} />
      ) : (
        <SpeakerChips transcript={transcript} />
      )}
    </View>
  );
}
