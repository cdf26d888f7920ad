import { listSpellings } from './spelling';

it('removes the same ASCII characters with and without other scripts in the text', () => {
  const ascii = String.fromCharCode(
    ...Array.from({ length: 94 }, (_value, index) => index + 33),
  );

  expect(listSpellings(`${ascii}я`)).toEqual([`${listSpellings(ascii)[0]}я`]);
});

it.each([
  ['Müller', ['muller', 'mueller']],
  ['Mu\u0308ller', ['muller', 'mueller']],
  ['Mueller', ['mueller']],
])('spells %s as %j', (text, expectedSpellings) => {
  expect(listSpellings(text)).toEqual(expectedSpellings);
});
