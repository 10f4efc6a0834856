import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './tokens';

interface TextScale {
  /** What the app multiplies its sizes by. A phone applies its own setting on top. */
  applied: number;
  /** How much larger than usual text ends up on screen. */
  total: number;
  /** Text is so large that things which sit side by side should stack. */
  isHuge: boolean;
}

export const PaletteContext = createContext(lightPalette);

export const TextScaleContext = createContext<TextScale>({
  applied: 1,
  total: 1,
  isHuge: false,
});

export const usePalette = (): Palette => useContext(PaletteContext);

export const useTextScale = (): TextScale => useContext(TextScaleContext);

/** Builds a style sheet for each palette, and gives the hook that picks one. */
export const makeStyles = <T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): (() => T) => {
  const light = StyleSheet.create(build(lightPalette));
  const dark = StyleSheet.create(build(darkPalette));
  return function useStyles() {
    return usePalette().isDark ? dark : light;
  };
};
