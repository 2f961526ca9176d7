import { expect, test } from 'vitest';

import { plainRun } from '@/services/storage/testing/runs';

import { publishState, queueState } from './publishState';

const RUN = { ...plainRun(1, { total: 250 }), owner: 'me' };
const ME = { profile: { userId: 'me', callsign: 'K1ABC' }, online: true };
const ENTRY = {
  userId: 'me',
  attempts: 1,
  lastError: null,
  notBefore: 0,
  retryAt: 1,
};
const withOptions = (options) => ({ setup: { ...RUN.setup, ...options } });
const TAPE = withOptions({ mode: 'tape', tape: '2027-01-01-slow' });

test.each([
  [{}, /leaderboard as K1ABC/, 'publish'],
  [{ log: null }, /goes to “All scores”/, 'publish'],
  [{ log: null, published: true }, /under “All scores”/, 'board'],
  [TAPE, /tape’s board as K1ABC/, 'publish'],
  [{ ...TAPE, heardBefore: true }, /without a rank/, 'publish'],
  [{ ...TAPE, total: 0 }, /tape’s board as K1ABC/, 'publish'],
  [{ ...TAPE, unlisted: { reason: 'removed' } }, /tape’s board/, undefined],
  [{ total: 0 }, /no copy/, undefined],
  [withOptions({ callSource: 'weakSpots' }), /Drills/, undefined],
  [withOptions({ mode: 'ladder' }), /Ladders/, undefined],
  [withOptions({ farnsworthWpm: 10 }), /standard practice/, undefined],
  [{ owner: null }, /as a guest. Did you play it/, 'claim'],
  [{ owner: null, log: null }, /who played it. Did you/, 'claim'],
  [{ owner: 'deleted' }, /been deleted. Did you play it/, 'claim'],
  [{ owner: 'another' }, /Only the account/, undefined],
])('a run with %o says %s', (changes, words, action) => {
  const state = publishState({ ...RUN, ...changes }, null, ME);
  expect([state.text, state.action]).toEqual([
    expect.stringMatching(words),
    action,
  ]);
});

test.each([
  [{ retryAt: 0 }, /^Publishing/, undefined],
  [{}, /failed: The server could not be reached/, 'retry'],
  [{ lastError: '', notBefore: 1 }, /asked for a pause until/, undefined],
  [{ attempts: 5, lastError: 'Down.' }, /^Publish failed. Down/, 'retry'],
  [{ userId: 'another' }, /Sign in to the account/, 'account'],
])('an entry with %o says %s', (changes, words, action) => {
  const state = publishState(RUN, { ...ENTRY, ...changes }, ME);
  expect([state.text, state.action]).toEqual([
    expect.stringMatching(words),
    action,
  ]);
});

test('Home speaks of a run that has failed for good before one that waits', () => {
  const entries = [ENTRY, { ...ENTRY, attempts: 5 }];
  expect(queueState(entries, ME).text).toMatch(/^Publish failed/);
  expect(queueState([], ME)).toBeUndefined();
});

test('Home and Review ask for the password of a lapsed sign-in, with or without a queued run', () => {
  const lapsed = { ...ME, lapsed: true };
  for (const state of [
    queueState([], lapsed),
    queueState([ENTRY], lapsed),
    publishState(RUN, null, lapsed),
    publishState(RUN, ENTRY, lapsed),
  ]) {
    expect(state.action).toBe('password');
  }
});

test("an operator who has a row on a tape's board is offered neither Publish nor Retry", () => {
  for (const unlisted of [null, { reason: 'refused', message: 'No.' }]) {
    expect(
      publishState({ ...RUN, ...TAPE, unlisted }, null, ME, {
        hasTapeRow: true,
      }).action,
    ).toBe('board');
  }
});

test('a run is not called published while the server does not know its account', () => {
  const published = { ...RUN, published: true };
  const own = publishState(published, null, { ...ME, unknown: true });
  const others = publishState({ ...published, owner: 'another' }, null, ME, {
    holderUnknown: true,
  });
  expect([own.action, others.action]).toEqual(['account', 'claim']);
});
