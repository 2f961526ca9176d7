import { expect, test } from 'vitest';

import { bundledGroups } from '@/data/bundledList';
import { countryFacts } from '@/data/exchangeList';

import { callsIn } from './ownList';

test('every bundled call has a zone', () => {
  const hasZone = (call) => {
    const zone = Number(countryFacts(call).zone);
    return zone >= 1 && zone <= 40;
  };
  expect(callsIn(bundledGroups).filter((call) => !hasZone(call))).toEqual([]);
});

// prettier-ignore
test.each([
  ['the US', { W1AW: '5 W1', N0CALL: '4 W0', K6QQQ: '3 W6', KL7RA: '1 KL7', KH6LC: '31 KH6', KG4QQQ: '5 W4' }],
  ['US stations outside their district', { K5ZD: '5 W5', N2IC: '4 W2' }],
  ['Canada', { VE3EJ: '4 VE3', VA7QQ: '3 VE7', VO1QQ: '5 VO', VO2QQ: '2 VO', VY1QQ: '1 VY1', VY2ZM: '5 VY2' }],
  ['the rest of North America', { XE2X: '6', TI7W: '7', KP4QQ: '8', KG4QQ: '8', OX3XR: '40' }],
  ['South America', { P40W: '9', OA4O: '10', PY2NY: '11', CE3CT: '12', LU8QQ: '13' }],
  ['Europe', { DL1QQ: '14', OH2BH: '15', UA3QQ: '16', LZ9W: '20', TF3W: '40' }],
  ['Africa', { EA8RM: '33', SU1QQ: '34', D4C: '35', '5Z4VJ': '37', ZS1QQ: '38', '3B8M': '39' }],
  ['Asia', { UA9CQQ: '17', UA0AQQ: '18', '4X6FR': '20', VU2PTT: '22', JT1CO: '23', BY1PK: '24', JA1QQQ: '25' }],
  ['Oceania', { DU3T: '27', YB0QQ: '28', VK6QQ: '29', VK2QQ: '30', ZL3X: '32' }],
  ['a prefix before the call', { 'EA8/DK1AX': '33', 'F/W1AW': '14', 'W6/G3YY': '3 W6', 'VP2E/K1QQ': '8', 'MM/W1AW': '14' }],
  ['a prefix after the call', { 'N6QEK/KL7': '1 KL7', 'AB2E/VP9': '5', 'G3YY/VE3': '4 VE3', 'W1AW/DL': '14', 'K1A/KH6': '31 KH6' }],
  ['a digit after the call', { 'K1QQQ/6': '3 W6', 'KH6QQ/4': '5 W4', 'VE3QQ/7': '3 VE7', 'UA9CQQ/3': '16', 'VK2QQ/6': '29' }],
  ['a state after the call', { 'K6QQQ/OH': '4 W8', 'K6QQQ/HI': '31 KH6', 'G3YY/OH': '15' }],
  ['an ending that names no place', { 'DL1QQ/P': '14', 'K6QQQ/M': '3 W6', 'JA1QQQ/MM': '25', 'OH/OZ4DD/QRP': '15' }],
])('knows the zone and district for %s', (_, cases) => {
  for (const [call, place] of Object.entries(cases)) {
    const { zone, district = '' } = countryFacts(call);
    expect(`${zone} ${district}`.trim(), call).toBe(place);
  }
});

test('says nothing of a call that it does not know', () => {
  expect(['Q1ABC', '///', 'Q1A/Q2'].map(countryFacts)).toEqual([{}, {}, {}]);
});
