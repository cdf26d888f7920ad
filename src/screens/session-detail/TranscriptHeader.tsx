import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RenameSpeakerDialog } from '../../components/corrections/RenameSpeakerDialog';
import { HighlightedText } from '../../components/HighlightedText';
import { Icon } from '../../components/Icon';
import { SectionLabel } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { SpeakerAvatar } from '../../components/transcript/SpeakerAvatar';
import {
  getSessionDetails,
  getSessionTitle,
} from '../../history/session-labels';
import { formatDate } from '../../i18n/format';
import type { Transcript } from '../../storage/transcript-records';
import { findSubstringMatches } from '../../text/text-matches';
import { useOutline } from '../../theme/use-outline';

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
          className="max-w-full flex-row items-center gap-2 rounded-[28px] bg-control py-1 pl-3 pr-4"
          style={outline}
          onPress={() => setSpeakerId(speaker.id)}
        >
          <SpeakerAvatar speaker={speaker} sizePt={28} />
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
