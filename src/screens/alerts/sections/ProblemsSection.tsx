import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { restorePermission } from '../../../features/alerts/alert-thunks';
import { openDeliverySettings } from '../../../features/alerts/delivery-check';
import type { DeliveryProblem } from '../../../features/alerts/monitoring-slice';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { BannerActions } from '../components/BannerActions';
import { ProblemBanner } from '../components/ProblemBanner';

function NotificationsOffBanner(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('alerts.delivery.notificationsOff.title')}
      body={t('alerts.delivery.notificationsOff.body')}
    >
      <BannerActions>
        <Button
          label={t('alerts.delivery.allowNotifications')}
          variant="secondary"
          isCompact
          className="shrink grow"
          onPress={() => dispatch(restorePermission('notifications'))}
        />
      </BannerActions>
    </Banner>
  );
}

function DeliveryBanner({
  problem,
}: {
  problem: DeliveryProblem;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { kind } = problem;
  const channel =
    'channelId' in problem ? t(`alerts.channels.${problem.channelId}`) : '';
  return (
    <Banner
      tone="warning"
      icon={kind === 'channelBlocked' ? BellOff : Moon}
      title={t(`alerts.delivery.${kind}.title`)}
      body={t(`alerts.delivery.${kind}.body`, { channel })}
    >
      <BannerActions>
        <Button
          label={t('common.openSettings')}
          variant="secondary"
          isCompact
          className="shrink grow"
          onPress={() => dispatch(openDeliverySettings(problem))}
        />
      </BannerActions>
    </Banner>
  );
}

/** Everything that can keep an alert from reaching the user, each with its remedy. */
export function ProblemsSection(): ReactElement {
  // Until it is acknowledged, the problem shows above every screen instead.
  const acknowledgedProblem = useAppSelector(
    state => state.alerts.monitoring.acknowledgedProblem,
  );
  const deliveryProblems = useAppSelector(
    state => state.alerts.monitoring.deliveryProblems,
  );
  const canNotify = useAppSelector(
    state => state.permissions.notifications === 'granted',
  );
  return (
    <>
      {acknowledgedProblem !== null && (
        <ProblemBanner problem={acknowledgedProblem} isAcknowledged />
      )}
      {canNotify ? (
        deliveryProblems.map((problem, index) => (
          <DeliveryBanner key={index} problem={problem} />
        ))
      ) : (
        <NotificationsOffBanner />
      )}
    </>
  );
}
