import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { StackRoutes } from '@/hooks/routes';
import { t } from '@/i18n';
import { dotted } from '@/i18n/format';
import { tint } from '@/theme/look';

import { linking } from './linking';
import { Menu } from './Menu';
import { AboutScreen } from './screens/AboutScreen';
import { AccountScreen } from './screens/AccountScreen';
import { BackupScreen } from './screens/BackupScreen';
import { CallListsScreen } from './screens/CallListsScreen';
import { LeaderboardScreen } from './screens/LeaderboardScreen';
import { ReviewScreen } from './screens/ReviewScreen';
import { RunScreen } from './screens/RunScreen';
import { SetupScreen } from './screens/SetupScreen';
import { TapeScreen } from './screens/TapeScreen';

const Stack = createNativeStackNavigator<StackRoutes>();

const NEON: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: tint.action,
    background: tint.ground,
    card: tint.card,
    text: tint.text,
    border: tint.track,
  },
};

export function Navigator(): ReactElement {
  return (
    <NavigationContainer
      theme={NEON}
      linking={linking}
      documentTitle={{
        formatter: (_, route) => dotted(route?.name ?? false, t('home.title')),
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'fade' }}
      >
        <Stack.Screen name="Main" component={Menu} />
        <Stack.Screen
          name="Run"
          component={RunScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
        <Stack.Screen name="Tape" component={TapeScreen} />
        <Stack.Screen name="CallLists" component={CallListsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
