import Headphones from 'lucide-react-native/icons/headphones';
import Speaker from 'lucide-react-native/icons/speaker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  selectKnownDevices,
  type KnownDevice,
} from '../../../features/boost/boost-selectors';
import { forgetDevice } from '../../../features/boost/boost-thunks';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { HeaderShortcut } from '../../../components/HeaderShortcut';
import { Sheet } from '../../../components/overlay/Sheet';
import { ROW_CLASS_NAME, RowContent } from '../../../components/RowContent';
import { Section } from '../../../components/Section';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

function DeviceRow({
  deviceId,
  name,
  isLoudspeaker,
}: KnownDevice): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(
    state => state.boost.route.deviceId === deviceId,
  );
  const connectionText = t(
    isConnected ? 'boost.devices.connected' : 'boost.devices.notConnected',
  );
  const displayName = name || t('boost.devices.unnamed');
  return (
    <View className="py-1">
      <View className={ROW_CLASS_NAME}>
        <RowContent
          icon={isLoudspeaker ? Speaker : Headphones}
          accent={isConnected ? 'green' : 'gray'}
          label={displayName}
          description={
            isLoudspeaker
              ? `${t('boost.devices.loudspeaker')} · ${connectionText}`
              : connectionText
          }
        />
      </View>
      <Button
        label={`${t('boost.devices.forget')}: ${displayName}`}
        text={t('boost.devices.forget')}
        variant="secondary"
        isCompact
        className="mx-4 mb-3"
        onPress={() => dispatch(forgetDevice(deviceId))}
      />
    </View>
  );
}

function DeviceList({ devices }: { devices: KnownDevice[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderShortcut
        icon={Headphones}
        label={t('boost.devices.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('boost.devices.title')}
          onClose={() => setIsOpen(false)}
        >
          <Section>
            {devices.map(device => (
              <DeviceRow key={device.deviceId} {...device} />
            ))}
          </Section>
          <AppText variant="secondary" color="textMuted" className="px-2">
            {t('boost.devices.explanation')}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

/** Opens the known devices. Forgetting the last one unmounts the button and its sheet. */
export function DevicesButton(): ReactElement | null {
  const devices = useAppSelector(selectKnownDevices);
  return devices.length > 0 ? <DeviceList devices={devices} /> : null;
}
