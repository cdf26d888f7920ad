import HeadphoneOff from 'lucide-react-native/icons/headphone-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BoostStopReason } from '../../../audio/boost/boost-engine';
import { stopReasonDismissed } from '../../../features/boost/boost-slice';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import type { IconComponent } from '../../../components/Icon';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

const STOP_ICONS: Record<BoostStopReason, IconComponent> = {
  disconnected: HeadphoneOff,
  interrupted: Phone,
  outputChanged: HeadphoneOff,
  microphoneFailed: MicOff,
  outputFailed: HeadphoneOff,
};

/** Says why boost is off, on every screen. */
export function BoostBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stopReason = useAppSelector(state => state.boost.stopReason);
  if (stopReason === null) {
    return null;
  }
  return (
    <View className="mt-2">
      <Banner
        isAnnouncedByStore
        tone="warning"
        icon={STOP_ICONS[stopReason]}
        title={t(`boost.stopped.${stopReason}.title`)}
        body={t(`boost.stopped.${stopReason}.body`)}
      >
        <Button
          label={t('common.dismiss')}
          variant="secondary"
          isCompact
          onPress={() => dispatch(stopReasonDismissed())}
        />
      </Banner>
    </View>
  );
}
