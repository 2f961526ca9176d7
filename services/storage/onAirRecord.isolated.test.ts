import { readdirSync, readFileSync } from 'node:fs';

import { expect, test, vi } from 'vitest';

import format3 from './testing/format3.json';
import format4 from './testing/onAirFormat4.json';

const ROWS = Object.entries({ ...format3.rows, ...format4 }).filter(
  ([, row]) => row.onAir,
);

/** Every phrase, delay and share of On air lives in one of these. */
const RULES = readdirSync('core/onAir', { recursive: true })
  .filter((file) => /(?<!\.test|^record|^transcript)\.ts$/.test(file))
  .map((file) => `core/onAir/${file}`);

function breakEveryExportOf(file) {
  const exported = /^export (?:const|function|class) (\w+)/gm;
  const broken = () => {
    throw new Error(`A stored run was read through ${file}`);
  };
  const names = [...readFileSync(file, 'utf8').matchAll(exported)];
  vi.doMock(`@/${file}`, () =>
    Object.fromEntries(names.map(([, name]) => [name, broken])),
  );
}

/** What Review, its replay and the CSV make of each pinned run. */
async function shown() {
  const { CALLER_HEADER, callerRows } =
    await import('@/core/backup/callerTable');
  const { kindOf } = await import('@/core/kinds');
  const { accuracyOf, firstTryOf } = await import('@/core/onAir/record');
  const { transcriptsOf } = await import('@/core/onAir/transcript');
  const { confusionsOfRuns } = await import('@/core/review/runConfusions');
  const { passageTrack } = await import('@/core/track/replay');
  const { openRow } = await import('./rows');
  const { runRow } = await import('./runRow');
  const [from, to] = ['call', 'exchange_typed'].map((it) =>
    CALLER_HEADER.indexOf(it),
  );

  return ROWS.flatMap(([key, row]) => {
    const run = runRow.parse(openRow(key, JSON.stringify(row)).value);
    const contacts = transcriptsOf(run).flatMap(({ contact, sends }) => [
      `${contact.call} ${contact.result}, first try ${contact.firstTry}, ${contact.repeatsAsked} repeats`,
      ...contact.parts.map((it) => `  ${Object.values(it).join(' ')}`),
      ...passageTrack(run, sends, 'alone', run.setup)
        .sendsDue(0, Infinity)
        .map((it) => `  ${it.startMs}-${Math.round(it.endMs)} ${it.text}`),
    ]);
    return [
      `# ${run.setup.exchange}: ${accuracyOf(run).percent}% good, ${firstTryOf(run).percent}% at first try`,
      `Picture: ${run.results.map(kindOf(run.setup).fatesIn(run))}`,
      `Confusions: ${JSON.stringify(confusionsOfRuns([run]))}`,
      ...contacts,
      ...callerRows(run, new Map()).map((it) => it.slice(from, to + 1).join()),
      '',
    ];
  }).join('\n');
}

// If this fails, mend the code and leave the file alone.
test("a stored run's Review, replay and CSV owe nothing to today's phrases, delays and shares", async () => {
  const asItIs = await shown();
  await expect(asItIs).toMatchFileSnapshot('testing/onAirShown.txt');

  vi.resetModules();
  RULES.forEach(breakEveryExportOf);
  expect(await shown()).toBe(asItIs);
  const { operate } = await import('@/core/testing/onAir');
  expect(() => operate(['K7AA'])).toThrow();
});
