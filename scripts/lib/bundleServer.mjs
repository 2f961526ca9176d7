import { build } from 'esbuild';

import { ROOT } from './paths.mjs';

/**
 * @param {string} outfile
 * @returns {Promise<void>}
 */
export async function bundleServer(outfile) {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/main.ts'],
    outfile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
  });
}
