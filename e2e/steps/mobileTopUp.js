const { randomUUID } = require('node:crypto');

const { expect, generatePhone, PASSCODE } = require('../support/fixtures');

const generateBakcellPhone = () => generatePhone().replace('+99450', '+99455');

/** Tops up a Bakcell number through the API. */
function createMobileTopUp(sandbox, cardholder, phoneNumber, amountMinor) {
  return sandbox.callApi(cardholder, 'POST', '/payments', {
    idempotency_key: randomUUID(),
    approval: { passcode: PASSCODE },
    biller_id: 'bakcell',
    subscriber_no: phoneNumber,
    amount_minor: amountMinor,
  });
}

/** Saves a Bakcell number through the API. */
function createSavedNumber(sandbox, cardholder, nickname, phoneNumber = generateBakcellPhone()) {
  const body = { biller_id: 'bakcell', subscriber_no: phoneNumber, nickname };
  return sandbox.callApi(cardholder, 'POST', '/payees', body);
}

/** Opens the top-up screen from Home, and picks a preset amount such as '10'. */
async function startMobileTopUp(phone, presetAmount) {
  await phone.tap('Mobile');
  await selectPreset(phone, presetAmount);
}

const selectPreset = (phone, amount) => phone.getByRole('radio', `${amount} ₼`).click();

async function approvePayment(phone) {
  await phone.tap(/^Pay /);
  await phone.enterPasscode();
}

async function confirmMobileTopUp(phone) {
  await phone.tap('Continue');
  await approvePayment(phone);
}

const expectReceiptStatus = (phone, status) =>
  expect(phone.page.getByTestId('receipt')).toContainText(status);

/** Checks the cardholder's balance, and the amounts that operators credited to `phoneNumber`. */
async function expectSettlement(sandbox, cardholder, expected) {
  const { phoneNumber = cardholder.phone, balanceMinor, creditsMinor } = expected;
  const credits = await sandbox.listRecords('operator_credits', { phone: phoneNumber });
  expect(credits.map((credit) => credit.amount_minor)).toEqual(creditsMinor);
  expect(await sandbox.getBalance(cardholder)).toBe(balanceMinor);
}

module.exports = {
  approvePayment,
  confirmMobileTopUp,
  createMobileTopUp,
  createSavedNumber,
  expectReceiptStatus,
  expectSettlement,
  generateBakcellPhone,
  selectPreset,
  startMobileTopUp,
};
