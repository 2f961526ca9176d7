import type { PlannedSetup } from '@/core/kinds/kind';
import {
  DEFAULT_OPTIONS,
  listenerSettingsOf,
  type ListenerSettings,
  type RunSettings,
  type Setup,
} from '@/core/settings';

/** The settings that a tape fixes for everyone. Any other option has its default. */
export type Recipe = Setup &
  Pick<
    RunSettings,
    | 'speedSpread'
    | 'strengthSpreadDb'
    | 'farnsworthWpm'
    | 'longestCall'
    | 'noPortables'
    | 'pitchSpreadHz'
  >;

export const DAILY_SPEEDS = ['slow', 'medium', 'fast'] as const;
export type DailySpeed = (typeof DAILY_SPEEDS)[number];

/** One pileup that is the same for everyone. */
export interface Tape {
  /** The one spelling under which it is stored, shared and ranked. */
  code: string;
  /** The version of the tape's rules, and the bundled list, that its code names. */
  algoVersion: number;
  listId: string;
  seed: number;
  recipe: Recipe;
  /** A daily tape's UTC date, such as 2027-03-01; null for a made tape. */
  daily: { day: string; speed: DailySpeed } | null;
}

export const tapeSetup = ({ recipe, code }: Tape): PlannedSetup => ({
  ...DEFAULT_OPTIONS,
  ...recipe,
  mode: 'tape',
  tape: code,
});

/** What a tape is played with: its own recipe, with the listener's settings. */
export const tapeSettings = (
  tape: Tape,
  listener: ListenerSettings,
): RunSettings => ({
  ...tapeSetup(tape),
  ...listenerSettingsOf(listener),
});

/** The UTC date of a moment, as daily tapes are named. */
export const dayOf = (moment: Date): string =>
  moment.toISOString().slice(0, 10);

/** A daily tape may not be played or published before its day has begun. */
export const isFutureTape = ({ daily }: Tape, now: Date): boolean =>
  daily !== null && daily.day > dayOf(now);
