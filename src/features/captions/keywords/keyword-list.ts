import { preferencesChanged } from '../../preferences/preferences-slice';
import type { AppThunk } from '../../../store/types';
import { normalizeForSearch } from '../../../text/search-text';

export const MAX_KEYWORD_COUNT = 50;
export const MAX_KEYWORD_LENGTH = 40;

export type KeywordError = 'duplicate' | 'listFull';

/** `keyword` is a result of `parseTypedText`. Returns null if it was added. */
export function addKeyword(keyword: string): AppThunk<KeywordError | null> {
  return (dispatch, getState) => {
    const { keywords } = getState().preferences;
    if (
      keywords.map(normalizeForSearch).includes(normalizeForSearch(keyword))
    ) {
      return 'duplicate';
    }
    if (keywords.length >= MAX_KEYWORD_COUNT) {
      return 'listFull';
    }
    dispatch(preferencesChanged({ keywords: [keyword, ...keywords] }));
    return null;
  };
}

export function removeKeyword(keyword: string): AppThunk {
  return (dispatch, getState) => {
    const keywords = getState().preferences.keywords.filter(
      other => other !== keyword,
    );
    dispatch(preferencesChanged({ keywords }));
  };
}
