import { expect, test } from 'vitest';

import { drillPlan } from '@/core/kinds/drill';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { speedOf, speedsMovedBy } from '@/core/speed';
import { journeyThrough } from '@/tools/simulation/learner';

import { stepOf, STEPS, stepsIn } from './courses';
import { nextStep } from './nextStep';
import { bestCountsIn, isPassed, stepAhead } from './passes';

const step = (id) => STEPS.find((each) => each.id === id);
const park = step('park');

/** A digest of a run of a step, as far as the courses read it. */
const run = (id, good, { by = 0, changes = {}, ...rest } = {}) => {
  const { setup } = step(id);
  return {
    setup: { ...setup, ...speedsMovedBy(setup, by), ...changes },
    complete: true,
    seconds: setup.runLengthSec,
    good,
    clean: [],
    missed: [],
    ...rest,
  };
};
const countsOf = (runs) =>
  bestCountsIn(runs.map((each) => ({ setup: each.setup, runs: [each] })));
const passOf = ({ id, mark }) => run(id, mark);

/** The next step after these runs, newest first. */
function after(recent, course = null, setup = recent[0].setup) {
  const record = { course, counts: countsOf(recent), recent };
  const { move, plan } = nextStep(setup, record);
  return `${move} ${stepOf(plan.setup)?.id} ${speedOf(plan.setup)}`;
}

test.each([
  ['the mark', run('park', 10), true],
  ['the mark at a higher speed', run('park', 10, { by: 1 }), true],
  [
    'an own list',
    run('park', 10, { changes: { callSource: 'list:0a' } }),
    true,
  ],
  ['one short', run('park', 9), false],
  ['a lower speed', run('park', 30, { by: -1 }), false],
  ['a stopped run', run('park', 30, { complete: false }), false],
  ['a longer run', run('park', 30, { changes: { runLengthSec: 1800 } }), false],
  ['fewer impairments', run('park', 30, { changes: { qsb: 0 } }), false],
  ['a drill', run('park', 30, { changes: { callSource: 'weakSpots' } }), false],
])('whether Park activation is passed with %s', (_, played, passed) => {
  expect(isPassed(park, countsOf([played]))).toBe(passed);
});

test('with spacing, only the overall speed decides a pass', () => {
  const passes = (changes) =>
    isPassed(STEPS[0], countsOf([run('firstLesson', 99, { changes })]));
  expect(passes({ baseWpm: 25, farnsworthWpm: 9 })).toBe(false);
  expect(passes({ baseWpm: 15, farnsworthWpm: 10 })).toBe(true);
});

test('a pass leads to the next step that is not passed, and at the end back to those skipped', () => {
  expect(after([passOf(park)])).toBe('onward busyPark 20');
  expect(after([passOf(park), passOf(step('busyPark'))])).toBe(
    'onward patientHunter 10',
  );
  expect(after([passOf(park), ...stepsIn('parks').map(passOf)])).toBe(
    'faster park 19',
  );
});

test("a course's next step follows its furthest pass, and no mere try", () => {
  const aheadOf = (runs) => stepAhead('parks', countsOf(runs)).id;
  expect(aheadOf([run('busyPark', 1)])).toBe('patientHunter');
  expect(aheadOf([passOf(step('twoHunters'))])).toBe('park');
});

test('a pass outside the chosen course leads back into it', () => {
  expect(after([passOf(STEPS[0])], 'parks')).toBe('onward patientHunter 10');
});

test('the mark at a lower speed leads to the same step, no faster than it counts', () => {
  expect(after([run('park', 10, { by: -4 })])).toBe('faster park 15');
  expect(after([run('park', 15, { by: -4 })])).toBe('faster park 16');
  expect(after([run('park', 15, { by: -1 })])).toBe('faster park 18');
});

test('under a third of the mark leads to a skipped step, or else to a lower speed', () => {
  const before = passOf(step('twoHunters'));
  expect(after([run('park', 3)])).toBe('easier twoHunters 16');
  expect(after([run('park', 3), before])).toBe('slower park 16');
  expect(after([run('park', 3, { by: -4 }), before])).toBe(
    'easier twoHunters 16',
  );
  expect(after([run('park', 4), before])).toBe('again park 18');
});

test('three misses in a row lead to something easier, whatever drills lie between', () => {
  const miss = run('park', 9);
  const drill = { ...miss, setup: drillPlan(miss.setup).setup };
  expect(after([miss, miss])).toBe('again park 18');
  expect(after([miss, drill, miss, miss])).toBe('easier twoHunters 16');
});

test('a drill leads back to the same step, however the run before it went', () => {
  const poor = run('park', 1);
  const drill = { ...poor, setup: drillPlan(poor.setup).setup };
  expect(after([drill, poor], null, poor.setup)).toBe('again park 18');
});

test('a first run with no copy leads to First lesson, even if it was stopped or was no step', () => {
  for (const changes of [{}, { hum: 2 }, { mode: 'ladder' }]) {
    const stopped = run('standard', 0, {
      changes,
      complete: false,
      seconds: 9,
    });
    expect(after([stopped])).toBe('easier firstLesson 10');
  }
  expect(after([run('firstLesson', 0)])).toBe('slower firstLesson 8');
  expect(after([run('firstLesson', 0, { by: -5 })])).toBe(
    'again firstLesson 5',
  );
});

test('a stopped run passes nothing, and is judged by the time that it lasted', () => {
  const stopped = (good, seconds) =>
    after([run('park', good, { complete: false, seconds }), passOf(STEPS[0])]);
  expect(stopped(12, 500)).toBe('again park 18');
  expect(stopped(0, 5)).toBe('again park 18');
  expect(stopped(1, 100)).toBe('again park 18');
  expect(stopped(0, 200)).toBe('easier twoHunters 16');
});

test('an operator who has since chosen another exercise is left to it', () => {
  expect(after([passOf(park)], null, DEFAULT_RUN_SETTINGS)).toBe(
    'again standard 20',
  );
});

test('a drill is next when one is due, unless the course moves on', () => {
  const missed = ['K1AA', 'K2BB', 'K3CC'];
  const earlier = [run('standard', 99, { missed }), run('standard', 99)];
  expect(after([run('standard', 5), ...earlier])).toMatch(/^drill/);
  expect(after([run('standard', 99), ...earlier])).toMatch(/^onward/);
});

test('the next step keeps an own call list', () => {
  const played = run('park', 10, { changes: { callSource: 'list:0a' } });
  const record = { course: null, counts: {}, recent: [played] };
  expect(nextStep(played.setup, record).plan.setup.callSource).toBe('list:0a');
});

test('a model learner who only takes the next step finishes the parks', () => {
  const { finished, runs, marksReached } = journeyThrough('parks', 1);
  expect(finished).toBe(true);
  expect(marksReached / runs).toBeGreaterThanOrEqual(0.2);
}, 30_000);
