const { PASSCODE } = require('../support/fixtures');

const createRecipient = (sandbox, options) =>
  sandbox.createCardholder({ first_name: 'Rəşad', last_name: 'Həsənov', ...options });

/** From Home, opens Transfer and selects the user who has mobile `number`. */
async function selectRecipientByPhone(phone, number) {
  await phone.tap('Transfer');
  await phone.getField('Mobile number').fill(number);
  await phone.expectText('On Zumrud');
  await phone.tap('Continue');
}

/** From Home, opens Transfer and types a card's `number`. */
async function enterDestinationCard(phone, number) {
  await phone.tap('Transfer');
  await phone.openTab('To a card');
  await phone.getField('Card number').fill(number);
}

/** Types `amount` (keypad text such as '40') and opens the confirm sheet. */
async function reviewTransfer(phone, amount) {
  await phone.pressKeys(amount);
  await phone.tap('Continue');
}

async function approveTransfer(phone) {
  await phone.tap(/^Send \d/);
  await phone.enterPasscode();
}

/** Pays a user through the API. */
function createTransfer(sandbox, sender, recipient, amountMinor) {
  return sandbox.callApi(sender, 'POST', '/transfers', {
    idempotency_key: crypto.randomUUID(),
    amount_minor: amountMinor,
    recipient_id: recipient.user_id,
    approval: { passcode: PASSCODE },
  });
}

module.exports = {
  approveTransfer,
  createRecipient,
  createTransfer,
  enterDestinationCard,
  reviewTransfer,
  selectRecipientByPhone,
};
