import type { Verdict } from '@/core/pileup/game';

import type { OnAirEvent } from './events/event';
import { judge } from './events/judging';
import { isQuestion } from './intent';
import type { TimedMessage } from './outbox';
import type { OnAirCaller } from './pile';
import { exchangeIn, type Contact, type OnAirRecord } from './record';

type Line = Omit<Contact, 'repeatsAsked'>;

/** Your log. It judges each contact, and marks the result on the caller. */
export class Logbook {
  readonly lines: Line[] = [];
  /** The number of good contacts. */
  total = 0;
  private verdicts: Verdict[] = [];
  /** The wrong calls sent to stations not yet in the log, and whom each was taken for. */
  private tries: { text: string; meantFor: readonly OnAirCaller[] }[] = [];

  constructor(
    private readonly rules: OnAirEvent,
    /** The number of contacts, good or busted. */
    public logged = 0,
  ) {}

  /** A forecast needs only the number of contacts, which your messages depend on. */
  fork(): Logbook {
    return new Logbook(this.rules, this.logged);
  }

  /** A part of a station's call is a partial, and one not yet heard cannot be misheard. */
  recordTry(text: string, takers: readonly OnAirCaller[]): void {
    const meantFor = takers.filter(
      ({ call, sends }) => sends.length > 0 && !call.includes(text),
    );
    if (meantFor.length > 0) this.tries.push({ text, meantFor });
  }

  log(
    caller: OnAirCaller,
    typed: { call: string; exchange: string },
    atMs: number,
  ): void {
    const { call } = caller;
    const copied = typed.call === call;
    const parts = [
      { part: 'call', sent: call, typed: typed.call, right: copied },
      ...judge(this.rules, caller.exchange, typed.exchange),
    ];
    const good = parts.every(({ right }) => right);
    if (copied) caller.copiedAtMs = atMs;
    else this.tries.push({ text: typed.call, meantFor: [caller] });
    this.settleTries(caller);
    const firstTry = caller.wrongTexts.length === 0;
    const result = good ? 'good' : 'busted';
    this.lines.push({ atMs, call, result, parts, firstTry });
    this.logged++;
    this.total += Number(good);
    const text = `${typed.call} ${exchangeIn({ parts }, 'typed')}`.trim();
    this.verdicts.push(
      good ? { text, kind: 'copied', points: 1 } : { text, kind: 'busted' },
    );
  }

  giveUp(caller: OnAirCaller, atMs: number): void {
    const { call } = caller;
    this.settleTries(caller);
    const result = 'givenUp';
    this.lines.push({ atMs, call, result, parts: [], firstTry: false });
    this.verdicts.push({ text: call, kind: result });
  }

  /** The verdicts on the lines that were written since it was last asked. */
  takeVerdicts(): Verdict[] {
    return this.verdicts.splice(0);
  }

  /** The log, with each of these messages of yours in the contact that it was about. */
  recordWith(messages: readonly TimedMessage[]): OnAirRecord {
    const contacts = this.lines.map((line) => ({ repeatsAsked: 0, ...line }));
    const own = messages.map(({ text, startMs, topic, order }) => {
      const contact = topic && contacts[topic.line];
      const isPart =
        contact &&
        (topic.calls.length === 0 || topic.calls.includes(contact.call!));
      if (contact && order && isQuestion(order)) contact.repeatsAsked++;
      return { text, startMs, contact: isPart ? topic.line : null };
    });
    return { own, contacts };
  }

  /** A wrong call counts only now, so an unfinished contact costs nothing. */
  private settleTries(caller: OnAirCaller): void {
    const texts = this.tries
      .filter((it) => it.meantFor.includes(caller))
      .map(({ text }) => text);
    caller.wrongTexts = Array.from(new Set(texts));
    this.tries = this.tries.filter((it) => !it.meantFor.includes(caller));
  }
}
