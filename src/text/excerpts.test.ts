import fc from 'fast-check';
import { createExcerpt, shortenText } from './excerpts';

it('shortens at a word boundary', () => {
  expect(shortenText('Take one, with breakfast', 12)).toBe('Take one…');
});

it('never cuts an emoji in half', () => {
  expect(shortenText('👨‍👩‍👧🇩🇪👍🏽', 2)).toBe('👨‍👩‍👧🇩🇪…');
});

it('keeps a short text whole in an excerpt', () => {
  expect(createExcerpt('One tablet a day.', 'TABLET')).toBe(
    'One tablet a day.',
  );
});

it('cuts a long text on both sides of the match', () => {
  const padding = 'word '.repeat(50);

  expect(createExcerpt(`${padding}tablet ${padding}`, 'tablet')).toMatch(
    /^…(word ){1,5}tablet( word){1,10}…$/,
  );
});

it('always contains the match', () => {
  const textArbitrary = fc.string({
    unit: 'grapheme',
    maxLength: 120,
    size: 'max',
  });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, suffix) => {
      expect(createExcerpt(`${prefix} École ${suffix}`, 'ecole')).toContain(
        'École',
      );
    }),
    { seed: 1 },
  );
});
