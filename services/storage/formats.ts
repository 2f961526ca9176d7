import { runToFormat4 } from './runToFormat4';

/** A stored row: a JSON object whose `format` is its kind's version. */
export type StoredRow = Record<string, unknown>;

type Upgrade = (row: StoredRow) => StoredRow;

/** Release 1.0 had none of these settings, and played as if they were so. */
const ADDED_IN_FORMAT_2 = {
  mode: 'pileup',
  speedSpread: 10,
  strengthSpreadDb: 20,
  farnsworthWpm: null,
  callSource: 'bundled',
  longestCall: null,
  noPortables: false,
  tape: null,
  toneCentreHz: 750,
  resultTones: false,
  keepEarphonesAwake: false,
};

/** A run of format 1 has no record, and carries the consent to publish. */
const runToFormat2: Upgrade = ({ complete, ...run }) => {
  const { publishMode, autoConfirmedAt, autoConfirmedFor, ...setup } =
    run.setup as StoredRow;
  return {
    ...run,
    setup: { ...ADDED_IN_FORMAT_2, ...setup },
    listId: null,
    owner: null,
    heardBefore: false,
    endedAtMs: Number(run.durationSec) * 1000,
    log: null,
    rungs: [],
  };
};

/**
 * For each kind of row, the steps from format 1 to today's. A kind is the part
 * of a key before its first colon. One that is not listed is at format 1.
 */
const UPGRADES: Record<string, Upgrade[] | undefined> = {
  // Format 3 only adds runs on air, which release 1.1 would take for damaged.
  run: [runToFormat2, (run) => run, runToFormat4],
};

const upgradesFor = (key: string): Upgrade[] =>
  UPGRADES[key.split(':', 1)[0]!] ?? [];

export const formatFor = (key: string): number => upgradesFor(key).length + 1;

export type Loaded<T> =
  | { state: 'ok'; value: T }
  | { state: 'missing' | 'damaged' | 'newer'; value?: undefined };

/** Brings whatever was stored under a key to its kind's present format. */
export function upgrade(key: string, stored: () => unknown): Loaded<StoredRow> {
  try {
    const row = stored() as StoredRow;
    const { format } = row;
    if (typeof format !== 'number' || !Number.isInteger(format) || format < 1)
      return { state: 'damaged' };
    if (format > formatFor(key)) return { state: 'newer' };
    const steps = upgradesFor(key).slice(format - 1);
    const value = steps.reduce(
      (older, step, i) => ({ ...step(older), format: format + i + 1 }),
      row,
    );
    return { state: 'ok', value };
  } catch {
    return { state: 'damaged' };
  }
}
