import EarOff from 'lucide-react-native/icons/ear-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { restorePermission } from '../../../features/alerts/alert-thunks';
import { acquireCapture } from '../../../features/alerts/monitoring';
import {
  warningAcknowledged,
  type MonitoringProblem,
} from '../../../features/alerts/monitoring-slice';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useViewport } from '../../../components/use-viewport';
import { useAppDispatch } from '../../../store/hooks';
import { BannerActions } from './BannerActions';

const REMEDIES = {
  failed: { labelKey: 'common.tryAgain', thunk: acquireCapture() },
  denied: {
    labelKey: 'alerts.delivery.allow',
    thunk: restorePermission('microphone'),
  },
} as const;

interface ProblemBannerProps {
  problem: MonitoringProblem;
  isAcknowledged: boolean;
}

/** States why sounds go undetected, with the remedy if the app has one. */
export function ProblemBanner({
  problem,
  isAcknowledged,
}: ProblemBannerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // Above a screen, large text would push the buttons out of view.
  const isBodyHidden = useViewport().isNarrow && !isAcknowledged;
  const remedy =
    problem === 'failed' || problem === 'denied' ? REMEDIES[problem] : null;
  return (
    <Banner
      isAnnouncedByStore
      tone="danger"
      icon={EarOff}
      title={t(`alerts.problems.${problem}.title`)}
      body={isBodyHidden ? undefined : t(`alerts.problems.${problem}.body`)}
    >
      {(remedy !== null || !isAcknowledged) && (
        <BannerActions>
          {remedy !== null && (
            <Button
              label={t(remedy.labelKey)}
              isCompact
              className="shrink grow"
              onPress={() => dispatch(remedy.thunk)}
            />
          )}
          {!isAcknowledged && (
            <Button
              label={t('alerts.acknowledge')}
              variant="secondary"
              isCompact
              className="shrink grow"
              onPress={() => dispatch(warningAcknowledged())}
            />
          )}
        </BannerActions>
      )}
    </Banner>
  );
}
