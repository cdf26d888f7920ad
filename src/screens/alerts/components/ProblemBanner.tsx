import EarOff from 'lucide-react-native/icons/ear-off';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { restorePermission } from '../../../alerts/alert-thunks';
import { acquireCapture } from '../../../alerts/monitoring';
import type { MonitoringProblem } from '../../../alerts/monitoring-slice';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useAppDispatch } from '../../../store/hooks';

/** States why sounds go undetected, with the remedy if the app has one. `children` are further buttons. */
export function ProblemBanner({
  problem,
  children,
}: PropsWithChildren<{ problem: MonitoringProblem }>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Banner
      tone="danger"
      icon={EarOff}
      title={t(`alerts.problems.${problem}.title`)}
      body={t(`alerts.problems.${problem}.body`)}
    >
      {problem === 'failed' && (
        <Button
          label={t('common.tryAgain')}
          isCompact
          className="grow"
          onPress={() => dispatch(acquireCapture())}
        />
      )}
      {problem === 'denied' && (
        <Button
          label={t('alerts.delivery.allow')}
          isCompact
          className="grow"
          onPress={() => dispatch(restorePermission('microphone'))}
        />
      )}
      {children}
    </Banner>
  );
}
