import { expect, test } from 'vitest';

import { glyphsNamedIn } from './trimFonts.mjs';

test('an icon is kept when its whole name is quoted, and only then', () => {
  const glyphs = { add: 1, play: 2, trash: 3, 'trash-outline': 4, menu: 5 };
  const source = `<Icon name="menu" /> play(on ? 'add':'trash-outline')`;
  expect(glyphsNamedIn(source, glyphs)).toEqual({
    menu: 5,
    add: 1,
    'trash-outline': 4,
  });
});
