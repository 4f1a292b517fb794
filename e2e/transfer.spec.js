const { BANK_CARDS, saveCardAs } = require('./steps/topUp');
const {
  approveTransfer,
  createRecipient,
  createTransfer,
  enterDestinationCard,
  reviewTransfer,
  selectRecipientByPhone,
} = require('./steps/transfer');
const { expect, generatePhone, test } = require('./support/fixtures');

const createSender = (sandbox) => sandbox.createCardholder({ balance_minor: 10000 });

async function sendToCard(phone, number) {
  await enterDestinationCard(phone, number);
  await phone.tap('Continue');
  await reviewTransfer(phone, '40');
  await approveTransfer(phone);
}

test('updates both balances live as two users pay each other', async ({
  phone,
  secondPhone,
  sandbox,
}) => {
  const [sender, recipient] = [await createSender(sandbox), await createRecipient(sandbox)];
  await phone.signIn(sender);
  await secondPhone.signIn(recipient);

  await selectRecipientByPhone(phone, recipient.phone);
  await phone.getField('Note').fill('For the tickets');
  await phone.pressKeys('25');
  await phone.expectText('No fee');
  await phone.capture('transfer-amount');
  await phone.tap('Continue');
  await phone.expectText('Send to Rəşad H.');
  await phone.capture('transfer-confirm');
  await approveTransfer(phone);
  await phone.tap('Done');

  await secondPhone.expectText('Aysel M. sent you 25.00 ₼');
  await expect(secondPhone.getBalance()).toHaveText('25.00 ₼');

  await selectRecipientByPhone(secondPhone, sender.phone);
  await reviewTransfer(secondPhone, '0.01');
  await approveTransfer(secondPhone);

  await expect(phone.getBalance()).toHaveText('75.01 ₼');
});

test('shows the masked name of a picked contact', async ({ phone, sandbox }) => {
  const recipient = await createRecipient(sandbox);
  const contacts = [{ name: 'Qonşu', numbers: [recipient.phone.replace('+994', '0')] }];
  await phone.signIn(await createSender(sandbox), { contacts });
  await phone.tap('Transfer');

  await phone.tap('Choose from contacts');
  await phone.tap(/Qonşu/);

  await phone.expectText('Rəşad H.');
});

test('falls back to typing when contacts are denied', async ({ phone, sandbox }) => {
  await phone.signIn(await createSender(sandbox), { contactsAccess: 'denied' });
  await phone.tap('Transfer');

  await phone.tap('Choose from contacts');
  await phone.tap('Type a number');

  await expect(phone.getField('Mobile number')).toBeFocused();
});

test('offers recent recipients', async ({ phone, sandbox }) => {
  const sender = await createSender(sandbox);
  await createTransfer(sandbox, sender, await createRecipient(sandbox), 100);
  const friend = await createRecipient(sandbox, { first_name: 'Nigar', last_name: 'Quliyeva' });
  await createTransfer(sandbox, sender, friend, 100);
  await phone.signIn(sender);

  await phone.tap('Transfer');
  await expect(phone.getButton(/Rəşad H\. \+994/)).toBeVisible();
  await phone.capture('transfer-recent');
  await phone.tap(/Nigar Q\. \+994/);

  await expect(phone.getButton('Enter an amount')).toBeDisabled();
});

test('keeps the typed number when going back from the amount', async ({ phone, sandbox }) => {
  const recipient = await createRecipient(sandbox);
  await phone.signIn(await createSender(sandbox));
  await selectRecipientByPhone(phone, recipient.phone);
  await phone.expectText('Available: 100.00 ₼');

  await phone.tap('Back');

  await phone.expectText('On Zumrud');
  await phone.capture('transfer-recipient-found');
});

test('finds a recipient by name in another spelling', async ({ phone, sandbox }) => {
  const options = { first_name: 'Xəyalə', last_name: 'Şıxəliyeva', findable: true };
  const recipient = await createRecipient(sandbox, options);
  await phone.signIn(await createSender(sandbox));
  await phone.tap('Transfer');
  await phone.expectText('Free and instant');
  await phone.capture('transfer-empty');
  await phone.openTab('By name');
  await phone.capture('transfer-name-prompt');

  await phone.getField('First name or surname').fill('khayala');
  await phone.expectText('Xəyalə Ş.');
  await phone.capture('transfer-name-results');
  await phone.tap(/Xəyalə Ş\./);
  await reviewTransfer(phone, '5');
  await approveTransfer(phone);

  await phone.expectText('Completed');
  expect(await sandbox.getBalance(recipient)).toBe(500);
});

test('does not find a user who is not findable', async ({ phone, sandbox }) => {
  await createRecipient(sandbox, { first_name: 'Tural' });
  await phone.signIn(await createSender(sandbox));
  await phone.tap('Transfer');
  await phone.openTab('By name');

  await phone.getField('First name or surname').fill('Tural');

  await phone.expectText('Nobody found');
  await phone.capture('transfer-name-no-results');
});

test('switches to a card in one tap when the number has no account', async ({ phone, sandbox }) => {
  await phone.signIn(await createSender(sandbox));
  await phone.tap('Transfer');
  await phone.getField('Mobile number').fill(generatePhone());
  await phone.expectText('This person has no Zumrud account');
  await phone.capture('transfer-no-account');

  await phone.tap('Send to their card instead');

  await expect(phone.getField('Card number')).toBeVisible();
});

test('reuses a saved destination card', async ({ phone, sandbox }) => {
  await phone.signIn(await createSender(sandbox));
  await enterDestinationCard(phone, BANK_CARDS.challenge);
  await saveCardAs(phone, 'Ana');
  await phone.capture('transfer-new-card');
  await phone.tap('Continue');
  await reviewTransfer(phone, '10');
  await approveTransfer(phone);
  await phone.tap('Done');

  await phone.tap('Transfer');
  await phone.openTab('To a card');
  await phone.expectText('Saved cards');
  await phone.capture('transfer-saved-cards');
  await phone.tap(/Ana.*1111/);
  await reviewTransfer(phone, '20');
  await approveTransfer(phone);

  await phone.tap('Done');
  await expect(phone.getBalance()).toHaveText('69.00 ₼');
});

test('pays a Zumrud card as a free transfer to its holder', async ({ phone, sandbox }) => {
  const recipient = await createRecipient(sandbox);
  const card = await sandbox.run('get_card_details', { phone: recipient.phone });
  await phone.signIn(await createSender(sandbox));
  await enterDestinationCard(phone, card.card_number);
  await phone.tap('Continue');

  await reviewTransfer(phone, '40');
  await phone.expectText('Send to Rəşad H.');
  await approveTransfer(phone);

  await phone.tap('Done');
  await expect(phone.getBalance()).toHaveText('60.00 ₼');
});

test('counts the fee against the balance', async ({ phone, sandbox }) => {
  await phone.signIn(await createSender(sandbox));
  await enterDestinationCard(phone, BANK_CARDS.challenge);
  await phone.tap('Continue');

  await phone.pressKeys('100');

  await phone.expectText('Fee 1.00 ₼');
  await phone.expectText('Insufficient balance');
  await expect(phone.getButton('Continue')).toBeDisabled();
  await phone.capture('transfer-fee-above-balance');
});

test('says what is left of the daily limit', async ({ phone, sandbox }) => {
  const sender = await sandbox.createCardholder({ balance_minor: 900000 });
  const recipient = await createRecipient(sandbox);
  await createTransfer(sandbox, sender, recipient, 480000);
  await phone.signIn(sender);
  await selectRecipientByPhone(phone, recipient.phone);

  await phone.pressKeys('201');

  await phone.expectText('Over your daily limit. Left today: 200 ₼');
  await expect(phone.getButton('Continue')).toBeDisabled();
  await phone.capture('transfer-daily-limit');
});

test('disables a transfer while the card is frozen', async ({ phone, sandbox }) => {
  const [sender, recipient] = [await createSender(sandbox), await createRecipient(sandbox)];
  await sandbox.callApi(sender, 'POST', '/card/freeze');
  await phone.signIn(sender);
  await selectRecipientByPhone(phone, recipient.phone);

  await phone.pressKeys('5');

  await phone.expectText('Card is frozen');
  await expect(phone.getButton('Continue')).toBeDisabled();
  await phone.capture('transfer-frozen');
});

test('disables a transfer when the connection drops', async ({ phone, sandbox }) => {
  const recipient = await createRecipient(sandbox);
  await phone.signIn(await createSender(sandbox));
  await selectRecipientByPhone(phone, recipient.phone);
  await phone.pressKeys('5');
  await expect(phone.getButton('Continue')).toBeEnabled();

  await phone.setOffline(true);

  await phone.expectText('You’re offline');
  await expect(phone.getButton('Continue')).toBeDisabled();
  await phone.capture('transfer-offline');
});

test('repeats a transfer from its receipt', async ({ phone, sandbox }) => {
  const sender = await createSender(sandbox);
  await createTransfer(sandbox, sender, await createRecipient(sandbox), 1250);
  await phone.signIn(sender);
  await phone.tap(/Rəşad H\./);

  await phone.tap('Repeat');
  await phone.tap('Continue');
  await approveTransfer(phone);

  await phone.tap('Done');
  await expect(phone.getBalance()).toHaveText('75.00 ₼');
});

test('returns the money when the bank declines a payout', async ({ phone, sandbox }) => {
  await phone.signIn(await createSender(sandbox));

  await sendToCard(phone, BANK_CARDS.declined);

  await phone.expectText('the bank declined the card');
  await phone.capture('transfer-failed');
  await phone.tap('Done');
  await expect(phone.getBalance()).toHaveText('100.00 ₼');
});

test('keeps a timed-out payout pending until a poll completes it', async ({ phone, sandbox }) => {
  const sender = await createSender(sandbox);
  await phone.signIn(sender);
  await sandbox.run('set_fault', {
    target: 'acquirer',
    mode: 'timeout_after_success',
    path_contains: 'PUT',
  });
  await sendToCard(phone, BANK_CARDS.challenge);
  await phone.expectText('Pending');
  await phone.capture('transfer-pending');

  await sandbox.run('run_job', { job: 'poll_card_transfers', at: new Date(Date.now() + 20_000) });

  await phone.expectText(/^Completed$/);
  expect(await sandbox.getBalance(sender)).toBe(5950);
});
