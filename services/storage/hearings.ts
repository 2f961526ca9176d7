import * as z from 'zod';

import type { GroupIndex } from '@/core/bests/group';
import { refOf, type Run } from '@/core/run';
import { isHearing } from '@/core/tape/result';

import type { History } from './history';
import type { Rows } from './rows';

const hearingKey = (code: string): string => `heard:${code}`;

/** Which tapes this device has played. Deleting a run does not forget one. */
export class Hearings {
  /** Full storage may take neither the run nor its note. */
  private readonly sinceLaunch = new Set<string>();

  constructor(
    private readonly rows: Rows,
    private readonly history: History,
  ) {}

  async note(run: Run): Promise<void> {
    if (run.setup.tape === null || !isHearing(run)) return;
    this.sinceLaunch.add(run.setup.tape);
    await this.rows.write(hearingKey(run.setup.tape), {});
  }

  /**
   * The tape's runs are asked too, for one that was imported or ended by a kill.
   * Such a run is noted now, so that deleting it does not forget the hearing.
   */
  async has(
    code: string,
    readIndex: () => Promise<GroupIndex>,
  ): Promise<boolean> {
    if (this.sinceLaunch.has(code)) return true;
    const noted = await this.rows.read(hearingKey(code), z.object({}));
    if (noted.state !== 'missing') return true;
    const index = await readIndex();
    const refs = index.runs.map(({ id }) => refOf({ ...index, id }));
    for (const { value: run } of await this.history.loadMany(refs)) {
      if (run) await this.note(run).catch(() => undefined);
    }
    return this.sinceLaunch.has(code);
  }
}
