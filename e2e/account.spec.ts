import { expect, PATIENT, test } from './support/app';

/** Ends this browser's sign-in on the server, without telling the app. */
async function lapse(page) {
  const { token } = JSON.parse(await page.evaluate(() => localStorage.signIn));
  await page.request.post('/auth/signout', {
    headers: { authorization: `Bearer ${token}` },
  });
}

test('a lapsed sign-in still asks and queues, and its password sends the run', async ({
  app,
  page,
}) => {
  await app.open({ ...PATIENT, publishMode: 'prompt' });
  const { username } = await app.signUp();
  await lapse(page);
  await page.reload();
  await expect(app.id('queue-notice')).toContainText('has lapsed');
  await app.playRun();
  await app.confirm('Publish');
  await expect(app.id('publish-state')).toContainText(/Queued.*has lapsed/);

  await app
    .id('publish-state')
    .getByRole('button', { name: 'Enter password' })
    .click();
  await expect(page.getByLabel('Username')).toHaveValue(username);

  // Whoever has lost the account is rid of its warning by signing out.
  await app.button('Sign out').click();
  await app.confirm('Sign out anyway');
  await expect(page.getByLabel('Username')).toHaveValue('');
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(app.id('start-run')).toBeVisible();
  await expect(app.id('queue-notice')).toHaveCount(0);
  await page.goto('/account');
  await app.signIn(username);
  await expect(app.id('score-row')).toHaveCount(1);
});

test('a password can be changed, and a refused Delete account does not look done', async ({
  app,
  page,
}) => {
  await app.open();
  await app.signUp();
  await app.menu('Account');
  await app.button('Change password').click();
  await page.getByLabel('Current password').fill('not this');
  await page.getByLabel('New password').fill('brand new');
  await app.button('Change').click();
  await expect(app.text('not your current password')).toBeVisible();
  await page.getByLabel('Current password').fill('long enough');
  await app.button('Change').click();
  await app.confirm('Close');

  await lapse(page);
  await app.button('Delete account').click();
  await app.confirm('Delete');
  await expect(app.text('refused to delete your account')).toBeVisible();
  await page.getByLabel('Password').fill('brand new');
  await app.button('Sign in').click();
  await expect(app.text('Signed in as')).toBeVisible();
});

test('About links to the privacy page', async ({ app, page, context }) => {
  await app.open({}, {}, '/about');
  const opened = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Privacy' }).click();
  await expect(
    (await opened).getByRole('heading', { name: 'Deleting your account' }),
  ).toBeVisible();
});
