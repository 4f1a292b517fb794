const { signInBySms } = require('../steps/auth');
const { fillDetails } = require('../steps/verification');
const { expect, generatePhone, test } = require('../support/fixtures');

test('1. stops a 17-year-old at ID details', async ({ phone }) => {
  await phone.launch();
  await signInBySms(phone, generatePhone());

  await fillDetails(phone, { birthDate: `${new Date().getFullYear() - 17}-01-01` });

  await phone.expectText('Must be 18+');
  await expect(phone.getButton('Continue')).toBeDisabled();
  await phone.capture('verification-details-underage');
});
