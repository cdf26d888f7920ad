import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import type { Sound } from '../../../features/alerts/sound';
import { getSoundLabel } from '../../../features/alerts/sound-labels';
import { useTheme } from '../../../theme/theme-context';

interface OptionChipProps
  extends Pick<TouchableProps, 'onPress' | 'accessibilityHint'> {
  sound: Sound;
  text: string;
  icon?: IconComponent;
  /** Undefined for a plain button. */
  isOn?: boolean;
}

/** A control of an expanded `SoundRow`. A check mark shows that it is on, so the state does not rest on color. */
export function OptionChip({
  sound,
  text,
  icon,
  isOn,
  ...touchableProps
}: OptionChipProps): ReactElement {
  const { t } = useTranslation();
  const isOutlined = useTheme().palette.outlineWidth > 0;
  const color = isOn ? 'blue' : 'text';
  const shownIcon = isOn ? Check : icon;
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      label={t('alerts.rule.optionLabel', {
        sound: getSoundLabel(sound),
        option: text,
      })}
      className={clsx(
        'max-w-full grow flex-row items-center justify-center gap-1.5 rounded-card border-2 px-2 py-1',
        isOn ? 'border-blue bg-blue-tint' : 'bg-control',
        !isOn && (isOutlined ? 'border-border' : 'border-control'),
      )}
      {...touchableProps}
    >
      {shownIcon && <Icon icon={shownIcon} color={color} size={18} />}
      <AppText variant="status" color={color} className="shrink text-center">
        {text}
      </AppText>
    </Touchable>
  );
}
