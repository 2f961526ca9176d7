import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { callNumber, expect } from '../support/app';
import { profileFolder, test } from './profile';

const BLOCK_ALL_COOKIES = {
  profile: { default_content_setting_values: { cookies: 2 } },
};

test('with cookies blocked a run is played and reviewed, and the app says that it keeps nothing', async ({
  launch,
}) => {
  const folder = path.join(profileFolder(), 'Default');
  await mkdir(folder, { recursive: true });
  await writeFile(
    path.join(folder, 'Preferences'),
    JSON.stringify(BLOCK_ALL_COOKIES),
  );
  const app = await launch();
  await app.page.goto('/');
  await expect(app.page.evaluate('sessionStorage')).rejects.toThrow(/denied/);
  await expect(app.page.getByRole('alert').first()).toBeVisible();

  await app.start();
  await app.type(callNumber(0));
  await expect(app.id('score')).not.toHaveText('0');
  const points = await app.id('score').innerText();
  await app.id('stop-run').click();
  await expect(app.id('review-total')).toHaveText(points);

  await app.id('go-home').click();
  await app.menu('Leaderboard');
  await expect(
    app.page.getByRole('heading', { name: 'Leaderboard' }),
  ).toBeVisible();
});
