import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

// @ts-expect-error: the package has no types.
import subsetFont from 'subset-font';

import { ROOT } from './paths.mjs';

const require = createRequire(import.meta.url);

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const CALL_FONT =
  '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold/AtkinsonHyperlegibleNext_600SemiBold.ttf';
const SCREEN_FOLDERS = ['app', 'components', 'hooks'];

/** What calls, entries and their fields' hints are written in. */
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const CALL_CHARACTERS = `${LETTERS}${LETTERS.toLowerCase()}0123456789Ø /?.,-·`;

/** @returns {Promise<string>} */
async function sourceOfScreens() {
  const texts = [];
  for (const folder of SCREEN_FOLDERS.map((name) => join(ROOT, name))) {
    for (const file of await readdir(folder, { recursive: true })) {
      if (/(?<!\.test)\.tsx?$/.test(file))
        texts.push(await readFile(join(folder, file), 'utf8'));
    }
  }
  return texts.join('\n');
}

/**
 * The glyphs whose names stand in quotes in some source code. A word that only
 * happens to be an icon's name costs a few hundred bytes.
 *
 * @param {string} source
 * @param {Record<string, number>} glyphs
 * @returns {Record<string, number>}
 */
export function glyphsNamedIn(source, glyphs) {
  const quoted = new Set(source.match(/(?<=['"`])[a-z0-9-]+(?=['"`])/g));
  return Object.fromEntries(
    Object.entries(glyphs).filter(([name]) => quoted.has(name)),
  );
}

/**
 * Writes copies of the two fonts, and of the table of icon names, that hold only
 * what the app draws. The whole fonts would be half of a browser's first load.
 * Each copy is named like its original.
 *
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function trimFonts(folder) {
  await mkdir(folder, { recursive: true });

  const glyphs = glyphsNamedIn(
    await sourceOfScreens(),
    require(`${ICONS}/glyphmaps/Ionicons.json`),
  );
  await writeFile(join(folder, 'Ionicons.json'), JSON.stringify(glyphs));

  const wanted = {
    [`${ICONS}/Fonts/Ionicons.ttf`]: String.fromCodePoint(
      ...Object.values(glyphs),
    ),
    [CALL_FONT]: CALL_CHARACTERS,
  };
  for (const [font, characters] of Object.entries(wanted)) {
    const whole = await readFile(require.resolve(font));
    await writeFile(
      join(folder, basename(font)),
      await subsetFont(whole, characters, {
        noLayoutClosure: true,
        noHinting: true,
        // Calls are set with their letters apart, so they need no kerning.
        keepFeatures: [],
      }),
    );
  }
}
