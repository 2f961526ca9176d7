import { expect, test } from 'vitest';

import { csvText } from './csv';

test('text that looks like a formula stays text, and numbers stay numbers', () => {
  const text = csvText([
    ['=1+1', '+K1', '-9', '@SUM(A1)', '=A1\n=A2'],
    [-9, 0, null, 'a, "b"', 'EA8/DK1AX'],
  ]);
  expect(text).toBe(
    `\uFEFF"'=1+1","'+K1","'-9","'@SUM(A1)","'=A1\n=A2"\r\n` +
      `-9,0,,"a, ""b""",EA8/DK1AX\r\n`,
  );
});
