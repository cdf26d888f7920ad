import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { TranscriptEntryList } from '../../transcript/components/TranscriptEntryList';
import type {
  Session,
  TranscriptEntry,
} from '../../../features/transcripts/transcript-records';
import { findSubstringMatches } from '../../../text/text-matches';
import { findMatchingIndexes } from '../../../features/transcripts/entries';
import { MatchStepper } from './MatchStepper';
import { useScrollToIndex } from '../hooks/use-scroll-to-index';

interface TranscriptListProps {
  session: Session;
  entries: TranscriptEntry[];
  /** Highlighted wherever it occurs. */
  query: string;
  initialSegmentId?: string;
  header: ReactElement;
}

export function TranscriptList({
  session,
  entries,
  query,
  initialSegmentId,
  header,
}: TranscriptListProps): ReactElement {
  const listRef = useRef<FlashListRef<TranscriptEntry>>(null);
  const { handleLoad, scrollToIndex } = useScrollToIndex(listRef);
  const [initialIndex] = useState(() =>
    entries.findIndex(({ id }) => id === initialSegmentId),
  );
  const matchIndexes = useMemo(
    () => findMatchingIndexes(entries, query),
    [entries, query],
  );
  const findHighlights = useCallback(
    (text: string) => findSubstringMatches(text, query),
    [query],
  );

  return (
    <View className="w-full max-w-content flex-1 self-center">
      <TranscriptEntryList
        ref={listRef}
        testID="transcript-list"
        data={entries}
        session={session}
        findHighlights={findHighlights}
        onLoad={handleLoad}
        ListHeaderComponent={header}
        initialScrollIndex={initialIndex === -1 ? undefined : initialIndex}
      />
      {matchIndexes.length > 1 && (
        <MatchStepper
          matchCount={matchIndexes.length}
          onMatchSelect={matchIndex => scrollToIndex(matchIndexes[matchIndex])}
        />
      )}
    </View>
  );
}
