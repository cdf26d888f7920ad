import type { FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectVisibleEntries } from '../../../features/captions/caption-selectors';
import { pinChanged } from '../../../features/captions/captions-slice';
import { Button } from '../../../components/Button';
import { RenameSpeakerDialog } from '../../transcript/corrections/RenameSpeakerDialog';
import { TranscriptEntryList } from '../../transcript/components/TranscriptEntryList';
import { selectKeywordMatcher } from '../../../features/captions/keywords/keyword-matcher';
import type {
  Segment,
  Session,
  TranscriptEntry,
} from '../../../features/transcripts/transcript-records';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { usePinnedScroll } from '../hooks/use-pinned-scroll';
import { PartialBubble } from './PartialBubble';

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end' },
});

function JumpToLatestButton(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPinned = useAppSelector(state => state.captions.isPinned);
  return isPinned ? null : (
    <Button
      label={t('listen.jumpToLatest')}
      icon={ArrowDown}
      isCompact
      className="mx-4 mb-2 mt-1 self-center"
      onPress={() => dispatch(pinChanged(true))}
    />
  );
}

export function CaptionList({ session }: { session: Session }): ReactElement {
  const entries = useAppSelector(selectVisibleEntries);
  const findKeywords = useAppSelector(selectKeywordMatcher);
  const listRef = useRef<FlashListRef<TranscriptEntry>>(null);
  const scrollProps = usePinnedScroll(listRef);
  const [speakerId, setSpeakerId] = useState<string | null>(null);

  const openRename = useCallback(
    (segment: Segment) => setSpeakerId(segment.speakerId),
    [],
  );

  return (
    <View className="flex-1">
      <TranscriptEntryList
        ref={listRef}
        testID="caption-list"
        data={entries}
        session={session}
        findHighlights={findKeywords}
        onSegmentLongPress={openRename}
        ListFooterComponent={PartialBubble}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
      />
      <JumpToLatestButton />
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
