import { readdir } from 'node:fs/promises';
import { Readable } from 'node:stream';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { readConfig } from '../config';
import { idsIn, signUp, submissionOf } from '../testing/client';
import { contentsOf, releasedStorage } from '../testing/released';
import { dump, startWithAnn } from '../testing/server';
import { emptyStorage, ENGINES } from '../testing/storage';
import { runAdmin } from './admin';

const admin = (env, ...args: string[]) => runAdmin(readConfig(env), args);

describe.each(ENGINES)('the admin command on %s', (engine) => {
  test('removes a score, which cannot be posted again', async () => {
    const { env, guest, ann } = await startWithAnn(engine);
    const run = submissionOf();
    const [removed, kept] = [await ann.publish(run), await ann.publish()];
    await admin(env, 'remove-score', removed);
    expect(idsIn(await guest.get('/scores?best=true'))).toEqual([kept]);
    expect((await ann.api.post('/scores', run)).status).toBe(410);
  });

  test('removes the account with an id, not one named after that id', async () => {
    const { env, url, guest, ann } = await startWithAnn(engine);
    await ann.publish();
    const kept = await (await signUp(url, ann.userId)).publish();
    await admin(env, 'remove-account', ann.userId);
    expect(idsIn(await guest.get('/scores'))).toEqual([kept]);
  });

  test("leaves an older server's database as it is", async () => {
    const { env } = await releasedStorage('1.0', engine);
    const before = await contentsOf(env);
    await expect(admin(env, 'remove-account', 'ann')).rejects.toThrow(
      'older version',
    );
    expect(await contentsOf(env)).toEqual(before);
  });

  test('creates no database where there is none', async () => {
    const env = await emptyStorage(engine);
    await expect(admin(env, 'remove-score', 'any')).rejects.toThrow(
      /no file|No server has been started/,
    );
    if (env.DATA_DIR) expect(await readdir(env.DATA_DIR)).toEqual([]);
  });

  test('a mistake is explained and changes nothing', async () => {
    const { env, db } = await startWithAnn(engine);
    const before = await dump(db);
    vi.spyOn(process, 'stdin', 'get').mockReturnValue(Readable.from([]) as any);
    vi.spyOn(process.stderr, 'write').mockReturnValue(true);
    onTestFinished(() => void vi.restoreAllMocks());
    for (const [args, message] of [
      [['remove-account', 'nobody'], 'There is no account nobody.'],
      [['remove-score', 'none'], 'There is no score none.'],
      [['reset-password', 'ann'], 'Enter a password.'],
      [['reset-password', 'ann', 'in argv'], 'from standard input'],
    ] as const) {
      await expect(admin(env, ...args)).rejects.toThrow(message);
    }
    expect(await dump(db)).toBe(before);
  });
});
