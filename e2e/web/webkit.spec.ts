import { demodulate, readMorse } from '@/tests/sound/measure';
import { fixSeed, openWith, settingsRow } from '@/tools/simulation/page';
import { whileServed } from '@/tools/simulation/served';

import { callNumber, expect, PATIENT, SEED } from '../support/app';
import { SAMPLE_RATE } from './webkit/desktop';
import { test } from './webkit/driver';

const CALL = callNumber(0);

/** What a recording says in Morse, from each of its tones to the end of that send. */
function readingsOf(samples) {
  const edges = demodulate(samples, SAMPLE_RATE).crossings();
  return edges.flatMap((_, i) => (i % 2 ? [] : readMorse(edges.slice(i))));
}

/** Presses something, and waits until the sound card has played the call in Morse. */
async function pressAndHear({ desktop, webkit }, ...target) {
  const recording = await desktop.record();
  await webkit.press(...target);
  // The first tone leaves WebKit's graph whole, but loses up to 25 ms on its
  // way to this sound card. So the first character is not compared.
  await expect.poll(() => readingsOf(recording())).toContain(CALL.slice(1));
}

/** Hears the caller, copies it and stops. Returns the points. */
async function playRun({ desktop, webkit }) {
  await fixSeed(
    { addInitScript: (script) => webkit.evaluate(`(() => ${script})()`) },
    SEED,
  );
  await pressAndHear({ desktop, webkit }, 'start-run');
  await webkit.enter(CALL.toLowerCase());
  await expect.poll(() => webkit.textOf('score')).not.toBe('0');
  const points = await webkit.textOf('score');
  await webkit.press('stop-run');
  expect(await webkit.textOf('review-total')).toBe(points);
  return points;
}

test('in WebKit a run and its replay are heard, the run is there after a restart with the server gone, and another is heard offline', async ({
  desktop,
  webkit,
}) => {
  await webkit.start();
  const { url, review, points } = await whileServed(async (url) => {
    await openWith(
      { goto: (path) => webkit.goto(url + path), evaluate: webkit.evaluate },
      settingsRow({ ...PATIENT, baseWpm: 25 }),
    );
    const points = await playRun({ desktop, webkit });
    await pressAndHear({ desktop, webkit }, 'review-row', '[role=button]');
    await expect
      .poll(() => webkit.evaluate('navigator.serviceWorker.controller?.state'))
      .toBe('activated');
    return { url, review: await webkit.evaluate('location.href'), points };
  });

  await webkit.quit();
  await webkit.start();
  await webkit.goto(review);
  expect(await webkit.textOf('review-total')).toBe(points);

  await webkit.goto(url);
  await playRun({ desktop, webkit });
});
