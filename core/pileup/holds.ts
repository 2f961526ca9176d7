/** A time for which no audio was queued, because JavaScript had stalled. */
export interface Hold {
  fromMs: number;
  toMs: number;
}

const lengthOf = ({ fromMs, toMs }: Hold): number => toMs - fromMs;

/** Moves what is due during a hold back by its length, and nothing else. */
export const clearOfHolds = (dueMs: number, holds: readonly Hold[]): number =>
  holds.reduce(
    (ms, hold) =>
      ms > hold.fromMs && ms <= hold.toMs ? ms + lengthOf(hold) : ms,
    dueMs,
  );

/** When a moment of a tape is heard, given that each hold pauses the tape. */
export const runTimeOf = (tapeMs: number, holds: readonly Hold[]): number =>
  holds.reduce(
    (ms, hold) => (ms > hold.fromMs ? ms + lengthOf(hold) : ms),
    tapeMs,
  );

/** How far a tape has played at a moment of the run. */
export const tapeTimeOf = (runMs: number, holds: readonly Hold[]): number =>
  holds.reduceRight(
    (ms, hold) =>
      ms > hold.fromMs ? Math.max(hold.fromMs, ms - lengthOf(hold)) : ms,
    runMs,
  );
