/** The states and provinces of each call district of the US and Canada. */
// prettier-ignore
const DISTRICTS: Readonly<Record<string, string>> = {
  W1: 'CT MA ME NH RI VT', W2: 'NJ NY', W3: 'DC DE MD PA',
  W4: 'AL FL GA KY NC SC TN VA', W5: 'AR LA MS NM OK TX', W6: 'CA',
  W7: 'AZ ID MT NV OR UT WA WY', W8: 'MI OH WV', W9: 'IL IN WI',
  W0: 'CO IA KS MN MO ND NE SD', KL7: 'AK', KH6: 'HI',
  VE1: 'NS', VE2: 'QC', VE3: 'ON', VE4: 'MB', VE5: 'SK', VE6: 'AB', VE7: 'BC',
  VE8: 'NT', VE9: 'NB', VO: 'NL', VY0: 'NU', VY1: 'YT', VY2: 'PE',
};

export const STATES: readonly string[] = Object.values(DISTRICTS)
  .join(' ')
  .split(' ');

export const statesOf = (district = ''): string[] | undefined =>
  DISTRICTS[district]?.split(' ');

export const isDistrict = (name: string): boolean => name in DISTRICTS;

export const districtOfState = (state: string): string | undefined =>
  Object.keys(DISTRICTS).find((name) => statesOf(name)!.includes(state));
