import { useTranslation } from 'react-i18next';
import { downloadLanguage } from '../../features/captions/languages/language-thunks';
import {
  selectLanguageAvailability,
  selectRecognitionLanguage,
} from '../../features/captions/languages/languages-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useServices } from '../../store/services-context';

export interface LanguageNotice {
  title: string;
  body: string;
  /** Absent where the user can do nothing in this app. */
  remedy?: { label: string; onPress(): void };
}

/** Says why the recognition language cannot be captioned, for Listen and onboarding. */
export function useLanguageNotice(openLanguages: () => void): LanguageNotice {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { platform } = useServices().deviceInfo;
  const availability = useAppSelector(selectLanguageAvailability);
  const { tag, displayName: language } = useAppSelector(
    selectRecognitionLanguage,
  );
  const hasDownloadFailed = useAppSelector(
    state => state.languages.failedDownloadTag === tag,
  );
  const title = t('languages.notice.unavailableTitle');
  const changeRemedy = {
    label: t('languages.notice.change'),
    onPress: openLanguages,
  };

  switch (availability) {
    case 'noRecognizer':
      return {
        title: t('languages.notice.noRecognizerTitle'),
        body: t('languages.notice.noRecognizer'),
      };
    case 'downloading':
      return {
        title: t('languages.notice.downloadingTitle', { language }),
        body: t('languages.notice.downloading'),
        remedy: changeRemedy,
      };
    case 'notInstalled':
      return {
        title,
        body: t(
          `languages.notice.${
            hasDownloadFailed ? 'downloadFailed' : 'notInstalled'
          }`,
          { language },
        ),
        remedy:
          platform === 'android' && !hasDownloadFailed
            ? {
                label: t('languages.notice.download'),
                onPress: () => dispatch(downloadLanguage(tag)),
              }
            : {
                label: t('languages.notice.installOrChange'),
                onPress: openLanguages,
              },
      };
    case 'unsupported':
      return {
        title,
        body: t('languages.notice.unsupported', { language }),
        remedy: changeRemedy,
      };
    default:
      // The language is listed as installed, or the list is unknown, and yet the recognizer refused it.
      return {
        title,
        body: t('languages.notice.refused', { language }),
        remedy: changeRemedy,
      };
  }
}
