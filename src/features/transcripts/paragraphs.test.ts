import fc from 'fast-check';
import { createSegment } from '../../../test/helpers/saved-sessions';
import {
  createParagraphGrouper,
  GAP_DURATION_MS,
  groupParagraphs,
} from './paragraphs';
import type { TranscriptEntry } from './transcript-records';

const createSpeech = (id: string, speakerId: string, text = id) =>
  createSegment(id, { speakerId, text });

it('starts a turn at each change of speaker', () => {
  const entries = [
    createSpeech('a', 'Ann'),
    createSpeech('b', 'Ann'),
    createSpeech('c', 'Ben'),
  ];

  expect(groupParagraphs(entries)).toMatchObject([
    { segments: [{ id: 'a' }, { id: 'b' }], isTurnStart: true },
    { segments: [{ id: 'c' }], isTurnStart: true },
  ]);
});

it('continues a long turn in a new paragraph', () => {
  const entries = [
    createSpeech('a', 'Ann', 'word '.repeat(50)),
    createSpeech('b', 'Ann'),
  ];

  expect(groupParagraphs(entries)[1]).toMatchObject({ isTurnStart: false });
});

it('starts a turn after a gap', () => {
  const entries = [
    createSegment('a'),
    createSegment('b', { startMs: GAP_DURATION_MS }),
  ];

  expect(groupParagraphs(entries)[1]).toMatchObject({
    isTurnStart: true,
    isAfterGap: true,
  });
});

it('keeps the identity of the paragraphs around a changed one', () => {
  const groupEntries = createParagraphGrouper();
  const [first, second, third] = ['a', 'b', 'c'].map(id =>
    createSpeech(id, id),
  );
  const before = groupEntries([first, second, third]);

  const after = groupEntries([first, { ...second, text: 'changed' }, third]);

  expect(after.map(item => before.includes(item))).toEqual([true, false, true]);
});

it('equals a fresh grouping after any edits', () => {
  const editArbitrary = fc.record({
    index: fc.nat(8),
    removedCount: fc.nat(2),
    speakerId: fc.constantFrom('Ann', 'Ben', 'sound'),
    length: fc.nat(200),
  });
  fc.assert(
    fc.property(fc.array(editArbitrary, { size: 'medium' }), edits => {
      const groupEntries = createParagraphGrouper();
      const entries: TranscriptEntry[] = [];
      edits.forEach(({ index, removedCount, speakerId, length }, editIndex) => {
        const id = String(editIndex);
        entries.splice(
          index,
          removedCount,
          speakerId === 'sound'
            ? { kind: 'soundTag', id, type: 'knock', startMs: 0 }
            : createSpeech(id, speakerId, 'x'.repeat(length)),
        );

        expect(groupEntries([...entries])).toEqual(groupParagraphs(entries));
      });
    }),
    { seed: 1 },
  );
});
