import { useTranslation } from 'react-i18next';
import {
  selectEnabledTypeCount,
  selectMonitoringStatus,
} from '../../../features/alerts/alert-selectors';
import { selectIsPermissionDenied } from '../../../permissions/permissions-slice';
import { useAppSelector } from '../../../store/hooks';
import type { ColorToken } from '../../../theme/palettes';

/** Says "Listening" only while audio is arriving and a sound is enabled. */
export function useStatusText(): { text: string; color: ColorToken } {
  const { t } = useTranslation();
  const status = useAppSelector(state =>
    selectIsPermissionDenied(state, 'microphone')
      ? 'denied'
      : selectMonitoringStatus(state),
  );
  const count = useAppSelector(selectEnabledTypeCount);

  switch (status) {
    case 'listening':
      return count === 0
        ? { text: t('alerts.status.noSounds'), color: 'warningText' }
        : {
            text: t('alerts.status.listening', { count }),
            color: 'primaryText',
          };
    case 'off':
      return { text: t('alerts.status.off'), color: 'warningText' };
    case 'starting':
      return { text: t('alerts.status.starting'), color: 'textMuted' };
    default:
      return { text: t(`alerts.status.${status}`), color: 'dangerText' };
  }
}
