import { execFile } from 'node:child_process';
import { chmod, readFile, writeFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { clientOf, PASSWORD } from '@/server/testing/client';
import { launch } from '@/server/testing/process';
import { longestRun } from '@/server/testing/runs';
import { startWithAnn } from '@/server/testing/server';
import { temporaryFolder } from '@/server/testing/storage';
import { freePort } from '@/tests/freePort';
import { HEAVIEST } from '@/tools/simulation/worst';

const NAME = 'pileup.example.org';
/** Linux gives the loopback interface every address that starts with 127. */
const [HOME, CLUB] = ['127.0.0.2', '127.0.0.3'];

/** Sets nginx and the server up from the page itself. Only ports and paths change. */
async function startBehindNginx(limits = {}) {
  const page = await readFile('docs/hosting.md', 'utf8');
  const TRUST_PROXY = /TRUST_PROXY=(\S+) npm run serve/.exec(page)![1]!;
  const server = await startWithAnn('sqlite', { TRUST_PROXY, ...limits });

  const [folder, port] = [await temporaryFolder(), await freePort()];
  // Under root, nginx's workers are another user, and keep large bodies here.
  await chmod(folder, 0o755);
  await promisify(execFile)(
    'openssl',
    `req -x509 -newkey rsa:2048 -nodes -subj /CN=${NAME} -keyout privkey.pem -out fullchain.pem`.split(
      ' ',
    ),
    { cwd: folder },
  );
  const site = /```nginx\n(.*?)```/s
    .exec(page)![1]!
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll('/etc/ssl/pileup', folder)
    .replace('http://127.0.0.1:8080', server.url);
  const spools = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off; pid nginx.pid; events {} http { access_log off; ${spools.join(' ')} ${site} }`,
  );
  const nginx = launch(
    ['/usr/sbin/nginx', '-p', folder, '-c', 'nginx.conf', '-e', 'stderr'],
    {},
  );
  onTestFinished(async () => {
    nginx.child.kill('SIGTERM');
    await nginx.ended;
  });

  const ca = await readFile(join(folder, 'fullchain.pem'));
  function from(localAddress: string, token?: string) {
    const client = clientOf(`https://127.0.0.1:${port}`, token);
    client.defaults.httpsAgent = new Agent({
      ca,
      servername: NAME,
      localAddress,
    });
    return client;
  }
  const health = async () => (await from(HOME).get('/health')).status;
  await expect.poll(health, { timeout: 10_000 }).toBe(200);
  return { ...server, from };
}

test('behind nginx each address has its own limits, whatever header it sends', async () => {
  const { from } = await startBehindNginx({
    RATE_LIMIT_SIGN_UPS: '1',
    RATE_LIMIT_GUESSES: '1',
  });
  const send = (address, path, username, password) =>
    from(address).post(
      path,
      { username, password },
      { headers: { 'x-forwarded-for': CLUB } },
    );

  expect((await send(HOME, '/auth/signup', 'bob', PASSWORD)).status).toBe(200);
  expect(await send(HOME, '/auth/signup', 'cyd', PASSWORD)).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
  expect((await send(CLUB, '/auth/signup', 'cyd', PASSWORD)).status).toBe(200);

  expect((await send(HOME, '/auth/signin', 'ann', 'a guess')).status).toBe(401);
  expect((await send(HOME, '/auth/signin', 'ann', PASSWORD)).status).toBe(429);
  expect((await send(CLUB, '/auth/signin', 'ann', PASSWORD)).status).toBe(200);
});

test('the largest record passes through nginx, and browsers are told to keep to HTTPS', async () => {
  const { from, ann } = await startBehindNginx();
  const api = from(HOME, ann.token);
  const { data } = await api.post('/scores', longestRun(1, HEAVIEST, '\u0001'));
  expect(await api.get('/scores')).toMatchObject({
    data: [{ id: data.id, replayed: true }],
    headers: {
      'strict-transport-security': expect.stringContaining('max-age'),
    },
  });
});
