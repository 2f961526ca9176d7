import { createInstance } from 'i18next';

import * as translation from './en';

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
