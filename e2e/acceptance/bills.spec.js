const { createElectricityPayee, turnOnAutopay } = require('../steps/bills');
const { expect, test } = require('../support/fixtures');

test('8. charges nothing and explains by push when a bill exceeds the autopay maximum', async ({
  phone,
  sandbox,
}) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 10000 });
  await createElectricityPayee(sandbox, cardholder, 4500);
  await phone.signIn(cardholder);
  await turnOnAutopay(phone, { day: 5, maximum: '30' });
  await phone.tap('Back');

  await sandbox.run('run_autopay_now', { phone: cardholder.phone });

  await expect(phone.page.getByTestId('toast')).toContainText(
    'the amount due, 45.00 ₼, exceeds your limit of 30.00 ₼',
  );
  expect(await sandbox.getBalance(cardholder)).toBe(10000);
  await phone.capture('autopay-push');
});

test('12. refuses a bill payment while the card is frozen', async ({ phone, sandbox }) => {
  const cardholder = await sandbox.createCardholder({ balance_minor: 10000 });
  await createElectricityPayee(sandbox, cardholder, 2840);
  await phone.signIn(cardholder);
  await phone.tap(/^Your card/);
  await phone.tap('Freeze');
  await phone.getButton('Unfreeze').waitFor();
  await phone.tap('Back');

  await phone.openTab('Payments');
  await phone.tap('Pay Home electricity');

  await phone.expectText('Card is frozen');
  await expect(phone.getButton('Continue')).toBeDisabled();
  await phone.capture('bill-frozen');
});
