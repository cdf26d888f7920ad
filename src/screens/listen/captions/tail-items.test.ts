import fc from 'fast-check';
import { createSegment } from '../../../features/transcripts/entries';
import {
  groupParagraphs,
  type TranscriptItem,
} from '../../../features/transcripts/paragraphs';
import type {
  Segment,
  TranscriptEntry,
} from '../../../features/transcripts/transcript-records';
import {
  createTailItems,
  findTailStartIndex,
  type PartialPlacement,
} from './tail-items';

const USER_ID = 'user';

function createSegments(
  turns: { speakerId: string; length?: number; pauseMs?: number }[],
): Segment[] {
  let timeMs = 0;
  return turns.map(({ speakerId, length = 10, pauseMs = 0 }, index) => {
    timeMs += pauseMs + 1_000;
    return createSegment({
      id: `${index}`,
      text: 'a'.repeat(length),
      startMs: timeMs,
      endMs: timeMs + 900,
      speakerId,
    });
  });
}

function createTail(
  entries: TranscriptEntry[],
  placement: PartialPlacement,
): TranscriptItem[] {
  const items = groupParagraphs(entries);
  const lastItems = items.slice(findTailStartIndex(items, placement.startMs));
  return createTailItems(entries, lastItems, [placement], USER_ID);
}

function describeShape(item: TranscriptItem) {
  return (
    item.kind === 'paragraph' && [
      item.speakerId,
      item.segments.length,
      item.isTurnStart,
      item.isAfterGap,
    ]
  );
}

it('places a partial result where its final result will be', () => {
  const turn = fc.record({
    speakerId: fc.constantFrom('anna', USER_ID),
    length: fc.integer({ min: 1, max: 200 }),
    pauseMs: fc.constantFrom(0, 0, 0, 90_000),
  });
  fc.assert(
    fc.property(fc.array(turn, { minLength: 1, maxLength: 12 }), turns => {
      const segments = createSegments(turns);

      const tail = createTail(segments.slice(0, -1), segments.at(-1)!);

      const expectedItems = groupParagraphs(segments).slice(-tail.length);
      expect(tail.map(describeShape)).toEqual(expectedItems.map(describeShape));
    }),
    { seed: 1 },
  );
});

it('continues the last bubble with words that have no speaker yet', () => {
  const tail = createTail(createSegments([{ speakerId: 'anna' }]), {
    speakerId: null,
    startMs: 2_000,
  });

  expect(tail).toMatchObject([{ speakerId: 'anna' }]);
});

it('keeps a partial result above a sound that interrupts it', () => {
  const entries: TranscriptEntry[] = [
    ...createSegments([{ speakerId: 'anna' }]),
    { kind: 'soundTag', id: 'tag', type: 'doorbell', startMs: 3_000 },
  ];

  const tail = createTail(entries, { speakerId: 'anna', startMs: 2_000 });

  expect(tail.map(({ kind }) => kind)).toEqual(['paragraph', 'soundTag']);
});

it('keeps a partial result with an early start time after the final results', () => {
  const segments = createSegments([
    { speakerId: 'anna' },
    { speakerId: 'tom' },
    { speakerId: 'anna' },
  ]);

  const tail = createTail(segments, { speakerId: 'tom', startMs: 0 });

  expect(tail).toMatchObject([{ speakerId: 'anna' }, { speakerId: 'tom' }]);
});

it('does not attribute words without a speaker to the user', () => {
  const tail = createTail(createSegments([{ speakerId: USER_ID }]), {
    speakerId: null,
    startMs: 2_000,
  });

  expect(tail).toMatchObject([{ speakerId: USER_ID }, { speakerId: null }]);
});
