import type { Facts, FactSource } from '@/core/calls/directory';

import { STATES } from './districts';

/** What a list keeps of a call history, in the order in which it is stored. */
const KEPT = ['name', 'member', 'state', 'zone', 'class', 'section'] as const;
export type FactName = (typeof KEPT)[number];

const NAME = /^[A-Z]{2,12}$/;

/** `Jörg (Joe)` is keyed as JORG. */
export function firstName(text: string): string | undefined {
  if (NAME.test(text)) return text;
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F']/g, '')
    .replace(/Ø/g, 'O')
    .split(/[\s().,/-]+/)
    .find((word) => NAME.test(word));
}

/** Each gives what can be keyed of a field in capitals, if anything can. */
const TIDY: Record<FactName, (text: string) => string | undefined> = {
  name: firstName,
  member: (text) => /^#?0*([A-Z1-9][A-Z\d]{0,5})$/.exec(text)?.[1],
  state: (text) => (STATES.includes(text) ? text : undefined),
  zone: (text) => /^0?([1-9]|[1-3]\d|40)$/.exec(text)?.[1],
  class: (text) => /^[1-9]\d?[A-F]$/.exec(text)?.[0],
  section: (text) => /^[A-Z]{2,3}$/.exec(text)?.[0],
};

/**
 * The one door through which outside text reaches an exchange. `columns` says
 * which fact each field holds, if any.
 */
export function factsIn(
  fields: readonly string[],
  columns: readonly (FactName | undefined)[],
): Facts {
  const facts: Facts = {};
  columns.forEach((fact, index) => {
    const field = fields[index];
    if (!fact || !field) return;
    const value = TIDY[fact](field.replace(/"/g, '').trim().toUpperCase());
    if (value) facts[fact] = value;
  });
  // Field Day's history has a class where a club's has a number. Without a
  // section beside it, 9A is Croatia.
  const { member = '', ...others } = facts;
  if (facts.section && TIDY.class(member)) return { class: member, ...others };
  // A club's history gives a guest's state in place of a number.
  return TIDY.state(member) ? { state: member, ...facts } : facts;
}

/** A list's facts are stored as lines such as `K1ABC,AL,1204,CT,5,1D,CT`. Older ones end at the zone. */
export const factsLine = (call: string, facts: Facts): string =>
  `${call},${KEPT.map((fact) => facts[fact]).join()}`;

/** A run meets few of a list's calls, so each is searched for when first needed. */
export function factsOfLines(lines: string): FactSource {
  const text = `\n${lines}\n`;
  const found = new Map<string, Facts>();
  return (call) => {
    if (!found.has(call)) {
      const at = text.indexOf(`\n${call},`);
      const line = at < 0 ? '' : text.slice(at, text.indexOf('\n', at + 1));
      found.set(call, factsIn(line.split(',').slice(1), KEPT));
    }
    return found.get(call)!;
  };
}
