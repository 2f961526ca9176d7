import { expect, test } from 'vitest';

import { sendsOf } from '@/core/pileup/send';
import { passageTrack } from '@/core/track/replay';
import {
  historyOn,
  WatchedStore,
  rowsOn,
} from '@/tools/simulation/watchedStore';
import { busiestRun, simulatedRun } from '@/tools/simulation/operator';

import { PublishQueue } from './publishQueue';
import { loadSettings, saveSettings } from './settingsRow';
import { format1Summaries, format1Texts } from './testing/browser';
import sample from './testing/format1.json';

// Users have this on their devices. Every later release must open it whole, so
// the sample may not be edited.
const stored = () => new WatchedStore(format1Texts());

test('a device that holds format 1 opens whole', async () => {
  const store = stored();
  const history = historyOn(store);
  expect((await loadSettings(rowsOn(store))).chosen).toEqual(sample.settings);
  expect(await history.summaries()).toMatchObject(format1Summaries);
  for (const run of sample.runs) {
    const { value } = await history.load(run);
    // A run no longer carries the consent to publish.
    const { publishMode, autoConfirmedAt, autoConfirmedFor, ...setup } =
      run.setup;
    expect(value).toMatchObject({ ...run, setup });
    expect(value.setup).not.toHaveProperty('publishMode');
    const [caller] = value.results;
    const replay = passageTrack(
      value,
      [sendsOf(caller)[0]],
      'alone',
      value.setup,
    );
    expect(replay.sendsDue(0, Infinity)).toMatchObject([
      { station: { call: caller.call } },
    ]);
  }
  expect(
    await new PublishQueue(rowsOn(store)).entriesOf('user-1'),
  ).toMatchObject(sample.queue);
});

test.each([simulatedRun(1), busiestRun(2)])(
  'a run of $durationSec s comes back as it was saved',
  async (run) => {
    const history = historyOn(new WatchedStore());
    await history.save(run);
    expect((await history.load(run)).value).toEqual(run);
  },
);

test('settings from a newer format are not overwritten', async () => {
  const store = new WatchedStore(new Map([['settings', '{"format":2}']]));
  const { closed } = await saveSettings(rowsOn(store), sample.settings, true);
  expect(closed).toBe('newer');
  expect(store.texts.get('settings')).toBe('{"format":2}');
});
