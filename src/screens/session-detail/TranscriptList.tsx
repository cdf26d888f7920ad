import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { SegmentOptionsSheet } from '../../components/corrections/SegmentOptionsSheet';
import { TranscriptRow } from '../../components/transcript/TranscriptRow';
import type {
  Segment,
  Session,
  TranscriptEntry,
} from '../../storage/transcript-records';
import { findSubstringMatches } from '../../text/text-matches';
import { findMatchingIndexes } from '../../transcripts/entries';
import { MatchStepper } from './MatchStepper';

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
  const [segmentId, setSegmentId] = useState<string | null>(null);
  const [initialIndex] = useState(() =>
    entries.findIndex(({ id }) => id === initialSegmentId),
  );
  const matchIndexes = useMemo(
    () => findMatchingIndexes(entries, query),
    [entries, query],
  );
  const openOptions = useCallback(({ id }: Segment) => setSegmentId(id), []);
  const findHighlights = useCallback(
    (text: string) => findSubstringMatches(text, query),
    [query],
  );

  return (
    <View className="w-full max-w-content flex-1 self-center">
      <FlashList
        ref={listRef}
        testID="transcript-list"
        data={entries}
        keyExtractor={entry => entry.id}
        getItemType={entry => entry.kind}
        renderItem={({ item }) => (
          <TranscriptRow
            entry={item}
            sessionId={session.id}
            sessionStartEpochMs={Date.parse(session.startedAt)}
            findHighlights={findHighlights}
            onPress={openOptions}
          />
        )}
        ListHeaderComponent={header}
        initialScrollIndex={initialIndex === -1 ? undefined : initialIndex}
      />
      {matchIndexes.length > 1 && (
        <MatchStepper
          matchCount={matchIndexes.length}
          onMatchSelect={matchIndex =>
            listRef.current?.scrollToIndex({ index: matchIndexes[matchIndex] })
          }
        />
      )}
      {segmentId !== null && (
        <SegmentOptionsSheet
          sessionId={session.id}
          segmentId={segmentId}
          onClose={() => setSegmentId(null)}
        />
      )}
    </View>
  );
}
