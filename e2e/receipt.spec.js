const {
  captureDocument,
  sendTransfer,
  createPurchase,
  getReceipt,
  openHistory,
  openReceipt,
  shareDocument,
} = require('./steps/history');
const { confirmMobileTopUp, createMobileTopUp, createSavedNumber } = require('./steps/mobileTopUp');
const { expect, test } = require('./support/fixtures');

const MOBILE_NUMBER = '+994555550142';
const SLOW_PAYOUT_CARD = '4000000000000077';
const MARKUP = '<img src=x onerror="document.body.remove()"><b>Salam</b> & "sağ ol"';

let cardholder;

test.beforeEach(async ({ sandbox }) => {
  cardholder = await sandbox.createCardholder({ balance_minor: 300000 });
});

const topUpMobile = (sandbox) => createMobileTopUp(sandbox, cardholder, MOBILE_NUMBER, 1000);

test('repeats a mobile top-up and ends on its new receipt', async ({ phone, sandbox }) => {
  await createSavedNumber(sandbox, cardholder, 'Ana', MOBILE_NUMBER);
  await topUpMobile(sandbox);
  await openHistory(phone, cardholder);
  await openReceipt(phone, 'Ana');

  await phone.tap('Repeat');
  await confirmMobileTopUp(phone);

  await expect(phone.getButton('Done')).toBeVisible();
  await phone.expectText('Ana’s mobile is topped up');
  expect(await sandbox.getBalance(cardholder)).toBe(298000);
  await phone.capture('receipt-new');
});

test('leads from paid cashback to the payments that earned it', async ({ phone, sandbox }) => {
  await createPurchase(sandbox, cardholder, 20000);
  await sandbox.run('backdate_bonus_month', { phone: cardholder.phone });
  await sandbox.run('run_job', { job: 'pay_bonuses' });
  await openHistory(phone, cardholder);
  await openReceipt(phone, 'Cashback');
  await phone.expectText('Cashback for');
  await phone.capture('receipt-cashback');

  await phone.tap('Payments that earned it');

  await expect(phone.getButton(/Məhəllə Market/)).toBeVisible();
});

test('explains a partner’s cashback', async ({ phone, sandbox }) => {
  await createPurchase(sandbox, cardholder, 4680, { merchant_id: 'M-BEREKET' });
  await openHistory(phone, cardholder);

  await openReceipt(phone, 'Bərəkət Market');

  await phone.expectText('+3.27 ₼ cashback · +400 MB');
  await phone.expectText('This partner’s rate: 7% of 46.80 ₼');
  await phone.capture('receipt-partner-purchase');
});

test('explains cashback that the monthly limit clipped', async ({ phone, sandbox }) => {
  await createPurchase(sandbox, cardholder, 199000);
  await createPurchase(sandbox, cardholder, 10000, { category: 'pharmacy' });
  await openHistory(phone, cardholder);

  await openReceipt(phone, 'Mərkəzi Aptek');

  await phone.expectText('Less than 5%, because you reached the monthly limit');
  await phone.capture('receipt-capped');
});

test('gives the reason for a declined purchase', async ({ phone, sandbox }) => {
  await sandbox.callApi(cardholder, 'POST', '/card/freeze');
  await createPurchase(sandbox, cardholder, 1600, { category: 'cinema' });
  await openHistory(phone, cardholder);

  await openReceipt(phone, 'Yay Kinoteatrı');

  await expect(getReceipt(phone)).toContainText('Declined: card is frozen. Nothing was charged');
  await phone.capture('receipt-declined');
});

test('completes a pending transfer while its receipt is open', async ({ phone, sandbox }) => {
  const transfer = await sendTransfer(sandbox, cardholder, {
    card_number: SLOW_PAYOUT_CARD,
    amount_minor: 4000,
  });
  await openHistory(phone, cardholder);
  await openReceipt(phone, 'To card');
  await phone.expectText('We’re waiting for the recipient’s bank');
  await phone.capture('receipt-pending');

  await sandbox.run('settle_payout', { transaction_id: transfer.id });

  await expect(getReceipt(phone)).toContainText('Completed');
  await phone.capture('receipt-card-transfer');
});

test('shows that a reversed top-up came back without its cashback', async ({ phone, sandbox }) => {
  await topUpMobile(sandbox);
  await sandbox.run('settle_biller_payment', {
    subscriber_no: MOBILE_NUMBER,
    status: 'reversed',
  });
  await openHistory(phone, cardholder);

  await openReceipt(phone, 'Reversed');

  await phone.expectText('The money is back on your balance');
  await phone.expectText('Taken back, because the money was returned');
  await phone.capture('receipt-reversed');
});

test('leads from a refund to its purchase', async ({ phone, sandbox }) => {
  const { purchase_id } = await createPurchase(sandbox, cardholder, 20000);
  await sandbox.run('refund_purchase', { purchase_id, amount_minor: 5000 });
  await openHistory(phone, cardholder);
  await openReceipt(phone, 'Refund');
  await phone.expectText('Refund from Məhəllə Market');
  await phone.capture('receipt-refund');

  await phone.tap('Original purchase');

  await phone.expectText('5% of the part that wasn’t refunded');
});

test('stays viewable offline, with payments disabled', async ({ phone, sandbox }) => {
  await topUpMobile(sandbox);
  await openHistory(phone, cardholder);
  await expect(phone.page.getByTestId('month-summary')).toBeVisible();

  await phone.setOffline(true);
  await openReceipt(phone, '+994 55 555 01 42');

  await expect(getReceipt(phone)).toContainText('Completed');
  await expect(phone.getButton('Repeat')).toBeDisabled();
  await phone.capture('receipt-offline');
});

test('shows markup in a note as text, on screen and in the PDF', async ({ phone, sandbox }) => {
  const sender = await sandbox.createCardholder({ first_name: 'Rəşad', balance_minor: 2500 });
  await sendTransfer(sandbox, sender, {
    recipient_id: cardholder.user_id,
    amount_minor: 2500,
    note: MARKUP,
  });
  await openHistory(phone, cardholder);
  await phone.expectText(MARKUP);
  await phone.capture('history-long-note');
  await openReceipt(phone, 'Rəşad M.');
  await expect(getReceipt(phone)).toContainText(MARKUP);
  await phone.capture('receipt-incoming-note');

  const receipt = await shareDocument(phone, 'Share');

  await expect(receipt.getByRole('cell', { name: MARKUP, exact: true })).toBeVisible();
  await expect(receipt.locator('img')).toHaveCount(0);
});

test('says so when the PDF cannot be created', async ({ phone }) => {
  await openHistory(phone, cardholder, { canPrint: false });
  await openReceipt(phone, 'Cash top-up');

  await phone.tap('Share');

  await phone.expectText('We couldn’t create the PDF');
  await phone.capture('receipt-share-error');
});

const DOCUMENT_TEXTS = {
  en: {
    share: 'Share',
    back: 'Back',
    statement: 'Statement',
    sharePdf: 'Share PDF',
    total: 'Total 1,313.00 AZN',
    closing: 'Closing balance 1,677.00 AZN',
  },
  az: {
    share: 'Paylaş',
    back: 'Geri',
    statement: 'Çıxarış',
    sharePdf: 'PDF paylaş',
    total: 'Cəmi 1.313,00 AZN',
    closing: 'Son qalıq 1.677,00 AZN',
  },
  ru: {
    share: 'Поделиться',
    back: 'Назад',
    statement: 'Выписка',
    sharePdf: 'Поделиться PDF',
    total: 'Итого 1 313,00 AZN',
    closing: 'Остаток на конец 1 677,00 AZN',
  },
};

for (const [language, texts] of Object.entries(DOCUMENT_TEXTS)) {
  test(`shares a receipt and a statement in ${language}`, async ({ phone, sandbox }) => {
    await topUpMobile(sandbox);
    await sendTransfer(sandbox, cardholder, {
      card_number: '4000000000000002',
      amount_minor: 4000,
    });
    await sendTransfer(sandbox, cardholder, {
      card_number: '4242424242424242',
      amount_minor: 130000,
      note: 'Kirayə haqqı, аренда',
    });
    await openHistory(phone, cardholder);
    await phone.page.evaluate((code) => globalThis.previewZumrudLanguage(code), language);

    await openReceipt(phone, '4242');
    const receipt = await shareDocument(phone, texts.share);
    await phone.tap(texts.back);
    await phone.tap(texts.statement);
    const statement = await shareDocument(phone, texts.sharePdf);

    await expect(receipt.locator('body')).toContainText(texts.total, { useInnerText: true });
    await expect(statement.locator('body')).toContainText(texts.closing, { useInnerText: true });
    await captureDocument(receipt, `receipt-${language}`);
    await captureDocument(statement, `statement-${language}`);
  });
}
