import { createContext, useContext } from 'react';
import { PALETTES, type Palette } from './palettes';

export interface Theme {
  palette: Palette;
  /** The system text size, as a multiple of its default. */
  textScale: number;
}

export const ThemeContext = createContext<Theme>({
  palette: PALETTES.light,
  textScale: 1,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
