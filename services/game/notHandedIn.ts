import type { GroupIndex } from '@/core/bests/group';
import { refOf, type RunRef } from '@/core/run';
import { readTapeCode } from '@/core/tape/readCode';
import type { Tape } from '@/core/tape/tape';
import { boardHearingId, type Hearings } from '@/services/storage/hearings';
import type { History } from '@/services/storage/history';

/** Most classes meet once a week. */
const RECENT_MS = 7 * 24 * 3600_000;

export interface NotHandedIn {
  tape: Tape;
  /** The run to publish, which is the operator's own or else a guest's. */
  run: RunRef;
  owner: string | null;
}

/** The tapes that were lately played to the end, and are not known to be handed in. */
export async function notHandedIn(
  { history, hearings }: { history: History; hearings: Hearings },
  operator: string | null,
  now: Date,
): Promise<NotHandedIn[]> {
  const isRecent = ({ startedAt }: { startedAt: string }): boolean =>
    Math.abs(now.getTime() - Date.parse(startedAt)) < RECENT_MS;

  async function check(index: GroupIndex): Promise<NotHandedIn[]> {
    const hasPlayed = index.runs.some(({ owner }) => owner === operator);
    const owner = hasPlayed ? operator : null;
    const runs = index.runs.filter(
      (run) => run.complete && run.owner === owner,
    );
    const tape = runs.some(isRecent) && readTapeCode(index.setup!.tape!).tape;
    if (!tape) return [];
    const refs = runs.map(({ id }) => refOf({ ...index, id }));
    const wasSent = (await history.loadMany(refs)).some(
      ({ value }) => value?.published || value?.unlisted?.reason === 'removed',
    );
    const isOnBoard = (await hearings.of(tape.code, index.runs)).some(
      ({ id }) => id === boardHearingId(operator),
    );
    return wasSent || isOnBoard ? [] : [{ tape, run: refs[0]!, owner }];
  }

  const step = await history.lastStep();
  const tapes = step.indexes().filter(({ setup }) => setup?.tape);
  return (await Promise.all(tapes.map(check))).flat();
}
