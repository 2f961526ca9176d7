import { expect, test } from 'vitest';

import { startServer } from '../testing/server';
import { administerPostgres, emptyStorage, ENGINES } from '../testing/storage';

test.runIf(ENGINES.includes('postgres'))(
  'the server recovers when PostgreSQL drops its connections',
  async () => {
    const env = await emptyStorage('postgres');
    const { guest } = await startServer(env);
    await administerPostgres(
      'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1',
      [new URL(env.DATABASE_URL!).pathname.slice(1)],
    );
    await expect
      .poll(async () => (await guest.get('/health')).status)
      .toBe(200);
  },
);
