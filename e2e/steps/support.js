const { randomUUID } = require('node:crypto');
const path = require('node:path');

const { expect } = require('../support/fixtures');

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots/web');

function createTicket(sandbox, cardholder, text) {
  const body = { idempotency_key: randomUUID(), text };
  return sandbox.callApi(cardholder, 'POST', '/support/tickets', body);
}

async function openSupport(phone) {
  await phone.openTab('Profile');
  await phone.tap(/^Support chat/);
}

async function sendMessage(phone, text) {
  await phone.getField('Message').fill(text);
  await phone.tap('Send');
}

const getMessages = (phone) => phone.page.getByTestId('message').filter({ visible: true });

/** Under `npm run screenshots`, writes a server-rendered page in both themes. */
async function captureWebPage(page, name) {
  if (!process.env.SCREENSHOTS) return;
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const filePath = path.join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`);
    await page.screenshot({ path: filePath, fullPage: true });
  }
}

/** Returns a desktop page with the console's sign-in form. */
async function openConsole(phone, sandbox) {
  const page = await phone.page.context().newPage();
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`${sandbox.apiUrl}/console`);
  return page;
}

async function submitSignIn(page, { email, password }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Returns a desktop page with the console's queue. */
async function signInToConsole(phone, sandbox) {
  const page = await openConsole(phone, sandbox);
  await submitSignIn(page, await sandbox.run('get_agent_login'));
  await expect(page.getByRole('heading', { name: 'Tickets', exact: true })).toBeVisible();
  return page;
}

async function sendReply(page, text) {
  await page.getByLabel('Reply').fill(text);
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByRole('list', { name: 'Messages' })).toContainText(text);
}

module.exports = {
  captureWebPage,
  createTicket,
  getMessages,
  openConsole,
  openSupport,
  sendMessage,
  sendReply,
  signInToConsole,
  submitSignIn,
};
