import fc from 'fast-check';
import { normalizeForSearch } from './search-text';
import { createWordMatcher, getWordKey } from './word-matcher';

function findWords(text: string, entry: string, ignoresPlural = true) {
  return createWordMatcher([entry], { ignoresPlural })(text).map(
    ({ start, end }) => text.slice(start, end),
  );
}

it.each([
  ['We announce it, Ann.', 'ann', ['Ann']],
  ['I don’t have Don’s key', 'Don', ['Don']],
  ['Ask José', 'jose', ['José']],
  ['明天在图书馆见', '图书馆', ['图书馆']],
  ['민수가 왔어요', '민수', ['민수']],
  ['Mary Jane, or Maryjane?', 'Mary-Jane', ['Mary Jane', 'Maryjane']],
  ['Ask Mary-Jane', 'mary jane', ['Mary-Jane']],
  ['Ask Mary-Jane', 'Jane', ['Jane']],
  ['Next is Mrs. Smith.', 'Mrs Smith', ['Mrs. Smith']],
  ['Mr O’Brien, please', 'OBrien', ['O’Brien']],
  ['Mueller or Muller', 'Müller', ['Mueller', 'Muller']],
  ['Frau Müller', 'Mueller', ['Müller']],
  ['Is Margaret here?', 'Margaret.', ['Margaret']],
  ['Two tablets', 'tablet', ['tablets']],
  ['One tablet', 'tablets', ['tablet']],
  ['It is 1,200 euros', '1200', ['1,200']],
])('finds in %j the entry %j', (text, entry, expectedTexts) => {
  expect(findWords(text, entry)).toEqual(expectedTexts);
});

it.each([
  ['Is it you?', '?'],
  ['Go to bed', 'toe'],
  ['It is his', 'Hi'],
  ['No, ah, later', 'Noah'],
  ['She’ll come', 'Shell'],
  ['Take 1.5 tablets', '15'],
  ['Take 1.5 tablets', '5'],
])('does not find in %j the entry %j', (text, entry) => {
  expect(findWords(text, entry)).toEqual([]);
});

it('distinguishes the plural on request', () => {
  expect(findWords('tablet or tablets', 'tablet', false)).toEqual(['tablet']);
});

it('reports the longer of two overlapping entries', () => {
  expect(createWordMatcher(['Mary', 'Mary Jane'])('Hi Mary Jane')).toEqual([
    { start: 3, end: 12, entryIndex: 1 },
  ]);
});

it('gives spelling variants one key', () => {
  expect(getWordKey('Mary-Jane')).toBe(getWordKey(' mary jane. '));
});

it('locates a word between any two texts', () => {
  const textArbitrary = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, suffix) => {
      const matches = findWords(`${prefix} Frühstück ${suffix}`, 'fruhstuck');

      expect(matches.map(normalizeForSearch)).toEqual(['fruhstuck']);
    }),
    { seed: 1 },
  );
});
