// Release 1.2 stored too little of a run on air to show it without its rules.
// This is what those rules were, and it must never follow today's.

type CallerRow = [
  call: string,
  wpm: number,
  pitchHz: number,
  gainDb: number,
  pan: number,
  place: number,
  seed: number,
  sends: number[],
  copiedAtMs: number | null,
  points: number,
  wrongTexts: string[],
  whyNoMiss: number,
  sent: [texts: unknown, slowFromMs: number | null],
];

interface Logged {
  atMs: number;
  call: string | null;
  exchange: string | null;
  typedCall: string;
  typedExchange: string;
  good: boolean;
}

interface OldRun {
  setup: { exchange: string; farnsworthWpm: number | null };
  results: CallerRow[];
  onAir?: {
    own: { text: string; startMs: number }[];
    contacts: Logged[];
    givenUp: { atMs: number; call: string }[];
  };
}

type PartRow = [part: string, sent: string, typed: string, right: boolean];

const QRS_SHARE = 2 / 3;
const CUT_LETTERS = 'TOAEN';
const CUT_DIGITS = '00159';
const FAREWELL = /^NIL$|(^| )TU$/;
const REQUEST = /^(AGN|QRS)$|\?$/;
const NAMES_NOBODY = /^(AGN|QRS|NIL|TU|\?)$/;

const partOf = (part: string, sent = '', typed = ''): PartRow => [
  part,
  sent,
  typed,
  sent === typed,
];

/** Only a member's number was stored as it was typed, with its cut digits. */
function nameParts(exchange: string, [name, word = '']: string[]): PartRow[] {
  const [sentName, sent = ''] = exchange.split(' ');
  const digits = word
    .replace(/\D/g, (cut) => CUT_DIGITS[CUT_LETTERS.indexOf(cut)] ?? cut)
    .replace(/^0+(?=.)/, '');
  const typed = /^\d+ \d{1,6}$/.test(`${sent} ${digits}`) ? digits : word;
  return [partOf('name', sentName, name), partOf('member', sent, typed)];
}

function exchangeParts(event: string, contact: Logged): PartRow[] {
  const sent = contact.exchange ?? '';
  if (event === 'none') return [];
  if (event !== 'name') {
    const unpadded = sent.replace(/^0+(?=.)/, '');
    return [partOf(event, unpadded, contact.typedExchange)];
  }
  const words = contact.typedExchange.split(' ');
  const asTyped = nameParts(sent, words);
  const reversed = nameParts(sent, words.reverse());
  const rightIn = (parts: PartRow[]): number =>
    parts.filter(([, , , right]) => right).length;
  return rightIn(reversed) > rightIn(asTyped) ? reversed : asTyped;
}

/** A CQ is part of no contact, and nor is a call that fits only other stations. */
function isPartOf(call: string, text: string, calls: string[]): boolean {
  if (NAMES_NOBODY.test(text) || FAREWELL.test(text)) return true;
  const stem = text.split(' ')[0]!.replace(/\?$/, '');
  if (text.startsWith('CQ ')) return false;
  return call.includes(stem) || !calls.some((it) => it.includes(stem));
}

/** Brings a run on air into the shape of its record. Other runs stay as they are. */
export function runToFormat4<Row extends object>(run: Row): Row {
  const { setup, results, onAir } = run as OldRun;
  if (!onAir) return run;
  const lines = [...onAir.contacts, ...onAir.givenUp];
  lines.sort((a, b) => a.atMs - b.atMs);

  // Each line of the log ended with one farewell of yours.
  const calls = results.map(([call]) => call);
  const requests = lines.map(() => 0);
  let index = 0;
  const own = onAir.own.map(({ startMs, text }) => {
    const line = lines[index];
    const contact =
      line && isPartOf(line.call ?? '', text, calls) ? index : null;
    if (line && REQUEST.test(text)) requests[index]!++;
    if (FAREWELL.test(text)) index++;
    return [startMs, text, contact];
  });

  const contacts = lines.map((line, i) => {
    const { atMs, call } = line;
    if (!('good' in line))
      return [atMs, call, 'givenUp', [], false, requests[i]];
    const parts = [
      partOf('call', call ?? '', line.typedCall),
      ...exchangeParts(setup.exchange, line),
    ];
    const firstTry = results.find(([it]) => it === call)?.[10].length === 0;
    const result = line.good ? 'good' : 'busted';
    return [atMs, call, result, parts, firstTry, requests[i]];
  });

  const callers = results.map((row) => {
    const [call, wpm] = row;
    const [texts, slowFromMs] = row[12];
    const overallWpm = Math.min(wpm, setup.farnsworthWpm ?? Infinity);
    const slowings =
      slowFromMs === null ? [] : [[slowFromMs, wpm, QRS_SHARE * overallWpm]];
    // A right call is a copy, even if its exchange was wrong.
    const copy = onAir.contacts.find(
      (it) => it.call === call && it.typedCall === call,
    );
    return Object.assign([...row], {
      8: copy?.atMs ?? null,
      12: [texts, slowings],
    });
  });
  return { ...run, results: callers, onAir: { own, contacts } };
}
