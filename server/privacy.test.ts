import { expect, test } from 'vitest';

import { readConfig } from './config';
import { startServer } from './testing/server';
import { emptyStorage } from './testing/storage';

test('the privacy page needs no script, and says how to delete an account and whom to ask', async () => {
  const CONTACT_EMAIL = 'club@example.org';
  const { guest } = await startServer({
    ...(await emptyStorage('sqlite')),
    CONTACT_EMAIL,
  });
  const { data, headers } = await guest.get('/privacy');
  expect(headers['content-type']).toBe('text/html; charset=utf-8');
  expect(data).toMatch(
    /id="delete-account".*href="\/account".*mailto:club@example.org/s,
  );
  expect(data).not.toContain('<script');
});

test('a contact address cannot bring markup into it', () => {
  expect(() => readConfig({ CONTACT_EMAIL: '"><b>@example.org' })).toThrow(
    'CONTACT_EMAIL',
  );
});
