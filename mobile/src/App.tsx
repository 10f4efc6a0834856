import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Shell } from '@/components/shell/Shell';
import { AppNavigator } from '@/navigators/AppNavigator';
import type { Services } from '@/services/services';
import { DataProvider } from '@/store/DataProvider';

void SplashScreen.preventAutoHideAsync();

interface Props {
  services: Services;
}

export const App = ({ services }: Props): ReactElement => (
  <SafeAreaProvider>
    <DataProvider services={services}>
      <Shell>
        <AppNavigator />
      </Shell>
    </DataProvider>
  </SafeAreaProvider>
);
