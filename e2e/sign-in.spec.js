const {
  enterSmsCode,
  expectHome,
  getSmsCode,
  requestSmsCode,
  signInBySms,
  skipBiometrics,
  stayInBackground,
} = require('./steps/auth');
const { expect, generatePhone, test } = require('./support/fixtures');

async function enterWrongCodes(phone, phoneNumber, count) {
  const code = await getSmsCode(phone.sandbox, phoneNumber);
  for (let index = 0; index < count; index += 1) {
    await phone.getField('SMS code').fill(code === '000000' ? '111111' : '000000');
    await expect(phone.getField('SMS code')).toHaveValue('');
  }
}

async function exhaustSmsSendLimit(sandbox, phoneNumber) {
  for (let index = 0; index < 5; index += 1) {
    await sandbox.callApi({}, 'POST', '/auth/code', { phone: phoneNumber });
    await sandbox.run('age_sms_codes', { phone: phoneNumber, seconds: 60 });
  }
}

test('sends the SMS in the language chosen on Welcome', async ({ phone, sandbox }) => {
  const phoneNumber = generatePhone();
  await phone.launch();
  await phone.expectText('A free card');
  await phone.capture('auth-welcome');

  await phone.tap('English');
  await phone.getByRole('radio', 'Русский').click();
  await phone.tap('Войти по номеру телефона');
  await phone.getField('Номер телефона').fill(phoneNumber);
  await phone.tap('Получить код');

  await phone.expectText('Введите код');
  const [message] = await sandbox.listRecords('sms_messages', { phone: phoneNumber });
  expect(message.text).toContain('Код Zumrud');
});

test('explains a landline and keeps it after Back', async ({ phone }) => {
  await phone.launch();
  await phone.tap('Continue with mobile number');
  await phone.expectText('Your mobile number');
  await phone.capture('auth-phone');

  await phone.getField('Mobile number').pressSequentially('0124981234');
  await phone.tap('Back');
  await phone.tap('Continue with mobile number');

  await expect(phone.getField('Mobile number')).toHaveValue('12 498 12 34');
  await phone.expectText('This isn’t a mobile number');
  await phone.capture('auth-phone-invalid');
});

test('sends the code once the SMS gateway is back', async ({ phone, sandbox }) => {
  await sandbox.run('set_fault', { target: 'sms', mode: 'server_error' });
  await phone.launch();
  await phone.tap('Continue with mobile number');
  await phone.getField('Mobile number').fill(generatePhone());
  await phone.tap('Send code');
  await phone.expectText('We can’t send SMS right now');
  await phone.capture('auth-phone-gateway-down');
  await sandbox.run('clear_faults');

  await phone.tap('Send code');

  await phone.expectText('Send again in');
});

test('says when a number can get its next code', async ({ phone, sandbox }) => {
  const phoneNumber = generatePhone();
  await exhaustSmsSendLimit(sandbox, phoneNumber);
  await phone.launch();
  await phone.tap('Continue with mobile number');

  await phone.getField('Mobile number').fill(phoneNumber);
  await phone.tap('Send code');

  await phone.expectText(/too many codes to this number. Try again in 5[45]/);
  await phone.capture('auth-phone-limit');
});

test('counts wrong codes down, then accepts a new code', async ({ phone, sandbox }) => {
  const { phone: phoneNumber } = await sandbox.createCardholder();
  await phone.launch();
  await requestSmsCode(phone, phoneNumber);
  await enterWrongCodes(phone, phoneNumber, 1);
  await phone.expectText('Wrong code. 4 attempts left.');
  await phone.capture('auth-code-wrong');
  await enterWrongCodes(phone, phoneNumber, 4);
  await phone.expectText('Too many wrong tries');
  await sandbox.run('age_sms_codes', { phone: phoneNumber, seconds: 60 });
  await stayInBackground(phone, 60);
  await expect(phone.getButton('Send a new code')).toBeVisible();
  await phone.capture('auth-code-exhausted');

  await phone.tap('Send a new code');
  await phone.expectText('We sent a new code');
  await enterSmsCode(phone, phoneNumber);

  await phone.expectText('Welcome back');
});

test('says that a code has expired', async ({ phone, sandbox }) => {
  const phoneNumber = generatePhone();
  await phone.launch();
  await requestSmsCode(phone, phoneNumber);
  await sandbox.run('age_sms_codes', { phone: phoneNumber, seconds: 300 });

  await enterSmsCode(phone, phoneNumber);

  await phone.expectText('This code has expired');
  await phone.capture('auth-code-expired');
});

test('resumes at the code after a restart, and takes a pasted code', async ({ phone, sandbox }) => {
  const { phone: phoneNumber } = await sandbox.createCardholder();
  await phone.launch();
  await requestSmsCode(phone, phoneNumber);
  const code = await getSmsCode(sandbox, phoneNumber);

  await phone.restart();
  await phone.getField('SMS code').pressSequentially('730');
  await phone.capture('auth-code');
  await phone.page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await phone.expectText('Welcome back');
});

test('returns to the typed number on Change', async ({ phone }) => {
  await phone.launch();
  await requestSmsCode(phone, '+994 55 765 43 21');

  await phone.getByRole('link', 'Change').click();

  await expect(phone.getField('Mobile number')).toHaveValue('55 765 43 21');
});

test('keeps the code for Retry after a server error', async ({ phone, sandbox }) => {
  const { phone: phoneNumber } = await sandbox.createCardholder();
  await sandbox.run('set_fault', { target: 'api', mode: 'server_error', path_contains: '/verify' });
  await phone.launch();
  await signInBySms(phone, phoneNumber);
  await expect(phone.getButton('Retry')).toBeVisible();
  await phone.capture('auth-code-error');
  await sandbox.run('clear_faults');

  await phone.tap('Retry');

  await phone.expectText('Welcome back');
});

test('signs the old phone out when a new one unlocks', async ({ phone, secondPhone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 5000 });
  await phone.signIn(cardholder);
  await secondPhone.launch();
  await signInBySms(secondPhone, cardholder.phone);
  await expect(secondPhone.getByRole('heading', 'Welcome back')).toBeVisible();

  await secondPhone.enterPasscode();
  await skipBiometrics(secondPhone);

  await expect(secondPhone.getBalance()).toHaveText('50.00 ₼');
  await phone.expectText(/You signed in on another\sphone/);
  await phone.capture('auth-signed-in-elsewhere');
});

test('unlocks by the fingerprint that was enabled at sign-in', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await phone.launch({ biometricKind: 'fingerprint', biometricResult: 'cancel' });
  await signInBySms(phone, cardholder.phone);
  await phone.enterPasscode();
  await phone.tap('Turn on fingerprint unlock');
  await phone.expectText('Your phone didn’t confirm it’s you');
  await phone.capture('auth-biometric-offer-cancelled');
  await phone.configureDevice({ biometricResult: 'success' });
  await phone.tap('Turn on fingerprint unlock');
  await expectHome(phone);

  await phone.restart();

  await expectHome(phone);
});
