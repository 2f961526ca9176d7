import { StackActions } from '@react-navigation/native';

import { atTab, closeScreens, goToTab, type Dispatcher } from '@/hooks/routes';

/** A tab's icon is filled while it is open. */
export const TABS = [
  { screen: 'Home', tab: true, icon: 'radio-outline', filled: 'radio' },
  { screen: 'Bests', tab: true, icon: 'trophy-outline', filled: 'trophy' },
  {
    screen: 'Progress',
    tab: true,
    icon: 'stats-chart-outline',
    filled: 'stats-chart',
  },
  {
    screen: 'Settings',
    tab: true,
    icon: 'settings-outline',
    filled: 'settings',
  },
] as const;

export const PAGES = [
  { screen: 'Tapes', tab: false, icon: 'recording-outline' },
  { screen: 'Leaderboard', tab: false, icon: 'podium-outline' },
  { screen: 'Backup', tab: false, icon: 'archive-outline' },
  { screen: 'Account', tab: false, icon: 'person-outline' },
  { screen: 'About', tab: false, icon: 'information-circle-outline' },
] as const;

export type Destination = (typeof TABS | typeof PAGES)[number];

/** Opens a destination instead of whatever lies above the tabs. */
export function goTo(
  navigation: Dispatcher,
  { screen, tab }: Destination,
): void {
  if (tab) return goToTab(navigation, screen);
  closeScreens(navigation);
  navigation.dispatch(StackActions.push(screen));
}

/** Opens a destination over the Review that has this key, so that Back returns there. */
export function openOver(
  review: string,
  navigation: Dispatcher,
  { screen, tab }: Destination,
): void {
  navigation.dispatch(
    tab
      ? StackActions.push('Main', { ...atTab(screen), over: review })
      : StackActions.push(screen),
  );
}
