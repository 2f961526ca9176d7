// An operator on air who knows only what reaches the speaker.
import { ditMs } from '@/core/morse/timing';
import { demodulate, peak, readMorse } from '@/tests/sound/measure';

import { expect } from './app';
import { centreOf, fingerOn } from './touch';

/** Two clean and patient callers, one in each ear. Add an exchange or a list. */
export const BY_EAR = {
  mode: 'onAir',
  manners: 0,
  callers: 2,
  baseWpm: 45,
  speedSpread: 0,
  strengthSpreadDb: 0,
  runLengthSec: 180,
};

/** No patient caller waits this long before answering. */
const ALL_QUIET_SEC = 1.4;

function readWords(times) {
  const words = [];
  times.forEach((ms, i) => {
    if (i === 0 || ms - times[i - 1] > 5 * ditMs(BY_EAR.baseWpm))
      words.push([]);
    words.at(-1).push(ms);
  });
  return words.map(readMorse).join(' ');
}

/** Your own sending is all that is the same in both ears. */
export function readSides({ left, right, sampleRate }) {
  const alike = (i) => Math.abs(left[i] - right[i]) < 1e-5;
  // Two callers can make the ears alike for one sample by chance.
  const isYours = (i) => alike(i) && alike(i + 1);
  const loudest = Math.max(peak(left), peak(right));
  function read(ear, yours) {
    const part = ear.map((v, i) => (isYours(i) === yours ? v : 0));
    return peak(part) < loudest / 4
      ? ''
      : readWords(demodulate(part, sampleRate).crossings());
  }
  return {
    you: read(left, true),
    left: read(left, false),
    right: read(right, false),
  };
}

/**
 * Makes a function that waits until the frequency is quiet again, and gives what
 * has been sent since its last call, as `{ you, left, right }`.
 */
export function earsOn(app) {
  let from = 0;
  return async () => {
    await app.page.waitForFunction(
      ([from, quietSec]) => {
        const { left, sampleRate } = window.probe;
        const last = left.findLastIndex((v) => Math.abs(v) > 1e-3);
        return last > from && left.length - last > quietSec * sampleRate;
      },
      [from, ALL_QUIET_SEC],
      { polling: 100, timeout: 40_000 },
    );
    const [left, right, sampleRate] = JSON.parse(
      await app.page.evaluate((from) => {
        const { left, right, sampleRate } = window.probe;
        return JSON.stringify([
          left.slice(from),
          right.slice(from),
          sampleRate,
        ]);
      }, from),
    );
    from += left.length;
    return readSides({
      left: Float32Array.from(left),
      right: Float32Array.from(right),
      sampleRate,
    });
  };
}

/** Enters text as a thumb does: letters by the keyboard, and the rest by taps. */
export async function thumbOn(app) {
  const finger = await fingerOn(app.page);
  const tap = async (name) => finger.tap(await centreOf(app.button(name)));
  async function enter(text) {
    for (const [i, key] of [...text].entries()) {
      if (/[A-Z ]/.test(key)) await app.page.keyboard.insertText(key);
      else await tap({ '/': 'Slash', '?': 'Question mark' }[key] ?? key);
      await expect(app.id('call-input')).toHaveValue(text.slice(0, i + 1));
    }
    await tap('Enter');
  }
  return { tap, enter };
}
