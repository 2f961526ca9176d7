// Runs Vitest and Jest at once, so that no core waits for either to finish.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { ROOT } from './lib/paths.mjs';

const VITEST = [
  'node_modules/vitest/vitest.mjs',
  'run',
  '--project=unit',
  '--project=unit-isolated',
  '--maxWorkers=50%',
  '--reporter=dot',
];
const JEST = ['node_modules/jest/bin/jest.js'];

/** With room for more short-lived objects, V8 collects garbage less often. */
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

const options = { cwd: ROOT, env: { ...process.env, NODE_OPTIONS } };

const vitest = spawn(process.execPath, VITEST, {
  ...options,
  stdio: 'inherit',
});
// Jest reports on stderr, which is held back until Vitest's report is complete.
const jest = spawn(process.execPath, JEST, {
  ...options,
  stdio: ['ignore', 'inherit', 'pipe'],
});
const [jestReport, ...endings] = await Promise.all([
  text(jest.stderr),
  once(vitest, 'close'),
  once(jest, 'close'),
]);
process.stderr.write(jestReport);
process.exitCode = endings.every(([code]) => code === 0) ? 0 : 1;
