// Plays the part of a later release, which has one more option, a new version
// of the rules and a new call list, each added as docs/architecture.md says.
import { readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';

import { submissionFor } from '@/core/api/scores';
import { signatureText } from '@/core/bests/signature';
import { kindOf, versionOf } from '@/core/kinds';
import { CopyGame } from '@/core/pileup/copyGame';
import { SPECIFIED } from '@/core/pileup/copyRules';
import { rerun } from '@/core/rerun';
import { drillListNamed } from '@/core/progress/drill';
import { DEFAULT_RUN_SETTINGS, settingsSchema } from '@/core/settings';
import { LAYOUTS, makeTape } from '@/core/tape/madeCode';
import { pinnedTapesText } from '@/core/testing/pinnedTapes';
import { BUNDLED_GROUPS, bundledListNamed } from '@/data/bundledList';
import { verify } from '@/server/scores/verify';
import { sha256 } from '@/server/sha256';
import { runRow } from '@/services/storage/runRow';

vi.mock('@/constants/settings', async (original) => {
  const tables = await original();
  const { range } = await import('@/constants/settingTypes');
  const added = { driftHz: range(0, 50, 0) };
  return {
    ...tables,
    OPTIONS: { ...tables.OPTIONS, ...added },
    SETTINGS: { ...tables.SETTINGS, ...added, callers: range(1, 6, 3) },
  };
});
vi.mock('@/constants/rules', async (original) => {
  const rules = await original();
  return {
    ...rules,
    ALGO_VERSION: 3,
    BUNDLED_LIST_ID: 'feedbeef',
    BUNDLED_LIST_IDS: ['feedbeef', ...rules.BUNDLED_LIST_IDS],
  };
});
BUNDLED_GROUPS.set('feedbeef', [
  { weight: 1, callLength: 4, calls: 'N1EWN2EWN3EW' },
]);
LAYOUTS[3] = LAYOUTS[2];
for (const mode of ['pileup', 'ladder', 'tape']) {
  kindOf({ mode }).rules[versionOf({ mode }) + 1] = (scenario) =>
    new CopyGame(scenario, { ...SPECIFIED, pauseMs: () => 9000 });
}

test('the new option, rules and list are in use', () => {
  const drifting = { ...DEFAULT_RUN_SETTINGS, driftHz: 5 };
  expect(signatureText(drifting)).toMatch(/;noise=0;driftHz=5$/);
  expect(settingsSchema.shape.driftHz.safeParse(51).success).toBe(false);
  expect(versionOf(DEFAULT_RUN_SETTINGS)).toBe(3);
  expect(makeTape(drifting, 1)).toMatchObject({
    algoVersion: 3,
    listId: 'feedbeef',
  });
});

test('every pinned code and daily tape gives the tape that it gave', () => {
  expect(pinnedTapesText()).toBe(
    readFileSync('core/tape/pinned/tapes.txt', 'utf8'),
  );
});

test("the standard run's signature is what it was", () => {
  expect(signatureText(DEFAULT_RUN_SETTINGS)).toBe(
    'callers=3;baseWpm=20;runLengthSec=120;repeats=3;fist=0;chirp=0;clicks=0;hum=0;qsb=0;noise=0',
  );
});

const RELEASED = JSON.parse(
  readFileSync('core/pileup/pinned/records2.json', 'utf8'),
).map((row) => runRow.parse(row));

test.each(RELEASED)(
  'a released $setup.mode of $setup.callSource calls keeps its signature and its results',
  (run) => {
    const { setup: settings, seed, algoVersion, listId, log, endedAtMs } = run;
    expect(sha256(signatureText(settings))).toBe(run.setupSignature);
    const list =
      bundledListNamed(listId) ?? drillListNamed(listId, BUNDLED_GROUPS);
    const scenario = {
      settings,
      seed,
      algoVersion,
      pool: list.pool(seed, settings),
    };
    expect(run).toMatchObject(rerun(scenario, log, endedAtMs));
  },
);

test('the server still replays the released records that it takes', () => {
  const submissions = RELEASED.flatMap((run) => submissionFor(run) ?? []);
  expect(submissions.map(verify)).toMatchObject([
    { replayed: 1 },
    { replayed: 1 },
  ]);
});
