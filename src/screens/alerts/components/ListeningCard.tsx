import Ear from 'lucide-react-native/icons/ear';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FittedText } from '../../../components/FittedText';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Switch } from '../../../components/Switch';
import { Touchable } from '../../../components/Touchable';
import { useToday } from '../../../components/use-today';
import { useViewport } from '../../../components/use-viewport';
import {
  selectDetections,
  selectMonitoringStatus,
} from '../../../features/alerts/alert-selectors';
import { formatDetectionTime } from '../../../features/alerts/alert-texts';
import { turnOffRequested } from '../../../features/alerts/monitoring-slice';
import { openPhoneTest } from '../../../features/alerts/phone-test';
import { getSoundLabel } from '../../../features/alerts/sound-labels';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { NightScreen } from '../NightScreen';

interface CardButtonProps {
  label: string;
  icon: IconComponent;
  onPress(): void;
}

function CardButton({ label, icon, onPress }: CardButtonProps): ReactElement {
  return (
    <Touchable
      role="button"
      label={label}
      onPress={onPress}
      className="max-w-full grow flex-row items-center justify-center gap-2 px-2"
    >
      <Icon icon={icon} color="onPrimary" size={20} />
      <AppText variant="status" color="onPrimary" className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}

/** The last sound, unless Saylight cannot listen. */
function useDescription(): string {
  const { t } = useTranslation();
  const todayEpochMs = useToday();
  const status = useAppSelector(selectMonitoringStatus);
  const lastDetection = useAppSelector(state => selectDetections(state).at(0));
  if (status !== 'listening' && status !== 'starting') {
    return t(`alerts.status.${status}`);
  }
  return lastDetection
    ? t('alerts.master.lastSound', {
        sound: getSoundLabel(lastDetection),
        time: formatDetectionTime(lastDetection.lastDetectedAt, todayEpochMs),
      })
    : t('alerts.master.description');
}

export function ListeningCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isNarrow } = useViewport();
  const description = useDescription();
  const [isNightScreenOpen, setIsNightScreenOpen] = useState(false);

  return (
    <View className="overflow-hidden rounded-[20px] bg-primary">
      <Touchable
        role="switch"
        label={t('alerts.master.label')}
        accessibilityHint={description}
        aria-checked
        onPress={() => dispatch(turnOffRequested())}
        className="flex-row items-center gap-3 py-3.5 pl-4 pr-3"
      >
        {!isNarrow && <Icon icon={Ear} color="onPrimary" size={30} />}
        <View className="flex-1">
          <FittedText variant="heading" color="onPrimary">
            {t('alerts.master.label')}
          </FittedText>
          <AppText variant="status" weight="regular" color="onPrimary">
            {description}
          </AppText>
        </View>
        <Switch isOn variant="onPrimary" />
      </Touchable>
      <View className="h-px bg-on-primary opacity-30" />
      <View className="flex-row flex-wrap">
        <CardButton
          label={t('alerts.night.title')}
          icon={Moon}
          onPress={() => setIsNightScreenOpen(true)}
        />
        <CardButton
          label={t('alerts.phoneTest.button')}
          icon={ShieldCheck}
          onPress={() => dispatch(openPhoneTest())}
        />
      </View>
      {isNightScreenOpen && (
        <NightScreen onClose={() => setIsNightScreenOpen(false)} />
      )}
    </View>
  );
}
