import { expect, test } from 'vitest';

import { autoNeedsConfirming, confirmingAuto } from './publishing';
import { DEFAULT_SETTINGS } from './settings';

const NOW = '2027-01-06T12:00:00.000Z';

test("another account's confirmation of Auto does not undo the first's, but turning it off does", () => {
  const both = confirmingAuto(
    confirmingAuto(DEFAULT_SETTINGS, 'a', NOW),
    'b',
    NOW,
  );
  const unconfirmed = (consent) =>
    ['a', 'b', 'c'].filter((id) => autoNeedsConfirming(consent, id));
  expect(unconfirmed(both)).toEqual(['c']);
  expect(
    unconfirmed(confirmingAuto({ ...both, publishMode: 'manual' }, 'c', NOW)),
  ).toEqual(['a', 'b']);
});
