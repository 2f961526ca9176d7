// npm runs this before packing, when it installs the package from a git URL,
// and after installing a checkout's own dependencies. The last needs no build.
import { relative } from 'node:path';

import { ROOT } from './lib/paths.mjs';

const isPacking = ['pack', 'publish'].includes(process.env.npm_command ?? '');
const isDependency =
  relative(process.env.npm_config_local_prefix ?? ROOT, ROOT) !== '';

if (isPacking || isDependency) {
  await import('./install.mjs');
  await import('./build.mjs');
}
