const WRONG_ATTEMPT_COST = 2;

export interface Copy {
  wpm: number;
  gainDb: number;
  /** The pileup's active count at the entry, the copied caller included. */
  activeCallers: number;
  /** The sum of the run's six impairment levels. */
  impairments: number;
  wrongAttempts: number;
}

/** `points` is `base + challenge`, less what wrong attempts cost. */
export interface Award {
  base: number;
  challenge: number;
  points: number;
}

/** Works in hundredths: with floats some halves would round down. */
export function awardFor(copy: Copy): Award {
  const base = 10 + (copy.wpm - 10);
  const hundredths =
    100 +
    10 * (copy.activeCallers - 1) +
    5 * copy.impairments +
    2 * Math.max(0, -copy.gainDb);
  const rounded = Math.floor((base * hundredths + 50) / 100);
  return {
    base,
    challenge: rounded - base,
    points: Math.max(1, rounded - WRONG_ATTEMPT_COST * copy.wrongAttempts),
  };
}
