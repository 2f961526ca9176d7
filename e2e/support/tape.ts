import { rerun } from '@/core/rerun';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { readTapeCode } from '@/core/tape/readCode';
import { tapeSettings } from '@/core/tape/tape';
import { scenarioOf } from '@/core/testing/played';

import { expect } from './app';

/** A tape's calls, in the order in which they are first sent. */
export function callsOn(codeOrLink) {
  const { tape } = readTapeCode(codeOrLink);
  const settings = tapeSettings(tape, DEFAULT_RUN_SETTINGS);
  return rerun(scenarioOf(settings, tape.seed), []).results.map(
    ({ call }) => call,
  );
}

/** One long jump of the clock would be a stall, which only pauses a tape. */
export const windOn = (app, seconds, untilText = null) =>
  app.page.evaluate(
    async ([total, text]) => {
      const context = window.probe.contexts.at(-1);
      const goesOn = () =>
        document.querySelector('[data-testid=call-input]') &&
        !(text && document.body.textContent.includes(text));
      for (let done = 0; done < (total ?? Infinity) && goesOn(); done += 2) {
        context.skippedSec += 2;
        await new Promise((resolve) => setTimeout(resolve, text ? 200 : 60));
      }
    },
    [seconds, untilText],
  );

/** From a tape's page to its Review, entering these calls 20 s in. */
export async function playTape(app, typed) {
  await app.start('start-tape');
  await windOn(app, 20);
  for (const text of typed) await app.type(text);
  await windOn(app, null);
  await expect(app.id('review-total')).toBeVisible();
}
