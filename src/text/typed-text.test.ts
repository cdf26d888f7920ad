import { parseTypedText } from './typed-text';

it('trims and collapses white space', () => {
  expect(parseTypedText('  My \n doctor ', 30)).toEqual({
    error: null,
    text: 'My doctor',
  });
});

it.each(['', '   ', '\u200b', '\0', '\ufe0f'])('rejects %j as empty', input => {
  expect(parseTypedText(input, 30)).toEqual({ error: 'empty' });
});

it('counts an emoji sequence as one character', () => {
  expect(parseTypedText('👨‍👩‍👧‍👦'.repeat(30), 30).error).toBeNull();
});

it('rejects one character past the limit', () => {
  expect(parseTypedText('a'.repeat(31), 30)).toEqual({ error: 'tooLong' });
});

it('rejects a letter with thousands of accents', () => {
  expect(parseTypedText(`a${'\u0301'.repeat(5_000)}`, 30)).toEqual({
    error: 'tooLong',
  });
});
