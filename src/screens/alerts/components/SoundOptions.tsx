import Bell from 'lucide-react-native/icons/bell';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useLayoutShift } from '../../../components/input-guard/InputGuardProvider';
import { selectSnoozeEndEpochMs } from '../../../features/alerts/active-alert-selectors';
import { snoozeEnded } from '../../../features/alerts/active-alerts-slice';
import { selectRule } from '../../../features/alerts/alert-selectors';
import { getSensitivity } from '../../../features/alerts/alert-settings';
import { ruleChanged } from '../../../features/alerts/alert-settings-slice';
import { testAlert } from '../../../features/alerts/alert-thunks';
import type { Sound } from '../../../features/alerts/sound';
import { isAlarmType } from '../../../features/alerts/sound-rules';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { OptionChip } from './OptionChip';
import { SensitivitySheet } from './SensitivitySheet';

const TOGGLE_ICONS = { vibrate: Vibrate, flash: Zap, repeat: Repeat };

/** The expanded part of a `SoundRow`. */
export function SoundOptions({
  sound,
  children,
}: PropsWithChildren<{ sound: Sound }>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { type } = sound;
  const rule = useAppSelector(state => selectRule(state, type));
  const isSnoozed = useAppSelector(
    state => selectSnoozeEndEpochMs(state, type) !== undefined,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useLayoutShift(isSnoozed);

  function renderToggle(
    name: keyof typeof TOGGLE_ICONS,
    hint?: string,
  ): ReactElement {
    return (
      <OptionChip
        sound={sound}
        text={t(`alerts.rule.${name}`)}
        icon={TOGGLE_ICONS[name]}
        isOn={rule[name]}
        accessibilityHint={hint}
        onPress={() =>
          dispatch(ruleChanged({ type, changes: { [name]: !rule[name] } }))
        }
      />
    );
  }

  return (
    <View className="gap-2 px-3 pb-3">
      <View className="flex-row flex-wrap gap-2">
        {renderToggle('vibrate')}
        {renderToggle('flash')}
        {!isAlarmType(type) &&
          renderToggle('repeat', t('alerts.rule.repeatHint'))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <OptionChip
          sound={sound}
          text={t('alerts.rule.sensitivity', {
            level: t(`alerts.sensitivity.${getSensitivity(rule)}`),
          })}
          onPress={() => setIsSheetOpen(true)}
        />
        <OptionChip
          sound={sound}
          text={t('alerts.test.button')}
          icon={Play}
          onPress={() => dispatch(testAlert(sound))}
        />
        {isSnoozed && (
          <OptionChip
            sound={sound}
            text={t('alerts.snooze.end')}
            icon={Bell}
            onPress={() => dispatch(snoozeEnded(type))}
          />
        )}
      </View>
      {children && <View className="flex-row flex-wrap gap-2">{children}</View>}
      {(isAlarmType(type) || rule.repeat) && (
        <AppText variant="secondary" color="textMuted" className="px-1">
          {t('alerts.rule.alwaysRepeats')}
        </AppText>
      )}
      {isSheetOpen && (
        <SensitivitySheet sound={sound} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
