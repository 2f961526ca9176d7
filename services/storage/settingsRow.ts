import * as z from 'zod';

import { salvageSettings, type Settings } from '@/core/settings';

import { SETTINGS_KEY } from './keys';
import type { Rows } from './rows';

export async function loadSettings(rows: Rows): Promise<Settings> {
  const { value } = await rows.read(SETTINGS_KEY, z.looseObject({}));
  return salvageSettings(value ?? {});
}

export async function saveSettings(
  rows: Rows,
  settings: Settings,
): Promise<void> {
  await rows.exclusive(() => rows.write(SETTINGS_KEY, settings));
}
