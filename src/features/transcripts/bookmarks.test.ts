import { createSegment } from '../../../test/helpers/saved-sessions';
import {
  groupReadingParagraphs,
  listBookmarkedPassages,
  splitAtBookmarks,
} from './bookmarks';
import type { Segment } from './transcript-records';

/** One segment for each letter. A capital letter is bookmarked. */
const createSegments = (letters: string) =>
  [...letters].map(id => createSegment(id, { isBookmarked: /[A-Z]/.test(id) }));

const joinIds = (groups: Segment[][]) =>
  groups.map(segments => segments.map(({ id }) => id).join(''));

it.each([
  ['abCde', ['bC']],
  ['Abc', ['A']],
  ['aBCdeF', ['aBC', 'eF']],
  ['abc', []],
])(
  'lists the bookmarks of %s with the segment before',
  (letters, expectedIds) => {
    expect(joinIds(listBookmarkedPassages(createSegments(letters)))).toEqual(
      expectedIds,
    );
  },
);

it.each([
  ['abCde', ['a', 'bC', 'de']],
  ['aBC', ['aB', 'C']],
  ['abc', ['abc']],
])('splits the paragraph %s at its bookmarks', (letters, expectedIds) => {
  expect(joinIds(splitAtBookmarks(createSegments(letters)))).toEqual(
    expectedIds,
  );
});

it('keeps a bookmark in the full paragraph of the sentence before it', () => {
  const longSegment = createSegment('a', { text: 'word '.repeat(60) });

  expect(
    groupReadingParagraphs([longSegment, ...createSegments('Bc')]),
  ).toMatchObject([
    { segments: [{ id: 'a' }, { id: 'B' }] },
    { segments: [{ id: 'c' }] },
  ]);
});
