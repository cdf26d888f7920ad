import HeadphoneOff from 'lucide-react-native/icons/headphone-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import Volume1 from 'lucide-react-native/icons/volume-1';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import type { IconComponent } from '../../../components/Icon';
import {
  getHowlText,
  getStopText,
} from '../../../features/boost/boost-notices';
import {
  selectHasBoostNotice,
  selectHasHowlNotice,
  selectVolumeHint,
} from '../../../features/boost/boost-selectors';
import {
  howlNoticeDismissed,
  stopReasonDismissed,
  type StopReason,
} from '../../../features/boost/boost-slice';
import { undoHowlReduction } from '../../../features/boost/boost-thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

const STOP_ICONS: Record<StopReason, IconComponent> = {
  disconnected: HeadphoneOff,
  outputChanged: HeadphoneOff,
  outputFailed: HeadphoneOff,
  interrupted: Phone,
  microphoneFailed: MicOff,
  permissionRevoked: MicOff,
};

function StopBanner({ reason }: { reason: StopReason }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isStartFailure = useAppSelector(state => state.boost.isStartFailure);
  return (
    <Banner
      isAnnouncedByStore
      tone="warning"
      icon={STOP_ICONS[reason]}
      {...getStopText(reason, isStartFailure)}
    >
      <Button
        label={t('common.dismiss')}
        variant="secondary"
        isCompact
        onPress={() => dispatch(stopReasonDismissed())}
      />
    </Banner>
  );
}

function HowlBanner(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Banner isAnnouncedByStore tone="warning" icon={Volume1} {...getHowlText()}>
      <View className="shrink flex-row flex-wrap justify-end gap-2">
        <Button
          label={t('common.undo')}
          variant="secondary"
          isCompact
          onPress={() => dispatch(undoHowlReduction())}
        />
        <Button
          label={t('common.dismiss')}
          variant="secondary"
          isCompact
          onPress={() => dispatch(howlNoticeDismissed())}
        />
      </View>
    </Banner>
  );
}

/** Says why Boost is off, quieter or silent, on every screen. */
export function BoostBanner(): ReactElement | null {
  const { t } = useTranslation();
  const stopReason = useAppSelector(state => state.boost.stopReason);
  const hasHowlNotice = useAppSelector(selectHasHowlNotice);
  const isMuted = useAppSelector(state => selectVolumeHint(state) === 'muted');
  const hasNotice = useAppSelector(selectHasBoostNotice);
  if (!hasNotice) {
    return null;
  }
  return (
    <View className="mt-2 gap-2">
      {stopReason !== null && <StopBanner reason={stopReason} />}
      {hasHowlNotice && <HowlBanner />}
      {isMuted && (
        <Banner
          tone="warning"
          icon={VolumeX}
          title={t('boost.volume.mutedTitle')}
          body={t('boost.volume.mutedBody')}
        />
      )}
    </View>
  );
}
