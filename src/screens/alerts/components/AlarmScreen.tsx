import { clsx } from 'clsx';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SoundAlert } from '../../../features/alerts/active-alerts-slice';
import {
  getAlertAdvice,
  getAlertBody,
  getAlertTitle,
} from '../../../features/alerts/alert-texts';
import { ScopeHeading } from '../../../components/accessibility/ScopeHeading';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ScrollRegion } from '../../../components/ScrollRegion';
import { getSoundIcon } from '../../../features/alerts/sound-icons';
import { Touchable } from '../../../components/Touchable';
import { MIN_ALARM_VISIBLE_MS } from '../../../features/alerts/alert-delivery';
import { useAppSelector } from '../../../store/hooks';
import { useServices } from '../../../store/services-context';
import { useToday } from '../../../components/use-today';
import { useViewport } from '../../../components/use-viewport';

const MAX_SYMBOL_DIAMETER_PT = 260;
const TITLE_SIZE_PT = 42;

interface AlarmScreenProps {
  alarm: SoundAlert;
  /** Count of the unacknowledged alarms behind this one. */
  remainingCount: number;
  onAcknowledge(): void;
}

/** True once the alarm has been on screen for `MIN_ALARM_VISIBLE_MS` without a break. */
function useHasBeenVisible(): boolean {
  const { clock } = useServices();
  const isForeground = useAppSelector(state => state.app.isForeground);
  const [hasBeenVisible, setHasBeenVisible] = useState(false);
  useEffect(() => {
    setHasBeenVisible(false);
    return isForeground
      ? clock.setTimeout(() => setHasBeenVisible(true), MIN_ALARM_VISIBLE_MS)
      : undefined;
  }, [clock, isForeground]);
  return hasBeenVisible;
}

function AlarmSymbol({ type }: Pick<SoundAlert, 'type'>): ReactElement {
  const { height, isShort, isNarrow } = useViewport();
  const heightRatio = isShort ? 0.5 : isNarrow ? 0.16 : 0.26;
  const diameterPt = Math.min(MAX_SYMBOL_DIAMETER_PT, height * heightRatio);
  return (
    <View
      className="items-center justify-center"
      style={{ width: diameterPt, height: diameterPt }}
    >
      <View className="absolute inset-0 rounded-full bg-on-danger opacity-15" />
      <View className="h-3/4 w-3/4 items-center justify-center rounded-full bg-on-danger">
        <Icon
          icon={getSoundIcon({ type })}
          color="danger"
          size={Math.round(diameterPt * 0.44)}
        />
      </View>
    </View>
  );
}

export function AlarmScreen({
  alarm,
  remainingCount,
  onAcknowledge,
}: AlarmScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isShort, isNarrow } = useViewport();
  const todayEpochMs = useToday();
  const hasBeenVisible = useHasBeenVisible();
  const title = getAlertTitle(alarm);
  const advice = getAlertAdvice(alarm);
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      className="flex-1 bg-danger"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <ScrollRegion
        contentContainerClassName={clsx(
          'grow items-center justify-center gap-7 p-4',
          isShort && 'flex-row',
        )}
      >
        <AlarmSymbol type={alarm.type} />
        <View className="shrink gap-2">
          <ScopeHeading
            weight="bold"
            color="onDanger"
            sizePt={TITLE_SIZE_PT}
            className="text-center"
          >
            {title}
          </ScopeHeading>
          <AppText
            variant="heading"
            weight="regular"
            color="onDanger"
            className="text-center"
          >
            {getAlertBody(alarm, todayEpochMs)}
          </AppText>
          {advice !== undefined && (
            <AppText
              variant={isNarrow ? 'compactLabel' : 'headline'}
              color="onDanger"
              className="max-w-lg pt-2 text-center"
            >
              {advice}
            </AppText>
          )}
          {remainingCount > 0 && (
            <AppText variant="heading" color="onDanger" className="text-center">
              {t('alerts.alarm.remaining', { count: remainingCount })}
            </AppText>
          )}
        </View>
      </ScrollRegion>
      <View className="w-full max-w-lg self-center px-6 pb-5 pt-2">
        <Touchable
          role="button"
          label={t('alerts.acknowledge')}
          disabled={!hasBeenVisible}
          // The delay above is the guard: the button works as soon as it looks enabled.
          isRepeatable
          onPress={onAcknowledge}
          className="items-center justify-center rounded-[36px] bg-on-danger px-4 py-5"
        >
          <AppText variant="headline" color="danger" className="text-center">
            {t('alerts.acknowledge')}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}
