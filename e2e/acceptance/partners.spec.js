const { getMonthCashback, getMonthData, makePurchase, openBonuses } = require('../steps/bonuses');
const { expect, test } = require('../support/fixtures');

test('6. accrues 10.00 AZN and 2,000 MB on 200 AZN at a supermarket', async ({
  phone,
  sandbox,
}) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 20000 });
  await openBonuses(phone, cardholder);
  await phone.expectText('Pay with your card to start earning');
  await phone.capture('bonuses-empty');

  await makePurchase(sandbox, cardholder, 20000, { category: 'supermarket' });

  await expect(getMonthCashback(phone)).toHaveText('10.00 ₼');
  await expect(getMonthData(phone)).toHaveText('2,000 MB');
  await phone.expectText(/accruing until 1 \w+/);
});

test('7. clips cashback at the monthly cap', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 209000 });
  await makePurchase(sandbox, cardholder, 199000, { category: 'supermarket' });
  await openBonuses(phone, cardholder);
  await expect(getMonthCashback(phone)).toHaveText('99.50 ₼');

  await makePurchase(sandbox, cardholder, 10000, { category: 'pharmacy' });

  await expect(getMonthCashback(phone)).toHaveText('100.00 ₼');
  await expect(phone.getButton(/^Pharmacies, 0\.50\s₼, 100\.00\s₼ spent/)).toBeVisible();
  await phone.expectText('You’ve earned this month’s full cashback');
  await phone.capture('bonuses-cap-reached');
});
