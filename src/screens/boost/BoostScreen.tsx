import { clsx } from 'clsx';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isBluetoothRoute } from '../../audio/boost/route-rules';
import { PermissionDenied } from '../../components/PermissionDenied';
import { ScreenHeader, StatusLine } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useViewport } from '../../components/use-viewport';
import { selectDeviceClass } from '../../features/boost/boost-selectors';
import { isWearable } from '../../features/boost/device-class';
import { selectIsPermissionDenied } from '../../permissions/permissions-slice';
import { useAppSelector } from '../../store/hooks';
import { DeviceConfirmationDialog } from './components/DeviceConfirmationDialog';
import { DevicesButton } from './components/DevicesButton';
import { GainNotes } from './components/GainNotes';
import { Note } from './components/Note';
import { PowerSection } from './sections/PowerSection';
import { SoundControls } from './sections/SoundControls';

const DEVICE_COLORS = {
  headphones: 'successText',
  unconfirmed: 'primaryText',
  loudspeaker: 'warningText',
} as const;

function DeviceStatus(): ReactElement {
  const { t } = useTranslation();
  const deviceClass = useAppSelector(selectDeviceClass);
  return deviceClass === 'notHeadphones' ? (
    <StatusLine text={t('boost.status.off')} color="textMuted" />
  ) : (
    <StatusLine
      text={t(`boost.route.${deviceClass}`)}
      color={DEVICE_COLORS[deviceClass]}
    />
  );
}

function RouteNote(): ReactElement | null {
  const { t } = useTranslation();
  const kind = useAppSelector(state => state.boost.route.kind);
  const deviceClass = useAppSelector(selectDeviceClass);
  const hasDeviceSettings = useAppSelector(
    state => state.boost.settings.deviceSettings.length > 0,
  );
  if (!isWearable(deviceClass)) {
    return hasDeviceSettings ? (
      <Note icon={Headphones} text={t('boost.startingPointNote')} />
    ) : null;
  }
  return isBluetoothRoute(kind) ? (
    <Note icon={Bluetooth} text={t('boost.bluetoothNote')} />
  ) : null;
}

function BoostPanel(): ReactElement {
  const { isShort, isNarrow } = useViewport();
  const hasColumns = isShort && !isNarrow;
  return (
    <ScrollContent>
      <View className={clsx('gap-3', hasColumns && 'flex-row')}>
        <View className={clsx(hasColumns && 'w-72')}>
          <PowerSection />
        </View>
        <View className={clsx('gap-3', hasColumns && 'flex-1')}>
          <SoundControls />
          <GainNotes />
          <RouteNote />
        </View>
      </View>
    </ScrollContent>
  );
}

export function BoostScreen(): ReactElement {
  const { t } = useTranslation();
  const isDenied = useAppSelector(state =>
    selectIsPermissionDenied(state, 'microphone'),
  );
  const status = isDenied ? (
    <StatusLine text={t('common.microphoneOff')} color="dangerText" />
  ) : (
    <DeviceStatus />
  );
  return (
    <View className="flex-1">
      <ScreenHeader
        title={t('boost.title')}
        status={status}
        shortcut={<DevicesButton />}
      />
      {isDenied ? (
        <PermissionDenied body={t('boost.microphoneDenied')} />
      ) : (
        <BoostPanel />
      )}
      <DeviceConfirmationDialog />
    </View>
  );
}
