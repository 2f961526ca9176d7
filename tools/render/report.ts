import { submissionFor } from '@/core/api/scores';
import { csvLines } from '@/core/csv';
import { exchangeIn, type Contact } from '@/core/onAir/record';
import { ownSendsOf } from '@/core/onAir/transcript';
import { sendsOf, type Send } from '@/core/pileup/send';
import { withoutTags, type Run } from '@/core/run';
import { heardHz } from '@/core/signal/toneCentre';

import type { Scene } from './scene';

const lineOf = ({ text, startMs, endMs }: Send): object => ({
  text,
  startMs,
  endMs,
});

const wasLogged = ({ result }: Contact): boolean => result !== 'givenUp';

const loggedOf = (contact: Contact): object => ({
  atMs: contact.atMs,
  typedCall: contact.parts[0]!.typed,
  typedExchange: exchangeIn(contact, 'typed'),
  call: contact.call,
  exchange: exchangeIn(contact, 'sent'),
  good: contact.result === 'good',
});

/** What `render` prints about the run that it played. */
export function reportOf(run: Run, scene: Scene): object {
  const callers = run.results.map((caller) => {
    const { call, wpm, pitchHz, gainDb, pan } = caller;
    const sends = sendsOf(caller).map(lineOf);
    return { call, wpm, pitchHz, gainDb, pan, sends };
  });
  const entries = run.entries.map(({ atMs, text }) => ({ atMs, text }));
  return {
    callers,
    own: ownSendsOf(run).map(lineOf),
    run: {
      ...run,
      entries,
      contacts: run.onAir?.contacts.filter(wasLogged).map(loggedOf),
      log: run.log && withoutTags(run.log),
    },
    // The server could not play a scene's own callers again.
    publish: scene.callers ? null : submissionFor(run),
    tape: run.setup.tape,
  };
}

/** A CSV file with a row for each call, in the order in which they are heard. */
export function answerKey({ results, setup }: Run): string {
  const rows = results
    .filter(({ sends }) => sends.length > 0)
    .sort((a, b) => a.sends[0]! - b.sends[0]!)
    .map(({ call, sends, wpm, pitchHz }, i) => [
      i + 1,
      call,
      (sends[0]! / 1000).toFixed(1),
      sends.length,
      wpm,
      heardHz(pitchHz, setup),
    ]);
  const header = ['Number', 'Call', 'First heard (s)', 'Sends', 'WPM', 'Hz'];
  return csvLines([header, ...rows]);
}
