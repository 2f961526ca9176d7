import { pathToFileURL } from 'node:url';

import { isBuilt } from './lib/fingerprint.mjs';
import { ROOT, SERVER_BUNDLE } from './lib/paths.mjs';

if (!isBuilt(ROOT)) await import('./build.mjs');
await import(pathToFileURL(SERVER_BUNDLE).href);
