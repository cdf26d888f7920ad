import CaptionsOff from 'lucide-react-native/icons/captions-off';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Languages from 'lucide-react-native/icons/languages';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import type { CaptionProblem } from '../../../features/captions/captions-slice';
import type { IconComponent } from '../../../components/Icon';
import { selectRecognitionLanguage } from '../../../features/captions/languages/languages-slice';
import { openSystemSettings } from '../../../permissions/permission-thunks';
import { selectIsPermissionDenied } from '../../../permissions/permissions-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';

type NoticeName =
  | CaptionProblem
  | 'microphoneDenied'
  | 'recognitionDenied'
  | 'paused';

export interface ListenNotice {
  tone: 'warning' | 'danger';
  icon: IconComponent;
  title: string;
  body: string;
  /** The remedy, where starting again is not enough. */
  remedy?: { label: string; onPress(): void };
}

const ICONS: Record<NoticeName, IconComponent> = {
  microphoneDenied: MicOff,
  recognitionDenied: CaptionsOff,
  languageUnavailable: Languages,
  dictationDisabled: KeyboardOff,
  microphoneUnavailable: MicOff,
  recognizerFailed: CaptionsOff,
  paused: Pause,
};

function selectNoticeName(state: RootState): NoticeName | null {
  const { status, problem } = state.captions;
  if (status !== 'idle' && status !== 'paused') {
    return null;
  }
  if (selectIsPermissionDenied(state, 'microphone')) {
    return 'microphoneDenied';
  }
  if (selectIsPermissionDenied(state, 'speechRecognition')) {
    return 'recognitionDenied';
  }
  return problem ?? (status === 'paused' ? 'paused' : null);
}

/** Why captions are not running, if the user did not stop them. */
export function useListenNotice(
  openLanguages: () => void,
): ListenNotice | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = useAppSelector(selectNoticeName);
  const language = useAppSelector(selectRecognitionLanguage).displayName;
  if (name === null) {
    return null;
  }

  const settingsRemedy = {
    label: t('common.openSettings'),
    onPress: () => dispatch(openSystemSettings()),
  };
  const remedies: Partial<Record<NoticeName, ListenNotice['remedy']>> = {
    microphoneDenied: settingsRemedy,
    recognitionDenied: settingsRemedy,
    languageUnavailable: {
      label: t('listen.notice.languageAction'),
      onPress: openLanguages,
    },
  };
  return {
    tone: name === 'paused' ? 'warning' : 'danger',
    icon: ICONS[name],
    title:
      name === 'microphoneDenied'
        ? t('common.microphoneDenied')
        : t(`listen.notice.${name}Title`),
    body: t(`listen.notice.${name}`, { language }),
    remedy: remedies[name],
  };
}
