const {
  confirmMobileTopUp,
  createSavedNumber,
  expectSettlement,
  generateBakcellPhone,
  startMobileTopUp,
} = require('./steps/mobileTopUp');
const { expect, PASSCODE, test } = require('./support/fixtures');

async function createMonthlyTopUp(sandbox, cardholder) {
  const { id } = await createSavedNumber(sandbox, cardholder, 'Ana');
  const schedule = { day: 5, max_minor: 1000, approval: { passcode: PASSCODE } };
  return sandbox.callApi(cardholder, 'PUT', `/payees/${id}/autopay`, schedule);
}

async function openSavedNumber(phone, nickname) {
  await phone.tap('Mobile');
  await phone.getByRole('radio', nickname).click();
  await phone.tap('Schedule and settings');
}

test('makes a top-up monthly from its receipt, and pays it on the day', async ({
  phone,
  sandbox,
}) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 5000 });
  const phoneNumber = generateBakcellPhone();
  await phone.signIn(cardholder);
  await startMobileTopUp(phone, '10');
  await phone.getField('Mobile number').fill(phoneNumber);
  await confirmMobileTopUp(phone);

  await phone.tap('Monthly');
  await phone.getField('Name').fill('Ana');
  await phone.capture('monthly-name');
  await phone.tap('Continue');
  await phone.getByRole('radio', '15').click();
  await phone.capture('monthly-schedule');
  await phone.tap('Turn on');
  await phone.enterPasscode();
  await phone.expectText(/Next: 15 \w+( \d{4})?, 09:00/);
  await sandbox.run('run_autopay_now', { phone: cardholder.phone });

  await phone.expectText(/^Paid on /);
  await phone.capture('monthly-paid');
  await expectSettlement(sandbox, cardholder, {
    phoneNumber,
    balanceMinor: 3000,
    creditsMinor: [1000, 1000],
  });
});

test('notifies about a skipped top-up with its reason', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 500 });
  const { subscriber_no: phoneNumber } = await createMonthlyTopUp(sandbox, cardholder);
  await phone.signIn(cardholder);

  await sandbox.run('run_autopay_now', { phone: cardholder.phone });
  await phone.tap(/Monthly top-up skipped.*your balance is too low/);

  await phone.expectText(/^Not paid on /);
  await phone.capture('monthly-skipped');
  await expectSettlement(sandbox, cardholder, { phoneNumber, balanceMinor: 500, creditsMinor: [] });
});

test('pauses a monthly top-up, then removes it', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await createMonthlyTopUp(sandbox, cardholder);
  await phone.signIn(cardholder);
  await openSavedNumber(phone, 'Ana');

  await phone.getByRole('switch', /Monthly top-up/).click();
  await phone.expectText('Paused');
  await phone.capture('monthly-paused');
  await phone.tap('Remove schedule');
  await phone.tap('Remove');

  await phone.expectText('Never run out of credit');
  await phone.capture('monthly-off');
});

test('saves a contact’s number under the contact’s name', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder());
  await phone.tap('Mobile');
  await phone.tap('Contacts');
  await phone.tap(/Nigar Əliyeva/);

  await phone.tap('Save number');
  await expect(phone.getField('Name')).toHaveValue('Nigar Əliyeva');
  await phone.capture('mobile-save-number');
  await phone.tap('Save');

  await expect(phone.getButton('Schedule and settings')).toBeVisible();
});

test('renames a saved number, then deletes it', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await createSavedNumber(sandbox, cardholder, 'Ana');
  await phone.signIn(cardholder);
  await openSavedNumber(phone, 'Ana');

  await phone.tap('Rename');
  await phone.getField('Name').fill('Nənə');
  await phone.tap('Save');
  await expect(phone.getByRole('heading', 'Nənə')).toBeVisible();
  await phone.tap('Delete');
  await phone.expectText('Delete “Nənə”?');
  await phone.capture('mobile-delete-number');
  await phone.tap('Delete');

  await expect(phone.getButton('Save number')).toBeVisible();
  await expect(phone.getByRole('radio', 'Nənə')).toBeHidden();
});
