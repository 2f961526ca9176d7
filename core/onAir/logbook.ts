import type { Verdict } from '@/core/pileup/game';

import type { ExchangeRules } from './exchanges/exchange';
import type { OnAirCaller } from './pile';
import type { Contact, GivenUp } from './record';

/** Your log. It judges each contact, and marks the result on the caller. */
export class Logbook {
  readonly contacts: Contact[] = [];
  readonly givenUp: GivenUp[] = [];
  /** The number of good contacts. */
  total = 0;
  private verdicts: Verdict[] = [];
  /** The whole calls sent to stations not yet in the log, and whom each was taken for. */
  private tries: { text: string; meantFor: readonly OnAirCaller[] }[] = [];

  constructor(private readonly rules: ExchangeRules) {}

  recordTry(text: string, meantFor: readonly OnAirCaller[]): void {
    this.tries.push({ text, meantFor });
  }

  /** There is no caller if nobody answered the call that opened the contact. */
  log(
    typed: Pick<Contact, 'atMs' | 'typedCall' | 'typedExchange'>,
    caller: OnAirCaller | undefined,
  ): void {
    const { atMs, typedCall, typedExchange } = typed;
    const good =
      caller?.call === typedCall &&
      this.rules.judge(caller.exchange, typedExchange).every((it) => it.right);
    const { call = null, exchange = null } = caller ?? {};
    this.contacts.push({ ...typed, call, exchange, good });
    if (caller) this.recordTry(typedCall, [caller]);
    if (good) {
      caller.copiedAtMs = atMs;
      this.total++;
    }
    const text = `${typedCall} ${typedExchange}`.trim();
    this.close(
      caller,
      good ? { text, kind: 'copied', points: 1 } : { text, kind: 'busted' },
    );
  }

  giveUp(caller: OnAirCaller, atMs: number): void {
    this.givenUp.push({ atMs, call: caller.call });
    this.close(caller, { text: caller.call, kind: 'givenUp' });
  }

  /** The verdicts on the lines that were written since it was last asked. */
  takeVerdicts(): Verdict[] {
    return this.verdicts.splice(0);
  }

  /** A wrong call counts only now, so an unfinished contact costs nothing. */
  private close(caller: OnAirCaller | undefined, verdict: Verdict): void {
    if (caller) {
      const texts = this.tries
        .filter((it) => it.meantFor.includes(caller) && it.text !== caller.call)
        .map(({ text }) => text);
      caller.wrongTexts = Array.from(new Set(texts));
      this.tries = this.tries.filter((it) => !it.meantFor.includes(caller));
    }
    this.verdicts.push(verdict);
  }
}
