import fc from 'fast-check';
import { normalizeForSearch } from './search-text';

it.each([
  ['École', 'ecole'],
  ['Don’t', "don't"],
  ['don´t', "don't"],
  ['don`t', "don't"],
  ['STRAẞE', 'strasse'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['Ǿ', 'o'],
  ['أجّلنا', 'اجلنا'],
  ['Ｔｅａ', 'tea'],
  ['tab\u00adlet', 'tablet'],
  [' one\u00a0\n\0two ', 'one two'],
  ['one\ttwo\0three  four', 'one two three four'],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeForSearch(text)).toBe(expectedText);
});

it.each([
  ['が', 'か'],
  ['민숙', '민수'],
])('does not reduce %s to %s', (text, otherText) => {
  expect(normalizeForSearch(text)).not.toContain(normalizeForSearch(otherText));
});

it('is idempotent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      const normalized = normalizeForSearch(text);

      expect(normalizeForSearch(normalized)).toBe(normalized);
    }),
    { seed: 1, numRuns: 500 },
  );
});
