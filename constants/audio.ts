/**
 * The rate that phones render at, and their audio layer resamples from. Cost
 * follows the rate. This is the lowest that the library takes, and it is ample
 * for tones near 1 kHz and their clicks.
 */
export const PHONE_SAMPLE_RATE = 8000;

/** The frames that every Web Audio engine renders at a time. */
export const BLOCK_FRAMES = 128;
export const PHONE_BLOCK_MS = (1000 * BLOCK_FRAMES) / PHONE_SAMPLE_RATE;

/** How often the clock is read, and how often and how far sends are queued. */
export const TICK_MS = 50;
export const PASS_MS = 250;
export const LOOKAHEAD_MS = 3000;

/** How long the audio clock may stand still before each remedy is tried. */
export const FROZEN_MS = 1000;
export const START_TIMEOUT_MS = 3000;
