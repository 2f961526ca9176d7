import { strokesOf } from '@/core/morse/timing';
import type { Send } from '@/core/pileup/send';

import { keyTimesMs } from './fist';

/**
 * One word of a send. A message can last a minute, so it is shaped and queued
 * in these. Only the first starts on a whole millisecond.
 */
export interface Word extends Send {
  keyTimesMs: number[];
}

/** The fist keys the whole message, so that its speed is even across words. */
export function wordsOf(send: Send, fistLevel: number): Word[] {
  const rest = keyTimesMs(send, fistLevel);
  return send.text.split(' ').map((text, i, all) => {
    const isLast = i === all.length - 1;
    const times = isLast ? rest : rest.splice(0, strokesOf(text).length + 1);
    return {
      station: send.station,
      text,
      startMs: times[0]!,
      endMs: isLast ? send.endMs : times[times.length - 1]!,
      keyTimesMs: times,
    };
  });
}
