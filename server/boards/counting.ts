import type { SelectQueryBuilder } from 'kysely';

import { sum } from '@/core/numbers';

/**
 * Adds up the rows of several queries. Each should be one range of an index,
 * which is far quicker to count than conditions joined by `or`.
 */
export async function countRows<Tables, Name extends keyof Tables>(
  ...queries: SelectQueryBuilder<Tables, Name, object>[]
): Promise<number> {
  const counts = await Promise.all(
    queries.map((query) =>
      query
        .select((eb) => eb.fn.countAll().as('rows'))
        .$castTo<{ rows: string | number }>()
        .executeTakeFirstOrThrow(),
    ),
  );
  // PostgreSQL gives a count as text.
  return sum(counts.map(({ rows }) => Number(rows)));
}
