import { randomUUID } from 'expo-crypto';

import { signatureOf } from '@/core/bests/signature';
import { runSettingsOf, versionOf } from '@/core/kinds';
import type { Plan } from '@/core/kinds/kind';
import type { Pool } from '@/core/pileup/pool';
import type { RunStart } from '@/core/run';
import { listenerSettingsOf, type ListenerSettings } from '@/core/settings';
import { openCallList } from '@/services/callLists';
import { newSeed } from '@/services/identity';
import { hearings } from '@/services/storage/device';

/** Draws up a run from a plan, and chooses whatever the plan leaves open. */
export async function prepareRun(
  plan: Plan,
  listener: ListenerSettings,
  owner: string | null,
): Promise<{ start: RunStart; pool: Pool }> {
  const setup = runSettingsOf({
    ...plan.setup,
    ...listenerSettingsOf(listener),
  });
  const { seed = newSeed(), algoVersion = versionOf(setup) } = plan;
  const list = await openCallList(setup, plan.listId, owner);
  const start = {
    setup,
    algoVersion,
    seed,
    listId: list.id,
    owner,
    id: randomUUID(),
    startedAt: new Date().toISOString(),
    setupSignature: signatureOf(setup),
  };
  return {
    start: { ...start, heardBefore: await hearings.hasHeard(start) },
    pool: list.pool(seed, setup),
  };
}
