import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { COLOR_TOKENS, PALETTES, type Palette } from './palettes';
import { ThemeContext } from './theme-context';

function createCssVariables(palette: Palette): Record<string, string> {
  const colorEntries = COLOR_TOKENS.map(token => [
    `--color-${token.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
    palette[token],
  ]);
  return vars(Object.fromEntries(colorEntries));
}

export function ThemeRoot({ children }: PropsWithChildren): ReactElement {
  const themeName = useAppSelector(state => state.preferences.theme);
  const textScale = useAppSelector(state => state.app.textScale);
  const systemName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[themeName === 'system' ? systemName : themeName];

  const theme = useMemo(() => ({ palette, textScale }), [palette, textScale]);
  const cssVariables = useMemo(() => createCssVariables(palette), [palette]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      <View className="flex-1 bg-background" style={cssVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}
