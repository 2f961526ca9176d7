import { upTo } from '@/core/numbers';
import { CALL_FILES, madeUpCall } from '@/tools/simulation/callFiles';

import { expect, test } from './support/app';
import { chooseFile } from './support/lists';

async function savePasted(app, calls, name) {
  await app.page.getByLabel('Or paste calls').fill(calls);
  await app.button('Read these calls').click();
  await app.page.getByLabel('List name').fill(name);
  await app.button('Save list').click();
}

test('a pasted list is played to its end, and its run outlives it', async ({
  app,
  page,
}) => {
  await app.open({ baseWpm: 40 }, {}, '/lists');
  await savePasted(app, 'n3qq, N3QQ, hello', 'Club');
  await expect(app.text(/your next run uses it/)).toBeVisible();
  await savePasted(app, 'N3QQ', 'Another name');
  await expect(app.text(/already saved as “Club”/)).toBeVisible();
  await app.button('Rename Club').click();
  await page.getByLabel('List name').fill('Tuesday net');
  await app.button('Save name').click();
  await expect(app.button('Delete Tuesday net')).toBeVisible();

  await page.goto('/');
  await expect(app.text(/List “Tuesday net”/)).toBeVisible();
  await app.start();
  await app.type('N3QQ');
  await expect(app.id('review-total')).toBeVisible();
  await expect(app.id('review-incomplete')).toHaveCount(0);
  const review = page.url();
  await app.id('go-home').click();
  await expect(app.id('home-best')).toHaveText(/^\d+$/);

  await page.goto('/lists');
  await app.button('Delete Tuesday net').click();
  await app.confirm('Delete');
  await expect(app.text(/New runs use the contest/)).toBeVisible();
  await app.button('Back').click();
  await expect(app.id('home-summary')).toHaveText(
    /^Sends 3 times\s*No impairments$/,
  );

  await page.goto(review);
  await expect(app.id('review-row')).toHaveCount(1);
  await expect(app.text(/Own list/)).toBeVisible();
});

test('a file is previewed before it is saved, and a bad one changes nothing', async ({
  app,
  page,
}) => {
  await app.open({}, {}, '/lists');
  await chooseFile(app, 'MASTER.DTA', 'd\x15\0\0h\x15\0\0N3QQ\0');
  await expect(app.text(/not a plain text file/)).toBeVisible();
  await chooseFile(app, 'notes.txt', 'nothing here');
  await expect(app.text(/No callsigns were found/)).toBeVisible();

  const calls = [...upTo(20_000).map(madeUpCall), madeUpCall(0), 'NIL'];
  await chooseFile(app, 'cqww.log', CALL_FILES.cabrillo(calls));
  await expect(app.text('20,000 calls')).toBeVisible();
  await expect(app.text('Read as a Cabrillo log')).toBeVisible();
  await expect(app.text('1 duplicate was left out.')).toBeVisible();
  await expect(app.text(/1 entry was left out.*: NIL/)).toBeVisible();
  await expect(page.getByLabel('List name')).toHaveValue('cqww');
  await app.button('Cancel').click();
  await expect(app.button('Choose a file')).toBeVisible();
  await expect(app.text('Your lists')).toHaveCount(0);

  await chooseFile(
    app,
    'net.csv',
    'Call,Name,Guest\nN3QQ,Cy,G3YY\nW4RR,Di,F5ZZ',
  );
  await expect(app.text(/not taken: G3YY, F5ZZ/)).toBeVisible();
  const guests = page.getByRole('switch', { name: 'Column 3: Guest' });
  await guests.click();
  await expect(app.text('4 calls')).toBeVisible();
  await guests.click();
  await expect(app.text('2 calls')).toBeVisible();
  await page.getByRole('switch', { name: 'Column 1: Call' }).click();
  await expect(app.text(/at least one column/)).toBeVisible();
  await app.button('Save list').click();
  await expect(app.text('2 calls · In use')).toBeVisible();
});

test('a filter that leaves no calls says so in place of Start', async ({
  app,
}) => {
  await app.open({ noPortables: true }, {}, '/lists');
  await savePasted(app, 'F/G3KK W4RR/M N3QQ', 'Mixed');
  await expect(app.text(/allow only 1 of its 3 calls/)).toBeVisible();
  await savePasted(app, 'F/G3KK W4RR/M', 'Portables');
  await expect(app.text(/“Portables” is saved\. No call/)).toBeVisible();
  await app.button('Back').click();
  await expect(app.text(/No call in the chosen list passes/)).toBeVisible();
  await expect(app.id('start-run')).toHaveCount(0);
  await app.button('Use the contest calls').click();
  await expect(app.id('start-run')).toBeVisible();
});

test('a list that is not on the device is named as the reason', async ({
  app,
}) => {
  await app.open({ callSource: 'list:ab12' });
  await expect(app.text(/no longer on this device/)).toBeVisible();
});
