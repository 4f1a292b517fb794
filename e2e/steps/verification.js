const { randomInt } = require('node:crypto');

const { expect, generatePhone } = require('../support/fixtures');

const ID_CARD_PHOTO_ACTIONS = ['Photograph the front', 'Photograph the back', 'Take selfie'];
const CAMERA_ALLOWED = { cameraPermission: 'granted' };

const generatePersonalCode = () => `${randomInt(1000, 9999)}KXM`;

/** Returns `{ phone, user_id, token }` of a session that has passed only the SMS code. */
function createApplicant(sandbox, options = {}) {
  return sandbox.run('create_applicant', { phone: generatePhone(), ...options });
}

async function createApprovedApplicant(sandbox, options) {
  const applicant = await createApplicant(sandbox, { last_step: 'submission', ...options });
  await sandbox.run('approve_identity_check', { phone: applicant.phone });
  return applicant;
}

/** Launches the app for a new applicant whose checks wait for the test's decision. */
async function launchAsApplicant(phone, options, device = CAMERA_ALLOWED) {
  const applicant = await createApplicant(phone.sandbox, options);
  await phone.launchLocked(applicant, device);
  return applicant;
}

async function pickBirthDate(phone, birthDate) {
  await phone.tap(/^Date of birth/);
  await phone.page.locator('input[type=date]').fill(birthDate);
  await phone.tap('Done');
  await expect(phone.page.locator('input[type=date]')).toBeHidden();
}

async function fillDetails(phone, { birthDate = '1994-03-14' } = {}) {
  await phone.getField('ID card number').fill('AA 1234567');
  await phone.getField('Personal ID code (FIN)').fill(generatePersonalCode());
  await phone.getField('First name').fill('Aysel');
  await phone.getField('Surname').fill('Məmmədova');
  await pickBirthDate(phone, birthDate);
}

/** Opens the camera with the button named `action`, and uploads its photo. */
async function addPhoto(phone, action) {
  await phone.tap(action);
  await phone.tap('Take photo');
  await phone.tap('Use this photo');
}

/** Goes from an empty ID details form to a submitted verification. */
async function submitVerification(phone) {
  await fillDetails(phone);
  await phone.tap('Continue');
  for (const action of ID_CARD_PHOTO_ACTIONS) await addPhoto(phone, action);
  await phone.tap('Send for checking');
}

module.exports = {
  addPhoto,
  CAMERA_ALLOWED,
  createApplicant,
  createApprovedApplicant,
  fillDetails,
  generatePersonalCode,
  launchAsApplicant,
  submitVerification,
};
