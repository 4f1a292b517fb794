const { openTerminals } = require('./steps/terminals');
const { expect, test } = require('./support/fixtures');

// Beside the first terminal of the sample catalog.
const NEAR_28_MAY = { locationAccess: 'granted', position: { lat: 40.382, lng: 49.8305 } };

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('copies the top-up code', async ({ phone, page, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await phone.signIn(cardholder);
  await openTerminals(phone);
  await phone.expectText('No fee · 1 ₼ to 5,000 ₼');
  await phone.capture('terminals');

  await phone.tap('Copy code');

  await phone.expectText('Top-up code copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(cardholder.phone);
});

test('shows cash at once, and only once for a repeated receipt', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  const receipt = { phone: cardholder.phone, amount_minor: 5000, receipt_id: cardholder.user_id };
  await phone.signIn(cardholder);

  await sandbox.run('pay_cash_in', receipt);
  await sandbox.run('pay_cash_in', receipt);

  await expect(phone.getBalance()).toHaveText('50.00 ₼');
  await phone.expectText('50.00 ₼ arrived from a terminal. No fee.');
  expect(await sandbox.getBalance(cardholder)).toBe(5000);
  await phone.capture('terminals-cash-received');
});

test('lists the nearest terminal first and opens it on the map', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder(), NEAR_28_MAY);
  await openTerminals(phone);
  const firstRow = phone.page.getByRole('button', { name: /\d\sk?m$/ }).first();
  await expect(firstRow).toContainText('28 May metrosu');
  await phone.capture('terminals-nearest');

  await firstRow.click();

  await expect(phone.page.getByTestId('map')).toContainText('28 May küç. 12');
  await phone.capture('terminals-map-selected');
});

test('selects a terminal by its marker, without location', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder(), { locationAccess: 'blocked' });
  await openTerminals(phone);
  await phone.tap('On the map');
  const marker = phone.getButton(/, and \d+ more nearby/);
  await expect(marker).toBeVisible();
  await phone.capture('terminals-map');

  await marker.click();

  await expect(phone.page.getByTestId('map')).toContainText(' · ');
});

test('keeps the code while the terminals fail to load', async ({ phone, sandbox }) => {
  const fault = { target: 'api', mode: 'server_error', path_contains: '/terminals' };
  await sandbox.run('set_fault', fault);
  await phone.signIn(await sandbox.createCardholder());
  await openTerminals(phone);
  await phone.expectText('We couldn’t load this');
  await phone.capture('terminals-error');
  await sandbox.run('clear_faults');

  await phone.tap('Retry');

  await phone.expectText('Dərnəgül metrosu');
});

test('shows a skeleton while the terminals load', async ({ phone, sandbox }) => {
  const fault = { target: 'api', mode: 'delay', path_contains: '/terminals', delay_seconds: 8 };
  await sandbox.run('set_fault', fault);
  await phone.signIn(await sandbox.createCardholder());

  await openTerminals(phone);

  await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible();
  await phone.capture('terminals-loading');
});
