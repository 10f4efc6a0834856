import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertListener } from '@/components/notices/AlertListener';
import { usePalette } from '@/theme';
import { navigationThemeOf } from '@/theme/libraryThemes';
import { joinFacts } from '@/utils/joinFacts';

import { linking } from './linking';
import { RootStack } from './RootStack';

export const AppNavigator = (): ReactElement => {
  const appName = useTranslation().t('appName');
  const palette = usePalette();
  const theme = useMemo(() => navigationThemeOf(palette), [palette]);

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) =>
          joinFacts([options?.title !== appName && options?.title, appName]),
      }}
    >
      <RootStack />
      <AlertListener />
    </NavigationContainer>
  );
};
