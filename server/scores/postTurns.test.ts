import { once } from 'node:events';
import { request } from 'node:http';

import { expect, test } from 'vitest';

import { upTo } from '@/core/numbers';

import { signUp } from '../testing/client';
import { startWithAnn } from '../testing/server';

test("a sign-in's posts wait for its own, never for another's, and a cut upload gives up its turn", async () => {
  const { url, guest, ann } = await startWithAnn('sqlite');
  const stalled = upTo(2).map(() =>
    request(`${url}/scores`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${ann.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    }).on('error', () => {}),
  );
  await Promise.all(stalled.map((post) => once(post, 'continue')));
  const waiting = Promise.all(upTo(5).map(() => ann.publish()));
  const bob = await signUp(url, 'bob');
  await bob.publish();
  const { data: listed } = await guest.get('/scores');

  for (const post of stalled) post.destroy();
  expect(new Set(await waiting).size).toBe(5);
  expect(listed).toMatchObject([{ userId: bob.userId }]);
});
