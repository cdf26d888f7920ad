import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { findBestLanguage } from '../../../audio/speech/language-matching';
import type { RecognitionLanguage } from '../../../audio/speech/platform-recognizer';
import type { RootState } from '../../../store/types';

interface LanguagesState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  languages: RecognitionLanguage[];
  deviceLanguageTag: string;
  /** Names of the phone's and the chosen language, which the recognizer may not list. */
  fallbackNames: Record<string, string>;
  /** The language that the user is installing. It is chosen as soon as it is ready. */
  requestedDownloadTag: string | null;
  /** The language whose download the system refused. */
  failedDownloadTag: string | null;
}

const initialState: LanguagesState = {
  loadStatus: 'loading',
  languages: [],
  deviceLanguageTag: 'en-US',
  fallbackNames: {},
  requestedDownloadTag: null,
  failedDownloadTag: null,
};

const languagesSlice = createSlice({
  name: 'languages',
  initialState,
  reducers: {
    deviceLanguageRead(
      state,
      {
        payload,
      }: PayloadAction<
        Pick<LanguagesState, 'deviceLanguageTag' | 'fallbackNames'>
      >,
    ) {
      Object.assign(state, payload);
    },
    languagesLoaded(state, { payload }: PayloadAction<RecognitionLanguage[]>) {
      state.loadStatus = 'loaded';
      state.languages = payload;
    },
    languagesLoadFailed(state) {
      state.loadStatus = 'failed';
    },
    downloadRequested(state, { payload }: PayloadAction<string>) {
      state.requestedDownloadTag = payload;
      state.failedDownloadTag = null;
    },
    languageChosen(state) {
      state.requestedDownloadTag = null;
    },
    downloadFailed(state, { payload }: PayloadAction<string>) {
      state.requestedDownloadTag = null;
      state.failedDownloadTag = payload;
    },
  },
});

export const languagesReducer = languagesSlice.reducer;
export const {
  deviceLanguageRead,
  languageChosen,
  languagesLoaded,
  languagesLoadFailed,
  downloadRequested,
  downloadFailed,
} = languagesSlice.actions;

const selectLanguages = (state: RootState) => state.languages.languages;

/** The chosen language, or else the phone's. One that the phone does not list is `notInstalled`. */
export const selectRecognitionLanguage = createSelector(
  [
    selectLanguages,
    (state: RootState) => state.preferences.language,
    (state: RootState) => state.languages.deviceLanguageTag,
    (state: RootState) => state.languages.fallbackNames,
  ],
  (languages, chosenTag, deviceTag, fallbackNames): RecognitionLanguage => {
    const tag = chosenTag ?? deviceTag;
    // An installed region of the phone's language works at once; its own region may not.
    const installed = languages.filter(({ status }) => status === 'installed');
    const match =
      chosenTag === null
        ? findBestLanguage([tag], installed) ??
          findBestLanguage([tag], languages)
        : languages.find(language => language.tag === tag);
    const name = fallbackNames[tag] ?? tag;
    return (
      match ?? {
        tag,
        displayName: name,
        nativeName: name,
        status: 'notInstalled',
      }
    );
  },
);

export function selectRequestedLanguage(
  state: RootState,
): RecognitionLanguage | undefined {
  return selectLanguages(state).find(
    ({ tag }) => tag === state.languages.requestedDownloadTag,
  );
}

/** Includes a requested download that the system does not list as started yet. */
export function selectIsDownloadPending(state: RootState): boolean {
  return (
    selectRequestedLanguage(state)?.status === 'notInstalled' ||
    selectLanguages(state).some(({ status }) => status === 'downloading')
  );
}

/** `unsupported`: the recognizer has no such language. `unknown`: its list could not be read. */
export type LanguageAvailability =
  | RecognitionLanguage['status']
  | 'loading'
  | 'unknown'
  | 'noRecognizer'
  | 'unsupported';

/** Whether this phone can caption the recognition language, and if not, why. */
export function selectLanguageAvailability(
  state: RootState,
): LanguageAvailability {
  const { loadStatus, languages } = state.languages;
  const language = selectRecognitionLanguage(state);
  if (languages.includes(language)) {
    return language.status;
  }
  if (loadStatus !== 'loaded') {
    return loadStatus === 'loading' ? 'loading' : 'unknown';
  }
  return languages.length === 0 ? 'noRecognizer' : 'unsupported';
}
