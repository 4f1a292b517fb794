/** Pays by card through the sandbox processor. `options` are those of `make_purchase`. */
function makePurchase(sandbox, cardholder, amountMinor, options = {}) {
  return sandbox.run('make_purchase', {
    phone: cardholder.phone,
    amount_minor: amountMinor,
    ...options,
  });
}

/** Gives the cardholder an unpaid past month with one supermarket purchase. */
async function createPastMonth(sandbox, cardholder, amountMinor, monthsAgo = 1) {
  const purchase = await makePurchase(sandbox, cardholder, amountMinor);
  await sandbox.run('backdate_bonus_month', { phone: cardholder.phone, months_ago: monthsAgo });
  return purchase;
}

async function openBonuses(phone, cardholder, device) {
  await phone.signIn(cardholder, device);
  await phone.openTab('Bonuses');
}

async function openPartners(phone, cardholder, device) {
  await openBonuses(phone, cardholder, device);
  await phone.expectText('Earn more at partners');
  await phone.tap('See all');
}

const getMonthCashback = (phone) => phone.page.getByTestId('month-cashback');
const getMonthData = (phone) => phone.page.getByTestId('month-data');

module.exports = {
  createPastMonth,
  getMonthCashback,
  getMonthData,
  makePurchase,
  openBonuses,
  openPartners,
};
