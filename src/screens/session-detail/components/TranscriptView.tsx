import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import { SectionLabel } from '../../../components/Section';
import { StateMessage } from '../../../components/StateMessage';
import { useViewport } from '../../../components/use-viewport';
import {
  groupReadingParagraphs,
  listBookmarkedPassages,
} from '../../../features/transcripts/bookmarks';
import type { Transcript } from '../../../features/transcripts/transcript-records';
import { useOutline } from '../../../theme/use-outline';
import { UndoCorrectionBanner } from '../../transcript/corrections/UndoCorrectionBanner';
import { DocumentList } from '../document/DocumentList';
import { useFind } from '../hooks/use-find';
import { useShare } from '../hooks/use-share';
import { FindField, MatchStepper } from './FindControls';
import { DeleteSessionDialog, RenameSessionDialog } from './SessionDialogs';
import { SessionToolbar } from './SessionToolbar';
import { ShareFormatSheet } from './ShareFormatSheet';
import { SpeakerList, TranscriptTitle } from './TranscriptHeader';

interface TranscriptViewProps {
  transcript: Transcript;
  /** The History search that opened the transcript, and the match that it showed. */
  initialQuery: string;
  initialSegmentId?: string;
  onBack(): void;
}

export function TranscriptView({
  transcript,
  initialQuery,
  initialSegmentId,
  onBack,
}: TranscriptViewProps): ReactElement {
  const { t } = useTranslation();
  const { isShort, isNarrow } = useViewport();
  const outline = useOutline();
  const { session, entries } = transcript;
  const [isBookmarksOnly, setIsBookmarksOnly] = useState(false);
  /** Null while Find is closed. */
  const [queryText, setQueryText] = useState(
    initialSegmentId === undefined ? null : initialQuery,
  );
  const [dialog, setDialog] = useState<'rename' | 'share' | 'delete' | null>(
    null,
  );
  const closeDialog = () => setDialog(null);
  const find = useFind(entries, queryText ?? '', initialSegmentId);
  const { shareAs, failedFormat, dismissFailure } = useShare(
    transcript,
    isBookmarksOnly,
  );
  const items = useMemo(
    () =>
      (isBookmarksOnly ? listBookmarkedPassages(entries) : [entries]).flatMap(
        passage => groupReadingParagraphs(passage),
      ),
    [entries, isBookmarksOnly],
  );
  const hasNoBookmarks = isBookmarksOnly && items.length === 0;
  const isFinding = queryText !== null;
  // Where height is scarce, the title scrolls with the text.
  const isTitleFixed = !isShort && !isNarrow && !isFinding;

  function toggleFind(): void {
    setIsBookmarksOnly(false);
    setQueryText(isFinding ? null : '');
  }

  const title = (
    <TranscriptTitle transcript={transcript} query={find.result?.query} />
  );
  const findField = isFinding && (
    <FindField find={find} queryText={queryText} onQueryChange={setQueryText} />
  );
  const toolbar = isFinding ? (
    <MatchStepper find={find} />
  ) : (
    <SessionToolbar
      isBookmarksOnly={isBookmarksOnly}
      canShare={!hasNoBookmarks}
      onBookmarksOnlyChange={setIsBookmarksOnly}
      onRename={() => setDialog('rename')}
      onShare={() => setDialog('share')}
      onDelete={() => setDialog('delete')}
    />
  );
  const isToolbarInHeader = isShort && !isFinding;

  return (
    <View className="w-full max-w-content flex-1 self-center">
      <View className="gap-2 px-4 py-2">
        <View className="flex-row items-start gap-2">
          <Button
            label={t('common.back')}
            icon={ChevronLeft}
            variant="card"
            isCompact
            onPress={onBack}
          />
          <View className="flex-1">{isShort && (findField || toolbar)}</View>
          <Button
            label={t(isFinding ? 'history.find.done' : 'history.find.action')}
            icon={isFinding || isNarrow ? undefined : Search}
            variant="card"
            isCompact
            onPress={toggleFind}
          />
        </View>
        {isTitleFixed && title}
        {!isShort && findField}
      </View>
      <View
        className="flex-1 overflow-hidden rounded-t-card bg-card"
        style={outline}
      >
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
          <DocumentList
            key={String(isBookmarksOnly)}
            transcript={transcript}
            items={items}
            findResult={find.result}
            header={
              <View className="px-4 pb-1">
                {!isTitleFixed && <View className="pt-3">{title}</View>}
                {isBookmarksOnly ? (
                  <View className="-mx-1 pt-3">
                    <SectionLabel title={t('history.bookmarks.only')} />
                  </View>
                ) : (
                  <SpeakerList
                    transcript={transcript}
                    query={find.result?.query}
                  />
                )}
              </View>
            }
          />
        )}
        <UndoCorrectionBanner sessionId={session.id} />
        {!isToolbarInHeader && (
          <View className="border-t border-border px-2 py-1">{toolbar}</View>
        )}
      </View>
      {dialog === 'rename' && (
        <RenameSessionDialog session={session} onClose={closeDialog} />
      )}
      {dialog === 'share' && (
        <ShareFormatSheet
          isBookmarksOnly={isBookmarksOnly}
          onSelect={shareAs}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <DeleteSessionDialog
          session={session}
          onDeleted={onBack}
          onClose={closeDialog}
        />
      )}
      {failedFormat !== null && (
        <ConfirmDialog
          title={t('history.share.failed')}
          body={t('history.share.failedBody')}
          confirmLabel={t('common.tryAgain')}
          onConfirm={() => shareAs(failedFormat)}
          onClose={dismissFailure}
        />
      )}
    </View>
  );
}
