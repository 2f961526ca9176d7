import { expect, test } from 'vitest';

import { boardCsv } from './boardCsv';

test("a tape's CSV has every page of the board, in order, each score once, and no rank for a later hearing", async () => {
  const scores = Array.from({ length: 450 }, (_, n) => ({
    id: `s${n}`,
    callsign: `K${n}A`,
    total: 500 - n,
    wrongEntries: n % 3,
    heardBefore: n === 449,
    createdAt: '2027-01-05T10:00:00.000Z',
  }));
  // After the first page, a new score pushes the others one place down.
  const tapeScores = async (_, { limit, offset }) => {
    const from = Math.max(0, offset - 1);
    return scores.slice(from, from + limit);
  };
  const text = await boardCsv({ tapeScores }, 'code');
  const lines = text.trim().split('\r\n');
  expect([lines.length, lines[0], lines[449], lines[450]]).toEqual([
    451,
    'rank,callsign,copied,wrong_entries,published_at,hearing',
    '449,K448A,52,1,2027-01-05T10:00:00.000Z,first',
    ',K449A,51,2,2027-01-05T10:00:00.000Z,later',
  ]);
});
