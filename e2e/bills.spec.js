const {
  confirmBill,
  createElectricityPayee,
  ELECTRICITY,
  lookUpBill,
  openBiller,
  turnOnAutopay,
} = require('./steps/bills');
const { expect, test } = require('./support/fixtures');

let cardholder;

test.beforeEach(async ({ sandbox }) => {
  cardholder = await sandbox.createCardholder({ balance_minor: 20000 });
});

test('pays part of a debt', async ({ phone, sandbox }) => {
  await sandbox.run('set_amount_due', { ...ELECTRICITY, due_minor: 2840 });
  await phone.signIn(cardholder);
  await openBiller(phone, 'Utilities', 'Azərişıq');
  await phone.capture('bill-identifier');
  await lookUpBill(phone, 'Subscriber code', '10203 04050 60708');
  await phone.expectText('+0.28 ₼ cashback');
  await phone.capture('bill-debt');

  await phone.pressKeys('20');
  await phone.tap('Continue');
  await phone.expectText('Balance after');
  await phone.capture('bill-confirm');
  await phone.tap('Pay 20.00 ₼');
  await phone.enterPasscode();

  await phone.expectText('Completed');
  expect(await sandbox.getBalance(cardholder)).toBe(18000);
  await phone.capture('bill-receipt');
});

test('pays a prepaid account by its plate number', async ({ phone, sandbox }) => {
  await phone.signIn(cardholder);
  await openBiller(phone, 'Parking', 'AzParking');
  await lookUpBill(phone, /plate/i, '10-ab-123');
  await phone.getByRole('radio', '5 ₼').click();
  await phone.expectText('+0.05 ₼ cashback');
  await phone.capture('bill-prepaid');

  await confirmBill(phone, '5.00');

  await phone.expectText('Completed');
  expect(await sandbox.getBalance(cardholder)).toBe(19500);
});

test('pays an invoice in full', async ({ phone, sandbox }) => {
  await sandbox.run('set_amount_due', {
    biller_id: 'asan',
    subscriber_no: '1020304050',
    due_minor: 6000,
  });
  await phone.signIn(cardholder);
  await openBiller(phone, 'Public services', 'ASAN');
  await lookUpBill(phone, /number/i, '1020304050');
  await phone.expectText('the amount is fixed');
  await phone.capture('bill-invoice');

  await confirmBill(phone, '60.00');

  await phone.expectText('Completed');
  expect(await sandbox.getBalance(cardholder)).toBe(14000);
});

test('donates without an identifier', async ({ phone, sandbox }) => {
  await phone.signIn(cardholder);
  await openBiller(phone, 'Charity', 'İsti Ocaq');
  await phone.pressKeys('7.5');
  await phone.capture('bill-donation');

  await confirmBill(phone, '7.50');

  await phone.expectText('Completed');
  expect(await sandbox.getBalance(cardholder)).toBe(19250);
});

test('keeps the identifier of an unknown subscriber', async ({ phone }) => {
  await phone.signIn(cardholder);
  await openBiller(phone, 'Utilities', 'Azərsu');

  await lookUpBill(phone, 'Subscriber code', '1020340404');

  await phone.expectText('No subscriber has this number');
  await expect(phone.getField('Subscriber code')).toHaveValue('1020340404');
  await phone.capture('bill-unknown-subscriber');
});

test('says that the biller is down', async ({ phone, sandbox }) => {
  await sandbox.run('set_fault', { target: 'billers', mode: 'server_error' });
  await phone.signIn(cardholder);
  await openBiller(phone, 'Utilities', 'Azərsu');

  await lookUpBill(phone, 'Subscriber code', '1020304050');

  await phone.expectText('The provider isn’t responding');
  await phone.capture('bill-biller-down');
});

test('saves a bill on which nothing is due', async ({ phone, sandbox }) => {
  await sandbox.run('set_amount_due', { ...ELECTRICITY, due_minor: 0 });
  await phone.signIn(cardholder);
  await openBiller(phone, 'Utilities', 'Azərişıq');
  await lookUpBill(phone, 'Subscriber code', ELECTRICITY.subscriber_no);
  await phone.expectText('This bill is paid up.');
  await phone.capture('bill-nothing-due');

  await phone.tap('Save this payee');
  await phone.getField('Name').fill('Bağ evi');
  await phone.tap('Save');
  await phone.tap('Done');

  await expect(phone.getButton('Bağ evi Nothing due')).toBeVisible();
});

test('charges nothing when the amount due changed since the lookup', async ({ phone, sandbox }) => {
  await createElectricityPayee(sandbox, cardholder, 2840);
  await phone.signIn(cardholder);
  await phone.openTab('Payments');
  await phone.tap('Pay Home electricity');
  await phone.tap('Continue');
  await phone.tap('Pay 28.40 ₼');
  await sandbox.run('set_amount_due', { ...ELECTRICITY, due_minor: 3100 });

  await phone.enterPasscode();

  await phone.expectText('The amount due is now 31.00 ₼');
  expect(await sandbox.getBalance(cardholder)).toBe(20000);
  await phone.capture('bill-amount-changed');
});

test('pays a bill by autopay', async ({ phone, sandbox }) => {
  await createElectricityPayee(sandbox, cardholder, 2840);
  await phone.signIn(cardholder);
  await turnOnAutopay(phone, { day: 5, maximum: '40' });

  await sandbox.run('run_autopay_now', { phone: cardholder.phone });

  await phone.expectText(/^Paid on /);
  expect(await sandbox.getBalance(cardholder)).toBe(17160);
  await phone.capture('payee-autopay-paid');
});

test('finds a biller by its service in another script', async ({ phone }) => {
  await phone.signIn(cardholder);
  await phone.openTab('Payments');

  await phone.getField('Search billers').fill('вода');

  await expect(phone.getButton(/^Azərsu/)).toBeVisible();
  await phone.capture('payments-search');
});

test('says when no biller matches', async ({ phone }) => {
  await phone.signIn(cardholder);
  await phone.openTab('Payments');

  await phone.getField('Search billers').fill('qızıl');

  await phone.expectText('No billers match “qızıl”');
  await phone.capture('payments-no-results');
});
