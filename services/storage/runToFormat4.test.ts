import { expect, test } from 'vitest';

import { CALLER_HEADER, callerRows } from '@/core/backup/callerTable';
import { transcriptsOf } from '@/core/onAir/transcript';

import { openRow } from './rows';
import { runRow } from './runRow';
import sample from './testing/format3.json';

/** Opens release 1.2's club sprint after a change to what it stored. */
function sprintWith(change) {
  const [key, row] = structuredClone(
    Object.entries(sample.rows).find(
      ([, it]) => it.onAir && it.setup.exchange === 'name',
    ),
  );
  change(row.onAir);
  return runRow.parse(openRow(key, JSON.stringify(row)).value);
}

test('a name and a cut number in either order are judged as release 1.2 judged them', () => {
  const run = sprintWith(({ contacts }) => {
    contacts[3].typedExchange = 'AZTA AL';
    contacts[4].typedExchange = 'NO HANS';
  });
  const typed = run.onAir.contacts.map(({ parts }) =>
    parts.map((it) => `${it.typed} ${it.right}`).join(),
  );
  expect(typed.slice(4, 6)).toEqual([
    'K1ABC true,AL true,AZTA false',
    'DL1XY true,HANS true,90 true',
  ]);
});

test('a bust that nobody answered has its row in the CSV', () => {
  const run = sprintWith(({ contacts }) => {
    const typed = { typedCall: 'W9ZZZ', typedExchange: 'ED 7' };
    contacts.push({
      atMs: 111_000,
      ...typed,
      call: null,
      exchange: null,
      good: false,
    });
  });
  const row = callerRows(run, new Map()).at(-1);
  const cells = ['call', 'result', 'typed_instead', 'exchange_typed'].map(
    (name) => row[CALLER_HEADER.indexOf(name)],
  );
  expect(cells).toEqual([null, 'busted', 'W9ZZZ', 'ED 7']);
});

test("a call to another station is left out of a contact's transcript", () => {
  const run = sprintWith(({ own }) => {
    own.splice(1, 0, { text: 'W4RR 5NN', startMs: 6000 });
  });
  expect(transcriptsOf(run)[0].sends.map(({ text }) => text)).toEqual([
    'N3QQ',
    'N3QQ 5NN',
    'BOB 1N',
    'TU',
  ]);
});
