const { createPasscode, signInBySms, skipBiometrics } = require('./steps/auth');
const { topUpFromNewCard } = require('./steps/topUp');
const {
  CAMERA_ALLOWED,
  createApprovedApplicant,
  submitVerification,
} = require('./steps/verification');
const { expect, generatePhone, PASSCODE, test } = require('./support/fixtures');

async function launchAtCardReady(phone, device) {
  const applicant = await createApprovedApplicant(phone.sandbox);
  await phone.launchLocked(applicant, { biometricKind: 'none', ...device });
  await phone.tap('Continue');
  await createPasscode(phone);
}

test('goes from Welcome to a purchase with its cashback on Home', async ({ phone, sandbox }) => {
  const phoneNumber = generatePhone();
  await phone.launch(CAMERA_ALLOWED);
  await signInBySms(phone, phoneNumber);
  await submitVerification(phone);
  await phone.expectText('You’re verified');
  await phone.tap('Continue');
  await createPasscode(phone);
  await skipBiometrics(phone);
  await expect(phone.getButton('Add to phone wallet')).toBeVisible();
  await phone.capture('card-ready');
  await phone.tap('Go to Home');
  await topUpFromNewCard(phone, '250');
  await phone.tap('Done');
  await expect(phone.getBalance()).toHaveText('250.00 ₼');

  await sandbox.run('make_purchase', {
    phone: phoneNumber,
    amount_minor: 20000,
    merchant_name: 'Səhər Market',
  });

  await expect(phone.getBalance()).toHaveText('50.00 ₼');
  await expect(phone.getButton(/Səhər Market/)).toContainText('10.00');
});

test('issues the card on Retry after a processor outage', async ({ phone, sandbox }) => {
  await sandbox.run('set_fault', { target: 'processor', mode: 'server_error' });
  await launchAtCardReady(phone);
  await phone.expectText('We’re still trying');
  await phone.capture('card-ready-issuing');
  await phone.expectText('Your card isn’t ready yet');
  await phone.capture('card-ready-outage');
  await sandbox.run('clear_faults');

  await phone.tap('Retry');

  await phone.expectText('Your card is ready');
});

test('hides the wallet button on a phone with no screen lock', async ({ phone }) => {
  await launchAtCardReady(phone, { walletUnavailableReason: 'no_screen_lock' });

  await phone.expectText(/screen lock/);

  await expect(phone.getButton('Add to phone wallet')).toBeHidden();
  await phone.capture('card-ready-wallet-unavailable');
});

test('resumes at Card ready after a restart', async ({ phone }) => {
  await launchAtCardReady(phone);
  await phone.expectText('Your card is ready');

  await phone.restart();
  await phone.enterPasscode();

  await phone.expectText('Your card is ready');
});

test('explains a withdrawn approval from Home', async ({ phone, sandbox }) => {
  const applicant = await createApprovedApplicant(sandbox);
  await sandbox.callApi(applicant, 'POST', '/auth/passcode', { passcode: PASSCODE });
  await sandbox.callApi(applicant, 'POST', '/card');
  await phone.signIn(applicant);

  await sandbox.run('withdraw_identity_approval', { phone: applicant.phone });
  await phone.tap('Details');

  await expect(phone.getByRole('heading', 'We need to check your ID again')).toBeVisible();
  await phone.capture('verification-withdrawn');
});
