import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useViewport } from '../../components/use-viewport';
import { selectWarning } from '../../features/alerts/alert-selectors';
import { isEmergencyType } from '../../features/alerts/sound-rules';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { AlertCard } from './components/AlertCard';
import { ProblemBanner } from './components/ProblemBanner';

const MIN_LARGE_CARD_WINDOW_PT = { width: 350, height: 600 };

export function selectHasAlertBanner(state: RootState): boolean {
  return (
    selectWarning(state) !== null || state.alerts.active.banners.length > 0
  );
}

/** The most urgent of the alert cards and the monitoring warning. The others wait. */
export function AlertBanner(): ReactElement | null {
  const warning = useAppSelector(selectWarning);
  const banners = useAppSelector(state => state.alerts.active.banners);
  const isCaptioning = useAppSelector(
    state => state.captions.status !== 'idle',
  );
  const { width, height, isNarrow } = useViewport();
  const alert = banners.at(0);
  const isAlertUrgent =
    alert !== undefined && (alert.isPersistent || isEmergencyType(alert.type));

  if (warning !== null && !isAlertUrgent) {
    return (
      <View className="pt-2">
        <ProblemBanner problem={warning} isAcknowledged={false} />
      </View>
    );
  }
  return alert === undefined ? null : (
    <View className="pt-2">
      <AlertCard
        key={`${alert.type} ${alert.isTest}`}
        alert={alert}
        waitingCount={banners.length - 1}
        isCompact={
          isCaptioning ||
          isNarrow ||
          width < MIN_LARGE_CARD_WINDOW_PT.width ||
          height < MIN_LARGE_CARD_WINDOW_PT.height
        }
      />
    </View>
  );
}
