import { PAGE_SIZE } from '@/core/api/scores';

export interface Page {
  limit: number;
  offset: number;
}

/** A score published between two requests pushes a row into both pages. */
export const withoutRepeats = <Row extends { id: string }>(
  pages: Row[][],
): Row[] => [...new Map(pages.flat().map((row) => [row.id, row])).values()];

/** Fetches a whole list, in the largest pages that the server gives. */
export async function everyRow<Row extends { id: string }>(
  fetchPage: (page: Page) => Promise<Row[]>,
): Promise<Row[]> {
  const limit = PAGE_SIZE.max;
  const pages: Row[][] = [];
  do pages.push(await fetchPage({ limit, offset: pages.length * limit }));
  while (pages.at(-1)!.length === limit);
  return withoutRepeats(pages);
}
