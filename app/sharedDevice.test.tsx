import { resetServer, sent, server } from './testing/server';

import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/core/settings';
import { makeTape } from '@/core/tape/madeCode';
import { tapeSettings } from '@/core/tape/tape';
import { history, publishQueue } from '@/services/storage/device';
import { leftAt } from '@/services/storage/testing/runs';
import { useAccount } from '@/store/useAccount';
import { simulatedRun } from '@/tools/simulation/operator';

import {
  chooseFromMenu,
  launchFresh,
  openLink,
  pass,
  pressButton,
  pressId,
  setOnline,
  shutDown,
} from './testing/operate';

beforeEach(() => {
  resetServer().callsign = 'K1ABC';
  return launchFresh();
});
afterEach(shutDown);

const fill = (label, typed) =>
  fireEvent.changeText(screen.getByLabelText(label), typed);
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function inBackground(task) {
  await act(async () => void task());
  await pass(500);
}

const signIn = () =>
  inBackground(() =>
    useAccount.getState().signIn('signup', { username: 'ann', password: '' }),
  );

let seed = 0;
const newTape = () =>
  makeTape({ ...DEFAULT_SETTINGS, runLengthSec: 60 }, ++seed);
const openTape = ({ code }, query = '') =>
  openLink(`pileuptrainer://tape/${code}${query}`);

/** Stores a run of a tape as if it had just been played. */
async function store(tape, changes, stoppedAtMs) {
  const whole = simulatedRun(tape.seed, tapeSettings(tape, DEFAULT_SETTINGS));
  const run = {
    ...(stoppedAtMs ? leftAt(whole, stoppedAtMs, 'stopped') : whole),
    ...{ id: `run-${++seed}`, startedAt: new Date().toISOString() },
    ...changes,
  };
  await inBackground(() => history.save(run));
  return run;
}

async function queue(run) {
  const userId = run.owner;
  const waits = { attempts: 0, lastError: null, notBefore: 0, retryAt: 0 };
  await inBackground(() =>
    publishQueue.change(run, () => ({ run, userId, ...waits })),
  );
}

async function openRun(tape, place = 0) {
  await openTape(tape);
  const row = screen.getAllByTestId('run-row')[place];
  fireEvent.press(within(row).getAllByRole('button')[0]);
  await pass(1000);
}

test('a server that does not know the account says so, and does not call its password wrong', async () => {
  await signIn();
  server.unknown = ['me'];
  const refusal = { status: 401, message: 'Wrong username or password.' };
  server.failures = { 'get /me': refusal, 'post /auth/signin': refusal };
  await chooseFromMenu('Account');
  expectText(/This server does not know your account/);
  fill('Password', 'the right one');
  await pressButton('Sign in');
  expect(screen.queryByText(/Wrong|lapsed/)).toBeNull();
});

test('Home leads to a run that waits for an account that the server does not know, and it can be claimed', async () => {
  server.unknown = ['gone'];
  const run = { ...simulatedRun(1, {}, 2), owner: 'gone' };
  await inBackground(() => history.save(run));
  await queue(run);
  await signIn();
  await pressButton('Open the run');
  expectText(/does not know the account that played this run. Did you play/);
  await pressButton('Yes, publish');
  expectText('Published');
});

test("a tape's page offers a result that was published on a database that has gone", async () => {
  const tape = newTape();
  server.unknown = ['gone'];
  await store(tape, { owner: 'gone', published: true, remoteId: 'lost' });
  await store(tape, { owner: 'bob' });
  await signIn();
  await openRun(tape);
  expect(screen.queryByText('Published')).toBeNull();
  await pressButton('Yes, publish');
  expectText('Published');
});

test("a guest's run is not called the next operator's own", async () => {
  await store(newTape(), { owner: null });
  await signIn();
  await pressId('open-tapes');
  expect(screen.getByTestId('not-handed-in')).toHaveTextContent(/as a guest/);
  await pressId('not-handed-in');
  expectText(/played as a guest. Did you play it\?/);
});

test('deleting a run that another account has queued says so', async () => {
  const tape = newTape();
  server.unknown = ['bob'];
  await queue(await store(tape, { owner: 'bob' }));
  await signIn();
  await openTape(tape);
  await pressButton(/^Delete the run/);
  expectText(/Another account is waiting to publish/);
});

test("Home tells of a waiting score's refusal until its Review has been seen", async () => {
  await setOnline(false);
  server.failures['post /scores'] = { status: 422, message: 'Not this one.' };
  await queue(await store(newTape(), { owner: 'me' }));
  await setOnline(true);
  await signIn();
  expectText(/refused.*Not this one/);
  await pressButton('Open the run');
  await pressId('go-home');
  expect(screen.queryByText(/Not this one/)).toBeNull();
});

test('signing out warns of a run that is still queued', async () => {
  await signIn();
  await setOnline(false);
  await queue(await store(newTape(), { owner: 'me' }));
  await chooseFromMenu('Account');
  await pressButton('Sign out');
  expectText(/1 run is not yet published/);
  await pressButton('Sign out anyway');
  expectText('Create account');
});

test('Account can show a password, says who can reset it, and links to the privacy page', async () => {
  await chooseFromMenu('Account');
  await pressButton('Show');
  expect(screen.getByLabelText('Password').props.secureTextEntry).toBe(false);
  expectText(/Only the server’s host can reset/);
  expect(screen.getByRole('link', { name: /Privacy/ })).toBeOnTheScreen();
});

test('a change of password that gets no reply may have taken effect', async () => {
  await signIn();
  server.failures['put /me/password'] = 'lost';
  await chooseFromMenu('Account');
  await pressButton('Change password');
  await pass(500);
  fill('Current password', 'long enough');
  fill('New password', 'longer still');
  await pressButton('Change');
  expectText(/may have been changed/);
});

test("a tape's page says who is playing, and a guest's hearing is not theirs", async () => {
  const tape = newTape();
  await store(tape, { owner: null }, 30_000);
  await openTape(tape);
  expectText('Playing as a guest');
  await pressButton('Sign in first');
  await signIn();
  await pressButton('Back');
  expectText('Playing as K1ABC');
  expectText(/Only your first hearing is ranked/);
});

test.each([
  ['me', 'Publish'],
  [null, 'Yes, publish'],
])(
  'the Review of a later hearing by %s hands in the first',
  async (owner, button) => {
    const tape = newTape();
    const first = await store(tape, { owner });
    await store(tape, { owner, heardBefore: true });
    await signIn();
    await openRun(tape, 1);
    await pressButton(button);
    expect(sent('post /scores')).toMatchObject([{ data: { runId: first.id } }]);
  },
);

test("an old link leaves a tape's new name alone", async () => {
  const tape = newTape();
  await openTape(tape, '?name=Old');
  await pressButton('Rename this tape');
  await pass(500);
  fill('Tape name', 'New');
  await pressButton('Save name');
  await openTape(tape, '?name=Old');
  expect(screen.getByTestId('tape-title')).toHaveTextContent('New');
});

test('a preview is not "not handed in", and a reminder can be dismissed', async () => {
  await store(newTape(), { owner: null }, 30_000);
  await store(newTape(), { owner: null });
  await pressId('open-tapes');
  expect(screen.getAllByTestId('not-handed-in')).toHaveLength(1);
  await pressButton(/^Dismiss/);
  expect(screen.queryByTestId('not-handed-in')).toBeNull();
});

test('Home says what a tape is', () => {
  expect(screen.getByTestId('open-tapes')).toHaveTextContent(
    /Today’s tape.*pileup.*everyone/,
  );
});
