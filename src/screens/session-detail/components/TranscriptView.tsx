import Bookmark from 'lucide-react-native/icons/bookmark';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { UndoCorrectionBanner } from '../../transcript/corrections/UndoCorrectionBanner';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StateMessage } from '../../../components/StateMessage';
import { useViewport } from '../../../components/use-viewport';
import { shareTranscript } from '../../../features/transcripts/history/share-transcript';
import { formatDate } from '../../../i18n/format';
import type { Transcript } from '../../../features/transcripts/transcript-records';
import { useAppDispatch } from '../../../store/hooks';
import { isBookmarked } from '../../../features/transcripts/entries';
import { DeleteSessionDialog, RenameSessionDialog } from './SessionDialogs';
import { SessionToolbar } from './SessionToolbar';
import { TranscriptHeader } from './TranscriptHeader';
import { TranscriptList } from './TranscriptList';

type DialogName = 'rename' | 'delete' | 'shareFailure';

interface TranscriptViewProps {
  transcript: Transcript;
  query: string;
  initialSegmentId?: string;
  onBack(): void;
}

export function TranscriptView({
  transcript,
  query,
  initialSegmentId,
  onBack,
}: TranscriptViewProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isShort } = useViewport();
  const [isBookmarksOnly, setIsBookmarksOnly] = useState(false);
  const [dialog, setDialog] = useState<DialogName | null>(null);
  const closeDialog = () => setDialog(null);
  const { session, entries } = transcript;
  const shownEntries = useMemo(
    () => (isBookmarksOnly ? entries.filter(isBookmarked) : entries),
    [entries, isBookmarksOnly],
  );
  const hasNoBookmarks = isBookmarksOnly && shownEntries.length === 0;

  async function shareShownEntries(): Promise<void> {
    const isShared = await dispatch(
      shareTranscript(transcript, { isBookmarksOnly }),
    );
    if (!isShared) {
      setDialog('shareFailure');
    }
  }

  const toolbar = (
    <SessionToolbar
      isBookmarksOnly={isBookmarksOnly}
      canShare={!hasNoBookmarks}
      onBookmarksOnlyChange={setIsBookmarksOnly}
      onRename={() => setDialog('rename')}
      onShare={shareShownEntries}
      onDelete={() => setDialog('delete')}
    />
  );

  return (
    <View className="flex-1">
      <ScreenHeader
        title={formatDate(Date.parse(session.startedAt), 'shortDate')}
        onBack={onBack}
      >
        {isShort && toolbar}
      </ScreenHeader>
      {hasNoBookmarks ? (
        <StateMessage
          icon={Bookmark}
          title={t('history.bookmarks.empty')}
          body={t('history.bookmarks.emptyBody')}
        >
          <Button
            label={t('history.bookmarks.showAll')}
            onPress={() => setIsBookmarksOnly(false)}
          />
        </StateMessage>
      ) : (
        <TranscriptList
          key={String(isBookmarksOnly)}
          session={session}
          entries={shownEntries}
          query={query}
          initialSegmentId={isBookmarksOnly ? undefined : initialSegmentId}
          header={
            <TranscriptHeader
              transcript={transcript}
              query={query}
              isBookmarksOnly={isBookmarksOnly}
            />
          }
        />
      )}
      <UndoCorrectionBanner sessionId={session.id} />
      {!isShort && (
        <View className="w-full max-w-content self-center border-t border-border px-4 py-2">
          {toolbar}
        </View>
      )}
      {dialog === 'rename' && (
        <RenameSessionDialog session={session} onClose={closeDialog} />
      )}
      {dialog === 'delete' && (
        <DeleteSessionDialog
          session={session}
          onDeleted={onBack}
          onClose={closeDialog}
        />
      )}
      {dialog === 'shareFailure' && (
        <ConfirmDialog
          title={t('history.share.failed')}
          body={t('history.share.failedBody')}
          confirmLabel={t('common.tryAgain')}
          onConfirm={shareShownEntries}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}
