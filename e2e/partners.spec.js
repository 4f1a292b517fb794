const { makePurchase, openPartners } = require('./steps/bonuses');
const { expect, test } = require('./support/fixtures');

const LOCATED = { locationAccess: 'granted' };
const CATALOG_FAULT = { target: 'api', path_contains: 'GET /partners' };

const getRows = (phone) => phone.page.getByTestId('partner-row').filter({ visible: true });
const getCard = (phone) => phone.page.getByTestId('branch-card');
const searchPartners = (phone, text) => phone.getField('Search by name or category').fill(text);
const selectOption = (phone, name) => phone.getByRole('radio', name).click();

async function openBereket(phone) {
  await searchPartners(phone, 'bereket');
  await phone.tap(/^Bərəkət Market/);
}

test('finds a partner by a Cyrillic spelling of its name', async ({ phone, sandbox }) => {
  await openPartners(phone, await sandbox.createCardholder());
  await expect(getRows(phone).first()).toContainText('Samovar Çay Evi');
  await phone.capture('partners-no-location');

  await searchPartners(phone, 'Шафа');

  await expect(getRows(phone)).toHaveText([/Şəfa Aptek/]);
});

test('offers to clear a search that matches nothing', async ({ phone, sandbox }) => {
  await openPartners(phone, await sandbox.createCardholder());
  await searchPartners(phone, 'qızıl');
  await phone.expectText('No partners match “qızıl”');
  await phone.capture('partners-no-results');

  await phone.tap('Clear search');

  await phone.expectText('All partners');
});

test('filters by category and sorts by name', async ({ phone, sandbox }) => {
  await openPartners(phone, await sandbox.createCardholder(), LOCATED);

  await selectOption(phone, 'Pharmacies');
  await phone.tap('Nearest');
  await expect(phone.getByRole('radio', 'Nearest first')).toBeChecked();
  await phone.capture('partners-sort');
  await selectOption(phone, 'By name');

  await expect(getRows(phone)).toHaveText([/Çoban/, /Gecə/, /Kəklik/, /Nəbz/, /Şəfa/, /Yarpız/]);
  await expect(phone.getText('Sort partners')).toBeHidden();
  await phone.capture('partners-filtered');
});

test('explains location, then lists the nearest partner first', async ({ phone, sandbox }) => {
  await openPartners(phone, await sandbox.createCardholder());
  await phone.tap(/^See what’s near you/);
  await phone.expectText('It never leaves your phone');
  await phone.capture('partners-location-explanation');

  await phone.tap('Allow location');

  await expect(getRows(phone).first()).toContainText(/Bərəkət Market.*340\sm/);
  await expect(phone.getButton('Allow location')).toBeHidden();
  await phone.capture('partners');
});

test('offers districts when location is denied', async ({ phone, sandbox }) => {
  await openPartners(phone, await sandbox.createCardholder(), { locationAnswer: 'blocked' });
  await phone.tap(/^See what’s near you/);
  await phone.tap('Allow location');
  await expect(phone.getButton('Open Settings')).toBeVisible();
  await phone.capture('partners-location-denied');

  await phone.getField('Search districts and cities').fill('sheki');
  await selectOption(phone, /^Şəki/);

  await expect(getRows(phone).first()).toContainText('Pitiçi Baba');
  await expect(phone.getButton('Open Settings')).toBeHidden();
  await expect(phone.getField('Search districts and cities')).toBeHidden();
  await phone.capture('partners-district');
});

test('stays usable when the position never arrives', async ({ phone, sandbox }) => {
  await openPartners(phone, await sandbox.createCardholder(), { ...LOCATED, position: 'none' });

  await phone.expectText('We couldn’t find you');

  await expect(getRows(phone).first()).toBeVisible();
  await phone.capture('partners-location-slow');
});

test('asks for location when sorting by distance without it', async ({ phone, sandbox }) => {
  await openPartners(phone, await sandbox.createCardholder(), { locationAccess: 'off' });

  await phone.tap('Highest rate');
  await selectOption(phone, /^Nearest first/);

  await phone.expectText('Switch on location in your phone’s settings');
  await phone.capture('partners-location-off');
});

test('keeps a saved partner under Saved', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder();
  await openPartners(phone, cardholder, LOCATED);
  await selectOption(phone, 'Saved');
  await phone.expectText('No saved partners yet');
  await phone.capture('partners-saved-empty');
  await phone.tap('Browse partners');
  await phone.tap(/^Bərəkət Market/);

  await phone.tap('Save partner');
  await phone.tap('Back');
  await selectOption(phone, 'Saved');

  await expect(getRows(phone)).toHaveText([/Bərəkət Market/]);
  await phone.capture('partners-saved');
  expect((await sandbox.callApi(cardholder, 'GET', '/saved-partners')).partner_ids).toHaveLength(1);
});

test('pays the rate that it shows, and links the purchase back', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 5000 });
  await openPartners(phone, cardholder, LOCATED);
  await openBereket(phone);
  await phone.expectText('Spend 50 ₼, get 3.50 ₼ back');

  await makePurchase(sandbox, cardholder, 5000, { merchant_id: 'M-BEREKET' });

  await expect(phone.getText(/^3\.50\s₼$/)).toBeVisible();
  await phone.expectText('96.50 ₼');
  await expect(phone.page.getByTestId('toast')).toBeHidden();
  await phone.capture('partner');
  await phone.tap(/^Your purchases here/);
  await phone.tap(/Bərəkət Market/);
  await phone.tap(/^View partner/);
  await phone.expectText('cashback instead of 5%');
});

test('shows the selected branch on the map and opens its partner', async ({ phone, sandbox }) => {
  await openPartners(phone, await sandbox.createCardholder(), LOCATED);
  await selectOption(phone, 'Supermarkets');
  await phone.tap('Show the map');

  await phone.tap(/^Bərəkət Market, 7% cashback, Nizami küç\. 84/);

  await expect(getCard(phone)).toContainText(/Nizami küç\. 84.*340\sm/);
  await phone.capture('partners-map-selected');
  await getCard(phone).getByRole('button').click();
  await phone.expectText('cashback instead of 5%');
});

test('zooms into a cluster, and recentres', async ({ phone, sandbox }) => {
  await openPartners(phone, await sandbox.createCardholder());
  await phone.tap('Show the map');
  const cluster = phone.getButton(/^Samovar Çay Evi, 15% cashback, Neftçilər.*more nearby/);
  await expect(cluster).toBeVisible();
  const clusterLabel = await cluster.getAttribute('aria-label');
  await phone.capture('partners-map-dense');

  await cluster.click();
  await expect(phone.getButton(clusterLabel)).toBeHidden();
  await phone.capture('partners-map-zoomed');
  await phone.tap('Recentre the map');

  await expect(phone.getButton(clusterLabel)).toBeVisible();
});

test('narrows the map by the list’s search until it is cleared', async ({ phone, sandbox }) => {
  await openPartners(phone, await sandbox.createCardholder(), LOCATED);
  await searchPartners(phone, 'kino');
  await selectOption(phone, 'Cinemas');
  await phone.tap('Show the map');
  await phone.expectText('Showing: kino');
  await expect(phone.getButton(/^Samovar/)).toBeHidden();
  await phone.capture('partners-map-filtered');

  await phone.tap('Show all');

  await expect(phone.getButton(/^Samovar/)).toBeVisible();
});

test('opens a branch on the map from the partner’s page', async ({ phone, sandbox }) => {
  await openPartners(phone, await sandbox.createCardholder());
  await openBereket(phone);

  await phone.tap(/^Azadlıq pr\. 41/);

  await expect(getCard(phone)).toContainText('Open 24 hours');
  await phone.capture('partner-branch-map');
});

test('keeps the last list offline', async ({ phone, sandbox }) => {
  await openPartners(phone, await sandbox.createCardholder(), LOCATED);
  await expect(getRows(phone).first()).toBeVisible();

  await phone.setOffline(true);

  await phone.expectText('You’re offline. This list is from');
  await phone.capture('partners-offline');
  await openBereket(phone);
  await phone.expectText('Spend 50 ₼, get 3.50 ₼ back');
  await phone.capture('partner-offline');
});

test('revalidates the catalog by its ETag after a reconnection', async ({ phone, sandbox }) => {
  await openPartners(phone, await sandbox.createCardholder());
  await expect(getRows(phone).first()).toBeVisible();
  await phone.setOffline(true);
  await phone.expectText('You’re offline. This list is from');
  const response = phone.page.waitForResponse(`${sandbox.apiUrl}/partners`);

  await phone.setOffline(false);

  expect((await response).status()).toBe(304);
  await expect(getRows(phone).first()).toBeVisible();
});

test('shows a skeleton while the catalog loads', async ({ phone, sandbox }) => {
  await sandbox.run('set_fault', { ...CATALOG_FAULT, mode: 'delay', delay_seconds: 12 });

  await openPartners(phone, await sandbox.createCardholder());

  await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible();
  await phone.capture('partners-loading');
});

test('loads the catalog on Retry after a server error', async ({ phone, sandbox }) => {
  await sandbox.run('set_fault', { ...CATALOG_FAULT, mode: 'server_error' });
  await openPartners(phone, await sandbox.createCardholder());
  await phone.expectText('We couldn’t load this');
  await phone.capture('partners-error');
  await sandbox.run('clear_faults');

  await phone.tap('Retry');

  await expect(getRows(phone).first()).toBeVisible();
});
