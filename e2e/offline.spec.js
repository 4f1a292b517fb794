const { expect, test } = require('./support/fixtures');

const BANNER = 'You’re offline. Payments are paused.';

let cardholder;

test.beforeEach(async ({ phone, sandbox }) => {
  cardholder = await sandbox.createCardholder({ balance_minor: 10000, has_biometrics: true });
  await phone.signIn(cardholder);
});

async function waitForStoredText(phone, text) {
  await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
}

test('catches up by itself when the connection returns', async ({ phone, sandbox }) => {
  await phone.setOffline(true);
  await phone.expectText(BANNER);
  await sandbox.run('pay_cash_in', { phone: cardholder.phone, amount_minor: 2000 });

  await phone.setOffline(false);

  await expect(phone.getBalance()).toHaveText('120.00 ₼');
  await expect(phone.getButton('Transfer')).toBeEnabled();
});

test('goes offline when the server fails', async ({ phone, sandbox }) => {
  await sandbox.run('set_fault', { target: 'api', mode: 'server_error' });

  await phone.openTab('Payments');

  await phone.expectText(BANNER);
  await expect(phone.getButton('Utilities')).toBeDisabled();
  await phone.capture('payments-offline');
});

test('shows partners after a cold start with the server unreachable', async ({
  phone,
  sandbox,
}) => {
  await phone.openTab('Bonuses');
  await waitForStoredText(phone, 'Samovar Çay Evi');
  await waitForStoredText(phone, 'cashback_cap_minor');
  await sandbox.run('set_fault', { target: 'api', mode: 'server_error' });

  await phone.restart();
  await phone.expectText(/Balance as of/);
  await phone.openTab('Bonuses');
  await phone.tap('See all');

  await phone.expectText('You’re offline. This list is from');
  await expect(phone.getButton(/^Samovar Çay Evi/)).toBeVisible();
});

test('stores the partner catalog apart from the account', async ({ phone }) => {
  await phone.openTab('Bonuses');
  await waitForStoredText(phone, 'Samovar Çay Evi');
  await waitForStoredText(phone, 'recent_transactions');

  const entries = await phone.page.evaluate(() => Object.values(localStorage));

  expect(entries.find((entry) => entry.includes('Samovar'))).not.toContain('recent_transactions');
});

test('shows a receipt after a cold start with the server unreachable', async ({
  phone,
  sandbox,
}) => {
  await waitForStoredText(phone, '28 May metrosu');
  await sandbox.run('set_fault', { target: 'api', mode: 'server_error' });

  await phone.restart();
  await phone.expectText(/Balance as of/);
  await phone.tap(/28 May metrosu/);

  await phone.expectText('Completed');
  await phone.capture('receipt-offline');
});
