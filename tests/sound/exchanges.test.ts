import { expect, test } from 'vitest';

import { multimon } from './multimon';
import { render } from './takes';

test.each([
  ['zone', {}, '33'],
  ['name', { exchange: '0238 jo' }, 'JO 238'],
])(
  'a scene’s %s is keyed on the phone engine, and judged',
  async (exchange, given, sent) => {
    const take = await render('phone', {
      seconds: 22,
      settings: {
        mode: 'onAir',
        manners: 0,
        callers: 1,
        baseWpm: 30,
        ownCall: 'G4X',
        exchange,
      },
      callers: [
        { call: 'EA8/K7AB', wpm: 30, pitchHz: 700, gainDb: -4, ...given },
      ],
      entries: [
        { atMs: 8500, text: 'ea8/k7ab' },
        { atMs: 20_000, text: sent },
      ],
    });
    expect(multimon({ ...take, wpm: 30 })).toContain(sent);
    expect(take.run.onAir.contacts).toMatchObject([{ result: 'good' }]);
  },
);
