import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectEnabledTypeCount,
  selectMonitoringStatus,
} from '../../../features/alerts/alert-selectors';
import { StatusLine } from '../../../components/ScreenHeader';
import { useAppSelector } from '../../../store/hooks';

export function AlertsStatus(): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectMonitoringStatus);
  const count = useAppSelector(selectEnabledTypeCount);

  if (status !== 'listening') {
    const isProblem = status !== 'off' && status !== 'starting';
    return (
      <StatusLine
        text={t(`alerts.status.${status}`)}
        color={isProblem ? 'dangerText' : 'textMuted'}
      />
    );
  }
  return count === 0 ? (
    <StatusLine text={t('alerts.status.noSounds')} color="warningText" />
  ) : (
    <StatusLine
      text={t('alerts.status.listening', { count })}
      color="primaryText"
    />
  );
}
