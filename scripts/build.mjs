import { rm, writeFile } from 'node:fs/promises';

import { buildWeb } from './lib/buildWeb.mjs';
import { bundleServer } from './lib/bundleServer.mjs';
import { fingerprintFile, fingerprintOf } from './lib/fingerprint.mjs';
import { DIST, ROOT, SERVER_BUNDLE, WEB_BUILD } from './lib/paths.mjs';

// Taken first, so that a file saved during the build leaves it out of date.
const fingerprint = fingerprintOf(ROOT);

await rm(DIST, { recursive: true, force: true });
await bundleServer(SERVER_BUNDLE);
await buildWeb(WEB_BUILD);
await writeFile(fingerprintFile(ROOT), fingerprint);
