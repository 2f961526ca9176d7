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
import { installOfflineCopy } from '@/services/device/offlineCopy';
import { hideSplash } from '@/services/device/splash';
import { TRANSITION_LISTENERS } from '@/store/useSettling';
import { tint } from '@/theme/look';

import { Frame } from './Frame';
import { LaterScreen, loadLaterScreens } from './later';
import { linking } from './linking';
import { Menu } from './Menu';
import { RunScreen } from './screens/RunScreen';
import { TapeScreen } from './screens/TapeScreen';
import { TITLES, type ScreenName } from './titles';

const Stack = createNativeStackNavigator<StackRoutes>();

const LATER_SCREENS = [
  'Review',
  'Setup',
  'Leaderboard',
  'Exercises',
  'Tapes',
  'CallLists',
  'Backup',
  'Account',
  'About',
] as const;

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

function onFirstScreen(): void {
  hideSplash();
  void loadLaterScreens().then(installOfflineCopy);
}

export function Navigator(): ReactElement {
  return (
    <NavigationContainer
      theme={NEON}
      linking={linking}
      onReady={onFirstScreen}
      documentTitle={{
        formatter: (_, route) =>
          dotted(
            route ? TITLES[route.name as ScreenName] : false,
            t('home.title'),
          ),
      }}
    >
      <Stack.Navigator
        layout={(props) => <Frame {...props} />}
        screenListeners={TRANSITION_LISTENERS}
        screenOptions={{ headerShown: false, animation: 'fade' }}
      >
        <Stack.Screen
          name="Main"
          component={Menu}
          getId={({ params }) => params?.over ?? 'bottom'}
        />
        <Stack.Screen
          name="Run"
          component={RunScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Tape" component={TapeScreen} />
        {LATER_SCREENS.map((name) => (
          <Stack.Screen key={name} name={name} component={LaterScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
