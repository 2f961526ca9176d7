import type { ListFiles } from '@/services/lists/ownLists';

const letters = (n: number, count: number): string =>
  count === 0
    ? ''
    : String.fromCharCode(65 + (n % 26)) +
      letters(Math.floor(n / 26), count - 1);

/** A different callsign for each whole number below four million. */
export const madeUpCall = (n: number): string =>
  letters(Math.floor(n / 175_760), 1 + (n % 2)) +
  (n % 10) +
  letters(Math.floor(n / 10), 3);

const lines =
  (head: string, lineOf: (call: string) => string) =>
  (calls: readonly string[]): string =>
    `${head}\r\n${calls.map(lineOf).join('\r\n')}\r\n`;

/** Writes these calls as each kind of file that the app reads. */
export const CALL_FILES = {
  plainList: lines('# Active contest calls', (call) => call),
  callHistory: lines('!!Order!!,Call,Name,Sect,', (call) => `${call},AL,CT,`),
  table: lines(
    'Number,Name,Callsign,Notes',
    (call) => `12,"Smith, Al",${call},"Joined late,\r\nwas N1OLD"`,
  ),
  cabrillo: lines(
    'START-OF-LOG: 3.0',
    (call) => `QSO: 14025 CW 2026-11-28 0001 OH0OWN/P 599 05 ${call} 599 14`,
  ),
  adif: lines(
    'Exported log <eoh>',
    (call) =>
      `<call:${call.length}>${call} <qso_date:8>20261128 <time_on:4>0001 <band:3>20M <mode:2>CW <eor>`,
  ),
};

/** Stands in for the device's files. */
export const filesIn = (texts: Map<string, string>): ListFiles => ({
  names: async () => Array.from(texts.keys()),
  read: async (name) => texts.get(name),
  write: async (name, text) => void texts.set(name, text),
  remove: async (name) => void texts.delete(name),
});
