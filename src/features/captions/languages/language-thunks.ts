import { preferencesChanged } from '../../preferences/preferences-slice';
import type { AppThunk } from '../../../store/types';
import {
  deviceLanguagesRead,
  downloadFailed,
  downloadRequested,
  languagesLoaded,
  languagesLoadFailed,
  selectRecognitionLanguage,
} from './languages-slice';

const MAX_RECENT_LANGUAGE_COUNT = 4;

export function refreshLanguages(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { speechRecognizer, deviceInfo }) => {
    dispatch(deviceLanguagesRead(deviceInfo.getLanguageTags()));
    try {
      dispatch(languagesLoaded(await speechRecognizer.getLanguages()));
    } catch {
      dispatch(languagesLoadFailed());
    }
  };
}

export function chooseLanguage(tag: string): AppThunk {
  return (dispatch, getState) => {
    const previousTag = selectRecognitionLanguage(getState()).tag;
    const recentLanguages = [
      ...new Set([tag, previousTag, ...getState().preferences.recentLanguages]),
    ].slice(0, MAX_RECENT_LANGUAGE_COUNT);
    dispatch(preferencesChanged({ language: tag, recentLanguages }));
  };
}

/** Asks Android to download the language. The system does the download, not the app. */
export function downloadLanguage(tag: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { speechRecognizer }) => {
    dispatch(downloadRequested(tag));
    try {
      await speechRecognizer.requestLanguageDownload(tag);
    } catch {
      dispatch(downloadFailed(tag));
    }
    await dispatch(refreshLanguages());
  };
}
