const {
  approvePayment,
  confirmMobileTopUp,
  expectReceiptStatus,
  expectSettlement,
  startMobileTopUp,
} = require('./steps/mobileTopUp');
const { expect, test: baseTest } = require('./support/fixtures');

const PAID_ONCE = { balanceMinor: 4000, creditsMinor: [1000] };
const NOT_PAID = { balanceMinor: 5000, creditsMinor: [] };

const test = baseTest.extend({
  /** Has 50 AZN, and the form ready for a top-up of 10 AZN to their own number. */
  async cardholder({ phone, sandbox }, provide) {
    const cardholder = await sandbox.createCardholder({ balance_minor: 5000 });
    await phone.signIn(cardholder);
    await startMobileTopUp(phone, '10');
    await expect(phone.getButton('Continue')).toBeEnabled();
    await provide(cardholder);
  },
});

const pollPayments = (sandbox) =>
  sandbox.run('run_job', { job: 'poll_payments', at: new Date(Date.now() + 60_000) });

const settlePayment = (sandbox, cardholder, status) =>
  sandbox.run('settle_biller_payment', { subscriber_no: cardholder.phone, status });

for (const fault of [
  { mode: 'delay', delay_seconds: 6 },
  { mode: 'server_error' },
  { mode: 'timeout_after_success' },
]) {
  test(`stays pending on the operator's ${fault.mode}, then completes live`, async ({
    phone,
    sandbox,
    cardholder,
  }) => {
    await sandbox.run('set_fault', { target: 'billers', ...fault });
    await confirmMobileTopUp(phone);
    await expectReceiptStatus(phone, 'Pending');
    await phone.capture('mobile-pending');

    await sandbox.run('clear_faults');
    await pollPayments(sandbox);

    await expectReceiptStatus(phone, 'Completed');
    await expectSettlement(sandbox, cardholder, PAID_ONCE);
  });
}

test('charges nothing when the operator refuses', async ({ phone, sandbox, cardholder }) => {
  await sandbox.run('set_fault', { target: 'billers', mode: 'refusal' });

  await confirmMobileTopUp(phone);

  await expectReceiptStatus(phone, 'Failed');
  await phone.capture('mobile-refused');
  await expectSettlement(sandbox, cardholder, NOT_PAID);
});

test('notifies and refunds when a top-up fails after the user left', async ({
  phone,
  sandbox,
  cardholder,
}) => {
  await sandbox.run('hold_biller_payments', { subscriber_no: cardholder.phone });
  await confirmMobileTopUp(phone);
  await phone.tap('Done');

  await settlePayment(sandbox, cardholder, 'failed');

  await phone.expectText('is back on your balance');
  await expect(phone.getBalance()).toHaveText('50.00 ₼');
  await expectSettlement(sandbox, cardholder, NOT_PAID);
});

test('shows an operator’s reversal on the open receipt', async ({ phone, sandbox, cardholder }) => {
  await confirmMobileTopUp(phone);
  await expectReceiptStatus(phone, 'Completed');

  await settlePayment(sandbox, cardholder, 'reversed');

  await expectReceiptStatus(phone, 'Reversed');
  await phone.capture('mobile-reversed');
  await expectSettlement(sandbox, cardholder, NOT_PAID);
});

test('finds the receipt by key when the response is lost', async ({
  phone,
  sandbox,
  cardholder,
}) => {
  const fault = { target: 'api', mode: 'timeout_after_success', path_contains: 'POST /payments' };
  await phone.tap('Continue');
  await sandbox.run('set_fault', fault);

  await approvePayment(phone);

  await expectReceiptStatus(phone, 'Completed');
  await expectSettlement(sandbox, cardholder, PAID_ONCE);
});

test('pays once on a retry after both the response and the lookup are lost', async ({
  phone,
  sandbox,
  cardholder,
}) => {
  await phone.tap('Continue');
  await sandbox.run('set_fault', { target: 'api', mode: 'timeout_after_success' });
  await approvePayment(phone);
  await phone.expectText('you won’t be charged twice');
  await phone.capture('mobile-outcome-unknown');
  await sandbox.run('clear_faults');

  await approvePayment(phone);

  await expectReceiptStatus(phone, 'Completed');
  await expectSettlement(sandbox, cardholder, PAID_ONCE);
});

test('shows the receipt at the next launch when killed mid-payment', async ({
  phone,
  sandbox,
  cardholder,
}) => {
  await sandbox.run('set_fault', { target: 'billers', mode: 'delay', delay_seconds: 4 });
  await confirmMobileTopUp(phone);
  await expect.poll(() => sandbox.getBalance(cardholder)).toBe(4000);

  await phone.restart();
  await phone.enterPasscode();

  await expectReceiptStatus(phone, 'Completed');
  await expectSettlement(sandbox, cardholder, PAID_ONCE);
});

test('disables the top-up while offline', async ({ phone, sandbox, cardholder }) => {
  await phone.setOffline(true);

  await phone.expectText('You’re offline');
  await expect(phone.getButton('Continue')).toBeDisabled();
  await phone.capture('mobile-offline');
  await expectSettlement(sandbox, cardholder, NOT_PAID);
});
