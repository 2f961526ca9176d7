import { distance } from 'fastest-levenshtein';

import type { Directory } from '@/core/calls/directory';
import { clamp } from '@/core/numbers';
import type { Station } from '@/core/pileup/send';
import { Dice } from '@/core/random';
import type { RunSettings } from '@/core/settings';

import { USUAL_CUTS, withCuts } from './cutNumbers';
import type { OnAirEvent } from './event';
import { valuesIn } from './judging';

/** All of a run that its words depend on. */
export interface EventScenario {
  rules: OnAirEvent;
  directory: Directory;
  settings: RunSettings;
}

/** Its habits follow from its seed alone, so they last for life. */
type Speaker = Pick<Station, 'call' | 'seed' | 'gainDb'> & { exchange: string };

/** What a caller can send. To `repeat` is to send the parts twice, and no more. */
export type Saying =
  | 'call'
  | 'callTwice'
  | 'confirm'
  | 'correct'
  | 'repeat'
  | 'correctAndRepeat'
  | 'signOff';

type Blanks = Record<string, string>;

/** It stands for your name until you give one. */
const NO_NAME = 'OP';
const CALL_IN_EVERY = 3;
const DB_AN_S_UNIT = 4;
/** The share of callers who send 579 as 57N. Everyone cuts 599. */
const CUTTING_REPORTS = 0.6;
const CORRECTIONS = {
  '{call} {call}': 4,
  'DE {call}': 3,
  '{call}': 2,
  'DE {call} {call}': 1,
};

const sentence = (...words: (string | false | null | undefined)[]): string =>
  words.filter(Boolean).join(' ');

/** A blank that nothing fills stays as it is, and so fails the events' tests. */
const filled = (phrasing: string, blanks: Blanks): string =>
  phrasing.replace(
    /\{(.+?)\}/g,
    (blank, name: string) => blanks[name] ?? blank,
  );

const isPatient = ({ settings }: EventScenario): boolean =>
  settings.manners === 0;

/** A path is as good one way as the other, so a weak caller hears you weakly. */
function reportAt(gainDb: number): string {
  const units = 9 + Math.round(gainDb / DB_AN_S_UNIT);
  const strength = clamp(units, { min: 3, max: 9 });
  return `${Math.min(5, strength)}${strength}9`;
}

function yourBlanks({ directory, settings }: EventScenario): Blanks {
  const { ownCall, ownName, ownState, ownNumber } = settings;
  const you = directory(ownCall, ownState ? { state: ownState } : {});
  const member = ownNumber || (you.state === 'DX' ? you.country : you.state);
  const fields = { ...you, name: ownName || NO_NAME, member };
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [`your.${name}`, value]),
  );
}

export const yourCq = (scenario: EventScenario): string =>
  filled(scenario.rules.cq, { 'your.call': scenario.settings.ownCall });

/**
 * What you send after a call, with `logged` contacts in your log. The report is
 * for whichever caller is nearest to that call, so it never tells that one fits.
 */
export function yourExchange(
  call: string,
  logged: number,
  callers: readonly Pick<Station, 'call' | 'gainDb'>[],
  scenario: EventScenario,
): string {
  const edits = callers.map((caller) => distance(call, caller.call));
  const gainDb = callers[edits.indexOf(Math.min(...edits))]?.gainDb ?? 0;
  return filled(scenario.rules.yourExchange, {
    ...yourBlanks(scenario),
    'your.serial': withCuts(String(logged + 1).padStart(3, '0'), USUAL_CUTS),
    rst: withCuts(reportAt(gainDb), USUAL_CUTS),
  });
}

/** What ends a contact that `logged` others came before. It repeats only what you typed. */
export function yourClose(
  typed: { correctedCall: string | null; exchange: string },
  logged: number,
  { rules, settings }: EventScenario,
): string {
  const values = valuesIn(typed.exchange, rules);
  const blanks = rules.parts.map(({ name }, i) => [name, values[i]]);
  const signs = rules.isContest && (logged + 1) % CALL_IN_EVERY === 0;
  return sentence(
    typed.correctedCall,
    filled(rules.close, Object.fromEntries(blanks)),
    signs && settings.ownCall,
  );
}

/** What there is to copy from a caller. */
export const exchangeOf = (
  { call, seed }: Pick<Station, 'call' | 'seed'>,
  scenario: EventScenario,
): string =>
  scenario.rules.exchangeOf(
    scenario.directory(call),
    new Dice(seed, 'exchange'),
    isPatient(scenario),
  );

/** Each part by its name, cut and padded as this caller keys it. */
function keyedParts({ exchange, seed }: Speaker, event: OnAirEvent): Blanks {
  const values = valuesIn(exchange, event);
  const dice = new Dice(seed, 'keying');
  return Object.fromEntries(
    event.parts.map(({ name, keyed }, i) => {
      const value = values[i] ?? '';
      return [name, keyed?.(value, dice) ?? value];
    }),
  );
}

function theirExchange(caller: Speaker, scenario: EventScenario): string {
  const { rules } = scenario;
  const dice = new Dice(caller.seed, 'phrasing');
  const phrasings = rules.theirExchange(caller.exchange, isPatient(scenario));
  const report = reportAt(caller.gainDb);
  const cuts = dice.chance(CUTTING_REPORTS) || report === '599';
  return filled(dice.byShare(phrasings), {
    ...yourBlanks(scenario),
    ...keyedParts(caller, rules),
    call: caller.call,
    rst: cuts ? withCuts(report, USUAL_CUTS) : report,
  });
}

export function callerMessage(
  caller: Speaker,
  says: Saying,
  scenario: EventScenario,
): string {
  const { call, seed, exchange } = caller;
  const { rules } = scenario;
  switch (says) {
    case 'call':
      return sentence(call, rules.afterCall?.(exchange));
    case 'callTwice':
      return sentence(call, call, rules.afterCall?.(exchange));
    case 'confirm':
      return theirExchange(caller, scenario);
    case 'correct':
      return sentence(
        filled(new Dice(seed, 'correction').byShare(CORRECTIONS), { call }),
        rules.parts.length > 0 && theirExchange(caller, scenario),
      );
    case 'repeat': {
      const parts = Object.values(keyedParts(caller, rules));
      return sentence(...parts, ...parts) || theirExchange(caller, scenario);
    }
    case 'correctAndRepeat':
      return sentence(
        call,
        rules.parts.length > 0 && callerMessage(caller, 'repeat', scenario),
      );
    case 'signOff':
      return 'EE';
  }
}

/** Whether a caller answers your close. A patient one sends only when asked. */
export const signsOff = (
  { seed }: Pick<Station, 'seed'>,
  scenario: EventScenario,
): boolean =>
  !isPatient(scenario) &&
  new Dice(seed, 'signOff').chance(scenario.rules.signOffShare ?? 0);
