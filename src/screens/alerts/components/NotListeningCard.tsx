import BellOff from 'lucide-react-native/icons/bell-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FittedText } from '../../../components/FittedText';
import { Icon } from '../../../components/Icon';
import { ToggleRow } from '../../../components/ToggleRow';
import { useViewport } from '../../../components/use-viewport';
import { enableAlerts } from '../../../features/alerts/alert-thunks';
import { turnOffRequested } from '../../../features/alerts/monitoring-slice';
import { openSystemSettings } from '../../../permissions/permission-thunks';
import { selectIsPermissionDenied } from '../../../permissions/permissions-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useOutline } from '../../../theme/use-outline';

/** Alerts are off, or the microphone is denied. */
export function NotListeningCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const outline = useOutline();
  const { isShort, isNarrow } = useViewport();
  const isEnabled = useAppSelector(state => state.preferences.alertsEnabled);
  const isDenied = useAppSelector(
    state => isEnabled || selectIsPermissionDenied(state, 'microphone'),
  );

  return (
    <View className="gap-3 rounded-[20px] bg-warning-tint p-3" style={outline}>
      <View className="gap-1 px-1 pt-1">
        {!isShort && !isNarrow && (
          <View className="items-center pb-1">
            <Icon
              icon={isDenied ? MicOff : BellOff}
              color="warningText"
              size={44}
            />
          </View>
        )}
        <FittedText role="heading" variant="headline" className="text-center">
          {t(isDenied ? 'common.microphoneDenied' : 'alerts.master.offTitle')}
        </FittedText>
        <AppText variant="secondary" color="textMuted" className="text-center">
          {t(isDenied ? 'alerts.master.deniedBody' : 'alerts.master.offBody')}
        </AppText>
      </View>
      {isDenied && (
        <Button
          label={t('common.openSettings')}
          isCompact
          onPress={() => dispatch(openSystemSettings())}
        />
      )}
      {(isEnabled || !isDenied) && (
        <Card>
          <ToggleRow
            label={t('alerts.master.label')}
            isOn={isEnabled}
            onChange={isOn =>
              isOn ? dispatch(enableAlerts()) : dispatch(turnOffRequested())
            }
          />
        </Card>
      )}
    </View>
  );
}
