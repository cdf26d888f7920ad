import { clsx } from 'clsx';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScopeHeading } from '../../components/accessibility/ScopeHeading';
import { AppText } from '../../components/AppText';
import { LevelBars } from '../../components/LevelBars';
import { Overlay } from '../../components/overlay/Overlay';
import { ScrollRegion } from '../../components/ScrollRegion';
import { Touchable } from '../../components/Touchable';
import { useInterval } from '../../components/use-interval';
import { useViewport } from '../../components/use-viewport';
import { readPhoneStatus } from '../../features/alerts/delivery-check';
import { formatDate } from '../../i18n/format';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useServices } from '../../store/services-context';
import { PALETTES } from '../../theme/palettes';
import { ThemeContext, useTheme } from '../../theme/theme-context';
import { AlertBanner } from './AlertBanner';
import { NightChecklist } from './components/NightChecklist';
import { useStatusText } from './hooks/use-status-text';

/** Short, so that plugging in the charger shows at once. */
const REFRESH_INTERVAL_MS = 3_000;
const CLOCK_WIDTH_RATIO = 0.24;
const MAX_CLOCK_SIZE_PT = 96;
/** The part of a formatted time without its day period, such as "2:07" of "2:07 AM". */
const DIGITS_PATTERN = /\d+\D\d+/;

function NightClock(): ReactElement {
  const { clock } = useServices();
  const { width } = useViewport();
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(state => state.app.isForeground);
  const status = useStatusText();
  const [time, setTime] = useState(() =>
    formatDate(clock.getEpochMs(), 'time'),
  );
  useInterval(
    () => {
      setTime(formatDate(clock.getEpochMs(), 'time'));
      dispatch(readPhoneStatus());
    },
    isForeground ? REFRESH_INTERVAL_MS : null,
  );

  return (
    <View className="grow items-center justify-center gap-1 py-4">
      <ScopeHeading
        color="orange"
        sizePt={Math.min(
          MAX_CLOCK_SIZE_PT,
          Math.round(width * CLOCK_WIDTH_RATIO),
        )}
      >
        {time.match(DIGITS_PATTERN)?.[0] ?? time}
      </ScopeHeading>
      <View className="flex-row items-center gap-3">
        <LevelBars color="orange" heightPt={24} />
        <AppText
          variant="compactLabel"
          weight="regular"
          color="orange"
          className="shrink"
        >
          {status.text}
        </AppText>
      </View>
    </View>
  );
}

function NightView({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isShort } = useViewport();
  const { textScale } = useTheme();
  const nightTheme = useMemo(
    () => ({ palette: PALETTES.dark, textScale }),
    [textScale],
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('alerts.night.title')}
      className="flex-1 bg-black"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <StatusBar hidden />
      <View className="w-full max-w-content self-center px-3">
        <AlertBanner />
      </View>
      <ThemeContext value={nightTheme}>
        <View className="w-full max-w-content flex-1 self-center opacity-80">
          <ScrollRegion
            contentContainerClassName={clsx(
              'grow gap-6 px-6 py-2',
              isShort && 'flex-row items-center',
            )}
          >
            <NightClock />
            <View className={clsx(isShort && 'w-1/2')}>
              <NightChecklist />
            </View>
          </ScrollRegion>
          <Touchable
            role="button"
            label={t('alerts.night.close')}
            onPress={onClose}
            className="m-4 items-center justify-center rounded-[32px] border-2 px-4 py-3"
            style={{ borderColor: PALETTES.dark.orange }}
          >
            <AppText variant="heading" color="orange">
              {t('alerts.night.close')}
            </AppText>
          </Touchable>
        </View>
      </ThemeContext>
    </View>
  );
}

/** Keeps the screen on and dim, because only a visible app can flash it. */
export function NightScreen({ onClose }: { onClose(): void }): ReactElement {
  const { screenLock } = useServices();
  useEffect(() => {
    screenLock.setKeepAwake('nightScreen', true);
    return () => screenLock.setKeepAwake('nightScreen', false);
  }, [screenLock]);

  return (
    <Overlay onClose={onClose}>
      <NightView onClose={onClose} />
    </Overlay>
  );
}
