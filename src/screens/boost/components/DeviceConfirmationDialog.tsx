import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/overlay/Dialog';
import {
  confirmationDeclined,
  confirmationDismissed,
} from '../../../features/boost/boost-slice';
import { confirmDeviceAndStart } from '../../../features/boost/boost-thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export function DeviceConfirmationDialog(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(state => state.boost.isConfirmingDevice);
  const name = useAppSelector(state => state.boost.route.name);
  if (!isOpen) {
    return null;
  }
  return (
    <Dialog
      title={t('boost.confirmation.title')}
      content={
        <>
          <View className="rounded-card bg-control px-4 py-3">
            <AppText variant="heading">
              {name || t('boost.devices.unnamed')}
            </AppText>
          </View>
          <AppText color="textMuted">{t('boost.confirmation.body')}</AppText>
        </>
      }
      onClose={() => dispatch(confirmationDismissed())}
    >
      <Button
        label={t('boost.confirmation.confirm')}
        onPress={() => dispatch(confirmDeviceAndStart())}
      />
      <Button
        label={t('boost.confirmation.decline')}
        variant="secondary"
        onPress={() => dispatch(confirmationDeclined())}
      />
    </Dialog>
  );
}
