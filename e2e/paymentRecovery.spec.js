const { BANK_CARDS, confirmTopUp, fillNewCard } = require('./steps/topUp');
const {
  approveTransfer,
  createRecipient,
  reviewTransfer,
  selectRecipientByPhone,
} = require('./steps/transfer');
const { expect, test: baseTest } = require('./support/fixtures');

const test = baseTest.extend({
  /** Has 50 AZN, and has selected the recipient of a transfer. */
  async sender({ phone, sandbox }, provide) {
    const sender = await sandbox.createCardholder({ balance_minor: 5000 });
    const recipient = await createRecipient(sandbox);
    await phone.signIn(sender);
    await selectRecipientByPhone(phone, recipient.phone);
    await provide(sender);
  },
});

test('shows the receipt when the sheet is closed after a lost response', async ({
  phone,
  sandbox,
  sender,
}) => {
  await reviewTransfer(phone, '40');
  await sandbox.run('set_fault', { target: 'api', mode: 'timeout_after_success' });
  await approveTransfer(phone);
  await phone.expectText('you won’t be charged twice');
  await sandbox.run('clear_faults');

  await phone.tap('Close');

  await phone.expectText('Sent to Rəşad H.');
  await phone.tap('Done');
  await expect(phone.getBalance()).toHaveText('10.00 ₼');
  expect(await sandbox.getBalance(sender)).toBe(1000);
});

test('returns to the transfer after a top-up that it needed', async ({
  phone,
  sandbox,
  sender,
}) => {
  await phone.pressKeys('70');
  await phone.tap(/Top up/);
  await phone.tap(/New card/);
  await fillNewCard(phone, { number: BANK_CARDS.noChallenge });
  await phone.tap('Use this card');
  await confirmTopUp(phone, '30');

  await phone.tap('Done');
  await phone.tap('Continue');
  await approveTransfer(phone);

  await phone.expectText('Sent to Rəşad H.');
  expect(await sandbox.getBalance(sender)).toBe(1000);
});
