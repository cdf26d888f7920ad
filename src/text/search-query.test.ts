import fc from 'fast-check';
import {
  createSearchLine,
  findSearchMatches,
  parseSearchQuery,
  scoreSearchLine,
} from './search-query';

function findTexts(text: string, query: string) {
  return findSearchMatches(text, parseSearchQuery(query)).map(
    ({ start, end }) => text.slice(start, end),
  );
}

it.each([
  ['Große Straße', 'SS', ['ß', 'ß']],
  ['🙂 E\u0301cole', 'eco', ['E\u0301co']],
  ['one   two', 'one two', ['one   two']],
  ['a.c abc', 'a.c', ['a.c']],
  ['anything', '  ', []],
  ['Ask Dr. Okafor.', 'dr okafor', ['Dr. Okafor']],
  ['An X-ray', 'x ray', ['X-ray']],
  ['Herr Müller', 'mueller', ['Müller']],
  ['One tablet.', 'tablets', ['tablet']],
  ['Isaac Newton', 'news', []],
  ['The first real dose', 'dose first', ['first', 'dose']],
  ['First, the first dose', 'first dose', ['first dose']],
])('in %j, the query %j matches %j', (text, query, expectedTexts) => {
  expect(findTexts(text, query)).toEqual(expectedTexts);
});

it('scores a phrase above all terms, and all terms above one', () => {
  const query = parseSearchQuery('first dose');

  const scores = ['No', 'A dose', 'Dose first', 'The first dose'].map(text =>
    scoreSearchLine(createSearchLine(text), query),
  );

  expect(scores).toEqual([0, 1, 2, 3]);
});

it('locates any text that has a word in itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), text => {
      fc.pre(parseSearchQuery(text).terms.length > 0);

      expect(findTexts(text, text)).not.toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
