const path = require('node:path');

const { PASSCODE } = require('../support/fixtures');

const DOCUMENT_DIRECTORY = path.resolve(__dirname, '../../screenshots/documents');

// Home's rows stay in the page behind the History tab, but are hidden from a query by role.
const getRows = (phone) =>
  phone.page.getByRole('button').and(phone.page.getByTestId('transaction-row'));
const getReceipt = (phone) => phone.page.getByTestId('receipt').filter({ visible: true });

/** Sends an approved transfer through the API. */
function sendTransfer(sandbox, cardholder, body) {
  return sandbox.callApi(cardholder, 'POST', '/transfers', {
    idempotency_key: crypto.randomUUID(),
    approval: { passcode: PASSCODE },
    ...body,
  });
}

function createPurchase(sandbox, cardholder, amountMinor, options = {}) {
  return sandbox.run('make_purchase', {
    phone: cardholder.phone,
    amount_minor: amountMinor,
    ...options,
  });
}

async function openHistory(phone, cardholder, device) {
  await phone.signIn(cardholder, device);
  await phone.openTab('History');
}

/** Opens the receipt of the newest row that has `text`. */
const openReceipt = (phone, text) => getRows(phone).filter({ hasText: text }).first().click();

/** Taps `buttonName`, and returns the tab in which the stand-in share sheet shows the document. */
async function shareDocument(phone, buttonName) {
  const [documentPage] = await Promise.all([
    phone.page.waitForEvent('popup'),
    phone.tap(buttonName),
  ]);
  await documentPage.waitForLoadState();
  return documentPage;
}

/** Under `npm run screenshots`, prints the document to screenshots/documents/<name>.pdf. */
async function captureDocument(documentPage, name) {
  if (!process.env.SCREENSHOTS) return;
  await documentPage.pdf({ path: path.join(DOCUMENT_DIRECTORY, `${name}.pdf`), format: 'A4' });
}

module.exports = {
  captureDocument,
  sendTransfer,
  createPurchase,
  getReceipt,
  getRows,
  openHistory,
  openReceipt,
  shareDocument,
};
