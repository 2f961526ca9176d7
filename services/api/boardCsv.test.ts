import { expect, test } from 'vitest';

import { boardCsv } from './boardCsv';

test("a tape's CSV has every page of the board, in order, and each score once", async () => {
  const scores = Array.from({ length: 450 }, (_, n) => ({
    id: `s${n}`,
    callsign: `K${n}A`,
    total: 500 - n,
    wrongEntries: n % 3,
    createdAt: '2027-01-05T10:00:00.000Z',
  }));
  // After the first page, a new score pushes the others one place down.
  const tapeScores = async (_, { limit, offset }) => {
    const from = Math.max(0, offset - 1);
    return scores.slice(from, from + limit);
  };
  const text = await boardCsv({ tapeScores }, 'code');
  const lines = text.trim().split('\r\n');
  expect([lines.length, lines[0], lines[450]]).toEqual([
    451,
    'rank,callsign,copied,wrong_entries,published_at',
    '450,K449A,51,2,2027-01-05T10:00:00.000Z',
  ]);
});
