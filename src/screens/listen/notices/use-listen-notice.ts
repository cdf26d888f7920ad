import CaptionsOff from 'lucide-react-native/icons/captions-off';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Languages from 'lucide-react-native/icons/languages';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import Waves from 'lucide-react-native/icons/audio-waveform';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../../components/Icon';
import type { CaptionProblem } from '../../../features/captions/captions-slice';
import {
  selectLanguageAvailability,
  selectRecognitionLanguage,
} from '../../../features/captions/languages/languages-slice';
import { openSystemSettings } from '../../../permissions/permission-thunks';
import { selectIsPermissionDenied } from '../../../permissions/permissions-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { useLanguageNotice } from '../../languages/use-language-notice';

type NoticeName =
  | CaptionProblem
  | 'languageMissing'
  | 'microphoneDenied'
  | 'recognitionDenied'
  | 'paused'
  | 'interrupted'
  | 'noWords'
  | 'tooNoisy';

export interface ListenNotice {
  /** A `danger` notice replaces the ready state; a `warning` is always a banner. */
  tone: 'warning' | 'danger';
  icon: IconComponent;
  title: string;
  body: string;
  /** The remedy, where starting again is not enough. */
  remedy?: { label: string; onPress(): void };
  /** False where only the remedy can help. */
  canRetry: boolean;
}

const APPEARANCES: Record<NoticeName, Pick<ListenNotice, 'tone' | 'icon'>> = {
  microphoneDenied: { tone: 'danger', icon: MicOff },
  recognitionDenied: { tone: 'danger', icon: CaptionsOff },
  languageUnavailable: { tone: 'danger', icon: Languages },
  dictationDisabled: { tone: 'danger', icon: KeyboardOff },
  microphoneUnavailable: { tone: 'danger', icon: MicOff },
  microphoneFailed: { tone: 'danger', icon: MicOff },
  recognizerFailed: { tone: 'danger', icon: CaptionsOff },
  languageMissing: { tone: 'warning', icon: Languages },
  paused: { tone: 'warning', icon: Pause },
  interrupted: { tone: 'warning', icon: Pause },
  noWords: { tone: 'warning', icon: CaptionsOff },
  tooNoisy: { tone: 'warning', icon: Waves },
};

export function selectIsLanguageMissing(state: RootState): boolean {
  return [
    'notInstalled',
    'downloading',
    'unsupported',
    'noRecognizer',
  ].includes(selectLanguageAvailability(state));
}

function selectNoticeName(state: RootState): NoticeName | null {
  const { status, problem, speechProblem, pauseReason } = state.captions;
  if (status !== 'idle' && status !== 'paused') {
    return status === 'listening' ? speechProblem : null;
  }
  if (selectIsPermissionDenied(state, 'microphone')) {
    return 'microphoneDenied';
  }
  if (selectIsPermissionDenied(state, 'speechRecognition')) {
    return 'recognitionDenied';
  }
  if (problem !== null) {
    return problem;
  }
  if (status === 'paused') {
    return pauseReason === 'interrupted' ? 'interrupted' : 'paused';
  }
  return selectIsLanguageMissing(state) ? 'languageMissing' : null;
}

/** Why no captions appear, unless the user stopped them. */
export function useListenNotice(
  openLanguages: () => void,
): ListenNotice | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = useAppSelector(selectNoticeName);
  const language = useAppSelector(selectRecognitionLanguage).displayName;
  const hasKeptCaptions = useAppSelector(
    ({ app, captions }) =>
      captions.sessionId !== null &&
      !app.hasWriteFailed &&
      captions.undecidedSessionIds.length === 0,
  );
  const languageNotice = useLanguageNotice(openLanguages);
  if (name === null) {
    return null;
  }

  const notice = { ...APPEARANCES[name], canRetry: true };
  if (name === 'languageUnavailable' || name === 'languageMissing') {
    return { ...notice, ...languageNotice };
  }
  const body = t(`listen.notice.${name}`, { language });
  const title =
    name === 'microphoneDenied'
      ? t('common.microphoneDenied')
      : t(`listen.notice.${name}Title`);
  if (name === 'microphoneDenied' || name === 'recognitionDenied') {
    const remedy = {
      label: t('common.openSettings'),
      onPress: () => dispatch(openSystemSettings()),
    };
    return { ...notice, title, body, remedy, canRetry: false };
  }
  if (name === 'recognizerFailed' && hasKeptCaptions) {
    return {
      ...notice,
      title,
      body: `${body} ${t('listen.notice.captionsKept')}`,
    };
  }
  return { ...notice, title, body };
}
