import { rankAt } from '@/core/api/tapes';
import { csvText } from '@/core/csv';

import type { ApiClient } from './client';
import { everyRow } from './paging';

const HEADER = [
  'rank',
  'callsign',
  'copied',
  'wrong_entries',
  'published_at',
  'hearing',
];

/** A tape's whole board as a table, such as a class's results. */
export async function boardCsv(api: ApiClient, code: string): Promise<string> {
  const scores = await everyRow((page) => api.tapeScores(code, page));
  const rows = scores.map((score, index) => [
    rankAt(score, index),
    score.callsign,
    score.total,
    score.wrongEntries,
    score.createdAt,
    score.heardBefore ? 'later' : 'first',
  ]);
  return csvText([HEADER, ...rows]);
}
