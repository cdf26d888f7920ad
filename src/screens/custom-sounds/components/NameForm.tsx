import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionLabel } from '../../../components/Section';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { useTypedText } from '../../../components/use-typed-text';
import {
  MAX_SOUND_NAME_LENGTH,
  type CustomSound,
} from '../../../features/alerts/custom-sounds/custom-sound';
import { SOUND_ICONS } from '../../../features/alerts/sound-icons';
import { useTheme } from '../../../theme/theme-context';
import { DiscardGuard } from './DiscardGuard';

const ICON_NAMES = [
  'bell',
  'intercom',
  'phone',
  'washingMachine',
  'microwave',
  'cooking',
  'refrigerator',
  'alarmClock',
  'waveform',
] as const;

type IconName = (typeof ICON_NAMES)[number];
type SoundName = Pick<CustomSound, 'name' | 'icon'>;

interface IconOptionProps {
  iconName: IconName;
  isSelected: boolean;
  onSelect(): void;
}

function IconOption({
  iconName,
  isSelected,
  onSelect,
}: IconOptionProps): ReactElement {
  const { t } = useTranslation();
  const { palette, textScale } = useTheme();
  const label = t(`customSounds.naming.icons.${iconName}`);
  const color = isSelected ? 'purple' : 'text';
  const idleBorderColor =
    palette.outlineWidth > 0 ? palette.border : palette.card;
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      className={clsx(
        'grow items-center gap-1 rounded-card',
        isSelected ? 'border-4 py-2.5' : 'border-2 py-3',
        textScale > 1.1 ? 'basis-40' : 'basis-28',
      )}
      style={{
        backgroundColor: isSelected ? palette.purpleTint : palette.card,
        borderColor: isSelected ? palette.purple : idleBorderColor,
      }}
      onPress={onSelect}
    >
      <Icon icon={SOUND_ICONS[iconName]} color={color} size={30} />
      <AppText variant="status" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface NameFormProps {
  /** Undefined for a new sound, which leaving the screen would lose. */
  savedValue?: SoundName;
  onSave(value: SoundName): void;
}

export function NameForm({ savedValue, onSave }: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const field = useTypedText(savedValue?.name ?? '', MAX_SOUND_NAME_LENGTH);
  const [icon, setIcon] = useState(savedValue?.icon ?? 'waveform');

  /** The icon's word becomes the name unless the user has typed one. */
  function selectIcon(iconName: IconName): void {
    const suggestions: string[] = ICON_NAMES.map(name =>
      t(`customSounds.naming.icons.${name}`),
    );
    const isSuggested =
      field.value === '' ||
      (savedValue === undefined && suggestions.includes(field.value));
    if (isSuggested && iconName !== 'waveform') {
      field.setValue(t(`customSounds.naming.icons.${iconName}`));
    }
    setIcon(iconName);
  }

  function submitForm(): void {
    const name = field.submitValue();
    if (name !== null) {
      field.setValue(name);
      onSave({ name, icon });
    }
  }

  return (
    <>
      <ScrollContent>
        <TextField
          label={t('customSounds.naming.name')}
          value={field.value}
          error={field.error}
          onChangeText={field.setValue}
          returnKeyType="done"
        />
        <View className="gap-2">
          <SectionLabel title={t('customSounds.naming.icon')} />
          <View
            role="radiogroup"
            aria-label={t('customSounds.naming.icon')}
            className="flex-row flex-wrap gap-2"
          >
            {ICON_NAMES.map(iconName => (
              <IconOption
                key={iconName}
                iconName={iconName}
                isSelected={iconName === icon}
                onSelect={() => selectIcon(iconName)}
              />
            ))}
          </View>
        </View>
      </ScrollContent>
      <View className="w-full max-w-content self-center px-4 pb-4 pt-2">
        <Button label={t('common.save')} onPress={submitForm} />
      </View>
      {savedValue !== undefined && (
        <DiscardGuard
          isActive={field.value !== savedValue.name || icon !== savedValue.icon}
          title={t('common.discardChanges.title')}
          body={t('common.discardChanges.body')}
        />
      )}
    </>
  );
}
