const ELECTRICITY = { biller_id: 'azerishiq', subscriber_no: '102030405060708' };

/** Saves the electricity bill as a payee that owes `dueMinor`. */
async function createElectricityPayee(sandbox, cardholder, dueMinor) {
  await sandbox.run('set_amount_due', { ...ELECTRICITY, due_minor: dueMinor });
  return sandbox.callApi(cardholder, 'POST', '/payees', {
    ...ELECTRICITY,
    nickname: 'Home electricity',
  });
}

async function openBiller(phone, category, billerName) {
  await phone.openTab('Payments');
  await phone.tap(category);
  await phone.tap(new RegExp(`^${billerName}`));
}

async function lookUpBill(phone, label, identifier) {
  await phone.getField(label).fill(identifier);
  await phone.tap('Continue');
}

async function confirmBill(phone, amountText) {
  await phone.tap('Continue');
  await phone.tap(`Pay ${amountText} ₼`);
  await phone.enterPasscode();
}

/** Turns on autopay for the electricity payee. */
async function turnOnAutopay(phone, { day, maximum }) {
  await phone.openTab('Payments');
  await phone.tap(/^Home electricity/);
  await phone.getByRole('switch', /^Autopay/).click();
  await phone.getField('Maximum amount, ₼').fill(maximum);
  await phone.getByRole('radio', String(day)).click();
  await phone.capture('autopay-edit');
  await phone.tap('Turn on');
  await phone.enterPasscode();
  await phone.expectText(/^Next: /);
}

module.exports = {
  confirmBill,
  createElectricityPayee,
  ELECTRICITY,
  lookUpBill,
  openBiller,
  turnOnAutopay,
};
