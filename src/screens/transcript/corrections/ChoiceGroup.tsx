import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SectionLabel } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { getTintToken, type Accent } from '../../../theme/palettes';
import { useTheme } from '../../../theme/theme-context';

export interface Choice {
  key: string;
  label: string;
  accent: Accent;
  isSelected: boolean;
  onSelect(): void;
}

function ChoiceChip({
  label,
  accent,
  isSelected,
  onSelect,
}: Omit<Choice, 'key'>): ReactElement {
  const { palette } = useTheme();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      className="min-w-[30%] max-w-full grow flex-row items-center justify-center gap-1 rounded-card border-2 px-2 py-1"
      style={{
        backgroundColor: palette[getTintToken(accent)],
        borderColor:
          palette[
            isSelected || palette.outlineWidth > 0
              ? accent
              : getTintToken(accent)
          ],
      }}
      onPress={onSelect}
    >
      {isSelected && <Icon icon={Check} color={accent} size={18} />}
      <AppText
        variant="status"
        weight="bold"
        color={accent}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Radio buttons as tinted chips. The selected one has an outline and a check mark. */
export function ChoiceGroup({
  title,
  choices,
}: {
  title: string;
  choices: Choice[];
}): ReactElement {
  return (
    <View className="gap-2">
      <SectionLabel title={title} />
      <View
        role="radiogroup"
        aria-label={title}
        className="flex-row flex-wrap gap-2"
      >
        {choices.map(({ key, ...choice }) => (
          <ChoiceChip key={key} {...choice} />
        ))}
      </View>
    </View>
  );
}
