import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ruleChanged } from '../../../features/alerts/alert-settings-slice';
import { getSoundLabel } from '../../../features/alerts/sound-labels';
import {
  isEmergencyType,
  type SoundRule,
} from '../../../features/alerts/sound-rules';
import type { SoundType } from '../../../audio/sounds/sound-classifier';
import { AppText } from '../../../components/AppText';
import { Icon, type IconComponent } from '../../../components/Icon';
import { getSoundIcon } from '../../../features/alerts/sound-icons';
import { ToggleRow } from '../../../components/ToggleRow';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

interface ChipProps
  extends Pick<TouchableProps, 'onPress' | 'accessibilityHint'> {
  type: SoundType;
  text: string;
  icon: IconComponent;
  /** Undefined for a plain button. */
  isOn?: boolean;
}

/** A check mark replaces the icon of a chip that is on, so the state does not rest on color. */
function Chip({
  type,
  text,
  icon,
  isOn,
  ...touchableProps
}: ChipProps): ReactElement {
  const { t } = useTranslation();
  const isSwitch = isOn !== undefined;
  const color = isOn ? 'primaryText' : isSwitch ? 'textMuted' : 'text';
  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isOn}
      label={t('alerts.rule.optionLabel', {
        sound: getSoundLabel({ type }),
        option: text,
      })}
      className={clsx(
        'grow flex-row items-center justify-center gap-1 rounded-xl border-2 px-1',
        isOn ? 'border-primary-text' : 'border-border',
        isSwitch ? 'bg-control' : 'bg-card',
      )}
      {...touchableProps}
    >
      <Icon icon={isOn ? Check : icon} color={color} size={18} />
      <AppText variant="secondary" weight="semibold" color={color}>
        {text}
      </AppText>
    </Touchable>
  );
}

interface RuleRowProps {
  type: SoundType;
  onOpenOptions(): void;
}

export function RuleRow({ type, onOpenOptions }: RuleRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rule = useAppSelector(state => state.alerts.settings.rules[type]);
  const changeRule = (changes: Partial<SoundRule>) =>
    dispatch(ruleChanged({ type, changes }));

  return (
    <View>
      <ToggleRow
        label={getSoundLabel({ type })}
        icon={getSoundIcon({ type })}
        accent={isEmergencyType(type) ? 'red' : 'blue'}
        isOn={rule.enabled}
        onChange={enabled => changeRule({ enabled })}
      />
      {rule.enabled && (
        <View className="flex-row flex-wrap gap-1.5 px-3 pb-3">
          <Chip
            type={type}
            text={t('alerts.rule.vibrate')}
            icon={Vibrate}
            isOn={rule.vibrate}
            onPress={() => changeRule({ vibrate: !rule.vibrate })}
          />
          <Chip
            type={type}
            text={t('alerts.rule.flash')}
            icon={Zap}
            isOn={rule.flash}
            onPress={() => changeRule({ flash: !rule.flash })}
          />
          <Chip
            type={type}
            text={t('alerts.rule.more')}
            icon={SlidersHorizontal}
            accessibilityHint={t('alerts.rule.moreHint')}
            onPress={onOpenOptions}
          />
        </View>
      )}
    </View>
  );
}
