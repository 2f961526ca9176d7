import { clamp } from '@/core/numbers';
import { pitchBand } from '@/core/pileup/pitch';
import { sendsOf } from '@/core/pileup/send';
import type { CallerResult, Run } from '@/core/run';

export const PICTURE_HEIGHT = { narrow: 64, wide: 176 };
export const PICTURE_EDGE = 5;

/** A caller in the picture of a run: a bar from its first send to its last, at its pitch. */
export interface Mark {
  caller: CallerResult;
  left: number;
  right: number;
  y: number;
}

export function marksOf(
  run: Run,
  width: number,
  height = PICTURE_HEIGHT.narrow,
): Mark[] {
  const { min, max } = pitchBand(run.setup.pitchSpreadHz);
  const xOf = (ms: number): number => Math.min(1, ms / run.endedAtMs) * width;
  return run.results
    .filter(({ sends }) => sends.length > 0)
    .map((caller) => ({
      caller,
      left: xOf(caller.sends[0]!),
      right: xOf(sendsOf(caller).pop()!.endMs),
      y:
        PICTURE_EDGE +
        ((max - caller.pitchHz) / (max - min)) * (height - 2 * PICTURE_EDGE),
    }));
}

/** Marks are far thinner than a thumb, so a tap means the nearest one. */
export function nearestMark(
  marks: Mark[],
  x: number,
  y: number,
): Mark | undefined {
  const distanceTo = (mark: Mark): number =>
    Math.hypot(x - clamp(x, { min: mark.left, max: mark.right }), y - mark.y);
  return [...marks].sort((a, b) => distanceTo(a) - distanceTo(b))[0];
}
