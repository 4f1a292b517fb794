const { enterWrongPasscodes } = require('./steps/auth');
const {
  captureWebPage,
  createTicket,
  getMessages,
  openConsole,
  openSupport,
  sendMessage,
  sendReply,
  signInToConsole,
  submitSignIn,
} = require('./steps/support');
const { createApplicant } = require('./steps/verification');
const { expect, test } = require('./support/fixtures');

const setApiFault = (sandbox, mode, pathContains) =>
  sandbox.run('set_fault', { target: 'api', mode, path_contains: pathContains });

async function startChat(phone, sandbox) {
  const cardholder = await sandbox.createCardholder();
  await phone.signIn(cardholder);
  await openSupport(phone);
  await phone.tap('New chat');
  return cardholder;
}

test('carries a chat between the app and the console', async ({ phone, sandbox }) => {
  await startChat(phone, sandbox);
  await phone.expectText('How can we help?');
  await phone.capture('support-chat-new');
  await sendMessage(phone, 'Hello! When do I get my cashback for this month?');
  await phone.expectText('We have your message');
  const page = await signInToConsole(phone, sandbox);
  await page.getByRole('link', { name: /When do I get my cashback/ }).click();

  await sendReply(page, 'Hello, Aysel! It reaches your balance on the 1st of next month.');
  await expect(getMessages(phone).first()).toContainText('on the 1st of next month');
  expect(await phone.page.getByTestId('toast').count()).toBe(0);
  await sendMessage(phone, 'Great, thank you');

  await expect(page.getByRole('list', { name: 'Messages' })).toContainText('Great, thank you');
  await phone.capture('support-chat');
  await captureWebPage(page, 'console-ticket');
  await page.getByRole('button', { name: 'Close ticket' }).click();
  await phone.expectText('This chat is closed');
  await phone.capture('support-chat-closed');
});

test('marks a reply unread until its chat is opened', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await createTicket(sandbox, cardholder, 'Can I raise my daily transfer limit?');
  await sandbox.run('close_ticket', { phone: cardholder.phone });
  await createTicket(sandbox, cardholder, 'An idea: add a widget with the balance');
  await createTicket(sandbox, cardholder, 'My top-up at a terminal has not arrived');
  await phone.signIn(cardholder);
  await openSupport(phone);

  await sandbox.run('reply_to_ticket', { phone: cardholder.phone });
  await expect(phone.getByRole('img', '1 unread reply')).toBeVisible();
  await phone.expectText('Support replied');
  await expect(phone.page.getByTestId('toast')).toBeHidden();
  await phone.capture('support-list');
  await phone.tap(/^My top-up/);
  await phone.expectText('We are looking into it');
  await phone.tap('Back');

  await phone.expectText('Answered');
  await expect(phone.getByRole('img', '1 unread reply')).toBeHidden();
});

test('resends a message whose response was lost without a duplicate', async ({
  phone,
  sandbox,
}) => {
  const cardholder = await startChat(phone, sandbox);
  await setApiFault(sandbox, 'timeout_after_success', 'POST /support/tickets');
  await sendMessage(phone, 'My card is declined at the shop');
  await phone.expectText('Not sent');
  await phone.capture('support-chat-unsent');
  await sandbox.run('clear_faults');

  await phone.tap('Resend');

  await phone.expectText('We have your message');
  await expect(getMessages(phone)).toHaveCount(1);
  expect((await sandbox.callApi(cardholder, 'GET', '/support/tickets')).items).toHaveLength(1);
});

test('asks before leaving a chat with unsent text', async ({ phone, sandbox }) => {
  await startChat(phone, sandbox);
  await phone
    .getField('Message')
    .fill('I paid for parking twice this morning, and one of the payments should be returned');
  await phone.capture('support-chat-draft');

  await phone.tap('Back');
  await phone.expectText('Leave this chat?');
  await phone.capture('support-chat-leave');
  await phone.tap('Delete and leave');

  await phone.expectText('We’re here to help');
  await expect(phone.getText('Leave this chat?')).toBeHidden();
  await phone.capture('support-list-empty');
});

test('keeps unsent text when a push opens another screen', async ({ phone, sandbox }) => {
  const cardholder = await startChat(phone, sandbox);
  await phone.getField('Message').fill('Where is my cashback?');
  await sandbox.run('pay_cash_in', { phone: cardholder.phone, amount_minor: 2000 });

  await phone.page.getByTestId('toast').click();
  await phone.expectText('Completed');
  await phone.tap('Back');

  await expect(phone.getField('Message')).toHaveValue('Where is my cashback?');
});

test('shows markup as text in the app and in the console', async ({ phone, sandbox }) => {
  const userText = '<b>bold</b> {{text}} $t(title) <img src=x>';
  const agentText = '<i>italic</i> &amp; <h1>large</h1>';
  await startChat(phone, sandbox);
  await sendMessage(phone, userText);
  const page = await signInToConsole(phone, sandbox);

  await page.getByRole('link', { name: userText }).click();
  await sendReply(page, agentText);

  await expect(page.getByRole('list', { name: 'Messages' })).toContainText(userText);
  await expect(getMessages(phone)).toContainText([agentText, userText]);
});

test('masks a card number that is typed into the chat', async ({ phone, sandbox }) => {
  await startChat(phone, sandbox);

  await sendMessage(phone, 'I topped up from 4242 4242 4242 4242');

  await expect(getMessages(phone)).toContainText(['I topped up from •••• 4242']);
});

test('attaches the transaction to a chat opened by Get help', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 10000 });
  const purchase = { amount_minor: 4680, merchant_name: 'Bərəkət Market' };
  await sandbox.run('make_purchase', { phone: cardholder.phone, ...purchase });
  await phone.signIn(cardholder);
  await phone.tap(/Bərəkət Market/);
  await phone.tap('Get help');
  await phone.expectText('About this transaction');
  await phone.capture('support-chat-transaction');

  await sendMessage(phone, 'The till showed another amount');

  await phone.expectText('We have your message');
  await phone.capture('support-chat-transaction-sent');
  const page = await signInToConsole(phone, sandbox);
  await captureWebPage(page, 'console-queue');
  await page.getByRole('link', { name: /The till showed/ }).click();
  await expect(page.getByRole('complementary')).toContainText('46.80');
  await captureWebPage(page, 'console-ticket-transaction');
});

test('reaches support from a lockout and shows only that chat', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await createTicket(sandbox, cardholder, 'A private question');
  await phone.launchLocked(cardholder);
  await enterWrongPasscodes(phone, 5);
  await phone.tap('Contact support');
  await phone.tap('New chat');
  await sendMessage(phone, 'I am locked out');
  const page = await signInToConsole(phone, sandbox);

  await page.getByRole('link', { name: /Unconfirmed holder.*I am locked out/ }).click();
  await sendReply(page, 'You can reset the passcode with a selfie.');

  await phone.expectText('reset the passcode with a selfie');
  await captureWebPage(page, 'console-ticket-unconfirmed');
  await phone.tap('Back');
  await expect(phone.getButton(/^I am locked out/)).toBeVisible();
  await expect(phone.getText('A private question')).toBeHidden();
  await phone.capture('support-list-locked');
});

test('reaches support from a rejected verification', async ({ phone, sandbox }) => {
  const applicant = await createApplicant(sandbox, { last_step: 'submission' });
  await sandbox.run('reject_identity_check', { phone: applicant.phone, is_final: true });
  await phone.launchLocked(applicant);
  await phone.tap('Contact support');
  await phone.tap('New chat');
  await sendMessage(phone, 'Why was my ID rejected?');
  await phone.expectText('We have your message');

  await sandbox.run('reply_to_ticket', { phone: applicant.phone });

  await phone.expectText('We are looking into it');
});

test('warns an agent whose session has ended', async ({ phone, sandbox }) => {
  const page = await signInToConsole(phone, sandbox);

  await page.context().clearCookies();

  await expect(page.getByRole('alert')).toContainText('This page has stopped updating');
});

test('loads the chats on Retry after a server error', async ({ phone, sandbox }) => {
  await setApiFault(sandbox, 'server_error', '/support');
  await phone.signIn(await sandbox.createCardholder());
  await openSupport(phone);
  await phone.expectText('We couldn’t load this');
  await phone.capture('support-list-error');
  await sandbox.run('clear_faults');

  await phone.tap('Retry');

  await phone.expectText('We’re here to help');
});

test('keeps an agent with a wrong password out of the console', async ({ phone, sandbox }) => {
  const page = await openConsole(phone, sandbox);
  await captureWebPage(page, 'console-sign-in');

  await submitSignIn(page, { ...(await sandbox.run('get_agent_login')), password: 'wrong' });

  await expect(page.getByRole('alert')).toHaveText('The email or the password is wrong.');
  await captureWebPage(page, 'console-sign-in-error');
});

test('explains a link to a ticket that does not exist', async ({ phone, sandbox }) => {
  const page = await signInToConsole(phone, sandbox);
  await page.goto(`${sandbox.apiUrl}/console/?status=closed&page=9`);
  await captureWebPage(page, 'console-queue-empty');

  await page.goto(`${sandbox.apiUrl}/console/tickets/${crypto.randomUUID()}`);

  await expect(page.getByRole('heading')).toHaveText('Ticket not found');
  await captureWebPage(page, 'console-not-found');
});
