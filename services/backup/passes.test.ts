import { expect, test } from 'vitest';

import { STEPS } from '@/core/courses/courses';
import { bestCountsIn, isPassed } from '@/core/courses/passes';
import { modelRun } from '@/tools/simulation/learner';
import { modelWithLimit } from '@/tools/simulation/modelOperator';

import { backupOf, device, importTo } from './testing/device';

const played = (id, limitWpm, seed) =>
  modelRun(
    seed,
    STEPS.find((step) => step.id === id).setup,
    modelWithLimit(limitWpm, seed),
  );

async function passedOn({ history }) {
  const counts = bestCountsIn((await history.lastStep()).indexes());
  return STEPS.filter((step) => isPassed(step, counts)).map(({ id }) => id);
}

test('passes survive a backup and its import, and follow a deletion', async () => {
  const parks = [played('park', 30, 1), played('park', 30, 2)];
  const others = [played('firstLesson', 30, 3), played('standard', 5, 4)];
  const old = device();
  for (const run of [...parks, ...others]) await old.history.save(run);
  expect(await passedOn(old)).toEqual(['firstLesson', 'park']);

  const fresh = device();
  await importTo(fresh, await backupOf(old));
  expect(await passedOn(fresh)).toEqual(['firstLesson', 'park']);

  await fresh.history.deleteRun(parks[0]);
  expect(await passedOn(fresh)).toEqual(['firstLesson', 'park']);
  await fresh.history.deleteRun(parks[1]);
  expect(await passedOn(fresh)).toEqual(['firstLesson']);
  await fresh.history.deleteAll();
  expect(await passedOn(fresh)).toEqual([]);
});
