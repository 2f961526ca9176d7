import { rm, writeFile } from 'node:fs/promises';

import { bundleServer } from './lib/bundleServer.mjs';
import { exportWeb } from './lib/exportWeb.mjs';
import { fingerprintFile, fingerprintOf } from './lib/fingerprint.mjs';
import { DIST, ROOT, SERVER_BUNDLE, WEB_BUILD } from './lib/paths.mjs';
import { precompress } from './lib/precompress.mjs';

// Taken first, so that a file saved during the build leaves it out of date.
const fingerprint = fingerprintOf(ROOT);

await rm(DIST, { recursive: true, force: true });
await bundleServer(SERVER_BUNDLE);
exportWeb(WEB_BUILD);
await precompress(WEB_BUILD);
await writeFile(fingerprintFile(ROOT), fingerprint);
