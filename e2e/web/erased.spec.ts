import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { plainRun } from '@/services/storage/testing/runs';
import { rowsFor } from '@/tools/simulation/practice';

import { expect } from '../support/app';
import { profileFolder, test } from './profile';

async function corruptDatabases() {
  const entries = await readdir(profileFolder(), {
    recursive: true,
    withFileTypes: true,
  });
  const files = entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((file) => file.includes('IndexedDB'));
  for (const file of files) await writeFile(file, 'damaged '.repeat(1000));
}

test('when Chromium erases a corrupt database, the app says so until that is dismissed', async ({
  launch,
}) => {
  let app = await launch();
  await app.open({}, await rowsFor([plainRun(1, { total: 200 })]));
  await expect(app.id('home-best')).toHaveText('200');
  await expect(app.text('erased')).toHaveCount(0);
  await app.page.context().close();
  await corruptDatabases();

  app = await launch();
  await app.page.goto('/');
  await expect(app.text('This browser erased your runs')).toBeVisible();
  await app.page.reload();
  await app.button('Import a backup').click();
  await expect(app.id('backup-import')).toBeVisible();
  await app.button('Back').click();
  await app.button('Dismiss').click();
  await expect(app.text('erased')).toHaveCount(0);
});
