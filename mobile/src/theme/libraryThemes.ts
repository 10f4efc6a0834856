import type { Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import { typeface, type Palette } from './tokens';

// Built on DefaultTheme, since importing MD3DarkTheme puts all of Paper in the bundle.
export const paperThemeOf = (palette: Palette): MD3Theme => ({
  ...DefaultTheme,
  dark: palette.isDark,
  fonts: configureFonts({
    config: {
      fontFamily: typeface.regular,
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: palette.primary,
    onPrimary: palette.onPrimary,
    primaryContainer: palette.primaryTint,
    onPrimaryContainer: palette.primary,
    secondary: palette.primary,
    onSecondary: palette.onPrimary,
    secondaryContainer: palette.primaryTint,
    onSecondaryContainer: palette.primary,
    background: palette.ground,
    onBackground: palette.ink,
    surface: palette.card,
    onSurface: palette.ink,
    surfaceVariant: palette.mutedTint,
    onSurfaceVariant: palette.muted,
    surfaceDisabled: palette.mutedTint,
    onSurfaceDisabled: palette.outline,
    outline: palette.outline,
    outlineVariant: palette.hairline,
    error: palette.danger,
    errorContainer: palette.dangerTint,
    backdrop: palette.scrim,
    elevation: {
      level0: 'transparent',
      level1: palette.card,
      level2: palette.card,
      level3: palette.card,
      level4: palette.card,
      level5: palette.card,
    },
  },
});

export const navigationThemeOf = (palette: Palette): Theme => ({
  dark: palette.isDark,
  colors: {
    primary: palette.primary,
    background: palette.ground,
    card: palette.card,
    text: palette.ink,
    border: palette.hairline,
    notification: palette.incident,
  },
  fonts: {
    regular: { fontFamily: typeface.regular, fontWeight: 'normal' },
    medium: { fontFamily: typeface.semibold, fontWeight: 'normal' },
    bold: { fontFamily: typeface.semibold, fontWeight: 'normal' },
    heavy: { fontFamily: typeface.heavy, fontWeight: 'normal' },
  },
});
