import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useDrawerStatus } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';

import { Icon } from '@/components/common/Icon';
import { OUT_OF_REACH } from '@/components/common/webProps';
import type { TabRoutes } from '@/hooks/routes';
import { useCramped, useWide } from '@/hooks/useWidth';
import { layout, tint } from '@/theme/look';

import { TABS } from './destinations';
import { LaterScreen } from './later';
import { HomeScreen } from './screens/HomeScreen';
import { TITLES } from './titles';

// Phones do this by default. Without it, a browser leaves the other tabs behind
// the open one, where the keyboard can still reach their buttons.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

interface Props {
  /** Back then leads to that Review, and not to Home. */
  overReview: boolean;
}

export function Tabs({ overReview }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  const cramped = useCramped();
  const covered = useDrawerStatus() === 'open';
  return (
    <View style={layout.fill} {...(covered && OUT_OF_REACH)}>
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
    </View>
  );
}
