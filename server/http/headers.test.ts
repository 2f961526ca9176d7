import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { startServer } from '../testing/server';
import { emptyStorage, type Env } from '../testing/storage';

const METRO = 'http://localhost:8081';

const start = async (settings: Env = {}) =>
  (await startServer({ ...(await emptyStorage('sqlite')), ...settings })).guest;

const preflightFrom = (origin: string) => ({
  headers: { origin, 'access-control-request-method': 'DELETE' },
});

test('the content policy bars foreign scripts and all inline ones but the page’s own, and allows plain HTTP', async () => {
  const { headers } = await (await start()).get('/health');
  const directives = headers['content-security-policy'].split(';');
  const page = readFileSync('public/index.html', 'utf8');
  const [, script] = /<script>(.*?)<\/script>/s.exec(page);
  const hash = createHash('sha256').update(script).digest('base64');
  expect(directives).toContain(`script-src 'self' 'sha256-${hash}'`);
  expect(directives).not.toContain('upgrade-insecure-requests');
});

test('API replies are not cached', async () => {
  const { headers } = await (await start()).get('/scores');
  expect(headers['cache-control']).toBe('no-store');
});

test('by default no other origin is let in', async () => {
  const { headers } = await (
    await start()
  ).options('/me', preflightFrom(METRO));
  expect(headers['access-control-allow-origin']).toBeUndefined();
});

test('the configured origin is let in, and no other', async () => {
  const guest = await start({ CORS_ORIGIN: `${METRO}/` });
  expect(
    (await guest.options('/me', preflightFrom(METRO))).headers,
  ).toMatchObject({
    'access-control-allow-origin': METRO,
    'access-control-allow-methods': expect.stringContaining('DELETE'),
    'access-control-expose-headers': 'Retry-After',
  });
  const other = await guest.options('/me', preflightFrom('http://localhost:1'));
  expect(other.headers['access-control-allow-origin']).toBeUndefined();
});
