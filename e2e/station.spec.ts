import { expect, test } from './support/app';

const FIRST_TIME = { mode: 'onAir', stationAsked: false };

test('the first Start on air asks for your station, by the keyboard alone', async ({
  app,
  page,
}) => {
  await app.open({ ...FIRST_TIME, exchange: 'name' });
  await app.id('start-run').click();
  const call = page.getByLabel('Your call');
  await expect(call).toBeFocused();
  await app.type('///');
  await expect(page.getByRole('alert')).toContainText('A call has a prefix');
  await expect(call).toBeFocused();

  await call.fill('w9xx');
  await page.keyboard.press('Enter');
  for (const text of ['Sam', 'il', '2999']) await app.type(text);
  await expect(app.id('call-input')).toBeFocused();
  await expect(app.id('last-sent')).toHaveText('CQ CWT W9XX');
});

test('once it is skipped, your station is asked for only in Settings', async ({
  app,
  page,
}) => {
  await app.open(FIRST_TIME);
  await app.id('start-run').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Type its call and Enter');
  await app.confirm('Skip');
  await expect(app.id('last-sent')).toHaveText('CQ N0CALL');

  await page.goto('/settings');
  await app.button(/Your station/).click();
  await expect(sheet.getByRole('textbox')).toHaveCount(4);
  await page.getByLabel('Your call').fill('g4abc');
  await app.confirm('Save');
  await app.tab('Home');
  await app.start();
  await expect(app.id('last-sent')).toHaveText('CQ G4ABC');
});
