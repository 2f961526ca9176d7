import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { minify } from 'terser';

/**
 * Metro minifies each module by itself, with a different choice of short names.
 * With one choice for a whole script, that script compresses 4% better.
 *
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function shortenNames(folder) {
  for (const name of await readdir(folder, { recursive: true })) {
    if (!name.endsWith('.js')) continue;
    const file = join(folder, name);
    const script = await readFile(file, 'utf8');
    const { code = script } = await minify(script, {
      compress: false,
      format: { ascii_only: true },
    });
    await writeFile(file, code);
  }
}
