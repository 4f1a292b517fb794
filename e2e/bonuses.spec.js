const { createPastMonth, getMonthCashback, makePurchase, openBonuses } = require('./steps/bonuses');
const { expect, test } = require('./support/fixtures');

const BONUSES_FAULT = { target: 'api', path_contains: '/bonuses' };

test('opens the transactions behind a category', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 400000 });
  await createPastMonth(sandbox, cardholder, 64300, 4);
  await createPastMonth(sandbox, cardholder, 97100, 2);
  await createPastMonth(sandbox, cardholder, 82460, 1);
  await sandbox.run('run_job', { job: 'pay_bonuses' });
  await makePurchase(sandbox, cardholder, 28200);
  await makePurchase(sandbox, cardholder, 11000, { category: 'fuel', merchant_name: 'Yol YDM' });
  await makePurchase(sandbox, cardholder, 4400, { category: 'pharmacy' });
  await makePurchase(sandbox, cardholder, 16000, { category: 'restaurant' });
  await openBonuses(phone, cardholder, { locationAccess: 'granted' });
  await phone.expectText(/Restaurant · \d+\sm/);
  await phone.capture('bonuses');
  await phone.getButton(/32\.15\s₼/).scrollIntoViewIfNeeded();
  await phone.capture('bonuses-past-months');

  await phone.tap(/^Fuel, 5\.50/);

  await expect(phone.getByRole('heading', 'Fuel')).toBeVisible();
  await expect(phone.getButton(/Yol YDM/)).toBeVisible();
});

test('shows the rates and what earns nothing', async ({ phone, sandbox }) => {
  await openBonuses(phone, await sandbox.createCardholder());

  await phone.tap('Rates');

  await phone.expectText('Auto parts');
  await phone.capture('bonuses-rates');
  await phone.getText('A refund takes back').scrollIntoViewIfNeeded();
  await phone.expectText('Payments abroad');
  await phone.expectText(/100\sMB for every 10\s₼/);
  await phone.capture('bonuses-rules');
});

test('pays last month once, to the balance and the mobile line', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 20000 });
  await createPastMonth(sandbox, cardholder, 20000);
  await openBonuses(phone, cardholder);
  await phone.tap(/Being paid/);
  await phone.expectText('on their way');
  await phone.capture('bonuses-month-due');

  await sandbox.run('run_job', { job: 'pay_bonuses' });
  await sandbox.run('run_job', { job: 'pay_bonuses' });
  await phone.expectText('On its way to your mobile line');
  await sandbox.run('run_job', { job: 'deliver_bonus_data' });

  await phone.expectText('Added to your mobile line');
  await expect(phone.page.getByTestId('toast')).toBeHidden();
  await phone.capture('bonuses-month-paid');
  expect(await sandbox.listRecords('data_credits', { phone: cardholder.phone })).toMatchObject([
    { data_mb: 2000 },
  ]);
  await phone.openTab('Home');
  await expect(phone.getBalance()).toHaveText('10.00 ₼');
});

test('explains cashback that a refund took back after the payout', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 20000 });
  const { purchase_id } = await createPastMonth(sandbox, cardholder, 20000);
  await sandbox.run('run_job', { job: 'pay_bonuses' });
  await sandbox.run('refund_purchase', { purchase_id, amount_minor: 5000 });
  await openBonuses(phone, cardholder);

  await phone.tap(/7\.50\s₼.*Paid/);

  await phone.expectText('2.50 ₼ of this cashback was later taken back');
  await phone.capture('bonuses-month-refunded');
});

test('returns to the current month after a visit to another tab', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 20000 });
  await createPastMonth(sandbox, cardholder, 20000);
  await openBonuses(phone, cardholder);
  await phone.tap(/Being paid/);
  await expect(getMonthCashback(phone)).toHaveText('10.00 ₼');

  await phone.openTab('Home');
  await phone.openTab('Bonuses');

  await expect(getMonthCashback(phone)).toHaveText('0.00 ₼');
});

test('leads to support when the operator refuses the data', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 20000 });
  await createPastMonth(sandbox, cardholder, 20000);
  await sandbox.run('run_job', { job: 'pay_bonuses' });
  await sandbox.run('set_fault', { target: 'billers', mode: 'refusal' });
  await sandbox.run('run_job', { job: 'deliver_bonus_data' });
  await openBonuses(phone, cardholder);

  await phone.tap(/^Choose a month/);
  await expect(phone.getByRole('radio', /Accruing/)).toBeChecked();
  await phone.capture('bonuses-month-picker');
  await phone.getByRole('radio', /Paid/).click();

  await expect(phone.getButton(/Your operator didn’t accept it/)).toBeVisible();
  await expect(phone.getText('Choose a month')).toBeHidden();
  await phone.capture('bonuses-data-failed');
});

test('shows a skeleton while the bonuses load', async ({ phone, sandbox }) => {
  await sandbox.run('set_fault', { ...BONUSES_FAULT, mode: 'delay', delay_seconds: 10 });

  await openBonuses(phone, await sandbox.createCardholder());

  await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible();
  await phone.capture('bonuses-loading');
});

test('loads the bonuses on Retry after a server error', async ({ phone, sandbox }) => {
  await sandbox.run('set_fault', { ...BONUSES_FAULT, mode: 'server_error' });
  await openBonuses(phone, await sandbox.createCardholder());
  await phone.expectText('We couldn’t load this');
  await phone.capture('bonuses-error');
  await sandbox.run('clear_faults');

  await phone.tap('Retry');

  await expect(getMonthCashback(phone)).toHaveText('0.00 ₼');
});
