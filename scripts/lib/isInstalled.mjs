import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * @param {string} lockfile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
const packagesIn = (lockfile) =>
  JSON.parse(readFileSync(lockfile, 'utf8')).packages;

/**
 * Whether node_modules holds what the lockfile names, going by the record that
 * npm leaves there after any install. File times would not do: switching
 * branches touches the lockfile without changing it.
 *
 * @param {string} root
 * @returns {boolean}
 */
export function isInstalled(root) {
  const record = join(root, 'node_modules', '.package-lock.json');
  if (!existsSync(record)) return false;

  const installed = packagesIn(record);
  const { '': _project, ...locked } = packagesIn(
    join(root, 'package-lock.json'),
  );
  return Object.entries(locked).every(([path, { version, optional }]) =>
    installed[path] ? installed[path].version === version : optional,
  );
}
