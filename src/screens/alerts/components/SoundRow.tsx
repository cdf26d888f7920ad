import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import { RowContent } from '../../../components/RowContent';
import { Switch } from '../../../components/Switch';
import { Touchable } from '../../../components/Touchable';
import { useViewport } from '../../../components/use-viewport';
import { selectSnoozeEndEpochMs } from '../../../features/alerts/active-alert-selectors';
import {
  selectMonitoringMode,
  selectRule,
} from '../../../features/alerts/alert-selectors';
import { ruleChanged } from '../../../features/alerts/alert-settings-slice';
import type { Sound, SoundId } from '../../../features/alerts/sound';
import { getSoundDefinition } from '../../../features/alerts/sound-catalog';
import { getSoundIcon } from '../../../features/alerts/sound-icons';
import { getSoundLabel } from '../../../features/alerts/sound-labels';
import { isAlarmType } from '../../../features/alerts/sound-rules';
import { formatDate } from '../../../i18n/format';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme-context';
import { SoundOptions } from './SoundOptions';

/** Per unit of text scale. In a narrower window, the icon tile would break a long name. */
const MIN_ICON_WINDOW_WIDTH_PT = 350;
const OUTPUTS = ['vibrate', 'flash', 'repeat'] as const;

/** What happens when the sound is heard now. */
function useRuleStatus(type: SoundId, isListening: boolean): string {
  const { t } = useTranslation();
  const rule = useAppSelector(state => selectRule(state, type));
  const snoozeEndEpochMs = useAppSelector(state =>
    selectSnoozeEndEpochMs(state, type),
  );
  if (!rule.enabled) {
    return t('alerts.rule.off');
  }
  if (!isListening) {
    return t('alerts.rule.inactive');
  }
  if (snoozeEndEpochMs !== undefined) {
    return t('alerts.snooze.until', {
      time: formatDate(snoozeEndEpochMs, 'time'),
    });
  }
  const outputs = OUTPUTS.filter(name => rule[name]).map(name =>
    t(`alerts.rule.${name}`),
  );
  return outputs.join(' · ') || t('alerts.rule.notificationOnly');
}

/** One line that expands to the sound's options. `children` are further `OptionChip`s. */
export function SoundRow({
  sound,
  children,
}: PropsWithChildren<{ sound: Sound }>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { type } = sound;
  const isEnabled = useAppSelector(state => selectRule(state, type).enabled);
  const isListening = useAppSelector(
    state => selectMonitoringMode(state) === 'on',
  );
  const status = useRuleStatus(type, isListening);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasIcon =
    useViewport().width / useTheme().textScale >= MIN_ICON_WINDOW_WIDTH_PT;
  const name = getSoundLabel(sound);
  const setEnabled = (enabled: boolean) =>
    dispatch(ruleChanged({ type, changes: { enabled } }));

  return (
    <View>
      <View className="flex-row">
        <Touchable
          role="button"
          label={t('alerts.rule.optionLabel', { sound: name, option: status })}
          actionKey={type}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-16 flex-1 flex-row items-center gap-2.5 py-2 pl-3"
        >
          <RowContent
            label={name}
            description={status}
            icon={hasIcon ? getSoundIcon(sound) : undefined}
            accent={
              isEnabled && isListening ? getSoundDefinition(type).color : 'gray'
            }
          />
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            color="textMuted"
            size={20}
          />
        </Touchable>
        <Touchable
          role="switch"
          label={name}
          aria-checked={isEnabled}
          onPress={() =>
            isEnabled && isAlarmType(type)
              ? setIsConfirming(true)
              : setEnabled(!isEnabled)
          }
          className="justify-center pl-2 pr-3"
        >
          <Switch isOn={isEnabled} variant={isListening ? 'on' : 'inactive'} />
        </Touchable>
      </View>
      {isExpanded && <SoundOptions sound={sound}>{children}</SoundOptions>}
      {isConfirming && (
        <ConfirmDialog
          title={t('alerts.turnOff.soundTitle', { sound: name })}
          body={t('alerts.turnOff.soundBody')}
          confirmLabel={t('alerts.turnOff.confirm')}
          isDestructive
          onConfirm={() => setEnabled(false)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
