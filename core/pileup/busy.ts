import type { Send } from './send';

/** A stretch of a run. Every send is one. */
export type Period = Pick<Send, 'startMs' | 'endMs'>;

export const overlap = (a: Period, b: Period): boolean =>
  a.startMs < b.endMs && b.startMs < a.endMs;

/**
 * The send that led to a copy: the last that had ended by the entry, or else
 * the first. There is none if the call was entered before it was ever sent.
 */
export const sendCopied = (
  sends: readonly Send[],
  copiedAtMs: number,
): Send | undefined =>
  sends.filter(({ endMs }) => endMs <= copiedAtMs).pop() ?? sends[0];

/** The operator is taken to be busy from the start of that send to the entry. */
export const busyTime = (
  sends: readonly Send[],
  copiedAtMs: number,
): Period => ({
  startMs: Math.min(
    sendCopied(sends, copiedAtMs)?.startMs ?? Infinity,
    copiedAtMs,
  ),
  endMs: copiedAtMs,
});
