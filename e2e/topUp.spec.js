const {
  BANK_CARDS,
  confirmTopUp,
  createSavedCard,
  fillNewCard,
  getBankButton,
  selectNewCard,
} = require('./steps/topUp');
const { expect, test } = require('./support/fixtures');

async function openChallenge(phone, cardholder) {
  await phone.signIn(cardholder);
  await selectNewCard(phone);
  await confirmTopUp(phone, '50');
  await expect(getBankButton(phone, 'Approve')).toBeVisible();
}

test('tops up from a saved card without retyping it', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await createSavedCard(sandbox, cardholder, 'Salary card');
  await phone.signIn(cardholder);
  await phone.tap('Top up');

  await phone.getByRole('radio', /^50/).click();
  await phone.capture('top-up-amount');
  await phone.tap(/^Top up 50/);
  await phone.expectText('Top up your balance');
  await phone.capture('top-up-confirm');
  await phone.tap('Confirm');

  await phone.tap('Done');
  await expect(phone.getBalance()).toHaveText('100.00 ₼');
});

test('explains each wrong card field and keeps what was typed', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder());
  await phone.tap('Top up');
  await phone.expectText('Fee 0.00 AZN');
  await phone.capture('top-up-no-card');
  await phone.tap('Enter card details');

  await phone.getField('Card number').fill('4111-1111-1111-1112');
  await phone.getField('Expiry').fill('1/20');
  await phone.tap('Use this card');

  await phone.expectText('This isn’t a valid card number');
  await phone.expectText('This card has expired');
  await phone.expectText('Enter the 3 digits on the back');
  await expect(phone.getField('Card number')).toHaveValue('4111 1111 1111 1112');
  await phone.capture('top-up-card-errors');
});

test('switches from a saved card to a new one', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await createSavedCard(sandbox, cardholder, 'Salary card');
  await phone.signIn(cardholder);
  await phone.tap('Top up');

  await phone.tap('Change');
  await phone.tap('New card');
  await fillNewCard(phone, { label: 'Savings' });
  await phone.capture('top-up-new-card');
  await phone.tap('Use this card');

  await phone.expectText('•••• 1111');
});

test('disables an amount above the largest top-up', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder());
  await selectNewCard(phone);

  await phone.pressKeys('5000.01');

  await phone.expectText('The largest top-up is 5,000 ₼');
  await expect(phone.getButton(/^Top up \d/)).toBeDisabled();
  await phone.capture('top-up-too-large');
});

test('refuses a Zumrud card beside the card', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  const card = await sandbox.run('get_card_details', { phone: cardholder.phone });
  await phone.signIn(cardholder);
  await selectNewCard(phone, { number: card.card_number });

  await confirmTopUp(phone, '50');

  await expect(phone.getButton('Confirm')).toBeHidden();
  await phone.expectText('This is a Zumrud card');
  await phone.capture('top-up-own-card');
});

test('shows why the bank declined a card', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder());
  await selectNewCard(phone, { number: BANK_CARDS.declined });

  await confirmTopUp(phone, '50');

  await phone.expectText('the bank declined the card');
  await phone.capture('top-up-declined');
});

test('leaves the balance unchanged when 3-D Secure is declined', async ({ phone, sandbox }) => {
  await openChallenge(phone, await sandbox.createCardholder());
  await phone.capture('top-up-challenge');

  await getBankButton(phone, 'Decline').click();

  await phone.expectText('the bank’s check wasn’t passed');
  await phone.tap('Done');
  await expect(phone.getBalance()).toHaveText('0.00 ₼');
});

test('cancels a top-up during 3-D Secure', async ({ phone, sandbox }) => {
  await openChallenge(phone, await sandbox.createCardholder());

  await phone.tap('Cancel top-up');

  await phone.expectText('you cancelled it');
});

test('disables Cancel top-up while offline', async ({ phone, sandbox }) => {
  await openChallenge(phone, await sandbox.createCardholder());

  await phone.setOffline(true);

  await expect(phone.getButton('Cancel top-up')).toBeDisabled();
});

test('keeps a typed card after a look at the terminals', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder());
  await selectNewCard(phone);

  await phone.openTab('At a terminal');
  await phone.openTab('From card');

  await phone.expectText(/•••• 1111/);
});

test('resumes 3-D Secure after a restart', async ({ phone, sandbox }) => {
  await openChallenge(phone, await sandbox.createCardholder());
  await phone.restart();
  await phone.enterPasscode();

  await phone.tap('Top up');
  await phone.expectText('Your bank is waiting for you to confirm 50.00 ₼');
  await phone.capture('top-up-unfinished');
  await phone.tap('Continue');
  await getBankButton(phone, 'Approve').click();

  await phone.tap('Done');
  await expect(phone.getBalance()).toHaveText('50.00 ₼');
});

test('fails a top-up whose 3-D Secure check was abandoned', async ({ phone, sandbox }) => {
  await openChallenge(phone, await sandbox.createCardholder());

  await sandbox.run('run_job', { job: 'poll_topups', at: new Date(Date.now() + 16 * 60_000) });

  await phone.expectText('the bank’s check timed out');
});

test('waits for the bank through an acquirer outage', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder());
  await selectNewCard(phone, { number: BANK_CARDS.noChallenge });
  await sandbox.run('set_fault', {
    target: 'acquirer',
    mode: 'timeout_after_success',
    path_contains: '/charges',
  });

  await confirmTopUp(phone, '50');
  await phone.expectText('Waiting for your bank');
  await phone.capture('top-up-waiting');
  await sandbox.run('clear_faults');

  await phone.expectText('Completed');
});

test('repeats a top-up from its receipt', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await createSavedCard(sandbox, cardholder, 'Salary card');
  await phone.signIn(cardholder);
  await phone.tap(/4242/);

  await phone.tap('Repeat');

  await expect(phone.getButton(/^Top up 50/)).toBeEnabled();
});

test('does not switch to a saved card when retrying a declined one', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await createSavedCard(sandbox, cardholder, 'Salary card');
  await phone.signIn(cardholder);
  await phone.tap('Top up');
  await phone.tap('Change');
  await phone.tap('New card');
  await fillNewCard(phone, { number: BANK_CARDS.declined });
  await phone.tap('Use this card');
  await confirmTopUp(phone, '20');

  await phone.tap('Try again');

  await expect(phone.getButton(/Choose a card/)).toBeVisible();
});

test('renames and deletes a saved card in Profile', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await createSavedCard(sandbox, cardholder, 'Salary card');
  await phone.signIn(cardholder);
  await phone.openTab('Profile');
  await phone.tap('Saved cards and payees');

  await phone.tap('Rename card •••• 4242');
  await phone.getField('Card name (optional)').fill('Savings');
  await phone.capture('saved-cards-rename');
  await phone.tap('Save');
  await expect(phone.getButton('Save')).toBeHidden();
  await phone.expectText('Savings');
  await phone.capture('saved-cards-list');
  await phone.tap('Delete card •••• 4242');
  await phone.capture('saved-cards-delete');
  await phone.tap('Delete');

  await phone.expectText('No saved cards');
});

test('offers Retry when Top up fails to load', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder());
  await sandbox.run('set_fault', { target: 'api', mode: 'server_error', path_contains: '/topups' });
  await phone.tap('Top up');
  await phone.expectText('We couldn’t load this');
  await phone.capture('top-up-error');
  await sandbox.run('set_fault', { target: 'api', mode: 'delay', path_contains: '/topups' });

  await phone.tap('Retry');
  await phone.capture('top-up-loading');

  await phone.expectText('Fee 0.00 AZN');
});

test('stores no card number on the phone', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder());
  await selectNewCard(phone);
  await sandbox.run('set_fault', { target: 'api', mode: 'server_error', path_contains: '/topups' });

  await confirmTopUp(phone, '50');
  await phone.expectText('We couldn’t confirm this payment');

  const storedText = JSON.stringify(await phone.page.context().storageState());
  expect(storedText).toContain('topup_card');
  expect(storedText).not.toMatch(/4111 ?1111/);
});
