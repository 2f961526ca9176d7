import * as fc from 'fast-check';

import { OPTIONS, SETTINGS } from '@/constants/settings';
import { driverOf, runSettingsOf } from '@/core/kinds';
import { Dice } from '@/core/random';
import { bundledList } from '@/data/bundledList';

import { anySettings, within } from './arbitraries';

const anyOptions = fc.record({
  speedSpread: within(SETTINGS.speedSpread),
  strengthSpreadDb: within(SETTINGS.strengthSpreadDb),
  farnsworthWpm: fc.option(within(SETTINGS.farnsworthWpm)),
  longestCall: fc.option(within(SETTINGS.longestCall)),
  noPortables: fc.boolean(),
  manners: fc.constantFrom(...OPTIONS.manners.choices),
  exchange: fc.constantFrom('none', ...OPTIONS.exchange.choices),
});

export const anyListener = fc.record({
  binaural: fc.boolean(),
  toneCentreHz: within(SETTINGS.toneCentreHz),
  resultTones: fc.boolean(),
  keepEarphonesAwake: fc.boolean(),
});

/** Any setup with any practice options, in one of these modes. */
export const anyRunSettings = (...modes) =>
  fc
    .tuple(anySettings, anyOptions, fc.constantFrom(...modes))
    .map(([settings, options, mode]) =>
      runSettingsOf({ ...settings, ...options, mode }),
    );

export const scenarioOf = (settings, seed) => ({
  settings,
  seed,
  pool: bundledList.pool(seed, settings),
});

/** Something that an operator might enter now, in a run of any kind. */
export function anythingTyped(driver, dice) {
  const [call = '', other = ''] = dice
    .shuffled(driver.active)
    .map((it) => it.call);
  const typed = [call, call, call.slice(1), `${call} ${other}`, 'QRZ?'];
  if (!driver.game.refuses) return dice.shuffled(typed)[0];
  const worked = driver.active.find((it) =>
    driver.figures.working?.startsWith(it.call),
  );
  const onAir = worked
    ? [
        '',
        'QRS',
        '7',
        worked.exchange,
        worked.exchange,
        `${worked.call} ${worked.exchange}`,
      ]
    : ['', 'QRS', 'CQ', `${call}E`, call.slice(0, 2), 'é'];
  return dice.shuffled([...typed, ...onAir, 'NIL'])[0];
}

/**
 * Plays a run as the app does, with a queue of 3 s that stalls can outlast, and
 * with right, near and stray entries. `queued` has every send given to audio.
 */
export function playLive(
  scenario,
  { handSeed = 1, stalls = true, stopAtMs = Infinity } = {},
) {
  const driver = driverOf(scenario);
  const dice = new Dice(handSeed, 'hand');
  // On air, callers can be heard only while the operator is not sending.
  const typingChance = driver.game.refuses ? 0.1 : 0.5;
  const queued = [];
  let clockMs = 0;
  let queuedUntilMs = 0;
  function reschedule() {
    queuedUntilMs = Math.ceil(clockMs) + 3000;
    queued.push(...driver.forecast(queuedUntilMs));
  }

  reschedule();
  while (!driver.completion && clockMs < stopAtMs) {
    const stalled = stalls && dice.chance(0.03);
    clockMs += dice.between({ min: 0, max: stalled ? 12_000 : 1200 });
    const safeMs = Math.ceil(clockMs) + 150;
    if (safeMs > queuedUntilMs) {
      driver.hold({ fromMs: queuedUntilMs, toMs: safeMs });
    }
    driver.advanceTo(clockMs);
    if (dice.chance(typingChance)) driver.enter(anythingTyped(driver, dice));
    reschedule();
  }
  return { tally: driver.tally(), queued, driver };
}
