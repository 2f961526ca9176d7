import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { afterEach, expect, test, vi } from 'vitest';

import { temporaryFolder } from '@/server/testing/storage';

import { fingerprintFile, fingerprintOf, isBuilt } from './fingerprint.mjs';

async function write(file: string, content: string): Promise<void> {
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, content);
}

async function builtProject(): Promise<string> {
  const root = await temporaryFolder();
  await write(join(root, 'core/rules.ts'), 'first');
  await write(fingerprintFile(root), fingerprintOf(root));
  return root;
}

afterEach(() => void vi.unstubAllEnvs());

test.each([
  ['core/rules.ts', false],
  ['app/New.tsx', false],
  ['package-lock.json', false],
  ['.env.local', false],
  ['docs/api.md', true],
  ['.git/index', true],
])('after a change to %s, the build is current: %s', async (file, expected) => {
  const root = await builtProject();
  await write(join(root, file), 'second');
  expect(isBuilt(root)).toBe(expected);
});

test.each(['core/rules.ts', 'dist'])(
  'removing %s calls for a build',
  async (path) => {
    const root = await builtProject();
    await rm(join(root, path), { recursive: true });
    expect(isBuilt(root)).toBe(false);
  },
);

test('a changed build-time variable calls for a build', async () => {
  const root = await builtProject();
  vi.stubEnv('EXPO_PUBLIC_ANYTHING', 'new');
  expect(isBuilt(root)).toBe(false);
});
