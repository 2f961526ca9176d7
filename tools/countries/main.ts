// Makes data/countries.json from AD1C's country file.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { factsOfCountries, type CountryTable } from '@/core/calls/countries';
import { callsIn } from '@/core/calls/ownList';
import { bundledGroups } from '@/data/bundledList';

const [source = '/usr/share/hamradio-files/cty.dat'] = process.argv.slice(2);
const TARGET = path.resolve(__dirname, '../../data/countries.json');

/** By the file's name for a country, the letters that its districts begin with. */
const DISTRICT_LETTERS: Record<string, string> = {
  K: 'W',
  KL: 'KL7',
  KH6: 'KH6',
  VE: 'VE',
};

/** Canada has special prefixes that stand for VO and for VY. */
function lettersOf(country: string, key: string): string | undefined {
  if (country === 'VE') {
    if (/\b(?:VO|CH|CY|VD|XJ|XN)\d/.test(key)) return 'VO';
    if (/\b(?:VY|CI|CZ|VF|XK|XO)\d/.test(key)) return 'VY';
  }
  return DISTRICT_LETTERS[country];
}

/**
 * The place of every prefix and listed call. A country is eight fields, each
 * ended by a colon, and then its entries. A zone in brackets overrides its own.
 */
function placesIn(text: string): Map<string, string> {
  const places = new Map<string, string>();
  for (const record of text.split(';').filter((it) => it.trim())) {
    const [, usualZone, , , , , , prefix = '', entries = ''] =
      record.split(':');
    const country = /\w+/.exec(prefix)![0];
    for (const entry of entries.split(',')) {
      const [, key = '', zone = usualZone] = /([=\w/]+)(?:\((\d+)\))?/.exec(
        entry,
      )!;
      const letters = lettersOf(country, key) ?? '';
      places.set(key, `${Number(zone)} ${country} ${letters}`.trim());
    }
  }
  return places;
}

const text = readFileSync(source, 'utf8');
const places = placesIn(text);

function tableOf(keys: string[]): CountryTable {
  const table: Record<string, string> = {};
  for (const key of [...keys].sort()) {
    const place = places.get(key)!;
    table[place] = place in table ? `${table[place]} ${key}` : key;
  }
  return table;
}

const placeByPrefix = (call: string): string | undefined =>
  call ? (places.get(call) ?? placeByPrefix(call.slice(0, -1))) : undefined;

// A prefix or a call is kept only if it would be somewhere else without that.
const prefixes = [...places.keys()].filter(
  (key) =>
    key[0] !== '=' && places.get(key) !== placeByPrefix(key.slice(0, -1)),
);
const byWholeFile = factsOfCountries(tableOf([...places.keys()]));
const byPrefixes = factsOfCountries(tableOf(prefixes));
const isException = (call: string): boolean =>
  JSON.stringify(byWholeFile(call)) !== JSON.stringify(byPrefixes(call));
const exceptions = callsIn(bundledGroups)
  .map((call) => [call, ...call.split('/')])
  .flatMap((forms) => (forms.some(isException) ? forms : []))
  .map((call) => `=${call}`)
  .filter((key) => places.has(key));

const table = tableOf([...prefixes, ...new Set(exceptions)]);
const credit = `From cty.dat ${/=VER(\d{8})/.exec(text)?.[1]} (country-files.com), copyright Jim Reisert AD1C, under the MIT License`;
writeFileSync(TARGET, `${JSON.stringify({ credit, table }, null, 2)}\n`);
