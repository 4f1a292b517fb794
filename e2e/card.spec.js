const { getCardDetails, openCard } = require('./steps/card');
const { createTransfer } = require('./steps/transfer');
const { expect, test } = require('./support/fixtures');

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

/** Signs a new cardholder in, and opens the Card screen. */
async function openNewCard({ phone, sandbox }, device) {
  const cardholder = await sandbox.createCardholder({ balance_minor: 50000 });
  await phone.signIn(cardholder, device);
  await openCard(phone);
  return cardholder;
}

test('reveals the details after the passcode, until the user leaves', async ({
  phone,
  sandbox,
}) => {
  const cardholder = await openNewCard({ phone, sandbox });
  const { formattedNumber, cvv } = await getCardDetails(sandbox, cardholder);

  await phone.tap('Show details');
  await phone.enterPasscode();

  await phone.expectText(formattedNumber);
  await phone.expectText(`CVV ${cvv}`);
  await expect(phone.getText('Enter your passcode')).toBeHidden();
  await phone.capture('card-revealed');
  await phone.tap('Back');
  await openCard(phone);
  await expect(phone.getText(formattedNumber)).toBeHidden();
});

test('reveals the details from the card number on Home', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ has_biometrics: true });
  const { formattedNumber } = await getCardDetails(sandbox, cardholder);
  await phone.signIn(cardholder);

  await phone.tap(/^Show details of card/);

  await phone.expectText(formattedNumber);
});

test('keeps the details hidden after a wrong passcode', async ({ phone, sandbox }) => {
  const cardholder = await openNewCard({ phone, sandbox });
  const { formattedNumber } = await getCardDetails(sandbox, cardholder);

  await phone.tap('Show details');
  await phone.enterPasscode('739104');

  await phone.expectText('Wrong passcode. 4 attempts left.');
  await expect(phone.getText(formattedNumber)).toBeHidden();
  await phone.capture('card-wrong-passcode');
});

test('copies the number without storing it on the phone', async ({ phone, page, sandbox }) => {
  const cardholder = await openNewCard({ phone, sandbox });
  const { card_number: cardNumber } = await getCardDetails(sandbox, cardholder);

  await phone.tap('Copy number');
  await phone.enterPasscode();

  await phone.expectText('Card number copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(cardNumber);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(cardNumber);
});

test('declines a purchase while frozen, and says why', async ({ phone, sandbox }) => {
  const cardholder = await openNewCard({ phone, sandbox });
  await phone.tap('Freeze');
  await phone.expectText('Purchases, transfers, bills and autopay are stopped.');
  await phone.capture('card-frozen');
  await phone.tap('Back');

  await sandbox.run('make_purchase', { phone: cardholder.phone, amount_minor: 1600 });

  await phone.expectText('Məhəllə Market: 16.00 ₼. Your card is frozen.');
  await phone.expectText('Declined: card is frozen');
  await expect(phone.getBalance()).toHaveText('500.00 ₼');
  await phone.capture('card-purchase-declined');
});

test('pays again after unfreezing with the passcode', async ({ phone, sandbox }) => {
  const cardholder = await openNewCard({ phone, sandbox });
  await phone.tap('Freeze');

  await phone.tap('Unfreeze');
  await phone.enterPasscode();

  await expect(phone.getButton('Freeze')).toBeVisible();
  await sandbox.run('make_purchase', { phone: cardholder.phone, amount_minor: 1600 });
  await phone.tap('Back');
  await expect(phone.getBalance()).toHaveText('484.00 ₼');
});

test('warns when the card could not be frozen', async ({ phone, sandbox }) => {
  await openNewCard({ phone, sandbox });
  await sandbox.run('set_fault', { target: 'api', mode: 'server_error', path_contains: '/freeze' });

  await phone.tap('Freeze');

  await phone.expectText('We couldn’t freeze your card');
  await phone.capture('card-freeze-failed');
});

for (const { switchName, channel } of [
  { switchName: /^Online payments/, channel: 'online' },
  { switchName: /^Contactless payments/, channel: 'contactless' },
]) {
  test(`declines ${channel} purchases once their switch is off`, async ({ phone, sandbox }) => {
    const cardholder = await openNewCard({ phone, sandbox });
    const savedResponse = phone.page.waitForResponse(
      (response) => response.request().method() === 'PATCH',
    );

    await phone.getByRole('switch', switchName).click();

    await savedResponse;
    await expect(phone.getByRole('switch', switchName)).not.toBeChecked();
    await phone.capture(`card-${channel}-off`);
    await sandbox.run('make_purchase', { phone: cardholder.phone, amount_minor: 1600, channel });
    await phone.expectText('payments are turned off.');
  });
}

test('adds the card to the phone wallet', async ({ phone, sandbox }) => {
  await openNewCard({ phone, sandbox });

  await phone.tap('Add to phone wallet');
  await phone.enterPasscode();

  await phone.expectText(/^Added/);
  await phone.capture('card-wallet-added');
});

test('hides the wallet button and gives the reason', async ({ phone, sandbox }) => {
  await openNewCard({ phone, sandbox }, { walletUnavailableReason: 'no_screen_lock' });

  await phone.expectText('The wallet needs a screen lock on this phone');
  await expect(phone.getButton('Add to phone wallet')).toBeHidden();
  await phone.capture('card-wallet-unavailable');
});

test('shows how much of today’s transfer limit is used', async ({ phone, sandbox }) => {
  const cardholder = await openNewCard({ phone, sandbox });

  await createTransfer(sandbox, cardholder, await sandbox.createCardholder(), 12000);

  await phone.expectText('120 ₼ of 5,000 ₼');
  await phone.capture('card');
});

test('disables the controls offline', async ({ phone, sandbox }) => {
  await openNewCard({ phone, sandbox });

  await phone.setOffline(true);

  await expect(phone.getButton('Freeze')).toBeDisabled();
  await expect(phone.getButton('Show details')).toBeDisabled();
  await phone.capture('card-offline');
});
