import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { PermissionDenied } from '../../../components/PermissionDenied';
import { StateMessage } from '../../../components/StateMessage';
import { selectDeviceClass } from '../../../features/boost/boost-selectors';
import { startBoost } from '../../../features/boost/boost-thunks';
import { isWearable } from '../../../features/boost/device-class';
import { selectIsPermissionDenied } from '../../../permissions/permissions-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/** Tuning needs live sound, and Boost starts only on a tap. */
export function BoostOffStep(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isStarting = useAppSelector(state => state.boost.status === 'starting');
  const canStart = isWearable(useAppSelector(selectDeviceClass));
  const isDenied = useAppSelector(state =>
    selectIsPermissionDenied(state, 'microphone'),
  );
  if (isDenied) {
    return <PermissionDenied body={t('boost.microphoneDenied')} />;
  }
  return (
    <StateMessage
      icon={Headphones}
      title={t(canStart ? 'boost.tuning.off.title' : 'boost.connect.title')}
      body={t('boost.tuning.off.body')}
    >
      <Button
        label={t('boost.tuning.off.start')}
        disabled={!canStart || isStarting}
        onPress={() => dispatch(startBoost())}
      />
    </StateMessage>
  );
}
