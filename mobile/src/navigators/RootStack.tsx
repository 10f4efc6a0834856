import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { AboutScreen } from '@/screens/about/AboutScreen';
import { FeedbackScreen } from '@/screens/feedback/FeedbackScreen';
import { HelpScreen } from '@/screens/help/HelpScreen';
import { JourneyDetailScreen } from '@/screens/journey/JourneyDetailScreen';
import { ResultsScreen } from '@/screens/journey/ResultsScreen';
import { LineDetailScreen } from '@/screens/lines/LineDetailScreen';
import { LinesScreen } from '@/screens/lines/LinesScreen';
import { NoticeDetailScreen } from '@/screens/notices/NoticeDetailScreen';
import { PlannerScreen } from '@/screens/plan/PlannerScreen';
import { PrivacyScreen } from '@/screens/privacy/PrivacyScreen';
import { StopSearchScreen } from '@/screens/scan/StopSearchScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StopDetailScreen } from '@/screens/stop/StopDetailScreen';
import { typeScale, usePalette, useTextScale } from '@/theme';
import type { StackParams } from '@/types/navigation';

import { Tabs } from './Tabs';

/** A header has one line, of a fixed height. */
const MAX_TITLE_SCALE = 1.3;

const Stack = createNativeStackNavigator<StackParams>();

export const RootStack = (): ReactElement => {
  const { t } = useTranslation();
  const palette = usePalette();
  const { total, applied } = useTextScale();
  // Android's own header multiplies by the system's text size once more.
  const systemScale = Platform.OS === 'android' ? total / applied : 1;
  const scale = Math.min(total, MAX_TITLE_SCALE) / systemScale;

  return (
    <Stack.Navigator
      screenOptions={({ route, navigation }) => ({
        headerShown: route.name !== 'Tabs',
        title: t(route.name === 'Tabs' ? 'appName' : `screens.${route.name}`),
        headerTitleStyle: {
          color: palette.ink,
          fontFamily: typeScale.heading.fontFamily,
          fontSize: typeScale.heading.fontSize * scale,
        },
        headerTintColor: palette.primary,
        headerBackButtonDisplayMode: 'minimal',
        // The navigator's own arrow in a browser is small, and named in English.
        ...(Platform.OS === 'web' && {
          headerLeft: () => (
            <IconButton
              icon="arrow-back"
              label={t('back')}
              onPress={() => navigation.goBack()}
            />
          ),
        }),
      })}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Planner" component={PlannerScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="JourneyDetail" component={JourneyDetailScreen} />
      <Stack.Screen name="StopDetail" component={StopDetailScreen} />
      <Stack.Screen name="StopSearch" component={StopSearchScreen} />
      <Stack.Screen name="LineDetail" component={LineDetailScreen} />
      <Stack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
      <Stack.Screen name="Lines" component={LinesScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
};
