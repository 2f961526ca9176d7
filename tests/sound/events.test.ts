import { expect, test } from 'vitest';

import { sendsOf } from '@/core/pileup/send';
import { reportOf } from '@/tools/render/report';
import { readScene } from '@/tools/render/scene';

import { multimon } from './multimon';
import { scripted } from './takes';

const STATION = { ownCall: 'W9XX', ownName: 'SAM', ownState: 'IL' };

/** Works a scene's one caller: each text is entered after one more of its sends. */
async function work(scene, texts) {
  const take = await scripted(
    'phone',
    scene,
    async ({ studio, take, until }) => {
      const sends = () => take.live.checkpoint().results.flatMap(sendsOf);
      for (const [i, text] of texts.entries()) {
        await studio.runFor(30_000, () => sends().length > i);
        await until(sends()[i].endMs + 400);
        take.live.enter(text);
      }
    },
  );
  const report = reportOf(take.run, readScene(scene));
  const said = [...report.own, ...report.callers[0].sends]
    .sort((a, b) => a.startMs - b.startMs)
    .map(({ text }) => text);
  return { take, said, contacts: report.run.contacts };
}

test.each([
  ['none', undefined, 'CQ W9XX', 'K7AB 5NN'],
  ['serial', '104', 'CQ TEST W9XX', 'K7AB 5NN TT1'],
  ['zone', '14', 'CQ TEST W9XX', 'K7AB 5NN 4'],
  ['name', 'BOB 1204', 'CQ CWT W9XX', 'K7AB SAM IL'],
  ['nameState', 'BOB OH', 'CQ SST W9XX', 'K7AB GE SAM IL'],
  ['classSection', '3A NTX', 'CQ FD W9XX', 'K7AB 1D IL'],
  ['state', 'OH', 'CQ POTA DE W9XX', 'K7AB GM 5'],
  ['state', 'US 1234', 'CQ POTA DE W9XX', 'K7AB GM 5'],
])(
  'multimon-ng reads a whole "%s" contact, of %s, from the phone engine',
  async (event, exchange, cq, answer) => {
    const scene = {
      seconds: 80,
      settings: {
        mode: 'onAir',
        manners: 1,
        callers: 1,
        exchange: event,
        ...STATION,
      },
      callers: [
        {
          call: 'K7AB',
          wpm: 20,
          pitchHz: 750,
          gainDb: -4,
          ...(exchange && { exchange }),
        },
      ],
    };
    const typed = exchange ? ['K7AB', exchange] : ['K7AB'];
    const { take, said, contacts } = await work(scene, typed);
    expect(said.length).toBeGreaterThanOrEqual(5);
    expect([said[0], said[2]]).toEqual([cq, expect.stringContaining(answer)]);
    // A quick answer leaves less than a word gap.
    expect(multimon({ ...take, wpm: 20 }).replaceAll(' ', '')).toBe(
      said.join('').replaceAll(' ', ''),
    );
    expect(contacts).toMatchObject([
      { typedCall: 'K7AB', call: 'K7AB', exchange: exchange ?? '', good: true },
    ]);
  },
);
