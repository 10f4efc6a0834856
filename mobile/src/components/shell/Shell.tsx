import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useLanguage } from '@/hooks/common/useLanguage';
import { i18n } from '@/i18n';
import { useStoreSelector } from '@/store/hooks';
import { COLUMN_WIDTH, makeStyles } from '@/theme';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { useTypefaces } from '@/theme/useTypefaces';

import { CrashGuard } from './CrashGuard';
import { Toasts } from './Toasts';

interface Props {
  children: ReactNode;
}

const PhoneColumn = ({ children }: Props): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
};

/** Gives every screen the rider's language, text size and colours. */
export const Shell = ({ children }: Props): ReactElement => {
  const largeText = useStoreSelector((state) => state.settings.largeText);
  const language = useLanguage();
  const hasTypefaces = useTypefaces();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  useEffect(() => {
    if (hasTypefaces) SplashScreen.hide();
  }, [hasTypefaces]);

  return (
    <ThemeProvider largeText={largeText}>
      <StatusBar />
      <PhoneColumn>
        <CrashGuard>{hasTypefaces && children}</CrashGuard>
        <Toasts />
      </PhoneColumn>
    </ThemeProvider>
  );
};

const useStyles = makeStyles((palette) => ({
  window: { alignItems: 'center', backgroundColor: palette.hairline, flex: 1 },
  column: {
    backgroundColor: palette.ground,
    flex: 1,
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    width: '100%',
  },
}));
