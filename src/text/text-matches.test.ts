import fc from 'fast-check';
import { normalizeForSearch } from './search-text';
import {
  findSubstringMatches,
  findWordMatches,
  type TextRange,
} from './text-matches';

function sliceRanges(text: string, ranges: TextRange[]) {
  return ranges.map(({ start, end }) => text.slice(start, end));
}

it.each([
  ['Große Straße', 'SS', ['ß', 'ß']],
  ['🙂 E\u0301cole', 'eco', ['E\u0301co']],
  ['one   two', 'one two', ['one   two']],
  ['a.c abc', 'a.c', ['a.c']],
  ['anything', '  ', []],
])('in %j, substring %j matches %j', (text, query, expectedTexts) => {
  expect(sliceRanges(text, findSubstringMatches(text, query))).toEqual(
    expectedTexts,
  );
});

it.each([
  ['We announce it, Ann.', 'ann', ['Ann']],
  ['I don’t have Don’s key', 'Don', ['Don']],
  ['Ask José', 'jose', ['José']],
  ['明天在图书馆见', '图书馆', ['图书馆']],
  ['민수가 왔어요', '민수', ['민수']],
])('in %j, word %j matches %j', (text, phrase, expectedTexts) => {
  expect(sliceRanges(text, findWordMatches(text, phrase))).toEqual(
    expectedTexts,
  );
});

it('locates a word between any two texts', () => {
  const textArbitrary = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, suffix) => {
      const text = `${prefix} Frühstück ${suffix}`;

      const matches = sliceRanges(text, findWordMatches(text, 'fruhstuck'));

      expect(matches.map(normalizeForSearch)).toEqual(['fruhstuck']);
    }),
    { seed: 1 },
  );
});
