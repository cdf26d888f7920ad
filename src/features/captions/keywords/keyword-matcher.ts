import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../../store/types';
import { normalizeForSearch } from '../../../text/search-text';
import { findWordMatches, type TextRange } from '../../../text/text-matches';

type KeywordMatcher = (text: string) => TextRange[];

function createKeywordMatcher(keywords: string[]): KeywordMatcher {
  const normalizedKeywords = keywords.map(normalizeForSearch);
  return text => {
    // This runs for every partial result, so the text is normalized once for all keywords.
    const normalizedText = normalizeForSearch(text);
    return normalizedKeywords
      .filter(keyword => normalizedText.includes(keyword))
      .flatMap(keyword => findWordMatches(text, keyword));
  };
}

/** A function that finds the user's words in a text. It is stable until the list changes. */
export const selectKeywordMatcher = createSelector(
  (state: RootState) => state.preferences.keywords,
  createKeywordMatcher,
);
