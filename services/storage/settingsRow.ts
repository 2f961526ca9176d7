import * as z from 'zod';

import { settingsSchema, type Settings } from '@/core/settings';

import { SETTINGS_KEY } from './keys';
import type { Rows } from './rows';

export interface StoredSettings {
  /** The valid settings that were chosen. Any other keeps its default. */
  chosen: Partial<Settings>;
  /** The settings whose stored values are not valid. */
  invalid: (keyof Settings)[];
  /** Why the row as a whole cannot be read. It is then not written either. */
  closed: 'damaged' | 'newer' | null;
}

/** Only a run has a tape's code. In the settings it would capture every Start. */
const NAMES = Object.keys(settingsSchema.shape).filter(
  (name) => name !== 'tape',
) as (keyof Settings)[];

/** Parts a row's valid settings from its invalid ones, and ignores the rest. */
export function checkSettings(
  row: Record<string, unknown>,
): Omit<StoredSettings, 'closed'> {
  const present = NAMES.filter((name) => name in row);
  const invalid = present.filter(
    (name) => !z.safeParse(settingsSchema.shape[name], row[name]).success,
  );
  const valid = present.filter((name) => !invalid.includes(name));
  const chosen = Object.fromEntries(valid.map((name) => [name, row[name]]));
  // Release 1.1 stored this mode while Home listed the tapes.
  if (chosen.mode === 'tape') chosen.mode = 'pileup';
  return { chosen, invalid };
}

export async function loadSettings(rows: Rows): Promise<StoredSettings> {
  const { state, value } = await rows.read(SETTINGS_KEY, z.looseObject({}));
  const closed = state === 'damaged' || state === 'newer' ? state : null;
  return { ...checkSettings(value ?? {}), closed };
}

/**
 * Merges changes into what is stored, which another tab may have changed too,
 * and returns the result. A damaged row is replaced only if that is asked for.
 */
export const saveSettings = (
  rows: Rows,
  changes: Partial<Settings>,
  replaceDamaged = false,
): Promise<StoredSettings> =>
  rows.exclusive(async () => {
    const stored = await loadSettings(rows);
    if (stored.closed && !(replaceDamaged && stored.closed === 'damaged'))
      return stored;
    await rows.write(SETTINGS_KEY, changes);
    return {
      chosen: { ...stored.chosen, ...changes },
      invalid: stored.invalid.filter((name) => !(name in changes)),
      closed: null,
    };
  });
