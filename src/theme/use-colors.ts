import { createContext, useContext } from 'react';

import { palettes } from '../../theme.config';

export type ColorScheme = keyof typeof palettes;
export type Palette = (typeof palettes)[ColorScheme];
export type ColorToken = keyof Palette;

/** The colours that have a tint, for badges, tiles and banners. */
export type Tone = 'primary' | 'muted' | 'success' | 'warning' | 'error' | 'info';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Returns the active palette, for props that take a colour instead of a class name. */
export function useColors(): Palette {
  return palettes[useColorScheme()];
}
