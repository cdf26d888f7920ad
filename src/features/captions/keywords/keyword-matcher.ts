import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { createWordMatcher } from '../../../text/word-matcher';
import { selectListedWords, splitKeywords } from './keyword-list';

/** The word alerts, each label update and the highlights all search the same few texts. */
const CACHED_TEXT_COUNT = 8;

/** A function that finds the words that vibrate. It is stable until the list changes. */
export const selectKeywordMatcher = createSelector(selectListedWords, words => {
  const entries = words
    .filter(({ shouldVibrate }) => shouldVibrate)
    // Storage format 1 kept a pasted list as one entry.
    .flatMap(({ text }) => splitKeywords(text));
  return lruMemoize(createWordMatcher(entries), { maxSize: CACHED_TEXT_COUNT });
});
