const { readFile } = require('node:fs/promises');

const {
  addPhoto,
  CAMERA_ALLOWED,
  createApplicant,
  createApprovedApplicant,
  fillDetails,
  generatePersonalCode,
  launchAsApplicant,
} = require('./steps/verification');
const { expect, test } = require('./support/fixtures');

const ONE_PIXEL_GIF = Buffer.from(
  'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7',
  'base64',
);

async function pickFromGallery(phone, buffer) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose from gallery');
  await (await fileChooser).setFiles({ name: 'photo', mimeType: 'image/png', buffer });
}

test.describe('ID details', () => {
  test('explains each wrong field and keeps what was typed', async ({ phone }) => {
    await launchAsApplicant(phone);
    await expect(phone.getField('ID card number')).toBeVisible();
    await phone.capture('verification-details-empty');
    await phone.getField('ID card number').fill('AA123');
    await phone.getField('Personal ID code (FIN)').fill('5KXIM2T');
    await phone.getField('First name').fill('Aysel2');

    await phone.tap('Continue');

    await phone.expectText('Enter 2 letters and 7 digits');
    await phone.expectText('no letter I');
    await phone.expectText('Use letters only');
    await expect(phone.getField('ID card number')).toHaveValue('AA123');
    await phone.capture('verification-details-errors');
  });

  test('shows where the FIN is', async ({ phone }) => {
    await launchAsApplicant(phone);

    await phone.tap('Where is my FIN?');

    await expect(phone.getButton('Got it')).toBeInViewport({ ratio: 1 });
    await phone.capture('verification-fin-help');
  });

  test('asks a passport holder for its number and two photos', async ({ phone }) => {
    await launchAsApplicant(phone);
    await fillDetails(phone);
    await phone.getField('Document type').selectOption('passport');
    await phone.getField('Passport number').fill('c 01234567');

    await phone.tap('Continue');

    await phone.expectText('Two photos');
    await phone.tap('Photograph the passport');
    await expect(phone.getButton('Take photo')).toBeEnabled();
    await phone.capture('verification-camera-passport');
  });

  test('signs out from the first step after a question', async ({ phone }) => {
    await launchAsApplicant(phone);
    await phone.getField('First name').fill('Aysel');
    await phone.tap('Back');
    await expect(phone.getButton('Cancel')).toBeInViewport({ ratio: 1 });
    await phone.capture('verification-sign-out');

    await phone.tap('Sign out');

    await expect(phone.getButton('Continue with mobile number')).toBeVisible();
  });
});

test.describe('photos', () => {
  test('explains the camera before asking for it', async ({ phone }) => {
    await launchAsApplicant(phone, { last_step: 'details' }, {});
    await phone.tap('Photograph the front');
    await phone.expectText('We need your camera');
    await phone.capture('verification-camera-explanation');

    await phone.tap('Continue');

    await expect(phone.getButton('Take photo')).toBeEnabled();
    await phone.capture('verification-camera-document');
  });

  test('takes a document from the gallery after a denial', async ({ phone }) => {
    await launchAsApplicant(phone, { last_step: 'details' }, { cameraPermissionAnswer: 'denied' });
    await phone.tap('Photograph the front');
    await phone.expectText('We need your camera');
    await phone.tap('Continue');
    await expect(phone.getButton('Open Settings')).toBeVisible();
    await phone.capture('verification-camera-denied');

    await pickFromGallery(phone, await readFile('assets/icon.png'));
    await phone.tap('Use this photo');

    await expect(phone.getButton(/^Front of ID card Added/)).toBeVisible();
  });

  test('refuses a photo that is too small to read', async ({ phone }) => {
    await launchAsApplicant(phone, { last_step: 'details' });
    await phone.tap('Photograph the front');
    await pickFromGallery(phone, ONE_PIXEL_GIF);

    await phone.tap('Use this photo');

    await phone.expectText('at least 480 pixels');
    await phone.capture('verification-photo-refused');
  });

  test('retries a failed upload without a retake', async ({ phone, sandbox }) => {
    await launchAsApplicant(phone, { last_step: 'details' });
    await phone.tap('Photograph the front');
    await phone.tap('Take photo');
    await expect(phone.getButton('Use this photo')).toBeVisible();
    await phone.capture('verification-review');
    const fault = { target: 'api', path_contains: '/kyc/photos' };
    await sandbox.run('set_fault', { ...fault, mode: 'server_error' });
    await phone.tap('Use this photo');
    await phone.expectText('Something went wrong');
    await phone.capture('verification-upload-failed');
    await sandbox.run('set_fault', { ...fault, mode: 'delay', delay_seconds: 4 });

    await phone.tap('Retry');

    await expect(phone.getByRole('progressbar', 'Uploading the photo')).toBeVisible();
    await phone.capture('verification-uploading');
    await expect(phone.getButton(/^Front of ID card Added/)).toBeVisible();
  });

  test('resumes at each step after a restart', async ({ phone }) => {
    await launchAsApplicant(phone);
    await fillDetails(phone);
    await phone.restart();
    await expect(phone.getField('Surname')).toHaveValue('Məmmədova');
    await phone.capture('verification-details-filled');
    await phone.tap('Continue');
    await addPhoto(phone, 'Photograph the front');
    await addPhoto(phone, 'Photograph the back');
    await expect(phone.getButton('Take selfie')).toBeVisible();

    await phone.restart();
    await expect(phone.getButton('Take selfie')).toBeVisible();
    await phone.capture('verification-checklist');
    await phone.tap('Back');
    await expect(phone.getField('ID card number')).toHaveValue('AA1234567');
    await phone.tap('Continue');
    await addPhoto(phone, 'Take selfie');
    await phone.tap('Send for checking');
    await phone.expectText('We’re checking your ID');

    await phone.restart();
    await phone.expectText('We’re checking your ID');
    await phone.capture('verification-pending');
  });
});

test.describe('results', () => {
  test('approves after only the rejected photo is retaken', async ({ phone, sandbox }) => {
    const applicant = await launchAsApplicant(phone, { last_step: 'submission' });
    await phone.expectText('We’re checking your ID');
    await sandbox.run('reject_identity_check', { phone: applicant.phone, photos: 'id_front' });
    await phone.expectText('2 attempts left');
    await phone.capture('verification-rejected');
    await phone.tap('Retry');
    await addPhoto(phone, 'Photograph the front');
    await expect(phone.getButton('Send for checking')).toBeVisible();
    await phone.capture('verification-checklist-complete');
    await phone.tap('Send for checking');
    await phone.expectText('We’re checking your ID');

    await sandbox.run('approve_identity_check', { phone: applicant.phone });

    await phone.expectText('You’re verified');
    await phone.capture('verification-approved');
  });

  test('returns to the filled form when the details do not match', async ({ phone, sandbox }) => {
    const applicant = await createApplicant(sandbox, { last_step: 'submission' });
    const rejection = { reason: 'details_mismatch', photos: 'none' };
    await sandbox.run('reject_identity_check', { phone: applicant.phone, ...rejection });
    await phone.launchLocked(applicant, CAMERA_ALLOWED);
    await phone.tap('Retry');

    await phone.getField('First name').fill('Aysu');
    await phone.tap('Continue');
    await phone.tap('Send for checking');

    await phone.expectText('We’re checking your ID');
    const [check] = await sandbox.listRecords('identity_checks', { user_id: applicant.user_id });
    expect(check.name).toBe('Aysu Məmmədova');
  });

  test('reopens verification when staff reset a final rejection', async ({ phone, sandbox }) => {
    const applicant = await createApplicant(sandbox, { last_step: 'submission' });
    await sandbox.run('reject_identity_check', {
      phone: applicant.phone,
      reason: 'declined',
      is_final: true,
    });
    await phone.launchLocked(applicant);
    await phone.expectText('We couldn’t verify you');
    await expect(phone.getButton('Retry')).toBeHidden();
    await phone.capture('verification-final');

    await sandbox.run('reset_identity_attempts', { phone: applicant.phone });

    await expect(phone.getField('First name')).toHaveValue('Aysel');
  });

  test('says that the FIN already has an account', async ({ phone, sandbox }) => {
    const options = { personal_code: generatePersonalCode() };
    await createApprovedApplicant(sandbox, options);
    const applicant = await createApprovedApplicant(sandbox, options);

    await phone.launchLocked(applicant);

    await phone.expectText('You already have an account');
    await phone.capture('verification-fin-in-use');
  });
});
