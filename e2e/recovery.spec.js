const { createPasscode, expectHome, signInBySms, startRecovery } = require('./steps/auth');
const { addPhoto, CAMERA_ALLOWED, createApprovedApplicant } = require('./steps/verification');
const { expect, test } = require('./support/fixtures');

const NEW_PASSCODE = '593817';
const DEVICE = { ...CAMERA_ALLOWED, biometricKind: 'none' };

async function launchAtRecovery(phone) {
  const cardholder = await phone.sandbox.createCardholder();
  await phone.sandbox.run('hold_identity_checks', { phone: cardholder.phone });
  await phone.launchLocked(cardholder, DEVICE);
  await startRecovery(phone, cardholder.phone);
  return cardholder;
}

async function failSelfie(phone, cardholder, action) {
  await addPhoto(phone, action);
  await phone.expectText('We’re checking your selfie');
  await phone.sandbox.run('reject_identity_check', {
    phone: cardholder.phone,
    reason: 'face_mismatch',
  });
}

test('resets a forgotten passcode with a selfie', async ({ phone, sandbox }) => {
  const cardholder = await launchAtRecovery(phone);
  await expect(phone.getButton('Take selfie')).toBeVisible();
  await phone.capture('recovery-start');
  await phone.tap('Take selfie');
  await expect(phone.getButton('Take photo')).toBeEnabled();
  await phone.capture('verification-camera-selfie');
  await phone.tap('Take photo');
  await phone.expectText('Is your face clear?');
  await phone.capture('verification-review-selfie');
  await phone.tap('Use this photo');
  await phone.expectText('We’re checking your selfie');
  await phone.capture('recovery-pending');
  await sandbox.run('approve_identity_check', { phone: cardholder.phone });
  await expect(phone.getButton('Create a new passcode')).toBeVisible();
  await phone.capture('recovery-approved');
  await phone.tap('Create a new passcode');
  await createPasscode(phone, NEW_PASSCODE);
  await expectHome(phone);

  await phone.restart();
  await phone.enterPasscode(NEW_PASSCODE);

  await expectHome(phone);
});

test('leads to support after three failed selfies', async ({ phone }) => {
  const cardholder = await launchAtRecovery(phone);
  await failSelfie(phone, cardholder, 'Take selfie');
  await phone.expectText('2 attempts left');
  await phone.capture('recovery-rejected');
  await failSelfie(phone, cardholder, 'Retry');
  await failSelfie(phone, cardholder, 'Retry');
  await phone.expectText('A selfie can no longer reset this passcode');
  await phone.capture('recovery-final');

  await phone.tap('Contact support');

  await expect(phone.getByRole('heading', 'Support')).toBeVisible();
});

test('asks another phone for a selfie before the first passcode', async ({ phone, sandbox }) => {
  const applicant = await createApprovedApplicant(sandbox);
  await sandbox.run('hold_identity_checks', { phone: applicant.phone, is_held: false });
  await phone.launch(DEVICE);
  await signInBySms(phone, applicant.phone);
  await phone.expectText('One more selfie');
  await phone.capture('verification-other-phone');

  await phone.tap('Continue');
  await addPhoto(phone, 'Take selfie');
  await phone.tap('Create a new passcode');
  await createPasscode(phone);

  await phone.expectText('Your card is ready');
});

test('opens Home on Retry after the response to the new passcode is lost', async ({
  phone,
  sandbox,
}) => {
  const cardholder = await launchAtRecovery(phone);
  await sandbox.run('hold_identity_checks', { phone: cardholder.phone, is_held: false });
  await addPhoto(phone, 'Take selfie');
  await phone.tap('Create a new passcode');
  await sandbox.run('set_fault', {
    target: 'api',
    mode: 'timeout_after_success',
    path_contains: 'POST /recovery/passcode',
  });
  await createPasscode(phone, NEW_PASSCODE);
  await expect(phone.getButton('Retry')).toBeVisible();
  await sandbox.run('clear_faults');

  await phone.tap('Retry');

  await expectHome(phone);
});
