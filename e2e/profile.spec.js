const { createPasscode, signInBySms, skipBiometrics } = require('./steps/auth');
const { captureWebPage, createTicket, openSupport } = require('./steps/support');
const { createSavedCard } = require('./steps/topUp');
const { CAMERA_ALLOWED, submitVerification } = require('./steps/verification');
const { expect, test } = require('./support/fixtures');

async function openProfile(phone, cardholder) {
  await phone.signIn(cardholder);
  await phone.openTab('Profile');
}

const fetchProfile = (sandbox, cardholder) => sandbox.callApi(cardholder, 'GET', '/profile');

async function chooseLanguage(phone, languageName) {
  await phone.tap(/^Language/);
  await expect(phone.getByRole('radio', languageName)).toBeVisible();
  await phone.capture('profile-language');
  await phone.getByRole('radio', languageName).click();
}

async function signUp(phone, phoneNumber) {
  await phone.configureDevice(CAMERA_ALLOWED);
  await signInBySms(phone, phoneNumber);
  await submitVerification(phone);
  await phone.expectText('You’re verified');
  await phone.tap('Continue');
  await createPasscode(phone);
  await skipBiometrics(phone);
  await phone.tap('Go to Home');
}

test('shows the holder’s details with the document masked', async ({ phone, sandbox }) => {
  await openProfile(phone, await sandbox.createCardholder());
  await expect(phone.getByRole('switch', /^Findable by name/)).toBeVisible();
  await phone.capture('profile');

  await phone.tap(/^Personal details/);

  await phone.expectText('14 March 1994');
  await phone.expectText('••••••567');
  await phone.capture('profile-details');
});

test('applies a new language at once and to pushes', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await createTicket(sandbox, cardholder, 'Salam');
  await openProfile(phone, cardholder);

  await chooseLanguage(phone, 'Русский');

  await phone.expectText('Безопасность');
  await expect.poll(() => fetchProfile(sandbox, cardholder)).toMatchObject({ language: 'ru' });
  await sandbox.run('reply_to_ticket', { phone: cardholder.phone });
  await phone.expectText('Поддержка ответила');
});

test('sends a language chosen offline once the phone is online', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await openProfile(phone, cardholder);
  await phone.setOffline(true);
  await phone.expectText('You’re offline');
  await phone.capture('profile-offline');
  await chooseLanguage(phone, 'Azərbaycanca');

  await phone.setOffline(false);

  await expect.poll(() => fetchProfile(sandbox, cardholder)).toMatchObject({ language: 'az' });
});

test('makes the holder findable by name only on request', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await openProfile(phone, cardholder);
  const findableSwitch = phone.getByRole('switch', /^Findable by name/);
  await expect(findableSwitch).not.toBeChecked();

  await findableSwitch.click();

  await expect.poll(() => fetchProfile(sandbox, cardholder)).toMatchObject({ findable: true });
  await expect(findableSwitch).toBeChecked();
});

test('deletes a saved payee', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await createSavedCard(sandbox, cardholder, 'Salary card');
  const payee = { biller_id: 'azerishiq', subscriber_no: '102030405060708', nickname: 'Home' };
  await sandbox.callApi(cardholder, 'POST', '/payees', payee);
  await openProfile(phone, cardholder);
  await phone.tap('Saved cards and payees');
  await expect(phone.getButton('Delete Home')).toBeVisible();
  await phone.capture('profile-saved');

  await phone.tap('Delete Home');
  await phone.tap('Delete');

  await phone.expectText('No saved payees yet');
});

test('opens the terms in the app’s language', async ({ phone, sandbox }) => {
  await openProfile(phone, await sandbox.createCardholder());
  await phone.getText('Zumrud 1.').scrollIntoViewIfNeeded();
  await phone.capture('profile-bottom');

  await phone.getByRole('link', 'Terms and fees').click();

  await expect(phone.page.getByRole('heading', { name: 'Terms of use' })).toBeVisible();
  await captureWebPage(phone.page, 'terms');
});

test('says what blocks the closure', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 10000 });
  const purchase = { phone: cardholder.phone, amount_minor: 2000 };
  await sandbox.run('make_purchase', purchase);
  await sandbox.run('make_purchase', { ...purchase, is_authorization_only: true });
  await openProfile(phone, cardholder);

  await phone.tap('Close account');

  await phone.expectText('Move out 60.00 ₼');
  await phone.expectText('1 pending transaction');
  await expect(phone.getButton('Close account')).toBeDisabled();
  await phone.capture('closure-blocked');
});

test('closes the account, after which the number signs up as new', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 20000 });
  await sandbox.run('make_purchase', { phone: cardholder.phone, amount_minor: 20000 });
  await createTicket(sandbox, cardholder, 'A question from the old account');
  await openProfile(phone, cardholder);
  await phone.tap('Close account');
  await phone.expectText('10.00 ₼ + 2,000 MB');
  await phone.capture('closure-ready');
  await phone.tap('Close account');
  await phone.expectText('Close your account for good?');
  await phone.capture('closure-confirm');

  await phone.tap('Yes, close my account');
  await phone.enterPasscode();
  await phone.expectText('Your account is closed');
  await phone.capture('closure-done');
  await phone.tap('Done');
  await signUp(phone, cardholder.phone);

  await expect(phone.getBalance()).toHaveText('0.00 ₼');
  await phone.expectText('Top up to start paying');
  await openSupport(phone);
  await phone.expectText('We’re here to help');
});

test('shows the next user of the phone none of the previous one’s data', async ({
  phone,
  sandbox,
}) => {
  const previousUser = await sandbox.createCardholder({ balance_minor: 128450 });
  const nextUser = await sandbox.createCardholder({ first_name: 'Rəşad', last_name: 'Həsənov' });
  const readStorage = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await openProfile(phone, previousUser);
  await expect.poll(readStorage).toContain(previousUser.phone);
  await phone.tap('Sign out');
  await phone.expectText('Sign out of this phone?');
  await phone.capture('profile-sign-out');
  await phone.tap('Sign out');
  // With no fresh account to show, Home would fall back to a cached one.
  await sandbox.run('set_fault', {
    target: 'api',
    mode: 'server_error',
    path_contains: '/account',
  });

  await signInBySms(phone, nextUser.phone);
  await phone.enterPasscode();
  await skipBiometrics(phone);

  await phone.expectText('We couldn’t load this');
  await expect(phone.page.getByText('Aysel')).toHaveCount(0);
  expect(await readStorage()).not.toContain(previousUser.phone);
});
