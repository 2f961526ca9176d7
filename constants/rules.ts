/**
 * The newest version of the standard run's rules, which the leaderboard shows.
 * Version 1 stands for runs in which caller speeds did not vary.
 */
export const ALGO_VERSION = 2;

/**
 * Every bundled list that was ever released, the newest first. An id is the
 * start of the SHA-256 of the list's groups, as JSON. Records and tapes name
 * their list by it, so a list is never changed in place.
 */
export const BUNDLED_LIST_IDS = ['3d8020ad'];
export const BUNDLED_LIST_ID = BUNDLED_LIST_IDS[0]!;

export interface Span {
  min: number;
  max: number;
}

export const CALLER_WPM: Span = { min: 5, max: 60 };
export const WPM_VARIATION = 10;
export const CALLER_GAIN_DB: Span = { min: -20, max: 0 };
export const PITCH_HZ: Span = { min: 500, max: 1000 };
export const PITCH_SEPARATION_HZ = 30;
export const WIDEST_PAN = 0.9;

/** Silence at each audio start, in which Bluetooth earphones wake. */
export const LEAD_IN_MS = 150;
/** The first key-down: once the output has faded in, with room for its edge. */
export const FIRST_KEY_DOWN_MS = LEAD_IN_MS + 16;
/** A send due this soon is beyond recall, so it counts as begun. */
export const BEGUN_WITHIN_MS = 50;
export const FIRST_SENDS_WITHIN_MS = 1500;
export const LISTENING_PAUSE_MS: Span = { min: 1000, max: 2500 };
export const LAST_PAUSE_MS = 4000;
export const REPLACEMENT_GAP_MS: Span = { min: 1000, max: 3000 };

/** A first send that ends this near the end of a run leaves no time to type. */
export const CUT_OFF_WITHIN_MS = 3000;
/** Entries are still taken for this long after a tape's sound has ended. */
export const AFTER_TAPE_MS = 5000;

export const CALL_LENGTH: Span = { min: 3, max: 20 };
export const MAX_ENTRY_LENGTH = CALL_LENGTH.max;
/** A run takes no more entries than this: 83 a minute for an hour. */
export const MAX_ENTRIES = 5000;
export const NEAR_MISS_DISTANCE = 2;
