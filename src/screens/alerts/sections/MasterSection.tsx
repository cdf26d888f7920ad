import Ear from 'lucide-react-native/icons/ear';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDetections } from '../../../features/alerts/alert-selectors';
import { formatDetectionTime } from '../../../features/alerts/alert-texts';
import {
  disableAlerts,
  enableAlerts,
} from '../../../features/alerts/alert-thunks';
import { getSoundLabel } from '../../../features/alerts/sound-labels';
import { Card } from '../../../components/Card';
import { ToggleRow } from '../../../components/ToggleRow';
import { useServices } from '../../../store/services-context';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export function MasterSection(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(state => state.preferences.alertsEnabled);
  const lastDetection = useAppSelector(state => selectDetections(state).at(0));
  const description =
    isEnabled && lastDetection !== undefined
      ? t('alerts.master.lastSound', {
          sound: getSoundLabel(lastDetection),
          time: formatDetectionTime(lastDetection, clock.getEpochMs()),
        })
      : t('alerts.master.description');

  return (
    <Card className="py-2">
      <ToggleRow
        label={t('alerts.master.label')}
        description={description}
        icon={Ear}
        isOn={isEnabled}
        onChange={isOn =>
          isOn ? dispatch(enableAlerts()) : dispatch(disableAlerts())
        }
      />
    </Card>
  );
}
