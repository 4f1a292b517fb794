/** The sandbox acquirer's cards. */
const BANK_CARDS = {
  challenge: '4111 1111 1111 1111',
  noChallenge: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
};

/** Turns on "Save card" in the open card form, and names the card. */
async function saveCardAs(phone, label) {
  await phone.getByRole('switch', /Save card/).click();
  await phone.getField('Card name (optional)').fill(label);
}

/** Fills the open "New card" sheet. With `label`, the card is to be saved. */
async function fillNewCard(phone, { number = BANK_CARDS.challenge, label } = {}) {
  await phone.getField('Card number').fill(number);
  await phone.getField('Expiry').fill('1249');
  await phone.getField('CVV').fill('123');
  if (label) await saveCardAs(phone, label);
}

/** From Home, opens Top up and selects a new card. */
async function selectNewCard(phone, card) {
  await phone.tap('Top up');
  await phone.tap(/New card/);
  await fillNewCard(phone, card);
  await phone.tap('Use this card');
}

async function confirmTopUp(phone, amount) {
  await phone.pressKeys(amount);
  await phone.tap(/^Top up \d/);
  await phone.tap('Confirm');
}

/** Finds "Approve" or "Decline" on the bank's 3-D Secure page. */
const getBankButton = (phone, name) =>
  phone.page.frameLocator('iframe').getByRole('button', { name });

/** From Home, tops up `amount` (keypad text such as '50') through 3-D Secure, up to the receipt. */
async function topUpFromNewCard(phone, amount, card) {
  await selectNewCard(phone, card);
  await confirmTopUp(phone, amount);
  await getBankButton(phone, 'Approve').click();
  await phone.expectText('Completed');
}

/** Saves a top-up card through the API, which also adds 50 AZN. */
function createSavedCard(sandbox, cardholder, label) {
  return sandbox.callApi(cardholder, 'POST', '/topups', {
    idempotency_key: crypto.randomUUID(),
    amount_minor: 5000,
    card: { number: BANK_CARDS.noChallenge, expiry: '12/49', cvv: '123' },
    save_card: true,
    card_label: label,
  });
}

module.exports = {
  BANK_CARDS,
  confirmTopUp,
  createSavedCard,
  fillNewCard,
  getBankButton,
  saveCardAs,
  selectNewCard,
  topUpFromNewCard,
};
