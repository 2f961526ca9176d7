import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const DIST = join(ROOT, 'dist');
export const WEB_BUILD = join(DIST, 'web');
export const TRIMMED_FONTS = join(DIST, 'fonts');
export const SERVER_BUNDLE = join(DIST, 'server', 'main.mjs');
