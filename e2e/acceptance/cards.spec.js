const { openTerminals } = require('../steps/terminals');
const { expect, test } = require('../support/fixtures');

test('11. shows district search when location is denied', async ({ phone, sandbox }) => {
  await phone.signIn(await sandbox.createCardholder(), { locationAnswer: 'denied' });
  await openTerminals(phone);
  await phone.tap(/See what’s near you/);

  await phone.tap('Allow location');

  await phone.getField('Search districts and cities').fill('ganja');
  await phone.capture('terminals-district-search');
  await phone.getByRole('radio', /Gəncə/).click();
  await phone.expectText('Gəncə vağzalı');
  await expect(phone.getText('Dərnəgül metrosu')).toBeHidden();
  await expect(phone.getField('Search districts and cities')).toBeHidden();
  await phone.capture('terminals-district');
});
