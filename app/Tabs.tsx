import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';

import { Icon } from '@/components/common/Icon';
import type { TabRoutes } from '@/hooks/routes';
import { useCramped, useWide } from '@/hooks/useWidth';
import { tint } from '@/theme/look';

import { TABS } from './destinations';
import { LaterScreen } from './later';
import { HomeScreen } from './screens/HomeScreen';
import { TITLES } from './titles';

// Phones do this by default. Without it, a browser leaves the other tabs behind
// the open one, where the keyboard can still reach their buttons.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

export interface TabsProps {
  /** Back then leads to that Review, and not to Home. */
  overReview: boolean;
}

export function Tabs({ overReview }: TabsProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  const cramped = useCramped();
  return (
    <Tab.Navigator
      backBehavior={overReview ? 'none' : 'firstRoute'}
      tabBar={wide ? () => null : undefined}
      screenOptions={{
        headerShown: false,
        // A browser would run the fade in JavaScript, and so open a tab later.
        animation: Platform.OS === 'web' ? 'none' : 'fade',
        tabBarActiveTintColor: tint.action,
        tabBarInactiveTintColor: tint.secondary,
        tabBarStyle: { height: 58 + bottom },
        tabBarShowLabel: !cramped,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 12, fontWeight: '700' },
      }}
    >
      {TABS.map(({ screen: name, icon, filled }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={name === 'Home' ? HomeScreen : LaterScreen}
          options={{
            title: TITLES[name],
            tabBarAccessibilityLabel: cramped ? TITLES[name] : undefined,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? filled : icon}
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
