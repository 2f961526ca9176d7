import { STATES } from '@/core/calls/districts';
import { isCall } from '@/core/calls/shape';

import { cutByHabit, isNumber, numberIn } from './cutNumbers';
import type { ExchangeRules, JudgedPart, Part } from './exchange';
import { readExchange } from './reading';
import { state } from './state';

/** These are for callers whom no call history names. */
const NAMES = `AL ALEX ANDY ANN ART BEN BERT BILL BOB BRIAN BRUCE CARL CHRIS
  CHUCK DAN DAVE DON DOUG ED ERIC EVA FRANK FRED GARY GENE GREG HAL HANK HANS
  IAN IGOR JACK JAN JAY JEAN JEFF JERRY JIM JOE JOHN JOSE KAREN KATE KEN KURT
  LARRY LEE LEO LIZ LOU MARK MARY MAX MIKE NICK OLE PAT PAUL PETE PHIL RAY RICH
  RICK ROB RON ROY RUDY SAM SCOTT STAN STEVE SUE TED TIM TOM TONY VIC WALT WES
  YURI`.split(/\s+/);

const NUMBERS = { min: 1, max: 3500 };
const MOST_DIGITS = 6;
/** The share of US and Canadian callers who are guests, and send their state. */
const GUESTS = 0.25;

const canBeName = (word: string): boolean => /^[A-Z]{2,}$/.test(word);

const looksLikeName = (word: string): boolean =>
  NAMES.includes(word) || (canBeName(word) && !STATES.includes(word));

/** Puts the name first. The other word stays as typed, since NE may not be 95. */
function assemble(words: string[]): string | Part[] {
  const name = words.find(looksLikeName) ?? words.find(canBeName);
  const [member, extra] = words.filter(
    (_, i) => i !== words.indexOf(name ?? ''),
  );
  if (extra || (member && isCall(member) && !numberIn(member, MOST_DIGITS))) {
    return ['name', 'member'];
  }
  if (name && member) return `${name} ${member.replace(/^0+(?=.)/, '')}`;
  if (name && looksLikeName(name)) return ['member'];
  return words.length > 0 ? ['name'] : ['name', 'member'];
}

function compare(
  exchange: string,
  [name = '', word = '']: string[],
): JudgedPart[] {
  const [sentName = '', sent = ''] = exchange.split(' ');
  const typed = (isNumber(sent) && numberIn(word, MOST_DIGITS)) || word;
  return [
    { part: 'name', sent: sentName, typed: name, right: name === sentName },
    { part: 'member', sent, typed, right: typed === sent },
  ];
}

const rightIn = (parts: JudgedPart[]): number =>
  parts.filter(({ right }) => right).length;

/** A club's sprint such as the CWT, which has no report: `BOB 12T4`. */
export const name: ExchangeRules = {
  parts: ['name', 'member'],
  draw(facts, dice) {
    const isGuest = facts.state ?? (facts.district && dice.chance(GUESTS));
    const madeUp = isGuest ? state.draw(facts, dice) : dice.integer(NUMBERS);
    return `${facts.name ?? dice.oneOf(NAMES)} ${facts.member ?? madeUp}`;
  },
  callerSends: (exchange, _, dice) =>
    exchange.replace(/\b\d+$/, (number) => cutByHabit(number, dice)),
  youSend: (you) =>
    you.name ? `${you.name} ${you.member ?? you.state ?? ''}`.trim() : '5NN',
  read: (entry) => readExchange(entry, 2, assemble),
  // Only the answer shows which of two words such as `NAT ANN` is the name.
  judge(exchange, typed) {
    const asTyped = compare(exchange, typed.split(' '));
    const reversed = compare(exchange, typed.split(' ').reverse());
    return rightIn(reversed) > rightIn(asTyped) ? reversed : asTyped;
  },
};
