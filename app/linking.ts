import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { StackRoutes } from '@/hooks/routes';

const parse = { algoVersion: Number };

type Linking = LinkingOptions<StackRoutes>;

/** A phone opens only a tape's link, and always with Home behind it. */
const ON_A_PHONE: Partial<Linking> = {
  filter: (url) => /^\w+:\/+tape\//.test(url),
  // With no action to take, the link's screens replace those that are open.
  getActionFromState: () => undefined,
};

/** Gives each screen an address, so that links, Back and Reload work. */
export const linking: Linking = {
  ...Platform.select({ native: ON_A_PHONE }),
  prefixes: ['pileuptrainer://'],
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
      Exercises: 'exercises',
      Tapes: 'tape',
      Tape: 'tape/:code',
      CallLists: 'lists',
      Backup: 'backup',
      Account: 'account',
      About: 'about',
    },
  },
};
