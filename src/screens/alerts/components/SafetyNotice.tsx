import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { safetyNoticeSeen } from '../../../features/alerts/alert-settings-slice';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/overlay/Dialog';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/** Shows once, when alerts are first turned on. */
export function SafetyNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDue = useAppSelector(
    ({ preferences, alerts }) =>
      preferences.onboardingDone &&
      preferences.alertsEnabled &&
      !alerts.settings.hasSeenSafetyNotice,
  );
  const closeNotice = () => dispatch(safetyNoticeSeen());

  return isDue ? (
    <Dialog
      title={t('alerts.safety.title')}
      body={t('alerts.safety.body')}
      onClose={closeNotice}
    >
      <Button label={t('alerts.safety.confirm')} onPress={closeNotice} />
    </Dialog>
  ) : null;
}
