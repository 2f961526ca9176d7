import type { GroupIndex } from '@/core/bests/group';
import { refOf, type RunRef } from '@/core/run';
import { countsFor, isHearing } from '@/core/tape/hearing';
import { readTapeCode } from '@/core/tape/readCode';
import type { Tape } from '@/core/tape/tape';
import { boardHearingId, type Hearings } from '@/services/storage/hearings';
import type { History } from '@/services/storage/history';

/** Most classes meet once a week. */
const RECENT_MS = 7 * 24 * 3600_000;

export interface NotHandedIn {
  tape: Tape;
  /** The run to publish; null if the tape has yet to be played to its end. */
  run: RunRef | null;
}

/** The tapes that an operator has heard lately, and is not known to have handed in. */
export async function notHandedIn(
  { history, hearings }: { history: History; hearings: Hearings },
  operator: string | null,
  now: Date,
): Promise<NotHandedIn[]> {
  const isRecent = ({ startedAt }: { startedAt: string }): boolean =>
    Math.abs(now.getTime() - Date.parse(startedAt)) < RECENT_MS;

  async function check(index: GroupIndex): Promise<NotHandedIn[]> {
    const own = index.runs.filter(
      (run) => isHearing(run) && countsFor(run, operator),
    );
    const tape = own.some(isRecent) && readTapeCode(index.setup!.tape!).tape;
    if (!tape) return [];
    const refs = own
      .filter(({ complete }) => complete)
      .map(({ id }) => refOf({ ...index, id }));
    // Nobody is waiting for a daily tape that was given up.
    if (tape.daily && refs.length === 0) return [];
    const wasSent = (await history.loadMany(refs)).some(
      ({ value }) => value?.published || value?.unlisted?.reason === 'removed',
    );
    const isOnBoard = (await hearings.of(tape.code, index.runs)).some(
      ({ id }) => id === boardHearingId(operator),
    );
    return wasSent || isOnBoard ? [] : [{ tape, run: refs[0] ?? null }];
  }

  const step = await history.lastStep();
  const tapes = step.indexes().filter(({ setup }) => setup?.tape);
  return (await Promise.all(tapes.map(check))).flat();
}
