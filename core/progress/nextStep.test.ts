import { expect, test } from 'vitest';

import { drillPlan } from '@/core/kinds/drill';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';

import { nextStep } from './nextStep';

const at = (changes) => ({ ...DEFAULT_RUN_SETTINGS, ...changes });
const ran = (baseWpm) => ({ setup: at({ baseWpm }), evidence: [] });
const drilled = { ...drillPlan(at({})), evidence: null };
const measured = (wpm) => ({ kind: 'measured', wpm, marginWpm: 1 });
const TOO_FEW = { kind: 'tooFew', sends: 3 };

function step(speed, recent, dueCount = 0, changes = {}) {
  const missed = Array.from({ length: dueCount }, (_, n) => `K${n}AB`);
  const next = nextStep(
    { speed, recent: recent.map((it) => ({ ...it, missed, clean: [] })) },
    at(changes),
  );
  return next && `${next.kind} ${next.plan.setup.baseWpm}`;
}

test('a newcomer is told nothing', () => {
  expect(step(TOO_FEW, [])).toBeNull();
  expect(step(TOO_FEW, [ran(20)], 9)).toBeNull();
});

test('a drill is suggested after three other runs with misses', () => {
  const three = [ran(20), ran(20), ran(20)];
  expect(step(TOO_FEW, three, 3)).toBe('drill 20');
  expect(step(measured(30), [drilled, ...three], 9)).toBe('faster 23');
});

test('the speed steps towards the copy speed, on from the last run', () => {
  expect(step(measured(30), [ran(20)])).toBe('faster 23');
  expect(step(measured(30), [ran(23)])).toBe('faster 26');
  expect(step(measured(30), [ran(29)])).toBe('faster 30');
  expect(step(measured(14), [ran(20)])).toBe('slower 17');
  expect(step({ kind: 'above', wpm: 20 }, [ran(20)])).toBe('faster 23');
});

test('it never steps away from the copy speed, or out of range', () => {
  expect(step(measured(30), [ran(10)])).toBe('faster 23');
  expect(step(measured(14), [ran(40)])).toBe('slower 17');
  expect(step(measured(58), [ran(48)], 0, { baseWpm: 48 })).toBe('faster 50');
});

test('at the copy speed it is a Ladder, and with Farnsworth spacing nothing', () => {
  expect(step(measured(21), [ran(20)])).toBe('ladder 20');
  expect(step(measured(21), [ran(20)], 0, { mode: 'ladder' })).toBeNull();
  expect(step(measured(30), [ran(20)], 0, { farnsworthWpm: 10 })).toBeNull();
});

test('an exercise on air is offered no speed that would start a plain pileup', () => {
  expect(step(measured(14), [ran(20)], 0, { mode: 'onAir' })).toBeNull();
});
