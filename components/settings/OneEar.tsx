import type { ReactElement } from 'react';

import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';

import { Toggle } from './Toggle';

/** Turns binaural stereo off. It is shown wherever a first run can start. */
export function OneEar(): ReactElement {
  const [binaural, setBinaural] = useSetting('binaural');
  return (
    <Toggle
      name={t('home.oneEar')}
      on={!binaural}
      onChange={(oneEar) => setBinaural(!oneEar)}
    />
  );
}
