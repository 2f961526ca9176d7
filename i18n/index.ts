import { createInstance } from 'i18next';

import about from './en/about.json';
import account from './en/account.json';
import backup from './en/backup.json';
import bests from './en/bests.json';
import common from './en/common.json';
import courses from './en/courses.json';
import exercises from './en/exercises.json';
import help from './en/help.json';
import home from './en/home.json';
import kinds from './en/kinds.json';
import leaderboard from './en/leaderboard.json';
import lists from './en/lists.json';
import onAir from './en/onAir.json';
import progress from './en/progress.json';
import publish from './en/publish.json';
import review from './en/review.json';
import run from './en/run.json';
import settings from './en/settings.json';
import setup from './en/setup.json';
import storage from './en/storage.json';
import tape from './en/tape.json';

const translation = {
  about,
  account,
  backup,
  bests,
  common,
  courses,
  exercises,
  help,
  home,
  kinds,
  leaderboard,
  lists,
  onAir,
  progress,
  publish,
  review,
  run,
  settings,
  setup,
  storage,
  tape,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

/** There is one language, so text is looked up directly and never changes. */
const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native shows every string as text.
  interpolation: { escapeValue: false },
});
void i18n.init();

export const t = i18n.t;
