import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Entries of the project's root that cannot change the build. */
const NOT_SOURCE =
  /^(\.(?!env).*|.*\.(md|tgz)|android|dist|docs|e2e|ios|node_modules|test-results|tests|tools)$/;

/**
 * @param {string} root
 * @param {string} path
 * @returns {string[]}
 */
const filesAt = (root, path) =>
  statSync(join(root, path)).isDirectory()
    ? readdirSync(join(root, path)).flatMap((name) =>
        filesAt(root, join(path, name)),
      )
    : [path];

/**
 * A hash of all that a build is made from: the sources, the lockfile and the
 * variables that Expo writes into the app.
 *
 * @param {string} root
 * @returns {string}
 */
export function fingerprintOf(root) {
  const hash = createHash('sha256');
  const files = readdirSync(root)
    .filter((name) => !NOT_SOURCE.test(name))
    .flatMap((name) => filesAt(root, name));
  for (const file of files.sort()) {
    hash.update(`\0${file}\0`).update(readFileSync(join(root, file)));
  }
  const variables = Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  );
  return hash.update(JSON.stringify(variables.sort())).digest('hex');
}

/**
 * Where a finished build records the fingerprint that it was made from.
 *
 * @param {string} root
 * @returns {string}
 */
export const fingerprintFile = (root) => join(root, 'dist', 'fingerprint');

/**
 * @param {string} root
 * @returns {boolean}
 */
export const isBuilt = (root) =>
  existsSync(fingerprintFile(root)) &&
  readFileSync(fingerprintFile(root), 'utf8') === fingerprintOf(root);
