import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

import { ROOT } from './paths.mjs';

/**
 * With this a browser refuses a file that is cut short or of another release,
 * and a host's own page in its place.
 *
 * @param {string} file
 * @returns {string}
 */
const integrityOf = (file) =>
  `sha256-${createHash('sha256').update(readFileSync(file)).digest('base64')}`;

/**
 * Adds the service worker to a web build, with the list of that build's files.
 *
 * @param {string} folder
 * @param {string} source
 * @returns {Promise<void>}
 */
export async function bundleServiceWorker(folder, source) {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // By default Workbox skips assets/node_modules/, and files over 2 MB.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20e6,
    // These have a hash in their names, so they need no other version.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  const files = manifestEntries.map((entry) => ({
    ...entry,
    integrity: integrityOf(join(folder, entry.url)),
  }));

  await build({
    absWorkingDir: ROOT,
    entryPoints: [source],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: {
      BUILD_FILES: JSON.stringify(files),
      'process.env.NODE_ENV': '"production"',
    },
  });
}
