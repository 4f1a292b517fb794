const {
  approvePayment,
  confirmMobileTopUp,
  createMobileTopUp,
  createSavedNumber,
  expectReceiptStatus,
  expectSettlement,
  generateBakcellPhone,
  selectPreset,
  startMobileTopUp,
} = require('./steps/mobileTopUp');
const { expect, test } = require('./support/fixtures');

const LARGE_CONTACT_COUNT = 5000;

test('tops up the own number', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 5000 });
  await phone.signIn(cardholder);
  await phone.tap('Mobile');
  await phone.expectText('Choose or type an amount');
  await phone.capture('mobile-first-use');

  await phone.pressKeys('12.5');
  await phone.expectText(/\+0\.12\s₼ cashback · \+100\sMB/);
  await confirmMobileTopUp(phone);

  await expectReceiptStatus(phone, 'Completed');
  await expectSettlement(sandbox, cardholder, { balanceMinor: 3750, creditsMinor: [1250] });
});

test('repeats the usual top-up in three taps, asking about a duplicate', async ({
  phone,
  sandbox,
}) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 129950 });
  const { subscriber_no: phoneNumber } = await createSavedNumber(sandbox, cardholder, 'Ana');
  await createSavedNumber(sandbox, cardholder, 'Rəşad Həsənov');
  await createSavedNumber(sandbox, cardholder, 'Nigar');
  await createMobileTopUp(sandbox, cardholder, generateBakcellPhone(), 500);
  await createMobileTopUp(sandbox, cardholder, phoneNumber, 1000);
  await phone.signIn(cardholder);

  await phone.tap('Mobile');
  await phone.getByRole('radio', 'Ana').click();
  await expect(phone.getButton('Continue')).toBeEnabled();
  await phone.capture('mobile-saved-number');
  await phone.tap('Continue');
  await phone.expectText('Pay again?');
  await phone.capture('mobile-confirm-duplicate');
  await approvePayment(phone);

  await expectReceiptStatus(phone, 'Completed');
  await phone.capture('mobile-receipt');
  await expectSettlement(sandbox, cardholder, {
    phoneNumber,
    balanceMinor: 127450,
    creditsMinor: [1000, 1000],
  });
});

test('tops up one of a contact’s mobiles, found in another spelling', async ({
  phone,
  sandbox,
}) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 5000 });
  await phone.signIn(cardholder);
  await startMobileTopUp(phone, '5');
  await phone.tap('Contacts');
  await phone.expectText('Nigar Əliyeva');
  await phone.capture('contacts-list');

  await phone.getField('Name or number').fill('Мамедов');
  await phone.tap(/İlham Məmmədov/);
  await phone.capture('contacts-several-mobiles');
  await phone.tap('+994 70 555 01 62');
  await phone.tap('Continue');
  await phone.expectText('Your first top-up to this number');
  await phone.capture('mobile-confirm-first');
  await approvePayment(phone);

  await expectReceiptStatus(phone, 'Completed');
  await expectSettlement(sandbox, cardholder, {
    phoneNumber: '+994705550162',
    balanceMinor: 4500,
    creditsMinor: [500],
  });
});

test('finds the last of 5,000 contacts', async ({ phone, sandbox }) => {
  const contacts = Array.from({ length: LARGE_CONTACT_COUNT }, (_, index) => ({
    name: `Contact ${index}`,
    numbers: [`050${2_000_000 + index}`],
  }));
  await phone.signIn(await sandbox.createCardholder(), { contacts });
  await phone.tap('Mobile');
  await phone.tap('Contacts');

  await phone.getField('Name or number').fill('4999');
  await phone.tap(/Contact 4999/);

  await expect(phone.getField('Mobile number')).toHaveValue('50 200 49 99');
});

test('tops up a pasted number when contacts are denied', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 5000 });
  await phone.signIn(cardholder, { contactsAccess: 'denied' });
  await startMobileTopUp(phone, '3');
  await phone.tap('Contacts');
  await phone.expectText('No access to contacts');
  await phone.capture('contacts-denied');

  await phone.tap('Type a number');
  await expect(phone.getField('Mobile number')).toBeFocused();
  await phone.getField('Mobile number').fill('+994 (0)99 555-01-73');
  await confirmMobileTopUp(phone);

  await expectReceiptStatus(phone, 'Completed');
  await expectSettlement(sandbox, cardholder, {
    phoneNumber: '+994995550173',
    balanceMinor: 4700,
    creditsMinor: [300],
  });
});

test('offers typing when the shared contacts lack the person', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder(), { contactsAccess: 'limited' });
  await phone.tap('Mobile');
  await phone.tap('Contacts');

  await phone.getField('Name or number').fill('Zaur');

  await phone.expectText('sharing only some contacts');
  await expect(phone.getButton('Type a number')).toBeVisible();
  await phone.capture('contacts-limited-no-match');
});

test('lists a contact that is added to a limited access', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder(), { contactsAccess: 'limited', contacts: [] });
  await phone.tap('Mobile');
  await phone.tap('Contacts');
  await phone.expectText('No contacts shared yet');
  await phone.capture('contacts-limited-empty');
  await phone.configureDevice({ contacts: [{ name: 'Zaur', numbers: ['050 555 01 90'] }] });

  await phone.tap('Choose contacts');

  await expect(phone.getButton(/Zaur/)).toBeVisible();
});

test('explains a landline', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder({ balance_minor: 5000 }));
  await startMobileTopUp(phone, '5');

  await phone.getField('Mobile number').fill('012 498 12 34');

  await phone.expectText('This isn’t a mobile number');
  await expect(phone.getButton('Continue')).toBeDisabled();
  await phone.capture('mobile-landline');
});

test('corrects and remembers the operator of a ported number', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 5000 });
  await sandbox.run('port_number', { phone: cardholder.phone, operator_id: 'nar' });
  await phone.signIn(cardholder);
  await startMobileTopUp(phone, '10');
  await confirmMobileTopUp(phone);
  await phone.expectText('This number isn’t with Azercell');
  await phone.capture('mobile-wrong-operator');

  await phone.tap('Operator: Azercell');
  await phone.capture('mobile-operators');
  await phone.getByRole('radio', 'Nar').click();
  await confirmMobileTopUp(phone);
  await phone.tap('Done');
  await phone.tap('Mobile');

  await expect(phone.getButton('Operator: Nar')).toBeVisible();
  await expectSettlement(sandbox, cardholder, { balanceMinor: 4000, creditsMinor: [1000] });
});

test('refuses an unknown subscriber beside the number', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 5000 });
  await phone.signIn(cardholder);
  await startMobileTopUp(phone, '10');

  await phone.getField('Mobile number').fill('0555540404');
  await confirmMobileTopUp(phone);

  await phone.expectText('Bakcell has no such number');
  await phone.capture('mobile-unknown-subscriber');
  expect(await sandbox.getBalance(cardholder)).toBe(5000);
});

test('offers a balance top-up when the balance is too low', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder({ balance_minor: 400 }));

  await startMobileTopUp(phone, '5');

  await expect(phone.getButton(/Available: 4\.00\s₼ · Top up/)).toBeVisible();
  await expect(phone.getButton('Continue')).toBeDisabled();
  await phone.capture('mobile-insufficient-balance');
});

test('offers to unfreeze a frozen card', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 5000 });
  await sandbox.callApi(cardholder, 'POST', '/card/freeze');
  await phone.signIn(cardholder);

  await startMobileTopUp(phone, '5');

  await expect(phone.getButton('Unfreeze card')).toBeVisible();
  await expect(phone.getButton('Continue')).toBeDisabled();
  await phone.capture('mobile-frozen');
});

test('loads the form on Retry after a server error', async ({ phone, sandbox }) => {
  const fault = { target: 'api', path_contains: '/mobile-numbers' };
  await phone.signIn(await sandbox.createCardholder());
  await sandbox.run('set_fault', { ...fault, mode: 'server_error' });
  await phone.tap('Mobile');
  await phone.expectText('We couldn’t load this');
  await phone.capture('mobile-error');
  await sandbox.run('set_fault', { ...fault, mode: 'delay', delay_seconds: 5 });

  await phone.tap('Retry');

  await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible();
  await phone.capture('mobile-loading');
  await expect(phone.getByRole('radio', 'Mine')).toBeChecked();
});

test('offers what is left of the daily limit', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 100000 });
  await createMobileTopUp(sandbox, cardholder, generateBakcellPhone(), 20000);
  await createMobileTopUp(sandbox, cardholder, generateBakcellPhone(), 20000);
  await phone.signIn(cardholder);
  await phone.tap('Mobile');
  await phone.pressKeys('150');
  await phone.expectText('Over the daily limit of 500');
  await phone.capture('mobile-daily-limit');

  await phone.tap('Change to 100 ₼');

  await expect(phone.getButton('Continue')).toBeEnabled();
});

test('repeats a top-up from its receipt', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder({ balance_minor: 5000 }));
  await phone.tap('Mobile');
  await phone.getField('Mobile number').fill('0775550191');
  await selectPreset(phone, '3');
  await confirmMobileTopUp(phone);

  await phone.tap('Repeat');

  await expect(phone.getField('Mobile number')).toHaveValue('77 555 01 91');
  await expect(phone.getByRole('radio', '3 ₼')).toBeChecked();
});

test('disables the passcode pad of an open payment while offline', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder({ balance_minor: 5000 }));
  await startMobileTopUp(phone, '3');
  await phone.tap('Continue');
  await phone.tap(/^Pay /);
  const digitKey = phone.getByRole('dialog').getByRole('button', { name: '4', exact: true });
  await expect(digitKey).toBeEnabled();

  await phone.setOffline(true);

  await expect(digitKey).toBeDisabled();
});
