const {
  enterSmsCode,
  enterWrongPasscodes,
  expectHome,
  skipBiometrics,
  stayInBackground,
} = require('./steps/auth');
const { expect, test } = require('./support/fixtures');

/** Restarts with the API unreachable. The preview itself still has to load from its server. */
async function restartOffline(phone) {
  await expect
    .poll(() => phone.page.evaluate(() => Object.values(localStorage).join()))
    .toContain('balance_minor');
  await phone.page.route(`${phone.sandbox.apiUrl}/**`, (route) => route.abort());
  await phone.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await phone.restart();
}

const restoreConnection = (phone) => phone.page.unrouteAll();

test('falls back to the passcode when the face prompt is cancelled', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ has_biometrics: true });
  await phone.launchLocked(cardholder, { biometricResult: 'cancel' });
  await expect(phone.getButton('Use face unlock')).toBeEnabled();

  await phone.pressKeys('4829');
  await phone.capture('auth-unlock');
  await phone.pressKeys('15');

  await expectHome(phone);
});

test('offers biometrics again after a change of enrolment', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ has_biometrics: true });
  await phone.launchLocked(cardholder, { biometricResult: 'invalidated' });

  await phone.enterPasscode();

  await phone.expectText('Unlock with your face?');
});

test('keeps the lockout countdown after a restart', async ({ phone, sandbox }) => {
  await phone.launchLocked(await sandbox.createCardholder());
  await enterWrongPasscodes(phone, 5);
  await phone.expectText('Locked for 15 minutes');

  await phone.restart();

  await expect(phone.page.getByRole('timer')).toHaveText(/^1[45]:\d\d$/);
});

test('returns to the keypad when the lockout ends', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await sandbox.run('set_wrong_passcode_count', { phone: cardholder.phone, count: 4 });
  await phone.launchLocked(cardholder);
  await enterWrongPasscodes(phone, 1);
  await phone.expectText('Locked for 15 minutes');

  await sandbox.run('set_wrong_passcode_count', { phone: cardholder.phone, count: 5 });
  await stayInBackground(phone, 900);
  await phone.enterPasscode();

  await expectHome(phone);
});

test('asks for an SMS sign-in after the tenth wrong passcode', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await sandbox.run('set_wrong_passcode_count', { phone: cardholder.phone, count: 9 });
  await phone.launchLocked(cardholder);
  await enterWrongPasscodes(phone, 1);
  await phone.expectText('The passcode was wrong 10 times');
  await phone.capture('auth-too-many-attempts');

  await phone.tap('Sign in by SMS');
  await phone.tap('Send code');
  await enterSmsCode(phone, cardholder.phone);
  await phone.enterPasscode();
  await skipBiometrics(phone);

  await expectHome(phone);
});

test('leaves only recovery after the fifteenth wrong passcode', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await sandbox.run('set_wrong_passcode_count', { phone: cardholder.phone, count: 14 });
  await phone.launchLocked(cardholder);

  await enterWrongPasscodes(phone, 1);
  await phone.expectText('Your passcode is blocked');
  await phone.capture('auth-recovery-only');
  await phone.tap('Reset passcode');

  await phone.expectText('We match it to your ID');
  await phone.capture('auth-forgot-passcode');
});

test('locks after five minutes in the background, and returns to the same screen', async ({
  phone,
  sandbox,
}) => {
  await phone.signIn(await sandbox.createCardholder());
  await phone.openTab('History');

  await stayInBackground(phone, 300);
  await phone.expectText('Welcome back, Aysel');
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
  await phone.enterPasscode();

  await expect(phone.getByRole('tab', 'History')).toHaveAttribute('aria-selected', 'true');
});

test('opens offline by biometrics, and refreshes once online', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ has_biometrics: true, balance_minor: 5000 });
  await phone.signIn(cardholder);
  await phone.configureDevice({ biometricResult: 'cancel' });
  await restartOffline(phone);
  await phone.expectText('You can still see your last balance');
  await phone.capture('auth-offline-biometrics');
  await phone.configureDevice({ biometricResult: 'success' });
  await phone.tap('Use face unlock');
  await expect(phone.getBalance()).toHaveText('50.00 ₼');
  await expect(phone.getButton('Transfer')).toBeDisabled();
  await sandbox.callApi(cardholder, 'POST', '/auth/lock');
  await sandbox.run('pay_cash_in', { phone: cardholder.phone, amount_minor: 1000 });

  await restoreConnection(phone);

  await expect(phone.getBalance()).toHaveText('60.00 ₼');
});

test('asks for a connection when offline without biometrics', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder());

  await restartOffline(phone);
  await phone.expectText('Connect to unlock');
  await phone.capture('auth-offline');
  await restoreConnection(phone);
  await phone.enterPasscode();

  await expectHome(phone);
});

test('signs out from the lock screen', async ({ phone, sandbox }) => {
  await phone.launchLocked(await sandbox.createCardholder());

  await phone.tap('Sign out');
  await phone.expectText('Sign out of this phone?');
  await phone.capture('auth-sign-out');
  await phone.tap('Sign out');

  await phone.expectText('A free card');
});
