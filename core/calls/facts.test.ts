import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { isSendable } from '@/core/morse/timing';

import { factsOfLines } from './facts';
import { readCalls } from './readCalls';
import { atOnce } from './steps';

test("a call history's exchanges are kept as they can be keyed", () => {
  const history = [
    '!!Order!!,Call,Name,Exch1,UserText,',
    'dkøqq,Jörg (Joe),0412,Bonn',
    'W4RR,Mary Ann,ga,',
    'KN3QQ,J. Ed,812T',
    'G3YY,?,,',
    '!!Order!!;Sect;Call;CQZone',
    'EPA;N3QQ;05',
    'DX;DK0QQ;14',
    '!!Order!!,Call,Exch1,Sect',
    'K5QQ,3a,NTX',
    '9A1QQ,9A,',
  ];
  const factsOf = factsOfLines(atOnce(readCalls(history.join('\n'))).facts);
  expect(
    ['DK0QQ', 'W4RR', 'KN3QQ', 'N3QQ', 'G3YY', 'K5QQ', '9A1QQ'].map(factsOf),
  ).toEqual([
    { name: 'JORG', member: '412', zone: '14', section: 'DX' },
    { name: 'MARY', member: 'GA', state: 'GA' },
    { name: 'ED', member: '812T' },
    { zone: '5', section: 'EPA' },
    {},
    { class: '3A', section: 'NTX' },
    { member: '9A' },
  ]);
});

test('damaged facts give nothing that cannot be keyed', () => {
  const fields = fc.array(fc.string({ unit: 'grapheme-ascii', maxLength: 4 }));
  fc.assert(
    fc.property(fields, (damaged) => {
      const facts = factsOfLines(`N3QQ,${damaged.join()}`)('N3QQ');
      for (const value of Object.values(facts))
        expect(value).toSatisfy(isSendable);
    }),
  );
});
