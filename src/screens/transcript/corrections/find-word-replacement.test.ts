import { findWordReplacement } from './find-word-replacement';

it.each([
  ['Ask oak a four today.', 'Ask Okafor today.', 'oak a four', 'Okafor'],
  ['Thanks, Shivon!', 'Thanks, Siobhán.', 'Shivon', 'Siobhán'],
  ['rose is here', 'Rose is here', 'rose', 'Rose'],
  ['Call O Brian', 'Call O’Brien', 'O Brian', 'O’Brien'],
  ['我是章伟。', '我是张玮。', '章伟', '张玮'],
])(
  'finds the exchanged term from "%s" to "%s"',
  (previousText, text, word, replacement) => {
    expect(findWordReplacement(previousText, text)).toEqual({
      word,
      replacement,
    });
  },
);

it.each([
  ['an insertion', 'I can come', 'I can not come'],
  ['a deletion', 'My PIN is 1234', 'My PIN is'],
  ['a punctuation change', 'Hello there', 'Hello, there!'],
  ['a rewrite', 'One two three four five six', 'Seven two three four five ten'],
])('finds no term in %s', (_name, previousText, text) => {
  expect(findWordReplacement(previousText, text)).toBeNull();
});
