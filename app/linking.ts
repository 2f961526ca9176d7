import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { StackRoutes } from '@/hooks/routes';

const parse = { algoVersion: Number };

/** Gives each screen an address, so that a browser's Back and Reload work. */
export const linking: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Main',
    screens: {
      Main: {
        screens: {
          Tabs: {
            screens: {
              Home: '',
              Bests: 'bests',
              Progress: 'progress',
              Settings: 'settings',
            },
          },
        },
      },
      Run: 'run',
      Review: { path: 'review/:algoVersion/:setupSignature/:id', parse },
      Setup: { path: 'setup/:algoVersion/:setupSignature', parse },
      Leaderboard: {
        path: 'leaderboard',
        parse: { callers: Number, runLengthSec: Number },
      },
      Tape: 'tape/:code',
      CallLists: 'lists',
      Backup: 'backup',
      Account: 'account',
      About: 'about',
    },
  },
};
