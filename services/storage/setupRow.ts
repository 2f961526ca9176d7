import * as z from 'zod';

import { OPTIONS, SETTINGS, SETUP } from '@/constants/settings';
import type { Range } from '@/constants/settingTypes';
import {
  DEFAULT_OPTIONS,
  DEFAULT_RUN_SETTINGS,
  listenerSettingsOf,
  schemaOf,
} from '@/core/settings';

export const count = z.int().min(0);

/** It ignores the slider's range, so narrowing one never makes a run unreadable. */
const anyNumber = ({ min }: Range): z.ZodInt =>
  min > 0 ? count.min(1) : count;

/** A run that was stored before a setting existed was played with its default. */
const ADDABLE = {
  ...DEFAULT_OPTIONS,
  ...listenerSettingsOf(DEFAULT_RUN_SETTINGS),
};
const withDefaults = (stored: unknown): unknown => ({
  ...ADDABLE,
  ...(stored as object),
});

export const storedFullSetup = z.preprocess(
  withDefaults,
  schemaOf({ ...SETUP, ...OPTIONS }, anyNumber),
);

export const storedRunSettings = z.preprocess(
  withDefaults,
  schemaOf(SETTINGS, anyNumber),
);
