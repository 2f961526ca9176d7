import { StackActions } from '@react-navigation/native';

import {
  atTab,
  closeScreens,
  goToTab,
  type Dispatcher,
  type TabRoutes,
} from '@/hooks/routes';

/** A tab's icon is filled while it is open. */
export const TABS = [
  { screen: 'Home', icon: 'radio-outline', filled: 'radio' },
  { screen: 'Bests', icon: 'trophy-outline', filled: 'trophy' },
  { screen: 'Progress', icon: 'stats-chart-outline', filled: 'stats-chart' },
  { screen: 'Settings', icon: 'settings-outline', filled: 'settings' },
] as const;

export const PAGES = [
  { screen: 'Tapes', icon: 'recording-outline' },
  { screen: 'Leaderboard', icon: 'podium-outline' },
  { screen: 'Backup', icon: 'archive-outline' },
  { screen: 'Account', icon: 'person-outline' },
  { screen: 'About', icon: 'information-circle-outline' },
] as const;

export type Destination = (typeof TABS | typeof PAGES)[number]['screen'];

export const isTab = (screen: string): screen is keyof TabRoutes =>
  TABS.some((tab) => tab.screen === screen);

/** Opens a destination instead of whatever lies above the tabs. */
export function goTo(navigation: Dispatcher, screen: Destination): void {
  if (isTab(screen)) return goToTab(navigation, screen);
  closeScreens(navigation);
  navigation.dispatch(StackActions.push(screen));
}

/** Opens a destination over the Review that has this key, so that Back returns there. */
export function openOver(
  review: string,
  navigation: Dispatcher,
  screen: Destination,
): void {
  navigation.dispatch(
    isTab(screen)
      ? StackActions.push('Main', { ...atTab(screen), over: review })
      : StackActions.push(screen),
  );
}
