import { rm, writeFile } from 'node:fs/promises';

import { bundleServer } from './lib/bundleServer.mjs';
import { bundleServiceWorker } from './lib/bundleServiceWorker.mjs';
import { compileEarly } from './lib/compileEarly.mjs';
import { exportWeb } from './lib/exportWeb.mjs';
import { fingerprintFile, fingerprintOf } from './lib/fingerprint.mjs';
import {
  DIST,
  ROOT,
  SERVER_BUNDLE,
  TRIMMED_FONTS,
  WEB_BUILD,
} from './lib/paths.mjs';
import { precompress } from './lib/precompress.mjs';
import { trimFonts } from './lib/trimFonts.mjs';

// Taken first, so that a file saved during the build leaves it out of date.
const fingerprint = fingerprintOf(ROOT);

await rm(DIST, { recursive: true, force: true });
await bundleServer(SERVER_BUNDLE);
await trimFonts(TRIMMED_FONTS);
exportWeb(WEB_BUILD, TRIMMED_FONTS);
await rm(TRIMMED_FONTS, { recursive: true });
await compileEarly(WEB_BUILD);
await bundleServiceWorker(WEB_BUILD);
await precompress(WEB_BUILD);
await writeFile(fingerprintFile(ROOT), fingerprint);
