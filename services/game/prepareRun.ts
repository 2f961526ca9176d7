import type { CallList } from '@/core/calls/callList';
import type { Pool } from '@/core/pileup/pool';
import type { RunStart } from '@/core/run';
import type { RunSettings } from '@/core/settings';
import { chosenIn } from '@/core/tape/choice';
import { CODE_PROBLEMS } from '@/core/tape/readCode';
import { NoCalls, openCallList } from '@/services/callLists';
import { newRunStart, newSeed } from '@/services/identity';

import { hasHeard } from './tapes';

/** Draws up a run. Its calls come from its call source, unless a list is given. */
export async function prepareRun(
  settings: RunSettings,
  owner: string | null,
  givenList?: CallList,
): Promise<{ start: RunStart; pool: Pool }> {
  const { setup, tape, problem } = chosenIn(settings);
  if (!setup) throw new NoCalls(CODE_PROBLEMS[problem]);
  const seed = tape?.seed ?? newSeed();
  const [list, heardBefore] = await Promise.all([
    givenList ?? openCallList(setup),
    tape ? hasHeard(tape) : false,
  ]);
  const chosen = { setup, seed, listId: list.id, owner, heardBefore };
  return { start: await newRunStart(chosen), pool: list.pool(seed, setup) };
}
