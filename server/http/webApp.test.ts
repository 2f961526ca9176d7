import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { precompress } from '@/scripts/lib/precompress.mjs';

import { startServer } from '../testing/server';
import { emptyStorage, temporaryFolder } from '../testing/storage';

const PAGE = '<!doctype html><title>Pileup</title>';
const SCRIPT = 'console.log("CQ");';
const SCRIPT_PATH = '/js/index-0123456789abcdef0123456789abcdef.js';
const NAVIGATION = { headers: { accept: 'text/html,*/*;q=0.8' } };

async function start() {
  const folder = await temporaryFolder();
  const webDir = join(folder, 'web');
  await mkdir(join(webDir, 'js'), { recursive: true });
  await writeFile(join(webDir, 'index.html'), PAGE);
  await writeFile(join(webDir, SCRIPT_PATH), SCRIPT);
  await writeFile(join(folder, 'outside.txt'), 'private');
  await precompress(webDir);
  return (await startServer(await emptyStorage('sqlite'), webDir)).guest;
}

test.each(['/', '/bests', '/review/0b1c?from=bests'])(
  'a browser at %s gets the page, which is never cached unchecked',
  async (path) => {
    const guest = await start();
    expect(await guest.get(path, NAVIGATION)).toMatchObject({
      status: 200,
      data: PAGE,
      headers: {
        'cache-control': 'no-cache',
        'content-type': 'text/html; charset=utf-8',
      },
    });
  },
);

test('the page stands in for no API reply or missing file', async () => {
  const guest = await start();
  const notFound = { status: 404, data: { message: expect.any(String) } };
  expect((await guest.get('/scores', NAVIGATION)).data).toEqual([]);
  expect(await guest.get('/js/gone.js')).toMatchObject(notFound);
  expect(await guest.post('/bests', {}, NAVIGATION)).toMatchObject(notFound);
});

test.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', undefined],
])(
  'a hashed file is cached for good, and sent to suit %s',
  async (accepted, sent) => {
    const guest = await start();
    const options = { headers: { 'accept-encoding': accepted } };
    expect((await guest.get(SCRIPT_PATH, options)).data).toBe(SCRIPT);

    const { headers } = await guest.get(SCRIPT_PATH, {
      ...options,
      decompress: false,
    });
    expect(headers['content-encoding']).toBe(sent);
    expect(headers['cache-control']).toContain('immutable');
    expect(headers.vary).toBe('Accept-Encoding');
  },
);

test.each(['/..%2foutside.txt', '/..%5coutside.txt', '/%00', '/js'])(
  '%s is refused with a message',
  async (path) => {
    const { status, data } = await (await start()).get(path);
    expect([400, 403, 404]).toContain(status);
    expect(data).toEqual({ message: expect.any(String) });
  },
);
