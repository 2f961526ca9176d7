import { SETTINGS } from '@/constants/settings';
import { kindOf } from '@/core/kinds';
import { drillPlan, isDrill } from '@/core/kinds/drill';
import type { Plan } from '@/core/kinds/kind';
import { clamp } from '@/core/numbers';
import type { RunSettings } from '@/core/settings';

import type { CopySpeed } from './copySpeed';
import type { OpenDigest } from './digest';
import { dueCalls } from './weakSpots';

/** A run to suggest. It is played once, and changes no setting. */
export interface NextStep {
  kind: 'drill' | 'faster' | 'slower' | 'ladder';
  plan: Plan;
}

/** A drill is suggested after this many other runs, for this many misses. */
const RUNS_BETWEEN_DRILLS = 3;
const FEWEST_DUE = 3;
/** A smaller change of speed is not worth suggesting, and a larger one is a leap. */
const CHANGE_WPM = { min: 2, max: 3 };

/**
 * A base speed a step nearer to the copy speed, where there is most to learn.
 * If the last run was already on the way there, the step is taken from it.
 */
function nearerBase(
  { kind, wpm }: Exclude<CopySpeed, { kind: 'tooFew' }>,
  chosenWpm: number,
  lastWpm: number,
): number {
  const { max } = CHANGE_WPM;
  const target =
    Math.round(wpm) + { measured: 0, above: max, below: -max }[kind];
  const from = clamp(lastWpm, {
    min: Math.min(chosenWpm, target),
    max: Math.max(chosenWpm, target),
  });
  const base = clamp(target, { min: from - max, max: from + max });
  return clamp(base, SETTINGS.baseWpm);
}

/** One thing to do next, or none while the plain Start is the best advice. */
export function nextStep(
  progress: { speed: CopySpeed; recent: OpenDigest[]; spaced: boolean },
  settings: RunSettings,
): NextStep | null {
  const { speed, recent, spaced } = progress;
  const latest = recent.slice(0, RUNS_BETWEEN_DRILLS);
  const timeToDrill =
    latest.length === RUNS_BETWEEN_DRILLS &&
    !latest.some(({ setup }) => isDrill(setup));
  if (
    timeToDrill &&
    dueCalls(recent, settings).length >= FEWEST_DUE &&
    !isDrill(settings)
  ) {
    return { kind: 'drill', plan: drillPlan(settings) };
  }
  // With stretched gaps the copy speed says nothing of what would be heard.
  if (speed.kind === 'tooFew' || spaced || settings.farnsworthWpm !== null)
    return null;

  // A plain pileup is no next step for somebody who has chosen to go on air.
  if (kindOf(settings).twoWay) return null;
  const setup: RunSettings = {
    ...settings,
    mode: 'pileup',
    callSource: 'bundled',
  };
  const last = recent.find(({ evidence }) => evidence)?.setup ?? settings;
  const baseWpm = nearerBase(speed, settings.baseWpm, last.baseWpm);
  const change = baseWpm - settings.baseWpm;
  if (Math.abs(change) >= CHANGE_WPM.min) {
    const kind = change > 0 ? 'faster' : 'slower';
    return { kind, plan: { setup: { ...setup, baseWpm } } };
  }
  if (settings.mode === 'ladder') return null;
  return { kind: 'ladder', plan: { setup: { ...setup, mode: 'ladder' } } };
}
