import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from './palette';

/** Replaces the system's theme for part of the app. */
export const PaletteOverride = createContext<Palette | null>(null);

export function usePalette(): Palette {
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useContext(PaletteOverride) ?? PALETTES[theme];
}
