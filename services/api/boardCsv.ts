import { csvText } from '@/core/csv';

import type { ApiClient } from './client';
import { everyRow } from './paging';

const HEADER = ['rank', 'callsign', 'copied', 'wrong_entries', 'published_at'];

/** A tape's whole board as a table, such as a class's results. */
export async function boardCsv(api: ApiClient, code: string): Promise<string> {
  const scores = await everyRow((page) => api.tapeScores(code, page));
  const rows = scores.map(({ callsign, total, wrongEntries, createdAt }, i) => [
    i + 1,
    callsign,
    total,
    wrongEntries,
    createdAt,
  ]);
  return csvText([HEADER, ...rows]);
}
