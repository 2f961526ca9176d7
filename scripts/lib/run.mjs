import { spawnSync } from 'node:child_process';

import { ROOT } from './paths.mjs';

/**
 * Runs a command in the project's root, and ends this process if it fails.
 * Its output goes to stderr, since callers of `npm pack` read stdout.
 *
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnSyncOptions} options
 * @returns {void}
 */
export function run(command, args, options) {
  const { error, status } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: ['ignore', process.stderr, process.stderr],
    ...options,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
