import { describe, expect, test } from 'vitest';

import { fakeBrowser } from './testing/browser';
import { plainRun } from './testing/runs';

describe('a page that closes before the database has taken a write', () => {
  const BEGUN = plainRun(1, { ending: 'unfinished', durationSec: 0 });
  const COPIED = plainRun(1, { ending: 'unfinished', total: 20 });
  const ENDED = plainRun(1, { total: 45 });

  test.each([
    ['checkpoint', COPIED],
    ['save', ENDED],
  ])('loses nothing of a %s', async (write, run) => {
    const browser = fakeBrowser();
    await browser.history.save(BEGUN);
    const writing = browser.history[write](run);
    const { history, localTexts } = browser.reload();
    await writing;
    expect((await history.load(run)).value).toEqual(BEGUN);
    expect(await history.recoverRuns()).toEqual([]);
    expect((await history.load(run)).value).toEqual(run);
    expect(localTexts.size).toBe(0);
  });

  test('still has a run that a full database refused, until it is deleted', async () => {
    const { history, database, localTexts } = fakeBrowser();
    database.spy = (call) => {
      if (call === 'write') throw new Error('full');
    };
    await expect(history.save(ENDED)).rejects.toThrow('full');
    expect(await history.recoverRuns()).toEqual([ENDED]);
    await history.deleteAll();
    expect(localTexts.size).toBe(0);
  });

  test('a saved run leaves no recovery copy', async () => {
    const { history, localTexts } = fakeBrowser();
    await history.save(BEGUN);
    await history.save(ENDED);
    expect(localTexts.size).toBe(0);
  });
});

test.each(['deleteRun', 'deleteGroup', 'deleteAll'])(
  'after %s, the next launch does not bring a run back from its recovery copy',
  async (deletion) => {
    const run = plainRun(1, { ending: 'unfinished' });
    const browser = fakeBrowser();
    await browser.history.save(run);
    expect(browser.localTexts.size).toBe(1);
    await browser.history[deletion](run);
    const { history } = browser.reload();
    await history.recoverRuns();
    expect(await history.refs()).toEqual([]);
  },
);
