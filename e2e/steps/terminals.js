/** Opens the terminal half of Top up from Home. */
async function openTerminals(phone) {
  await phone.tap('Top up');
  await phone.openTab('At a terminal');
  await phone.expectText('Your top-up code');
}

module.exports = { openTerminals };
