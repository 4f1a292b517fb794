const { expect, PASSCODE } = require('../support/fixtures');

async function getSmsCode(sandbox, phoneNumber) {
  const [message] = await sandbox.listRecords('sms_messages', { phone: phoneNumber });
  return message.code;
}

/** Goes from Welcome to the code screen. */
async function requestSmsCode(phone, phoneNumber) {
  await phone.tap('Continue with mobile number');
  await phone.getField('Mobile number').fill(phoneNumber);
  await phone.tap('Send code');
  await phone.expectText('Enter the code');
}

/** Enters the newest code that `phoneNumber` received. */
async function enterSmsCode(phone, phoneNumber) {
  await phone.expectText('Enter the code');
  await phone.getField('SMS code').fill(await getSmsCode(phone.sandbox, phoneNumber));
}

/** Goes from Welcome to ID details for a new number, or to the lock screen for a known one. */
async function signInBySms(phone, phoneNumber) {
  await requestSmsCode(phone, phoneNumber);
  await enterSmsCode(phone, phoneNumber);
}

/** Enters a new passcode twice. The biometric offer follows, unless `biometricKind` is 'none'. */
async function createPasscode(phone, passcode = PASSCODE) {
  await phone.expectText(/^Create a (new )?passcode$/);
  await phone.enterPasscode(passcode);
  await phone.expectText('Repeat your passcode');
  await phone.enterPasscode(passcode);
}

async function skipBiometrics(phone) {
  await phone.expectText(/^Unlock with your/);
  await phone.tap('Not now');
}

/** Goes from the lock screen to the recovery selfie. */
async function startRecovery(phone, phoneNumber) {
  await phone.tap('Forgot passcode?');
  await phone.tap('Send code');
  await enterSmsCode(phone, phoneNumber);
}

async function enterWrongPasscodes(phone, count) {
  for (let index = 0; index < count; index += 1) await phone.enterPasscode('739104');
}

/** Puts the app in the background, moves the phone's clock forward, and returns to the app. */
async function stayInBackground(phone, seconds) {
  const setVisibility = (state) =>
    phone.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await setVisibility('hidden');
  await phone.page.evaluate((offsetMs) => {
    const getTime = Date.now;
    Date.now = () => getTime() + offsetMs;
  }, seconds * 1000);
  await setVisibility('visible');
}

const expectHome = (phone) => expect(phone.getBalance()).toBeVisible();

module.exports = {
  createPasscode,
  enterSmsCode,
  enterWrongPasscodes,
  expectHome,
  getSmsCode,
  requestSmsCode,
  signInBySms,
  skipBiometrics,
  startRecovery,
  stayInBackground,
};
