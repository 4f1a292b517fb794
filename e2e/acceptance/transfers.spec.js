const { BANK_CARDS, topUpFromNewCard } = require('../steps/topUp');
const {
  approveTransfer,
  createRecipient,
  enterDestinationCard,
  reviewTransfer,
  selectRecipientByPhone,
} = require('../steps/transfer');
const { expect, test } = require('../support/fixtures');

test('3. tops up from a new card with no fee and saves the card', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder());

  await topUpFromNewCard(phone, '50', { label: 'Salary card' });

  await phone.expectText('0.00 AZN');
  await phone.tap('Done');
  await expect(phone.getBalance()).toHaveText('50.00 ₼');
  await phone.tap('Top up');
  await phone.tap('Change');
  await phone.expectText('Saved cards');
  await expect(phone.getByRole('radio', /Salary card.*1111/)).toBeVisible();
  await phone.capture('top-up-saved-cards');
});

test('4. disables a transfer above the balance and says why', async ({ phone, sandbox }) => {
  const recipient = await createRecipient(sandbox);
  await phone.signIn(await sandbox.createCardholder({ balance_minor: 1000 }));
  await selectRecipientByPhone(phone, recipient.phone);

  await phone.pressKeys('20');

  await phone.expectText('Insufficient balance');
  await expect(phone.getButton('Continue')).toBeDisabled();
  await phone.capture('transfer-insufficient-balance');
});

test('5. shows and charges the fee of a transfer to another bank', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder({ balance_minor: 10000 }));
  await enterDestinationCard(phone, BANK_CARDS.challenge);
  await phone.tap('Continue');

  await reviewTransfer(phone, '40');
  await expect(phone.page.getByRole('dialog').last()).toContainText(/Fee\s*0\.50\s₼/);
  await phone.capture('transfer-card-confirm');
  await approveTransfer(phone);

  await phone.tap('Done');
  await expect(phone.getBalance()).toHaveText('59.50 ₼');
});
