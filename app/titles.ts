import type { StackRoutes, TabRoutes } from '@/hooks/routes';
import { t } from '@/i18n';

export type ScreenName = Exclude<keyof StackRoutes, 'Main'> | keyof TabRoutes;

/** What each screen is called in the tab bar, the menu and a browser's tab. */
export const TITLES: Record<ScreenName, string> = {
  Home: t('home.tab'),
  Bests: t('bests.title'),
  Progress: t('progress.title'),
  Settings: t('settings.title'),
  Run: t('run.title'),
  Review: t('review.title'),
  Setup: t('setup.title'),
  Leaderboard: t('leaderboard.title'),
  Exercises: t('exercises.title'),
  Tapes: t('tape.all'),
  Tape: t('tape.title'),
  CallLists: t('lists.title'),
  Backup: t('backup.title'),
  Account: t('account.title'),
  About: t('about.title'),
};
