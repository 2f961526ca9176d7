import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { BoardLink } from '@/core/publishing';
import type { GroupRef, RunRef } from '@/core/run';

export type TabRoutes = {
  Home: undefined;
  Bests: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type DrawerRoutes = { Tabs: NavigatorScreenParams<TabRoutes> };

export type StackRoutes = {
  Main: NavigatorScreenParams<DrawerRoutes>;
  Run: undefined;
  Review: RunRef;
  Setup: GroupRef;
  /** Opens at the current setup unless it is given filters. */
  Leaderboard: BoardLink | undefined;
  Tape: { code: string };
  CallLists: undefined;
  Backup: undefined;
  Account: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export const useStack = (): NativeStackNavigationProp<StackRoutes> =>
  useNavigation<NativeStackNavigationProp<StackRoutes>>();

/** Closes every screen above the tabs, and shows one of them. */
export function useGoToTab(): (screen: keyof TabRoutes) => void {
  const stack = useStack();
  return (screen) =>
    stack.popTo('Main', { screen: 'Tabs', params: { screen } });
}
