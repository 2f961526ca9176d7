import { join } from 'node:path';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

import { ROOT } from './paths.mjs';

/**
 * Adds the service worker to a web build, with the list of that build's files.
 *
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function bundleServiceWorker(folder) {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // By default Workbox skips assets/node_modules/, and files over 2 MB.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20e6,
    // These have a hash in their names, so the browser's own copy will do.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  await build({
    absWorkingDir: ROOT,
    entryPoints: ['app/serviceWorker.ts'],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: {
      BUILD_FILES: JSON.stringify(manifestEntries),
      'process.env.NODE_ENV': '"production"',
    },
  });
}
