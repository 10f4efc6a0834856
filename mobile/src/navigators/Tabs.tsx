import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { FavouritesTab } from '@/screens/favourites/FavouritesTab';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LanguageScreen } from '@/screens/language/LanguageScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { NoticesScreen } from '@/screens/notices/NoticesScreen';
import { ScanScreen } from '@/screens/scan/ScanScreen';
import { useStoreSelector } from '@/store/hooks';
import { corner, makeStyles, space } from '@/theme';
import type { TabParams } from '@/types/navigation';

const BAR_HEIGHT = 66;
/** Five labels have to fit across a small phone. */
const MAX_LABEL_SCALE = 1.1;

const ICONS = {
  Plan: 'navigate',
  Favourites: 'star',
  Scan: 'qr-code',
  Notices: 'megaphone',
  More: 'ellipsis-horizontal-circle',
} as const;

const Tab = createBottomTabNavigator<TabParams>();

/**
 * The language picker stands in for the tabs, not for the whole app, so that a
 * sticker's link opens its stop at once on a first visit.
 */
export const Tabs = (): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const language = useStoreSelector((state) => state.settings.language);
  if (language === null) return <LanguageScreen />;

  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`screens.${name}`),
        tabBarAccessibilityLabel: t(`screens.${name}`),
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
        tabBarIcon: ({ focused }) => (
          <View style={[styles.icon, focused && styles.activeIcon]}>
            <Icon
              name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
              tone={focused ? 'primary' : 'muted'}
            />
          </View>
        ),
        tabBarLabel: ({ focused, children }) => (
          <AppText
            variant="tiny"
            tone={focused ? 'primary' : 'muted'}
            maxScale={MAX_LABEL_SCALE}
            centred
            style={styles.label}
          >
            {children}
          </AppText>
        ),
      })}
    >
      <Tab.Screen name="Plan" component={HomeScreen} />
      <Tab.Screen name="Favourites" component={FavouritesTab} />
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Notices" component={NoticesScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
};

const useStyles = makeStyles((palette) => ({
  bar: { backgroundColor: palette.card, paddingTop: space.xs },
  icon: {
    alignItems: 'center',
    borderRadius: corner.pill,
    height: space.xxl,
    justifyContent: 'center',
    width: 56,
  },
  activeIcon: { backgroundColor: palette.primaryTint },
  label: {
    alignSelf: 'stretch',
    marginHorizontal: -space.xs,
    marginTop: space.xs,
  },
}));
