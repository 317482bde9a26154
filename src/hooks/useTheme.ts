import { useColorScheme } from 'react-native';
import { createContext, useContext } from 'react';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../constants/theme';

type StyleFactory<Styles> = (palette: Palette) => Styles;

const lightStyles = new WeakMap<StyleFactory<unknown>, unknown>();
const darkStyles = new WeakMap<StyleFactory<unknown>, unknown>();

export const PaletteContext = createContext(LIGHT_PALETTE);

/** Subscribes to the device's appearance. Only the root provider calls it. */
export function useSystemPalette(): Palette {
  return useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Calls `createStyles` once for each palette, shared by every instance. */
export function useThemedStyles<Styles>(
  createStyles: StyleFactory<Styles>,
): Styles {
  const palette = usePalette();
  const cache = palette.isDark ? darkStyles : lightStyles;
  if (!cache.has(createStyles)) {
    cache.set(createStyles, createStyles(palette));
  }
  return cache.get(createStyles) as Styles;
}
