import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { useViewport } from '../../../components/use-viewport';
import { THEME_NAMES } from '../../../features/preferences/preferences';
import { preferencesChanged } from '../../../features/preferences/preferences-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme-context';
import { ThemeSwatch } from '../components/ThemeSwatch';

/** The window width per unit of text scale at which five labelled swatches fit in a row. */
const MIN_ROW_LAYOUT_WIDTH_PT = 370;

export function ThemeSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { width } = useViewport();
  const { textScale } = useTheme();
  const selectedTheme = useAppSelector(state => state.preferences.theme);
  const isRowLayout = width / Math.max(1, textScale) >= MIN_ROW_LAYOUT_WIDTH_PT;

  return (
    <Section title={t('settings.theme.title')}>
      <View
        role="radiogroup"
        aria-label={t('settings.theme.title')}
        className={clsx('py-4', isRowLayout ? 'flex-row px-2' : 'gap-3 px-4')}
      >
        {THEME_NAMES.map(theme => {
          const label = t(`settings.theme.names.${theme}`);
          return (
            <Touchable
              key={theme}
              role="radio"
              label={label}
              aria-checked={theme === selectedTheme}
              onPress={() => dispatch(preferencesChanged({ theme }))}
              className={clsx(
                'items-center',
                isRowLayout ? 'flex-1 gap-1.5' : 'flex-row gap-3',
              )}
            >
              <ThemeSwatch
                themeName={theme}
                isSelected={theme === selectedTheme}
              />
              <AppText
                variant={isRowLayout ? 'toolbar' : 'label'}
                className={isRowLayout ? 'max-w-24 px-1 text-center' : 'flex-1'}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}
