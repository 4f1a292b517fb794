const { captureWebPage, createTicket } = require('./steps/support');
const { createSavedCard } = require('./steps/topUp');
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
