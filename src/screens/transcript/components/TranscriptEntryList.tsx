import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type Ref } from 'react';
import type {
  Segment,
  Session,
  TranscriptEntry,
} from '../../../features/transcripts/transcript-records';
import type { TextRange } from '../../../text/text-matches';
import { SegmentOptionsSheet } from '../corrections/SegmentOptionsSheet';
import { TranscriptRow } from './TranscriptRow';

interface TranscriptEntryListProps
  extends Omit<FlashListProps<TranscriptEntry>, 'renderItem'> {
  ref: Ref<FlashListRef<TranscriptEntry>>;
  session: Session;
  /** Both callbacks must be stable: a new one makes every row render again. */
  findHighlights(text: string): TextRange[];
  onSegmentLongPress?(segment: Segment): void;
}

/** The virtualized rows of a live or saved transcript. A tap on a caption opens its options. */
export function TranscriptEntryList({
  session: { id: sessionId, startedAt },
  findHighlights,
  onSegmentLongPress,
  ...listProps
}: TranscriptEntryListProps): ReactElement {
  const [segmentId, setSegmentId] = useState<string | null>(null);
  const openOptions = useCallback(({ id }: Segment) => setSegmentId(id), []);
  const renderEntry = useCallback(
    ({ item }: { item: TranscriptEntry }) => (
      <TranscriptRow
        entry={item}
        sessionId={sessionId}
        sessionStartEpochMs={Date.parse(startedAt)}
        findHighlights={findHighlights}
        onPress={openOptions}
        onLongPress={onSegmentLongPress}
      />
    ),
    [sessionId, startedAt, findHighlights, openOptions, onSegmentLongPress],
  );

  return (
    <>
      <FlashList
        keyExtractor={entry => entry.id}
        getItemType={entry => entry.kind}
        renderItem={renderEntry}
        {...listProps}
      />
      {segmentId !== null && (
        <SegmentOptionsSheet
          sessionId={sessionId}
          segmentId={segmentId}
          onClose={() => setSegmentId(null)}
        />
      )}
    </>
  );
}
