import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { ThemeName } from '../../../features/preferences/preferences';
import { PALETTES } from '../../../theme/palettes';

const SAMPLE_SIZE_PT = 22;

interface ThemeSwatchProps {
  themeName: ThemeName;
  isSelected: boolean;
}

/** Sample text in a theme's own colors. The system theme shows one letter light and one dark. */
export function ThemeSwatch({
  themeName,
  isSelected,
}: ThemeSwatchProps): ReactElement {
  const { t } = useTranslation();
  const sample = t('settings.theme.sample');
  const parts =
    themeName === 'system'
      ? [
          { text: sample[0], palette: PALETTES.light },
          { text: sample[1], palette: PALETTES.dark },
        ]
      : [{ text: sample, palette: PALETTES[themeName] }];

  return (
    <View aria-hidden>
      <View
        className={clsx(
          'h-14 w-14 flex-row overflow-hidden rounded-2xl',
          isSelected
            ? 'border-[3px] border-primary-text'
            : 'border border-control-border',
        )}
      >
        {parts.map(({ text, palette }) => (
          <View
            key={text}
            className="flex-1 items-center justify-center"
            style={{ backgroundColor: palette.background }}
          >
            <AppText
              weight="bold"
              sizePt={SAMPLE_SIZE_PT}
              style={{ color: palette.primaryText }}
            >
              {text}
            </AppText>
          </View>
        ))}
      </View>
      {isSelected && (
        <View className="absolute -right-1.5 -top-1.5 rounded-full border-2 border-card bg-primary p-0.5">
          <Icon icon={Check} color="onPrimary" size={14} />
        </View>
      )}
    </View>
  );
}
