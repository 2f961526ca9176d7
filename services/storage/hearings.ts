import * as z from 'zod';

import type { RunSummary } from '@/core/bests/group';
import type { Run, RunStart } from '@/core/run';
import {
  followsHearing,
  isFirstHearing,
  isHearing,
  type Hearing,
} from '@/core/tape/hearing';

import type { History } from './history';
import type { Rows } from './rows';

const keyOf = (code: string): string => `heard:${code}`;

const heardRow = z.object({
  hearings: z.array(
    z.object({
      id: z.string(),
      owner: z.string().nullable(),
      startedAt: z.string(),
    }),
  ),
});

/** A row of release 1.1 names nobody, so it stands for a guest's hearing. */
const BY_SOMEBODY: Hearing = { id: 'somebody', owner: null, startedAt: '' };

/** Stands in for the id of a run that is known only from the tape's board. */
export const boardHearingId = (userId: string | null): string =>
  `board:${userId}`;

/** Of two with one id, the later in the list is kept. */
const distinct = (hearings: Hearing[]): Hearing[] =>
  Array.from(
    new Map(
      hearings.map(({ id, owner, startedAt }) => [
        id,
        { id, owner, startedAt },
      ]),
    ).values(),
  );

/** Who has heard which tape. Deleting a run does not forget its hearing. */
export class Hearings {
  /** Full storage may take neither a run nor its hearing. */
  private readonly sinceLaunch = new Map<string, Hearing[]>();

  constructor(
    private readonly rows: Rows,
    private readonly history: History,
  ) {}

  /**
   * All of a tape's hearings, given its stored runs. One that was imported or
   * ended by a kill is recorded now, so that it outlasts its run.
   */
  of(code: string, runs: readonly RunSummary[]): Promise<Hearing[]> {
    return this.add(code, runs.filter(isHearing), runs.some(isFirstHearing));
  }

  /** Whether the operator who is starting this run has heard its tape. */
  async hasHeard(start: Omit<RunStart, 'heardBefore'>): Promise<boolean> {
    const code = start.setup.tape;
    if (code === null) return false;
    const index = await this.history.index(start).catch(() => undefined);
    const hearings = await this.of(code, index?.runs ?? []);
    return hearings.some(({ owner }) => owner === start.owner);
  }

  async record(run: Run): Promise<void> {
    if (run.setup.tape !== null && isHearing(run))
      await this.add(run.setup.tape, [run]);
  }

  /** An account that is on a tape's board has heard it, on whichever device. */
  async recordOnBoard(code: string, owner: string): Promise<void> {
    const startedAt = new Date().toISOString();
    await this.add(code, [{ id: boardHearingId(owner), owner, startedAt }]);
  }

  /** Leaves each operator one first hearing, after these runs were imported or claimed. */
  async merge(added: readonly Run[]): Promise<void> {
    for (const [code, group] of new Map(
      added.map((run) => [run.setup.tape, run]),
    )) {
      if (code === null) continue;
      const { runs } = await this.history.index(group);
      const hearings = await this.of(code, runs);
      for (const run of runs.filter(isFirstHearing)) {
        if (followsHearing(run, hearings))
          await this.history.recordHeardBefore({ ...group, id: run.id });
      }
    }
  }

  /** The complete first hearing that is handed in instead of a later run, if there is one. */
  async firstInPlaceOf(run: Run): Promise<Run | null> {
    if (!run.heardBefore) return null;
    const first = (await this.history.index(run)).runs.find(
      (each) => each.owner === run.owner && each.complete && !each.heardBefore,
    );
    if (!first) return null;
    const { value } = await this.history.load({ ...run, id: first.id });
    return value && value.unlisted?.reason !== 'removed' ? value : null;
  }

  /**
   * Adds to a tape's hearings, and returns them all. If storage fails, those
   * are the ones known since the launch, so that the tape still plays.
   */
  private async add(
    code: string,
    added: Hearing[],
    includesFirst = false,
  ): Promise<Hearing[]> {
    const known = this.sinceLaunch.get(code) ?? [];
    let hearings = distinct([...known, ...added]);
    const store = async (): Promise<void> => {
      const { state, value } = await this.rows.read(keyOf(code), heardRow);
      // While its run is kept, that tells whose the first hearing was.
      const unlisted =
        state === 'missing' || includesFirst ? [] : [BY_SOMEBODY];
      const stored = value?.hearings ?? unlisted;
      hearings = distinct([...known, ...stored, ...added]);
      if (JSON.stringify(hearings) !== JSON.stringify(stored))
        await this.rows.write(keyOf(code), { hearings });
    };
    await this.rows.exclusive(store).catch(() => undefined);
    this.sinceLaunch.set(code, hearings);
    return hearings;
  }
}
