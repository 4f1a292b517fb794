/** Gives the page the storage of a phone on which `cardholder` has signed in. */
async function storeSession(page, cardholder, session) {
  const { token, biometric_credential: credential } = cardholder;
  const items = {
    isInstalled: 'true',
    'secure.session': JSON.stringify({
      token,
      session,
      hasBiometricCredential: Boolean(credential),
    }),
    ...(credential && { 'secure.biometricCredential': credential }),
  };
  await page.addInitScript(
    ([marker, storageItems]) => {
      // The script runs on every load, but a restart must keep what the app has changed since.
      if (location.protocol !== 'http:' || localStorage.getItem(marker)) return;
      localStorage.setItem(marker, 'true');
      Object.entries(storageItems).forEach(([key, value]) => localStorage.setItem(key, value));
    },
    [`test.stored.${cardholder.user_id}`, items],
  );
}

module.exports = { storeSession };
