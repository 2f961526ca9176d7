import type { Share } from '@/core/numbers';
import { overlapsWith, sendCopied, type Period } from '@/core/pileup/busy';
import { sendsOf, type Send } from '@/core/pileup/send';
import { copyRate, wasMissed } from '@/core/review/figures';
import type { CallerResult, Tally } from '@/core/run';

/** Typing a call takes no longer than this, however late it is entered. */
const TYPING_MS = 3000;
/** It is taken to last this long when the entry's time says nothing of it. */
const USUAL_TYPING_MS = 1200;

/** The send that led to a copy, and the time that it took to hear and type. */
export interface Attention extends Period {
  send: Send;
}

/**
 * What the operator was doing to copy a caller. A late entry does not show which
 * send was caught, so the caller's seed picks one, each twice as likely as the next.
 */
export function attentionTo(
  caller: CallerResult,
  sends: readonly Send[] = sendsOf(caller),
): Attention | undefined {
  const { copiedAtMs, seed } = caller;
  if (copiedAtMs === null) return undefined;
  const latest = sendCopied(sends, copiedAtMs);
  if (!latest) return undefined;
  if (copiedAtMs <= latest.endMs + TYPING_MS) {
    return {
      send: latest,
      startMs: Math.min(latest.startMs, copiedAtMs),
      endMs: copiedAtMs,
    };
  }
  const send = sends[Math.clz32(seed) % (sends.indexOf(latest) + 1)]!;
  return { send, startMs: send.startMs, endMs: send.endMs + USUAL_TYPING_MS };
}

/** What became of a run's sends. */
interface Followed {
  /** For each caller in turn, the send that led to its copy, if one did. */
  caught: (Send | undefined)[];
  /** The sends of callers not yet caught that came while the operator was free. */
  passed: Send[];
}

export function followed(results: readonly CallerResult[]): Followed {
  const sends = results.map(sendsOf);
  const copies = results.map((caller, i) => attentionTo(caller, sends[i]));
  const caught = copies.map((copy) => copy?.send);
  const busyDuring = overlapsWith(copies.filter((copy) => copy !== undefined));
  const passed = sends
    .flatMap((own, i) =>
      caught[i] ? own.slice(0, own.indexOf(caught[i])) : own,
    )
    .filter((send) => busyDuring(send) === 0);
  return { caught, passed };
}

/**
 * The misses that the operator listened to, the mistyped ones first. A caller
 * whose every send came during another's copy was never listened to.
 */
export function listenedMisses({ results, entries }: Tally): CallerResult[] {
  const listenedTo = new Set([
    ...followed(results).passed.map(({ station }) => station.call),
    ...entries.map(({ call }) => call),
  ]);
  const misses = results.filter(wasMissed);
  return [
    ...misses.filter(({ wrongAttempts }) => wrongAttempts > 0),
    ...misses.filter((it) => it.wrongAttempts === 0 && listenedTo.has(it.call)),
  ];
}

/** How many callers were copied cleanly from their first send, and out of how many. */
export function firstHearings({ results }: Tally): Share {
  const atOnce = results.filter(
    (caller) =>
      caller.status === 'copied' &&
      caller.wrongAttempts === 0 &&
      attentionTo(caller)?.send.startMs === caller.sends[0],
  );
  return [atOnce.length, copyRate(results).heard];
}
