const { expect, test } = require('../support/fixtures');

test('10. shows the cached balance with its time and disables Transfer when offline', async ({
  phone,
  sandbox,
}) => {
  await phone.signIn(await sandbox.createCardholder({ balance_minor: 128450 }));

  await phone.setOffline(true);

  await phone.expectText(/Balance as of \d\d:\d\d/);
  await expect(phone.getBalance()).toHaveText('1,284.50 ₼');
  await expect(phone.getButton('Transfer')).toBeDisabled();
  await phone.capture('home-offline');
});
