import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { selectVisibleEntries } from '../../../features/captions/caption-selectors';
import { UndoCorrectionBanner } from '../../transcript/corrections/UndoCorrectionBanner';
import { useViewport } from '../../../components/use-viewport';
import type { Session } from '../../../features/transcripts/transcript-records';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import type { ListenNotice } from '../hooks/use-listen-notice';
import { Reply } from '../reply/Reply';
import { CaptionList } from './CaptionList';
import { ConversationControls } from './ConversationControls';
import { NoticeBanner } from './NoticeViews';
import { SilenceView } from './SilenceView';

function selectIsAwaitingSpeech(state: RootState): boolean {
  const { status, partialText } = state.captions;
  return (
    status === 'listening' &&
    partialText === '' &&
    selectVisibleEntries(state).length === 0
  );
}

interface ConversationViewProps {
  session: Session;
  notice: ListenNotice | null;
  onLanguagePress(): void;
}

export function ConversationView({
  session,
  notice,
  onLanguagePress,
}: ConversationViewProps): ReactElement {
  const { isShort } = useViewport();
  const isAwaitingSpeech = useAppSelector(selectIsAwaitingSpeech);
  const [isReplying, setIsReplying] = useState(false);

  return (
    <View className={clsx('flex-1', isShort && 'flex-row')}>
      <View className="flex-1">
        {isAwaitingSpeech ? <SilenceView /> : <CaptionList session={session} />}
        <UndoCorrectionBanner sessionId={session.id} />
        {notice && <NoticeBanner notice={notice} />}
        <Reply isOpen={isReplying} onClose={() => setIsReplying(false)} />
      </View>
      {!isReplying && (
        <ConversationControls
          onReplyPress={() => setIsReplying(true)}
          onLanguagePress={onLanguagePress}
        />
      )}
    </View>
  );
}
