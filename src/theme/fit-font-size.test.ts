import { fitFontSizePt } from './fit-font-size';

it('keeps the size when every word fits', () => {
  expect(fitFontSizePt('Take one tablet with water', 46, 235)).toBe(46);
});

it('reduces the size for a word wider than the line', () => {
  expect(fitFontSizePt('an appointment', 46, 235)).toBe(38);
});

it('keeps the size for a long word with hyphens', () => {
  expect(fitFontSizePt('mother-in-law', 46, 235)).toBe(46);
});

it('keeps the size for a script without spaces', () => {
  expect(fitFontSizePt('明天下午三点在图书馆门口见', 46, 235)).toBe(46);
});

it('stays legible when no size fits', () => {
  expect(fitFontSizePt('a'.repeat(100), 46, 235)).toBe(22);
});

it('never enlarges small text', () => {
  expect(fitFontSizePt('a'.repeat(100), 18, 235)).toBe(18);
});
