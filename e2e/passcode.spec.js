const { createPasscode, expectHome, skipBiometrics } = require('./steps/auth');
const { launchAsApplicant } = require('./steps/verification');
const { expect, test } = require('./support/fixtures');

const NEW_PASSCODE = '905317';

async function openPasscodeSetup(phone, device) {
  const applicant = await launchAsApplicant(phone, { last_step: 'submission' }, device);
  await phone.sandbox.run('approve_identity_check', { phone: applicant.phone });
  await phone.tap('Continue');
}

test('skips the biometric offer on a phone without a sensor', async ({ phone }) => {
  await openPasscodeSetup(phone, { biometricKind: 'none' });
  await phone.enterPasscode();
  await phone.enterPasscode(NEW_PASSCODE);
  await phone.expectText('The passcodes didn’t match');
  await phone.capture('auth-passcode-mismatch');

  await createPasscode(phone);

  await phone.expectText('Your card is ready');
});

test('resumes at Card ready after a restart during the biometric offer', async ({ phone }) => {
  await openPasscodeSetup(phone);
  await createPasscode(phone);
  await phone.expectText('Unlock with your face?');

  await phone.restart();
  await phone.enterPasscode();

  await phone.expectText('Your card is ready');
});

test('opens on Home once Card ready has been seen', async ({ phone }) => {
  await openPasscodeSetup(phone);
  await createPasscode(phone);
  await skipBiometrics(phone);
  await phone.tap('Go to Home');
  await expectHome(phone);

  await phone.restart();
  await phone.enterPasscode();

  await expectHome(phone);
});

test('unlocks with the changed passcode', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder());
  await phone.openTab('Profile');
  await phone.tap('Change passcode');
  await phone.enterPasscode(NEW_PASSCODE);
  await phone.expectText('Wrong passcode. 4 attempts left.');
  await phone.capture('auth-change-passcode');
  await phone.enterPasscode();
  await createPasscode(phone, NEW_PASSCODE);
  await expect(phone.getButton('Change passcode')).toBeVisible();

  await phone.restart();
  await phone.enterPasscode(NEW_PASSCODE);

  await expectHome(phone);
});

test('unlocks by face after it is turned on in Profile', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder());
  await phone.openTab('Profile');
  await phone.getByRole('switch', 'Face unlock').click();
  await phone.expectText('Enter your passcode');
  await phone.capture('auth-approval');
  await phone.enterPasscode();
  await expect(phone.getByRole('switch', 'Face unlock')).toBeChecked();

  await phone.restart();

  await expectHome(phone);
});

test('asks for the passcode after face unlock is turned off', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder({ has_biometrics: true }));
  await phone.openTab('Profile');
  await phone.getByRole('switch', 'Face unlock').click();
  await expect(phone.getByRole('switch', 'Face unlock')).toBeEnabled();
  await expect(phone.getByRole('switch', 'Face unlock')).not.toBeChecked();

  await phone.restart();

  await phone.expectText('Welcome back, Aysel');
  await expect(phone.getButton('Use face unlock')).toBeHidden();
});
