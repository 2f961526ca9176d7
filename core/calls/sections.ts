import { sum } from '@/core/numbers';
import type { Shares } from '@/core/random';

/**
 * The ARRL and RAC sections of each state and province, with roughly how many
 * people live in each, in hundreds of thousands.
 */
// prettier-ignore
const SECTIONS: Readonly<Record<string, Shares>> = {
  CT: { CT: 36 }, MA: { EMA: 53, WMA: 17 }, ME: { ME: 14 }, NH: { NH: 14 },
  RI: { RI: 11 }, VT: { VT: 6 },
  NJ: { NNJ: 66, SNJ: 27 }, NY: { NLI: 117, WNY: 44, ENY: 36, NNY: 5 },
  MD: { MDC: 62 }, DC: { MDC: 7 }, DE: { DE: 10 }, PA: { EPA: 91, WPA: 39 },
  AL: { AL: 50 }, FL: { SFL: 88, NFL: 74, WCF: 53 }, GA: { GA: 107 },
  KY: { KY: 45 }, NC: { NC: 104 }, SC: { SC: 51 }, TN: { TN: 69 }, VA: { VA: 86 },
  AR: { AR: 30 }, LA: { LA: 47 }, MS: { MS: 30 }, NM: { NM: 21 }, OK: { OK: 40 },
  TX: { STX: 158, NTX: 107, WTX: 26 },
  CA: { LAX: 100, ORG: 78, SJV: 44, SDG: 35, SCV: 35, EB: 34, SV: 37, SF: 16, SB: 16 },
  AZ: { AZ: 72 }, ID: { ID: 18 }, MT: { MT: 11 }, NV: { NV: 31 }, OR: { OR: 42 },
  UT: { UT: 33 }, WA: { WWA: 60, EWA: 17 }, WY: { WY: 6 },
  MI: { MI: 101 }, OH: { OH: 118 }, WV: { WV: 18 },
  IL: { IL: 128 }, IN: { IN: 68 }, WI: { WI: 59 },
  CO: { CO: 58 }, IA: { IA: 32 }, KS: { KS: 29 }, MN: { MN: 57 }, MO: { MO: 62 },
  ND: { ND: 8 }, NE: { NE: 20 }, SD: { SD: 9 },
  AK: { AK: 7 }, HI: { PAC: 15 },
  NS: { NS: 10 }, QC: { QC: 85 }, ON: { GH: 78, ONS: 34, ONE: 22, ONN: 8 },
  MB: { MB: 13 }, SK: { SK: 11 }, AB: { AB: 43 }, BC: { BC: 50 }, NB: { NB: 8 },
  NL: { NL: 5 }, PE: { PE: 2 }, NT: { TER: 0.4 }, NU: { TER: 0.4 }, YT: { TER: 0.4 },
};

/** These have sections of their own, although they are in no call district. */
export const SECTIONS_OF_COUNTRIES: Readonly<Record<string, string>> = {
  KP4: 'PR',
  KP2: 'VI',
  KH0: 'PAC',
  KH2: 'PAC',
  KH8: 'PAC',
};

export const sectionsOf = (state: string): Shares | undefined =>
  SECTIONS[state];

export const byPopulation = (states: readonly string[]): Shares =>
  Object.fromEntries(
    states.map((state) => [state, sum(Object.values(SECTIONS[state]!))]),
  );

export const statesWithSection = (section: string): string[] =>
  Object.keys(SECTIONS).filter((state) => section in SECTIONS[state]!);
