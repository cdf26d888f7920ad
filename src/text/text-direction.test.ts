import { isRightToLeft } from './text-direction';

it.each([
  ['مرحبا', true],
  ['7: שלום', true],
  ['Hello مرحبا', false],
  ['123', false],
])('for %j returns %s', (text, isExpected) => {
  expect(isRightToLeft(text)).toBe(isExpected);
});
