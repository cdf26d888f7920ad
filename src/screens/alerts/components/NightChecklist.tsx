import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { selectWakingSounds } from '../../../features/alerts/active-alert-selectors';
import { selectDeliveryProblems } from '../../../features/alerts/delivery-check';
import { DELIVERY_PROBLEMS } from '../../../features/alerts/delivery-problems';
import { getSoundLabel } from '../../../features/alerts/sound-labels';
import { formatDate } from '../../../i18n/format';
import { useAppSelector } from '../../../store/hooks';

function CheckLine({
  text,
  isMet,
}: {
  text: string;
  isMet: boolean;
}): ReactElement {
  const color = isMet ? 'orange' : 'text';
  return (
    <View accessible className="flex-row gap-3">
      <Icon icon={isMet ? CircleCheck : CircleAlert} color={color} size={22} />
      <AppText
        variant="status"
        weight={isMet ? 'regular' : 'bold'}
        color={color}
        className="flex-1"
      >
        {text}
      </AppText>
    </View>
  );
}

/** What will wake the user, and what could prevent it. */
export function NightChecklist(): ReactElement {
  const { t } = useTranslation();
  const sounds = useAppSelector(selectWakingSounds);
  const battery = useAppSelector(
    state => state.alerts.monitoring.phoneStatus?.battery,
  );
  const testEpochMs = useAppSelector(
    state => state.alerts.settings.phoneTestEpochMs,
  );
  const problemTitles = new Set(
    useAppSelector(selectDeliveryProblems)
      .filter(({ kind }) => DELIVERY_PROBLEMS[kind].affectsAlarms)
      .map(({ kind }) => t(`alerts.delivery.${kind}.title`)),
  );

  return (
    <View className="gap-3">
      <CheckLine
        isMet={sounds.length > 0}
        text={
          sounds.length > 0
            ? t('alerts.night.wakes', {
                sounds: sounds.map(getSoundLabel).join(', '),
              })
            : t('alerts.night.wakesNothing')
        }
      />
      {battery && (
        <CheckLine
          isMet={battery.isPluggedIn}
          text={t(
            battery.isPluggedIn
              ? 'alerts.night.charging'
              : 'alerts.night.notCharging',
          )}
        />
      )}
      {problemTitles.size === 0 && (
        <CheckLine isMet text={t('alerts.night.alarmsPass')} />
      )}
      {[...problemTitles].map(title => (
        <CheckLine key={title} isMet={false} text={title} />
      ))}
      <CheckLine
        isMet={testEpochMs !== null}
        text={
          testEpochMs === null
            ? t('alerts.night.notTested')
            : t('alerts.night.tested', {
                date: formatDate(testEpochMs, 'shortDate'),
              })
        }
      />
    </View>
  );
}
