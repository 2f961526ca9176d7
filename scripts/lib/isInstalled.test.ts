import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { temporaryFolder } from '@/server/testing/storage';

import { isInstalled } from './isInstalled.mjs';

const LOCKED = {
  '': { version: '1.0.0' },
  'node_modules/needed': { version: '2.0.0' },
  'node_modules/for-another-system': { version: '3.0.0', optional: true },
};

test.each([
  ['nothing', undefined, false],
  ['a package too few', {}, false],
  ['another version', { 'node_modules/needed': { version: '1.9.0' } }, false],
  ['what is needed', { 'node_modules/needed': { version: '2.0.0' } }, true],
])('with %s in node_modules', async (_name, installed, expected) => {
  const root = await temporaryFolder();
  const write = (file: string, packages: object) =>
    writeFile(join(root, file), JSON.stringify({ packages }));
  if (installed) {
    await mkdir(join(root, 'node_modules'));
    await write('node_modules/.package-lock.json', installed);
  }
  await write('package-lock.json', LOCKED);
  expect(isInstalled(root)).toBe(expected);
});
