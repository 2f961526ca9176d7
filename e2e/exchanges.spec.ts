import { expect, test } from './support/app';
import { chooseFile } from './support/lists';
import { BY_EAR, earsOn } from './support/onAir';

const HISTORY = '!!Order!!,Call,Name,Exch1\nDK0QQ,Jörg,1904\nG3YY,Wilma,27\n';

async function importHistory(app, exchange) {
  await app.open({ ...BY_EAR, exchange }, {}, '/lists');
  await chooseFile(app, 'club.txt', HISTORY);
  await expect(app.text(/call history, with its exchanges/)).toBeVisible();
  await app.button('Save list').click();
  await expect(app.text(/“club” is saved/)).toBeVisible();
  await app.button('Back').click();
}

test("a call history's members are worked from the sound, under their real names", async ({
  app,
}) => {
  await importHistory(app, 'name');
  await app.start();
  const hear = earsOn(app);
  const calls = await hear();

  await app.type(calls.left);
  const [name, number] = (await hear()).left.split(' ');
  await app.type(name);
  await expect(app.id('enter-line')).toContainText('number');
  await expect(app.id('score')).toHaveText('0');
  await app.type(` ${number}`);
  await hear();

  await app.type(calls.right);
  await app.type((await hear()).right.toLowerCase());
  await expect(app.id('review-total')).toHaveText('2');
  const rowOf = (call) => app.id('review-row').filter({ hasText: call });
  await expect(rowOf('DK0QQ')).toContainText('JORG');
  await expect(rowOf('G3YY')).toContainText('WILMA 27');
});

test('Home says that a European roster has nobody to call a park', async ({
  app,
}) => {
  await importHistory(app, 'state');
  await expect(app.text(/needs stations in the US or Canada/)).toBeVisible();
  await expect(app.id('start-run')).toHaveCount(0);
  await app.button('Use the contest calls').click();
  await app.start();
});
