import { createSelector } from '@reduxjs/toolkit';
import i18next from 'i18next';
import { t } from '../../../i18n';
import type { AppThunk, RootState } from '../../../store/types';
import { normalizeForSearch } from '../../../text/search-text';
import { selectRecognitionLanguage } from '../languages/languages-slice';
import { phraseSaved } from './replies-slice';
import { getPhraseId, MAX_PHRASE_COUNT } from './reply-settings';

/** What the user shows to the other person. */
export interface Reply {
  text: string;
  /** Selects the voice that reads it aloud. */
  languageTag: string;
}

export interface Phrase extends Reply {
  id: string;
  /** The same phrase in the app's language, if `text` is in another one. */
  translation?: string;
}

/** Built-in phrases are in the caption language if the app has it, and else in the app's language. */
export const selectPhrases = createSelector(
  [
    (state: RootState) => state.replies.phrases,
    (state: RootState) => selectRecognitionLanguage(state).tag,
    () => i18next.language,
  ],
  (phrases, captionTag, appTag): Phrase[] => {
    const isTranslated = i18next.hasResourceBundle(
      captionTag.split('-')[0],
      'translation',
    );
    const languageTag = isTranslated ? captionTag : appTag;
    return phrases.map(phrase => {
      const id = getPhraseId(phrase);
      if ('text' in phrase) {
        return { id, text: phrase.text, languageTag: captionTag };
      }
      const text = t(`reply.builtIn.${phrase.key}`, { lng: languageTag });
      const appText = t(`reply.builtIn.${phrase.key}`);
      const translation = appText === text ? undefined : appText;
      return { id, text, languageTag, translation };
    });
  },
);

export type PhraseError = 'duplicate' | 'listFull';

/** `text` is a result of `parseTypedText`. Returns null if it was saved. */
export function savePhrase(text: string): AppThunk<PhraseError | null> {
  return (dispatch, getState) => {
    const phrases = selectPhrases(getState());
    const normalizedText = normalizeForSearch(text);
    if (
      phrases.some(other => normalizeForSearch(other.text) === normalizedText)
    ) {
      return 'duplicate';
    }
    if (phrases.length >= MAX_PHRASE_COUNT) {
      return 'listFull';
    }
    dispatch(phraseSaved(text));
    return null;
  };
}
