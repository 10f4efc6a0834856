import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { PaletteContext, TextScaleContext } from './appearance';
import { paperThemeOf } from './libraryThemes';
import { SYSTEM_SCALES_TEXT, useSystemTextScale } from './systemTextScale';
import { darkPalette, lightPalette } from './tokens';

const LARGE_TEXT_SCALE = 1.25;
const HUGE_TEXT_SCALE = 1.5;

interface Props {
  largeText?: boolean;
  children: ReactNode;
}

export const ThemeProvider = ({ largeText, children }: Props): ReactElement => {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  const paperTheme = useMemo(() => paperThemeOf(palette), [palette]);

  const system = useSystemTextScale();
  const textScale = useMemo(() => {
    const chosen = largeText ? LARGE_TEXT_SCALE : 1;
    const total = chosen * system;
    return {
      applied: SYSTEM_SCALES_TEXT ? chosen : total,
      total,
      isHuge: total >= HUGE_TEXT_SCALE,
    };
  }, [largeText, system]);

  return (
    <PaletteContext value={palette}>
      <TextScaleContext value={textScale}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </TextScaleContext>
    </PaletteContext>
  );
};
