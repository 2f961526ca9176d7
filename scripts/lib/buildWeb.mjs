import { rm } from 'node:fs/promises';

import { bundleServiceWorker } from './bundleServiceWorker.mjs';
import { compileEarly } from './compileEarly.mjs';
import { exportWeb } from './exportWeb.mjs';
import { TRIMMED_FONTS } from './paths.mjs';
import { precompress } from './precompress.mjs';
import { trimFonts } from './trimFonts.mjs';

/**
 * Writes the web app, ready to be served.
 *
 * @param {string} folder It must lie inside the project.
 * @returns {Promise<void>}
 */
export async function buildWeb(folder) {
  await trimFonts(TRIMMED_FONTS);
  exportWeb(folder, TRIMMED_FONTS);
  await rm(TRIMMED_FONTS, { recursive: true });
  await compileEarly(folder);
  await bundleServiceWorker(folder, 'app/serviceWorker.ts');
  await precompress(folder);
}
