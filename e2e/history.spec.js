const {
  captureDocument,
  sendTransfer,
  createPurchase,
  getRows,
  openHistory,
  shareDocument,
} = require('./steps/history');
const { createMobileTopUp } = require('./steps/mobileTopUp');
const { expect, generatePhone, test } = require('./support/fixtures');

/** Has six transactions: 300.00 AZN in, 25.00 AZN in, three payments of 96.80 AZN and a decline. */
async function createActiveCardholder(sandbox) {
  const cardholder = await sandbox.createCardholder({ balance_minor: 30000 });
  const friend = await sandbox.createCardholder({
    first_name: 'Rəşad',
    last_name: 'Həsənov',
    balance_minor: 2500,
  });
  await createPurchase(sandbox, cardholder, 90000, { category: 'cinema' });
  await sendTransfer(sandbox, friend, {
    recipient_id: cardholder.user_id,
    amount_minor: 2500,
    note: 'For the tickets',
  });
  await createPurchase(sandbox, cardholder, 4000, { category: 'fuel' });
  await createMobileTopUp(sandbox, cardholder, '+994555550142', 1000);
  await createPurchase(sandbox, cardholder, 4680, { merchant_id: 'M-BEREKET' });
  return cardholder;
}

async function scrollToText(phone, text) {
  await expect(async () => {
    await getRows(phone).last().scrollIntoViewIfNeeded();
    await expect(phone.getText(text)).toBeVisible({ timeout: 500 });
  }).toPass();
}

test('invites a new cardholder to top up', async ({ phone, sandbox }) => {
  await openHistory(phone, await sandbox.createCardholder());

  await phone.expectText('No transactions yet');
  await phone.capture('history-empty');
});

test('totals the month and opens a spending category', async ({ phone, sandbox }) => {
  await openHistory(phone, await createActiveCardholder(sandbox));
  const summary = phone.page.getByTestId('month-summary');
  await expect(summary).toContainText(/Spent96\.80\s₼Received325\.00\s₼/);
  await phone.capture('history-list');

  await summary.click();
  await phone.expectText('Spending by category');
  await phone.capture('history-categories');
  await phone.tap(/^Fuel 41%/);

  await expect(phone.getByRole('heading', 'Fuel')).toBeVisible();
  await expect(getRows(phone)).toHaveText([/Magistral Yanacaq/]);
  await phone.capture('history-category-list');
});

test('filters by type', async ({ phone, sandbox }) => {
  await openHistory(phone, await createActiveCardholder(sandbox));

  await phone.tap('Type: All types');
  await phone.capture('history-type-sheet');
  await phone.getByRole('radio', 'Transfers').click();

  await expect(getRows(phone)).toHaveText([/Rəşad H\.For the tickets/]);
  await phone.capture('history-filtered');
});

test('filters by month', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.run('seed_demo_cardholder', { phone: generatePhone() });
  await openHistory(phone, cardholder);
  await expect(phone.page.getByTestId('month-summary')).toBeVisible();
  await phone.capture('history-month');
  await phone.tap(/^Month: /);
  await phone.capture('history-month-sheet');
  const previousMonth = phone.page.getByRole('radio').filter({ visible: true }).nth(2);
  const [monthName] = (await previousMonth.innerText()).split(' ');

  await previousMonth.click();

  await expect(phone.getByRole('heading', new RegExp(`^\\d+ ${monthName}`))).toBeVisible();
  await expect(phone.getByRole('heading', 'Today')).toBeHidden();
  await phone.capture('history-past-month');
  await phone.tap('Statement');
  await captureDocument(await shareDocument(phone, 'Share PDF'), 'statement-long');
});

test('searches in another spelling', async ({ phone, sandbox }) => {
  await openHistory(phone, await createActiveCardholder(sandbox));
  await phone.tap('Search');

  await phone.getField('Name, number or amount').fill('Берекет');

  await expect(getRows(phone)).toHaveText([/Bərəkət Market/]);
  await phone.capture('history-search');
});

test('offers everything when a search finds nothing', async ({ phone, sandbox }) => {
  await openHistory(phone, await createActiveCardholder(sandbox));
  await phone.tap('Search');
  await phone.getField('Name, number or amount').fill('100%_off');
  await phone.expectText('Nothing found');
  await phone.capture('history-no-results');

  await phone.tap('Show everything');

  await expect(getRows(phone)).toHaveCount(6);
});

test('pages with no gap or repeat while a new transaction arrives', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  const amounts = Array.from({ length: 36 }, (_, index) => index + 1);
  const payCashIn = (manat) =>
    sandbox.run('pay_cash_in', { phone: cardholder.phone, amount_minor: manat * 100 });
  for (const manat of amounts.slice(0, -1)) await payCashIn(manat);
  await openHistory(phone, cardholder);
  await phone.expectText('+35.00');

  await payCashIn(36);
  await scrollToText(phone, '+1.00');

  await expect(getRows(phone)).toContainText(amounts.toReversed().map((manat) => `+${manat}.00`));
  await expect(getRows(phone)).toHaveCount(36);
});

test('shows a skeleton while the list loads', async ({ phone, sandbox }) => {
  await sandbox.run('set_fault', {
    target: 'api',
    mode: 'delay',
    path_contains: '/transactions',
    delay_seconds: 8,
  });

  await openHistory(phone, await sandbox.createCardholder());

  await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible();
  await phone.capture('history-loading');
});

test('loads the list on Retry after a server error', async ({ phone, sandbox }) => {
  await sandbox.run('set_fault', {
    target: 'api',
    mode: 'server_error',
    path_contains: '/transactions',
  });
  await openHistory(phone, await sandbox.createCardholder({ balance_minor: 1000 }));
  await phone.expectText('We couldn’t load this');
  await phone.capture('history-error');
  await sandbox.run('clear_faults');

  await phone.tap('Retry');

  await expect(getRows(phone)).toHaveCount(1);
  await expect(phone.page.getByTestId('month-summary')).toBeVisible();
});

test('shares a statement whose totals add up', async ({ phone, sandbox }) => {
  await openHistory(phone, await createActiveCardholder(sandbox));
  await phone.tap('Statement');
  await phone.expectText('5 entries');
  await phone.capture('history-statement');

  const statement = await shareDocument(phone, 'Share PDF');

  await expect(statement.locator('.totals b')).toHaveText([
    '0.00 AZN',
    '+325.00 AZN',
    '−96.80 AZN',
    '228.20 AZN',
  ]);
  await expect(statement.getByRole('row').last()).toContainText(/−46\.80\sAZN\s*228\.20\sAZN/);
});
