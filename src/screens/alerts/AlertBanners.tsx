import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  bannerDismissed,
  type SoundAlert,
} from '../../features/alerts/active-alerts-slice';
import { selectWarning } from '../../features/alerts/alert-selectors';
import { getAlertBody, getAlertTitle } from '../../features/alerts/alert-texts';
import { isEmergencyType } from '../../features/alerts/sound-rules';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { getSoundIcon } from '../../features/alerts/sound-icons';
import { useServices } from '../../store/services-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ProblemBanner } from './components/ProblemBanner';

/** Counted in the foreground only, so a banner raised in the background is still seen. */
const BANNER_DURATION_MS = 30_000;

function SoundBanner({ alert }: { alert: SoundAlert }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(state => state.app.isForeground);
  const { id, type } = alert;

  useEffect(
    () =>
      isForeground
        ? clock.setTimeout(
            () => dispatch(bannerDismissed(id)),
            BANNER_DURATION_MS,
          )
        : undefined,
    [clock, dispatch, id, isForeground],
  );

  return (
    <Banner
      isAnnouncedByStore
      tone={isEmergencyType(type) ? 'danger' : 'info'}
      icon={getSoundIcon({ type })}
      title={getAlertTitle(alert)}
      body={getAlertBody(alert)}
    >
      <Button
        label={t('alerts.ok')}
        variant="secondary"
        isCompact
        onPress={() => dispatch(bannerDismissed(id))}
      />
    </Banner>
  );
}

export function AlertBanners(): ReactElement | null {
  const warning = useAppSelector(selectWarning);
  const banners = useAppSelector(state => state.alerts.active.banners);
  if (warning === null && banners.length === 0) {
    return null;
  }
  return (
    <View className="gap-2 pt-2">
      {warning !== null && (
        <ProblemBanner problem={warning} isAcknowledged={false} />
      )}
      {banners.map(alert => (
        <SoundBanner key={alert.id} alert={alert} />
      ))}
    </View>
  );
}
