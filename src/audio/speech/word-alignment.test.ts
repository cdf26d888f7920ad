import fc from 'fast-check';
import { alignKeys, splitTokens } from './word-alignment';

it.each([
  ['¿Vienes? Sí – claro.', ['¿Vienes? ', 'Sí – ', 'claro.']],
  ['好的，「明天」OK。', ['好', '的，', '「明', '天」', 'OK。']],
  ['ไม่ดี', ['ไม่', 'ดี']],
  [' . ', []],
])(
  'splits "%s" into words that keep their punctuation',
  (text, expectedTexts) => {
    expect(splitTokens(text).map(token => token.text)).toEqual(expectedTexts);
  },
);

it('loses no character of a text that has a word', () => {
  const character = fc.constantFrom(...'ab ,.-「」。明เม่😀');
  fc.assert(
    fc.property(fc.string({ unit: character }), suffix => {
      const text = `- a${suffix}`;

      expect(
        splitTokens(text)
          .map(token => token.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});

it.each([
  ['a replaced word', 'take 15 mg', 'take 50 mg', [0, 1, 2]],
  ['an inserted word', 'is safe', 'is not safe', [0, undefined, 1]],
  ['a deleted word', 'take um two', 'take two', [0, 2]],
  ['an appended repetition', 'no', 'no no', [0, undefined]],
])('aligns %s', (_name, first, second, expectedIndexes) => {
  const { sourceIndexes } = alignKeys(first.split(' '), second.split(' '));

  expect(sourceIndexes).toEqual(expectedIndexes);
});
