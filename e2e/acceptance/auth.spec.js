const { enterWrongPasscodes } = require('../steps/auth');
const { launchAsApplicant } = require('../steps/verification');
const { expect, test } = require('../support/fixtures');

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
