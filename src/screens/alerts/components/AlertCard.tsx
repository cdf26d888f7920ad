import { clsx } from 'clsx';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsInert } from '../../../components/accessibility/InertRegion';
import { AppText } from '../../../components/AppText';
import { FittedText } from '../../../components/FittedText';
import { Icon } from '../../../components/Icon';
import { useLayoutShift } from '../../../components/input-guard/InputGuardProvider';
import { Touchable } from '../../../components/Touchable';
import { useToday } from '../../../components/use-today';
import { useViewport } from '../../../components/use-viewport';
import {
  alertRemoved,
  type SoundAlert,
} from '../../../features/alerts/active-alerts-slice';
import { acknowledgeAlert } from '../../../features/alerts/alert-delivery';
import {
  getAlertAdvice,
  getAlertBody,
  getAlertTitle,
} from '../../../features/alerts/alert-texts';
import { getSoundDefinition } from '../../../features/alerts/sound-catalog';
import { getSoundIcon } from '../../../features/alerts/sound-icons';
import { isAlarmType } from '../../../features/alerts/sound-rules';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useServices } from '../../../store/services-context';
import type { ColorToken } from '../../../theme/palettes';
import { useTheme } from '../../../theme/theme-context';
import { SnoozeDialog } from './SnoozeDialog';

const CARD_DURATION_MS = 30_000;
/** In a narrower window, the icon of a compact card would break a long name. */
const MIN_ICON_WINDOW_WIDTH_PT = 375;

/** Counts only the time in which the card can be seen, so that none expires unseen. */
function useExpiry(alert: SoundAlert): void {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const isCovered = useIsInert();
  const isForeground = useAppSelector(state => state.app.isForeground);
  const shouldExpire = isForeground && !isCovered && !alert.isPersistent;
  useEffect(
    () =>
      shouldExpire
        ? clock.setTimeout(
            () => dispatch(alertRemoved(alert)),
            CARD_DURATION_MS,
          )
        : undefined,
    [alert, clock, dispatch, shouldExpire],
  );
}

interface PillButtonProps {
  label: string;
  textColor: ColorToken;
  isFilled?: boolean;
  isCompact: boolean;
  onPress(): void;
}

function PillButton({
  label,
  textColor,
  isFilled = false,
  isCompact,
  onPress,
}: PillButtonProps): ReactElement {
  return (
    <Touchable
      role="button"
      label={label}
      onPress={onPress}
      className={clsx(
        'items-center justify-center rounded-[28px] border-2 border-on-accent px-3',
        isFilled && 'bg-on-accent',
        isCompact ? 'grow' : 'flex-1',
      )}
    >
      <AppText variant={isCompact ? 'status' : 'heading'} color={textColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface AlertCardProps {
  alert: SoundAlert;
  /** Count of the cards behind this one. */
  waitingCount: number;
  /** One line, where the screen below needs the space. */
  isCompact: boolean;
}

/** Names one sound in its own color, large enough to be read from across a room. */
export function AlertCard({
  alert,
  waitingCount,
  isCompact,
}: AlertCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { palette } = useTheme();
  const { width, isNarrow } = useViewport();
  const todayEpochMs = useToday();
  const [isSnoozing, setIsSnoozing] = useState(false);
  useExpiry(alert);
  useLayoutShift(isCompact);

  const { color } = getSoundDefinition(alert.type);
  const advice = getAlertAdvice(alert);
  const details = [
    ...(isCompact && waitingCount > 0
      ? []
      : [getAlertBody(alert, todayEpochMs)]),
    ...(waitingCount > 0 ? [t('alerts.waiting', { count: waitingCount })] : []),
    ...(advice && !isCompact ? [advice] : []),
  ];

  return (
    <View
      role="alert"
      className={clsx(
        isCompact
          ? 'flex-row flex-wrap items-center gap-2 rounded-[20px] p-2 pl-3'
          : 'gap-3 rounded-[28px] p-4',
      )}
      style={{ backgroundColor: palette[color] }}
    >
      <View
        className={clsx(
          'flex-row items-center gap-3',
          isCompact && (isNarrow ? 'w-full' : 'grow-[100] basis-32'),
        )}
      >
        {isCompact ? (
          width >= MIN_ICON_WINDOW_WIDTH_PT && (
            <Icon icon={getSoundIcon(alert)} color="onAccent" size={28} />
          )
        ) : (
          <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-on-accent">
            <Icon icon={getSoundIcon(alert)} color={color} size={42} />
          </View>
        )}
        <View accessible className="flex-1">
          <FittedText
            variant={isCompact ? 'compactLabel' : 'title'}
            weight="bold"
            color="onAccent"
          >
            {getAlertTitle(alert)}
          </FittedText>
          {details.map(detail => (
            <AppText
              key={detail}
              variant={isCompact ? 'toolbar' : 'compactLabel'}
              color="onAccent"
            >
              {detail}
            </AppText>
          ))}
        </View>
      </View>
      <View className={clsx('flex-row gap-2', isCompact && 'grow')}>
        {!alert.isTest && !isAlarmType(alert.type) && (
          <PillButton
            label={t('alerts.snooze.button')}
            textColor="onAccent"
            isCompact={isCompact}
            onPress={() => setIsSnoozing(true)}
          />
        )}
        <PillButton
          label={t('alerts.ok')}
          textColor={color}
          isFilled
          isCompact={isCompact}
          onPress={() => dispatch(acknowledgeAlert(alert))}
        />
      </View>
      {isSnoozing && (
        <SnoozeDialog sound={alert} onClose={() => setIsSnoozing(false)} />
      )}
    </View>
  );
}
