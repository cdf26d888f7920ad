import { createSelector } from '@reduxjs/toolkit';
import { createWordMatcher } from '../../../text/word-matcher';
import { selectListedWords, splitKeywords } from './keyword-list';

/** A function that finds the words that vibrate. It is stable until the list changes. */
export const selectKeywordMatcher = createSelector(selectListedWords, words =>
  createWordMatcher(
    words
      .filter(({ shouldVibrate }) => shouldVibrate)
      // Storage format 1 kept a pasted list as one entry.
      .flatMap(({ text }) => splitKeywords(text)),
  ),
);
