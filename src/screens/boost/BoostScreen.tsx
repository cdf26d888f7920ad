import { clsx } from 'clsx';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Headphones from 'lucide-react-native/icons/headphones';
import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isBluetoothRoute } from '../../audio/boost/route-rules';
import { selectRouteClass } from '../../features/boost/boost-selectors';
import { toggleBoost } from '../../features/boost/boost-thunks';
import { PermissionDenied } from '../../components/PermissionDenied';
import { RoundButton } from '../../components/RoundButton';
import { ScreenHeader, StatusLine } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useViewport } from '../../components/use-viewport';
import { selectIsPermissionDenied } from '../../permissions/permissions-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { DeviceConfirmationDialog } from './components/DeviceConfirmationDialog';
import { DevicesButton } from './components/DevicesButton';
import { LevelMeter } from './components/LevelMeter';
import { Note } from './components/Note';
import { SoundControls } from './sections/SoundControls';

const SWITCH_DIAMETER_PT = 132;

const ROUTE_COLORS = {
  headphones: 'successText',
  unconfirmed: 'primaryText',
  notHeadphones: 'warningText',
} as const;

function BoostSwitch(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.boost.status);
  const routeClass = useAppSelector(selectRouteClass);
  const isDisabled = routeClass === 'notHeadphones';
  return (
    <View className="self-center">
      {status === 'off' && !isDisabled && (
        <View className="absolute inset-5 rounded-full border-4 border-primary" />
      )}
      <RoundButton
        role="switch"
        label={t('boost.title')}
        text={t(`boost.status.${status}`)}
        aria-checked={status !== 'off'}
        icon={Power}
        diameterPt={SWITCH_DIAMETER_PT}
        isHighlighted={status !== 'off'}
        isPulsing={status === 'on'}
        disabled={isDisabled}
        onPress={() => dispatch(toggleBoost())}
      />
    </View>
  );
}

function RouteNote(): ReactElement | null {
  const { t } = useTranslation();
  const kind = useAppSelector(state => state.boost.route.kind);
  if (kind === 'other') {
    return <Note icon={Headphones} text={t('boost.headphonesNote')} />;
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
        <View className={clsx('gap-3', hasColumns && 'w-64')}>
          <BoostSwitch />
          <LevelMeter />
        </View>
        <View className={clsx('gap-3', hasColumns && 'flex-1')}>
          <SoundControls />
          <View className="px-1">
            <RouteNote />
          </View>
        </View>
      </View>
    </ScrollContent>
  );
}

export function BoostScreen(): ReactElement {
  const { t } = useTranslation();
  const routeClass = useAppSelector(selectRouteClass);
  const isDenied = useAppSelector(state =>
    selectIsPermissionDenied(state, 'microphone'),
  );
  const status = isDenied ? (
    <StatusLine text={t('common.microphoneOff')} color="dangerText" />
  ) : (
    <StatusLine
      text={t(`boost.route.${routeClass}`)}
      color={ROUTE_COLORS[routeClass]}
    />
  );
  return (
    <View className="flex-1">
      <ScreenHeader title={t('boost.title')} status={status}>
        <DevicesButton />
      </ScreenHeader>
      {isDenied ? (
        <PermissionDenied body={t('boost.microphoneDenied')} />
      ) : (
        <BoostPanel />
      )}
      <DeviceConfirmationDialog />
    </View>
  );
}
