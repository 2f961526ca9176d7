import type { CallList } from '@/core/calls/callList';
import type { Pool } from '@/core/pileup/pool';
import type { RunStart } from '@/core/run';
import { runSettingsOf, type RunSettings } from '@/core/settings';
import { readTapeCode } from '@/core/tape/readCode';
import { openCallList } from '@/services/callLists';
import { newRunStart, newSeed } from '@/services/identity';

/** Draws up a run. Its calls come from its call source, unless a list is given. */
export async function prepareRun(
  settings: RunSettings,
  owner: string | null,
  givenList?: CallList,
): Promise<{ start: RunStart; pool: Pool }> {
  const setup = runSettingsOf(settings);
  const list = givenList ?? (await openCallList(setup));
  const seed = setup.tape ? readTapeCode(setup.tape).tape!.seed : newSeed();
  const start = await newRunStart({
    setup,
    seed,
    listId: list.id,
    owner,
    heardBefore: false,
  });
  return { start, pool: list.pool(seed, setup) };
}
