const { expect, test } = require('./support/fixtures');

test('invites a new cardholder to top up', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder());

  await phone.expectText('Top up to start paying');
  await phone.capture('home-empty');
});

test('draws the primary button in the brand colour', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder());

  await expect(phone.getButton('Top up now')).toHaveCSS('background-color', 'rgb(126, 224, 129)');
});

test('keeps the balance hidden after a restart', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder({ balance_minor: 128450 }));
  await phone.tap('Hide balance');

  await phone.restart();
  await phone.enterPasscode();

  await expect(phone.getBalance()).toHaveText('•••• ₼');
  await phone.capture('home-balance-hidden');
});

test('shows a skeleton while the account loads', async ({ phone, sandbox }) => {
  await sandbox.run('set_fault', {
    target: 'api',
    mode: 'delay',
    path_contains: '/account',
    delay_seconds: 8,
  });
  await phone.launchLocked(await sandbox.createCardholder());

  await phone.enterPasscode();

  await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible();
  await phone.capture('home-loading');
});

test('loads the account on Retry after a server error', async ({ phone, sandbox }) => {
  await sandbox.run('set_fault', {
    target: 'api',
    mode: 'server_error',
    path_contains: '/account',
  });
  await phone.launchLocked(await sandbox.createCardholder({ balance_minor: 1000 }));
  await phone.enterPasscode();
  await phone.expectText('We couldn’t load this');
  await phone.capture('home-error');
  await sandbox.run('clear_faults');

  await phone.tap('Retry');

  await expect(phone.getBalance()).toHaveText('10.00 ₼');
});
