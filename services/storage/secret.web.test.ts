import { afterEach, expect, test, vi } from 'vitest';

import { secret } from './secret.web';

afterEach(() => vi.unstubAllGlobals());

function storageNamed(name, entries = []) {
  const texts = new Map(entries);
  vi.stubGlobal(name, {
    getItem: (key) => texts.get(key) ?? null,
    setItem: (key, text) => texts.set(key, text),
    removeItem: (key) => texts.delete(key),
  });
}

test("a tab's sign-in of version 1.0 is kept, and does not return after signing out", async () => {
  storageNamed('sessionStorage', [['signIn', 'old']]);
  storageNamed('localStorage');
  expect(await secret.read()).toBe('old');
  await secret.erase();
  expect(await secret.read()).toBeNull();
});

test('it does not replace a sign-in that another tab has made since', async () => {
  storageNamed('sessionStorage', [['signIn', 'old']]);
  storageNamed('localStorage', [['signIn', 'new']]);
  expect(await secret.read()).toBe('new');
});
