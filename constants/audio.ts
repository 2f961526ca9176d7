/**
 * The rate that phones render at; their audio layer resamples. Cost follows
 * the rate, and this is ample for 1 kHz tones and their clicks.
 */
export const PHONE_SAMPLE_RATE = 12_000;

/** How often the clock is read, and how often and how far sends are queued. */
export const TICK_MS = 50;
export const PASS_MS = 250;
export const LOOKAHEAD_MS = 3000;

/** How long the audio clock may stand still before each remedy is tried. */
export const FROZEN_MS = 1000;
export const START_TIMEOUT_MS = 3000;
