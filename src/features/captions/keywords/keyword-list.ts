import { createSelector } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '../../../store/types';
import { parseTypedText } from '../../../text/typed-text';
import { getWordKey } from '../../../text/word-matcher';
import { preferencesChanged } from '../../preferences/preferences-slice';

/** iOS accepts no more biasing phrases. */
export const MAX_KEYWORD_COUNT = 100;
export const MAX_KEYWORD_LENGTH = 40;
/** Several times a full list. */
const MAX_INPUT_LENGTH = 20_000;

/** A comma between digits belongs to a number. */
const ENTRY_SEPARATOR = /[\n\r\t;、，；،]|,(?!\d)|(?<!\d),/;
const LIST_MARKER = /^\s*(?:[-*•–]|\d+[.)])\s+/;
const OUTER_PUNCTUATION = /^[\s"“”„«»「」¿¡]+|[\s"“”„«»「」.!?:…。！？]+$/g;

export interface ListedWord {
  text: string;
  shouldVibrate: boolean;
}

export type KeywordError =
  | 'empty'
  | 'noLetters'
  | 'tooLong'
  | 'duplicate'
  | 'listFull';

export interface AddKeywordsResult {
  addedCount: number;
  /** Why the first entry of `remainingText` was refused. */
  error: KeywordError | null;
  /** The refused entries, for the user to correct. */
  remainingText: string;
}

/** Newest first. Every entry biases recognition. */
export const selectListedWords = createSelector(
  [
    (state: RootState) => state.preferences.keywords,
    (state: RootState) => state.preferences.silentKeywords,
  ],
  (keywords, silentKeywords): ListedWord[] =>
    keywords.map(text => ({
      text,
      shouldVibrate: !silentKeywords.includes(text),
    })),
);

/** The entries of a typed or pasted list, without bullets and numbering. */
export function splitKeywords(input: string): string[] {
  return input
    .split(ENTRY_SEPARATOR)
    .map(entry => entry.replace(LIST_MARKER, '').trim())
    .filter(entry => entry !== '');
}

function parseKeyword(
  entry: string,
  listedKeys: Set<string>,
): { error: null; text: string } | { error: KeywordError } {
  const parsed = parseTypedText(entry, MAX_KEYWORD_LENGTH);
  if (parsed.error !== null) {
    return parsed;
  }
  const text = parsed.text.replace(OUTER_PUNCTUATION, '');
  const key = getWordKey(text);
  if (key === '') {
    return { error: 'noLetters' };
  }
  return listedKeys.has(key) ? { error: 'duplicate' } : { error: null, text };
}

/** Adds every acceptable entry of `input`. In a list, a duplicate is skipped without an error. */
export function addKeywords(
  input: string,
  { shouldVibrate }: Pick<ListedWord, 'shouldVibrate'>,
): AppThunk<AddKeywordsResult> {
  return (dispatch, getState) => {
    if (input.length > MAX_INPUT_LENGTH) {
      return { addedCount: 0, error: 'tooLong', remainingText: input };
    }
    const { keywords, silentKeywords } = getState().preferences;
    const listedKeys = new Set(keywords.map(getWordKey));
    const added: string[] = [];
    const refused: { entry: string; error: KeywordError }[] = [];
    for (const entry of splitKeywords(input)) {
      const parsed = parseKeyword(entry, listedKeys);
      if (parsed.error !== null) {
        refused.push({ entry, error: parsed.error });
      } else if (keywords.length + added.length >= MAX_KEYWORD_COUNT) {
        refused.push({ entry, error: 'listFull' });
      } else {
        added.push(parsed.text);
        listedKeys.add(getWordKey(parsed.text));
      }
    }
    if (added.length === 0) {
      const error = refused.at(0)?.error ?? 'empty';
      return { addedCount: 0, error, remainingText: input };
    }

    dispatch(
      preferencesChanged({
        keywords: [...added, ...keywords],
        silentKeywords: [...(shouldVibrate ? [] : added), ...silentKeywords],
      }),
    );
    const remaining = refused.filter(({ error }) => error !== 'duplicate');
    return {
      addedCount: added.length,
      error: remaining.at(0)?.error ?? null,
      remainingText: remaining.map(({ entry }) => entry).join(', '),
    };
  };
}

export function setKeywordVibration(
  keyword: string,
  shouldVibrate: boolean,
): AppThunk {
  return (dispatch, getState) => {
    const { keywords, silentKeywords } = getState().preferences;
    dispatch(
      preferencesChanged({
        silentKeywords: keywords.filter(other =>
          other === keyword ? !shouldVibrate : silentKeywords.includes(other),
        ),
      }),
    );
  };
}

export function removeKeyword(keyword: string): AppThunk {
  return (dispatch, getState) => {
    const { keywords, silentKeywords } = getState().preferences;
    const isOther = (other: string) => other !== keyword;
    dispatch(
      preferencesChanged({
        keywords: keywords.filter(isOther),
        silentKeywords: silentKeywords.filter(isOther),
      }),
    );
  };
}
