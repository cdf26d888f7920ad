import { preferencesChanged } from '../../preferences/preferences-slice';
import type { AppThunk } from '../../../store/types';
import {
  deviceLanguageRead,
  downloadFailed,
  downloadRequested,
  languageChosen,
  languagesLoaded,
  languagesLoadFailed,
  selectRecognitionLanguage,
} from './languages-slice';

const MAX_RECENT_LANGUAGE_COUNT = 4;

function readDeviceLanguage(): AppThunk {
  return (dispatch, getState, { deviceInfo }) => {
    const [deviceLanguageTag = 'en-US'] = deviceInfo.getLanguageTags();
    const tags = [
      deviceLanguageTag,
      getState().preferences.language ?? deviceLanguageTag,
    ];
    const fallbackNames = Object.fromEntries(
      tags.map(tag => [tag, deviceInfo.getLanguageName(tag)]),
    );
    dispatch(deviceLanguageRead({ deviceLanguageTag, fallbackNames }));
  };
}

export function refreshLanguages(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { diagnostics, speechRecognizer }) => {
    dispatch(readDeviceLanguage());
    try {
      dispatch(languagesLoaded(await speechRecognizer.getLanguages()));
    } catch (error) {
      diagnostics.recordError('languages.queryFailed', error);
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
    dispatch(languageChosen());
    dispatch(preferencesChanged({ language: tag, recentLanguages }));
  };
}

/** Asks Android to download the language. The system does the download, not the app. */
export function downloadLanguage(tag: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { diagnostics, speechRecognizer }) => {
    dispatch(downloadRequested(tag));
    try {
      await speechRecognizer.requestLanguageDownload(tag);
    } catch (error) {
      diagnostics.recordError('languages.downloadFailed', error);
      dispatch(downloadFailed(tag));
    }
    await dispatch(refreshLanguages());
  };
}
