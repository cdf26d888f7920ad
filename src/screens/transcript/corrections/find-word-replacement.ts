import type { WordReplacement } from '../../../features/transcripts/word-replacement';

/** A misrecognized name is at most a few words; a longer change is a rewrite of the sentence. */
const MAX_WORD_COUNT = 4;

/** One Chinese or Japanese character, or a word with its inner apostrophes and hyphens. */
const WORD =
  /[\u3040-\u9fff]|(?:(?![\u3040-\u9fff])[\p{L}\p{N}\p{M}]|['’-](?=\p{L}))+/gu;

function listWords(text: string): RegExpExecArray[] {
  return [...text.matchAll(WORD)];
}

/** The part of `text` from the first of `words` to the last, if it is short enough to be a term. */
function sliceTerm(text: string, words: RegExpExecArray[]): string | null {
  const lastWord = words.at(-1);
  return lastWord === undefined || words.length > MAX_WORD_COUNT
    ? null
    : text.slice(words[0].index, lastWord.index + lastWord[0].length);
}

/** The term that a correction exchanged, or null if it only inserted, deleted or rewrote text. */
export function findWordReplacement(
  previousText: string,
  text: string,
): WordReplacement | null {
  const previousWords = listWords(previousText);
  const words = listWords(text);
  while (words.length > 0 && previousWords[0]?.[0] === words[0][0]) {
    previousWords.shift();
    words.shift();
  }
  while (words.length > 0 && previousWords.at(-1)?.[0] === words.at(-1)?.[0]) {
    previousWords.pop();
    words.pop();
  }
  const word = sliceTerm(previousText, previousWords);
  const replacement = sliceTerm(text, words);
  return word === null || replacement === null ? null : { word, replacement };
}
