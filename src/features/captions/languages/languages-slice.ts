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
  deviceLanguageTags: string[];
  requestedDownloadTag: string | null;
  /** The language whose download the system refused. */
  failedDownloadTag: string | null;
}

const initialState: LanguagesState = {
  loadStatus: 'loading',
  languages: [],
  deviceLanguageTags: [],
  requestedDownloadTag: null,
  failedDownloadTag: null,
};

const languagesSlice = createSlice({
  name: 'languages',
  initialState,
  reducers: {
    deviceLanguagesRead(state, { payload }: PayloadAction<string[]>) {
      state.deviceLanguageTags = payload;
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
    downloadFailed(state, { payload }: PayloadAction<string>) {
      state.requestedDownloadTag = null;
      state.failedDownloadTag = payload;
    },
  },
});

export const languagesReducer = languagesSlice.reducer;
export const {
  deviceLanguagesRead,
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
    (state: RootState) => state.languages.deviceLanguageTags[0],
  ],
  (languages, chosenTag, deviceTag = 'en-US'): RecognitionLanguage => {
    const tag = chosenTag ?? deviceTag;
    // An installed region of the phone's language works at once; its own region may not.
    const installed = languages.filter(({ status }) => status === 'installed');
    const match =
      chosenTag === null
        ? findBestLanguage([tag], installed) ??
          findBestLanguage([tag], languages)
        : languages.find(language => language.tag === tag);
    return (
      match ?? {
        tag,
        displayName: tag,
        nativeName: tag,
        status: 'notInstalled',
      }
    );
  },
);

/** Includes a requested download that the system does not list as started yet. */
export function selectIsDownloadPending(state: RootState): boolean {
  return selectLanguages(state).some(
    ({ tag, status }) =>
      status === 'downloading' ||
      (status === 'notInstalled' &&
        tag === state.languages.requestedDownloadTag),
  );
}
