import {
  StackActions,
  useNavigation,
  type NavigationAction,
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
  /** The tabs lie under all else, unless `over` names a Review that they cover. */
  Main: NavigatorScreenParams<DrawerRoutes> & { over?: string };
  Run: undefined;
  Review: RunRef;
  Setup: GroupRef;
  /** Opens at the current setup unless it is given filters. */
  Leaderboard: BoardLink | undefined;
  /** Opens at the chosen exercise unless it is given a course. */
  Exercises: { course: string } | undefined;
  Tapes: undefined;
  Tape: { code: string; name?: string; show?: 'board' };
  CallLists: undefined;
  Backup: undefined;
  Account: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export const useStack = (): NativeStackNavigationProp<StackRoutes> =>
  useNavigation<NativeStackNavigationProp<StackRoutes>>();

export interface Dispatcher {
  dispatch(action: NavigationAction): void;
}

/** Closes every screen above the tabs. */
export const closeScreens = (navigation: Dispatcher): void =>
  navigation.dispatch(StackActions.popTo('Main'));

/** The parameters with which `Main` shows one tab. */
export const atTab = (
  screen: keyof TabRoutes,
): { screen: 'Tabs'; params: { screen: keyof TabRoutes } } => ({
  screen: 'Tabs',
  params: { screen },
});

/** Closes every screen above the tabs, and shows one of them. */
export function goToTab(navigation: Dispatcher, screen: keyof TabRoutes): void {
  const show = (): void =>
    navigation.dispatch(StackActions.popTo('Main', atTab(screen)));
  if (screen === 'Home') return show();
  // Done in one step, this would overwrite Home in a browser's history.
  closeScreens(navigation);
  setTimeout(show);
}

export function useGoToTab(): (screen: keyof TabRoutes) => void {
  const stack = useStack();
  return (screen) => goToTab(stack, screen);
}
