import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import { disableAlerts } from '../../../features/alerts/alert-thunks';
import { turnOffQuestionClosed } from '../../../features/alerts/monitoring-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/** Opened by the master switch, and by the Stop action of Android's service notification. */
export function TurnOffDialog(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(
    state => state.alerts.monitoring.isConfirmingTurnOff,
  );
  return isOpen ? (
    <ConfirmDialog
      title={t('alerts.turnOff.allTitle')}
      body={t('alerts.turnOff.allBody')}
      confirmLabel={t('alerts.turnOff.confirm')}
      isDestructive
      onConfirm={() => dispatch(disableAlerts())}
      onClose={() => dispatch(turnOffQuestionClosed())}
    />
  ) : null;
}
