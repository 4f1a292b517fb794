const { createTransfer } = require('./steps/transfer');
const { expect, test } = require('./support/fixtures');

async function createPair(sandbox) {
  const sender = await sandbox.createCardholder({
    first_name: 'Rəşad',
    last_name: 'Hüseynov',
    balance_minor: 10000,
  });
  return { sender, recipient: await sandbox.createCardholder() };
}

test('opens the receipt from a push', async ({ phone, sandbox }) => {
  const { sender, recipient } = await createPair(sandbox);
  await phone.signIn(recipient);
  await createTransfer(sandbox, sender, recipient, 2500);

  await phone.page.getByTestId('toast').click();

  await phone.expectText('Completed');
});

test('clears the unread badge once the inbox is opened', async ({ phone, sandbox }) => {
  const { sender, recipient } = await createPair(sandbox);
  await createTransfer(sandbox, sender, recipient, 2500);
  await phone.signIn(recipient);

  await phone.tap('Notifications, 1 unread');
  await phone.expectText('Rəşad H.');
  await phone.capture('notifications-unread');
  await phone.tap('Back');

  await expect(phone.getButton('Notifications')).toBeVisible();
});

test('explains an empty inbox', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder());

  await phone.tap('Notifications');

  await phone.expectText('Nothing new yet');
  await phone.capture('notifications-empty');
});
