import { PAGE_SIZE, type PageRange } from '@/core/api/scores';

/** A score published between two requests pushes a row into both pages. */
export const withoutRepeats = <Listed extends { id: string }>(
  pages: Listed[][],
): Listed[] => [...new Map(pages.flat().map((row) => [row.id, row])).values()];

/** Fetches a whole list, in the largest pages that the server gives. */
export async function everyRow<Listed extends { id: string }>(
  fetchPage: (page: PageRange) => Promise<Listed[]>,
): Promise<Listed[]> {
  const limit = PAGE_SIZE.max;
  const pages: Listed[][] = [];
  do pages.push(await fetchPage({ limit, offset: pages.length * limit }));
  while (pages.at(-1)!.length === limit);
  return withoutRepeats(pages);
}
