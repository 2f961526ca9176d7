import { Mutex } from 'async-mutex';

import { compareText } from '@/core/bests/group';
import { RUNS_IN_FIGURE } from '@/core/progress/copySpeed';
import { noteOf, type RunNote } from '@/core/progress/note';
import {
  NOTED_RUNS,
  overviewOf,
  type Overview,
} from '@/core/progress/overview';
import {
  fitted,
  idIn,
  latestIds,
  withNote,
  type Week,
} from '@/core/progress/week';
import type { Run, RunRef } from '@/core/run';
import type { History } from '@/services/storage/history';
import type { HistoryChange } from '@/services/storage/historyChanges';
import type { Rows } from '@/services/storage/rows';

import { mondayOf } from './calendar';
import { ProgressRows } from './progressRows';

/** One step reads this many runs, and fits this many weeks. */
const RUNS_A_STEP = 10;
const WEEKS_A_STEP = 3;
/** An unfinished run that began longer ago than this will not change again. */
const LONGEST_RUN_MS = 3600_000;

/** The overview, or while an old history is being read, how far that has come. */
export type Progress =
  | { overview: Overview }
  | { overview?: undefined; runsRead: number; runCount: number };

const mayChange = ({ ending, startedAt }: Run): boolean =>
  ending === 'unfinished' &&
  Math.abs(Date.now() - Date.parse(startedAt)) < LONGEST_RUN_MS;

function addToWeek(weeks: Map<string, Week>, note: RunNote): void {
  const monday = mondayOf(note.startedAt);
  weeks.set(monday, withNote(weeks.get(monday), monday, note));
}

/**
 * Keeps progress in step with the history. Saving a run does nothing here.
 * Instead a reading first compares the runs that its weeks name with those
 * that are stored, and then reads only the runs that differ.
 */
export class ProgressTracker {
  private readonly rows: ProgressRows;
  private loaded = false;
  /** The weeks have been compared with the list of all stored runs. */
  private compared = false;
  private readonly reading = new Mutex();

  private readonly weeks = new Map<string, Week>();
  /** The notes of the latest runs that have ended. */
  private notes: RunNote[] = [];
  private storedNotes: RunNote[] = [];
  /** The notes of runs that may still be going on. They are never stored. */
  private ongoing: RunNote[] = [];
  /** Every stored run, by its id. */
  private refs = new Map<string, RunRef>();
  /** The stored runs that no week names yet. */
  private unread: RunRef[] = [];
  /** What has happened to the history since it was last compared. */
  private changes: HistoryChange[] = [];

  constructor(
    private readonly history: History,
    rows: Rows,
  ) {
    this.rows = new ProgressRows(rows);
    history.subscribe((change) => this.changes.push(change));
  }

  /** Does one short step of work. Call it again until it gives an overview. */
  read(): Promise<Progress> {
    return this.inTurn(async () => {
      await this.readSomeRuns();
      const done = this.unread.length === 0 && (await this.fitSomeWeeks());
      if (!done) {
        const runCount = this.refs.size;
        return { runsRead: runCount - this.unread.length, runCount };
      }
      const weeks = this.allWeeks();
      const overview = overviewOf(weeks, await this.notesFor(weeks));
      await this.storeNotes();
      return { overview };
    });
  }

  /** The latest runs, newest first. It never waits for an old history to be read. */
  latestNotes(): Promise<RunNote[]> {
    return this.inTurn(async () => {
      await this.readSomeRuns();
      return (await this.notesFor(this.allWeeks())).slice(0, NOTED_RUNS);
    });
  }

  /** A step that fails may have done half its work, so all is compared again. */
  private inTurn<T>(task: () => Promise<T>): Promise<T> {
    return this.reading.runExclusive(() =>
      task().catch((error: unknown) => {
        this.compared = false;
        throw error;
      }),
    );
  }

  private async load(): Promise<void> {
    for (const week of await this.rows.readWeeks()) {
      this.weeks.set(week.monday, week);
    }
    this.notes = this.storedNotes = await this.rows.readNotes();
    this.loaded = true;
  }

  /** Works out which runs are still to be read, after whatever has happened. */
  private async catchUp(): Promise<void> {
    const changes = this.changes.splice(0);
    const saved = changes.flatMap((it) => ('run' in it ? it.run : []));
    const happened = (kind: HistoryChange['kind']): boolean =>
      changes.some((change) => change.kind === kind);
    const isNew = ({ id }: RunRef): boolean =>
      !this.refs.has(id) || this.ongoing.some((note) => note.id === id);

    const inBulk = happened('added') || happened('removed');
    if (this.compared && !inBulk && saved.every(isNew)) {
      // New runs need no listing of all keys, which a drill's Start would feel.
      const fresh = new Map(saved.map((ref) => [ref.id, ref]));
      fresh.forEach((ref, id) => this.refs.set(id, ref));
      this.ongoing = this.ongoing.filter(({ id }) => !fresh.has(id));
      this.unread.unshift(...Array.from(fresh.values()));
      return;
    }
    // An import can replace an incomplete run with a fuller copy of it.
    const weeks = happened('added') ? Array.from(this.weeks.values()) : [];
    const replaceable = weeks.flatMap(({ incomplete }) => incomplete);
    await this.compare(new Set(replaceable.concat(saved.map(({ id }) => id))));
  }

  /** A week that names a deleted or replaced run is made again from its runs. */
  private async compare(replaced: Set<string>): Promise<void> {
    this.notes = this.notes.filter(({ id }) => !replaced.has(id));
    this.compared = true;
    this.refs = new Map();
    (await this.history.refs()).forEach((ref) => this.refs.set(ref.id, ref));
    const filed = new Set<string>();
    const stands = (id: string): boolean =>
      this.refs.has(id) && !replaced.has(id) && !filed.has(id);
    for (const week of Array.from(this.weeks.values())) {
      const ids = week.tags.map(idIn);
      if (ids.every(stands)) {
        ids.forEach((id) => filed.add(id));
      } else {
        this.weeks.delete(week.monday);
        await this.rows.removeWeek(week);
      }
    }
    this.unread = [];
    this.refs.forEach((ref, id) => {
      if (!filed.has(id)) this.unread.push(ref);
    });
    this.ongoing = [];
  }

  private async runsAt(refs: RunRef[]): Promise<Run[]> {
    if (refs.length === 0) return [];
    const readings = await this.history.loadMany(refs);
    return readings.flatMap(({ value }) => value ?? []);
  }

  private async readSomeRuns(): Promise<void> {
    if (!this.loaded) await this.load();
    await this.catchUp();
    for (const run of await this.runsAt(this.unread.splice(0, RUNS_A_STEP))) {
      const note = noteOf(run);
      if (mayChange(run)) {
        this.ongoing.push(note);
      } else {
        addToWeek(this.weeks, note);
        if (this.unread.length === 0) this.notes = [...this.notes, note];
      }
    }
  }

  /** Resolves to whether every week is now fitted and stored. */
  private async fitSomeWeeks(): Promise<boolean> {
    const changed = Array.from(this.weeks.values()).filter((it) => !it.speed);
    for (const week of changed.slice(0, WEEKS_A_STEP).map(fitted)) {
      this.weeks.set(week.monday, week);
      await this.rows.writeWeek(week);
    }
    return changed.length <= WEEKS_A_STEP;
  }

  private allWeeks(): Week[] {
    const weeks = new Map(this.weeks);
    this.ongoing.forEach((note) => addToWeek(weeks, note));
    return Array.from(weeks.values()).sort((a, b) =>
      compareText(a.monday, b.monday),
    );
  }

  private async notesFor(weeks: Week[]): Promise<RunNote[]> {
    const ids = latestIds(weeks, NOTED_RUNS, RUNS_IN_FIGURE);
    const known = new Map(
      [...this.notes, ...this.ongoing].map((note) => [note.id, note]),
    );
    const lacking = ids.filter((id) => !known.has(id));
    const runs = await this.runsAt(lacking.map((id) => this.refs.get(id)!));
    runs.forEach((run) => known.set(run.id, noteOf(run)));
    const notes = ids.flatMap((id) => known.get(id) ?? []);
    this.notes = notes.filter((note) => !this.ongoing.includes(note));
    return notes;
  }

  private async storeNotes(): Promise<void> {
    const { notes, storedNotes } = this;
    const same =
      notes.length === storedNotes.length &&
      notes.every((note, i) => note === storedNotes[i]);
    this.storedNotes = notes;
    if (!same) await this.rows.writeNotes(notes);
  }
}
