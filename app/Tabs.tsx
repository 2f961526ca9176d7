import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/common/Icon';
import type { TabRoutes } from '@/hooks/routes';
import { t } from '@/i18n';
import { tint } from '@/theme/look';

import { BestsScreen } from './screens/BestsScreen';
import { HomeScreen } from './screens/HomeScreen';
import { ProgressScreen } from './screens/ProgressScreen';
import { SettingsTab } from './screens/SettingsTab';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Home', screen: HomeScreen, title: t('home.tab'), icon: 'radio' },
  {
    name: 'Bests',
    screen: BestsScreen,
    title: t('bests.title'),
    icon: 'trophy',
  },
  {
    name: 'Progress',
    screen: ProgressScreen,
    title: t('progress.title'),
    icon: 'stats-chart',
  },
  {
    name: 'Settings',
    screen: SettingsTab,
    title: t('settings.title'),
    icon: 'settings',
  },
] as const;

export function Tabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        animation: 'fade',
        tabBarActiveTintColor: tint.action,
        tabBarInactiveTintColor: tint.secondary,
        tabBarStyle: { height: 58 + bottom },
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 12, fontWeight: '700' },
      }}
    >
      {TABS.map(({ name, screen, title, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                tone={focused ? 'action' : 'secondary'}
                size={24}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
