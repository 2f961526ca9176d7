import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { DEFAULT_SETTINGS } from '@/core/settings';
import { anySettings } from '@/core/testing/arbitraries';

import { signatureText } from './signature';

const SIGNED =
  'callers baseWpm runLengthSec repeats fist chirp clicks hum qsb noise mode speedSpread strengthSpreadDb farnsworthWpm callSource longestCall noPortables tape manners exchange'.split(
    ' ',
  );

test('is exactly this text', () => {
  expect(signatureText(DEFAULT_SETTINGS)).toBe(
    'callers=3;baseWpm=20;runLengthSec=120;repeats=3;fist=0;chirp=0;clicks=0;hum=0;qsb=0;noise=0',
  );
  expect(signatureText({ ...DEFAULT_SETTINGS, repeats: null })).toContain(
    ';repeats=unlimited;',
  );
});

test.each(Object.keys(DEFAULT_SETTINGS))(
  '%s changes it only if it is a signature field',
  (field) => {
    fc.assert(
      fc.property(anySettings, (settings) => {
        const changed = { ...settings, [field]: Number(settings[field]) + 1 };
        expect(signatureText(changed) !== signatureText(settings)).toBe(
          SIGNED.includes(field),
        );
      }),
      { numRuns: 20 },
    );
  },
);
