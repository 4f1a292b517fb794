const { enterWrongPasscodes, signInBySms } = require('./steps/auth');
const { createElectricityPayee, turnOnAutopay } = require('./steps/bills');
const { getMonthCashback, getMonthData, makePurchase, openBonuses } = require('./steps/bonuses');
const { openTerminals } = require('./steps/terminals');
const { BANK_CARDS, topUpFromNewCard } = require('./steps/topUp');
const {
  approveTransfer,
  createRecipient,
  enterDestinationCard,
  reviewTransfer,
  selectRecipientByPhone,
} = require('./steps/transfer');
const { fillDetails, launchAsApplicant } = require('./steps/verification');
const { expect, generatePhone, test } = require('./support/fixtures');

test('1. stops a 17-year-old at ID details', async ({ phone }) => {
  await phone.launch();
  await signInBySms(phone, generatePhone());

  await fillDetails(phone, { birthDate: `${new Date().getFullYear() - 17}-01-01` });

  await phone.expectText('Must be 18+');
  await expect(phone.getButton('Continue')).toBeDisabled();
  await phone.capture('verification-details-underage');
});

test('2. rejects passcode 123456, accepts 482915 and offers biometrics', async ({
  phone,
  sandbox,
}) => {
  const applicant = await launchAsApplicant(phone, { last_step: 'submission' });
  await sandbox.run('approve_identity_check', { phone: applicant.phone });
  await phone.tap('Continue');

  await phone.enterPasscode('123456');
  await phone.expectText('Digits in a row are too easy to guess');
  await phone.capture('auth-passcode-weak');
  await phone.enterPasscode('482915');
  await phone.expectText('Repeat your passcode');
  await phone.capture('auth-passcode-repeat');
  await phone.enterPasscode('482915');

  await phone.expectText('Unlock with your face?');
  await phone.capture('auth-biometric-offer');
});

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

test('6. accrues 10.00 AZN and 2,000 MB on 200 AZN at a supermarket', async ({
  phone,
  sandbox,
}) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 20000 });
  await openBonuses(phone, cardholder);
  await phone.expectText('Pay with your card to start earning');
  await phone.capture('bonuses-empty');

  await makePurchase(sandbox, cardholder, 20000, { category: 'supermarket' });

  await expect(getMonthCashback(phone)).toHaveText('10.00 ₼');
  await expect(getMonthData(phone)).toHaveText('2,000 MB');
  await phone.expectText(/accruing until 1 \w+/);
});

test('7. clips cashback at the monthly cap', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 209000 });
  await makePurchase(sandbox, cardholder, 199000, { category: 'supermarket' });
  await openBonuses(phone, cardholder);
  await expect(getMonthCashback(phone)).toHaveText('99.50 ₼');

  await makePurchase(sandbox, cardholder, 10000, { category: 'pharmacy' });

  await expect(getMonthCashback(phone)).toHaveText('100.00 ₼');
  await expect(phone.getButton(/^Pharmacies, 0\.50\s₼, 100\.00\s₼ spent/)).toBeVisible();
  await phone.expectText('You’ve earned this month’s full cashback');
  await phone.capture('bonuses-cap-reached');
});

test('8. charges nothing and explains by push when a bill exceeds the autopay maximum', async ({
  phone,
  sandbox,
}) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 10000 });
  await createElectricityPayee(sandbox, cardholder, 4500);
  await phone.signIn(cardholder);
  await turnOnAutopay(phone, { day: 5, maximum: '30' });
  await phone.tap('Back');

  await sandbox.run('run_autopay_now', { phone: cardholder.phone });

  await expect(phone.page.getByTestId('toast')).toContainText(
    'the amount due, 45.00 ₼, exceeds your limit of 30.00 ₼',
  );
  expect(await sandbox.getBalance(cardholder)).toBe(10000);
  await phone.capture('autopay-push');
});

test('9. locks the app for 15 minutes after five wrong passcodes', async ({ phone, sandbox }) => {
  await phone.launchLocked(await sandbox.createCardholder());
  await enterWrongPasscodes(phone, 4);
  await phone.expectText('Wrong passcode. 1 attempt left.');
  await phone.capture('auth-unlock-wrong');

  await enterWrongPasscodes(phone, 1);

  await phone.expectText('Locked for 15 minutes');
  await expect(phone.page.getByRole('timer')).toHaveText(/^(15:00|14:\d\d)$/);
  await expect(phone.getButton('1')).toBeHidden();
  await phone.capture('auth-lockout');
});

test('10. shows the cached balance with its time and disables Transfer when offline', async ({
  phone,
  sandbox,
}) => {
  await phone.signIn(await sandbox.createCardholder({ balance_minor: 128450 }));

  await phone.setOffline(true);

  await phone.expectText(/Balance as of \d\d:\d\d/);
  await expect(phone.getBalance()).toHaveText('1,284.50 ₼');
  await expect(phone.getButton('Transfer')).toBeDisabled();
  await phone.capture('home-offline');
});

test('11. shows district search when location is denied', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder(), { locationAnswer: 'denied' });
  await openTerminals(phone);
  await phone.tap(/See what’s near you/);

  await phone.tap('Allow location');

  await phone.getField('Search districts and cities').fill('ganja');
  await phone.capture('terminals-district-search');
  await phone.getByRole('radio', /Gəncə/).click();
  await phone.expectText('Gəncə vağzalı');
  await expect(phone.getText('Dərnəgül metrosu')).toBeHidden();
  await expect(phone.getField('Search districts and cities')).toBeHidden();
  await phone.capture('terminals-district');
});

test('12. refuses a bill payment while the card is frozen', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 10000 });
  await createElectricityPayee(sandbox, cardholder, 2840);
  await phone.signIn(cardholder);
  await phone.tap(/^Your card/);
  await phone.tap('Freeze');
  await phone.getButton('Unfreeze').waitFor();
  await phone.tap('Back');

  await phone.openTab('Payments');
  await phone.tap('Pay Home electricity');

  await phone.expectText('Card is frozen');
  await expect(phone.getButton('Continue')).toBeDisabled();
  await phone.capture('bill-frozen');
});
