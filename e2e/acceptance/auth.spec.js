const { enterWrongPasscodes } = require('../steps/auth');
const { expect, test } = require('../support/fixtures');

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
