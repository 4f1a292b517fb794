/** Opens the Card screen from Home. */
async function openCard(phone) {
  await phone.tap(/^Your card ••••/);
  await phone.expectText('Phone wallet');
}

/** Returns the number of `cardholder`'s card as the app shows it, with its CVV and expiry. */
async function getCardDetails(sandbox, cardholder) {
  const details = await sandbox.run('get_card_details', { phone: cardholder.phone });
  return { ...details, formattedNumber: details.card_number.match(/\d{4}/g).join(' ') };
}

module.exports = { getCardDetails, openCard };
