const { expect } = require('@playwright/test');

const { applyPhoneMetrics, writeScreenshots } = require('./screenshots');
const { storeSession } = require('./storedSession');

const PASSCODE = '482915';

/** One phone with the app installed. Locators match only what is on screen. */
class Phone {
  constructor(page, previewUrl, sandbox) {
    this.page = page;
    this.previewUrl = previewUrl;
    this.sandbox = sandbox;
    this.errors = [];
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
  }

  /** Launches the app. `device` sets the switches that the stand-in adapters read. */
  async launch(device = {}) {
    this.devtools ??= await this.page.context().newCDPSession(this.page);
    await applyPhoneMetrics(this.page, this.devtools);
    await this.configureDevice({ apiUrl: this.sandbox.apiUrl, ...device });
    await this.page.goto(this.previewUrl);
  }

  /** Changes stand-in switches now and for later launches. */
  async configureDevice(device) {
    const applySettings = (settings) => {
      globalThis.zumrudDevice = { ...globalThis.zumrudDevice, ...settings };
    };
    await this.page.addInitScript(applySettings, device);
    await this.page.evaluate(applySettings, device);
  }

  /** Launches the app as `cardholder`'s own phone, at the lock screen. */
  async launchLocked(cardholder, device) {
    const session = await this.sandbox.callApi(cardholder, 'GET', '/auth/session');
    await storeSession(this.page, cardholder, session);
    await this.launch(device);
  }

  /** Launches the app as `cardholder`, and unlocks it to Home. */
  async signIn(cardholder, device) {
    await this.launchLocked(cardholder, device);
    if (!cardholder.biometric_credential) await this.enterPasscode();
    await expect(this.getBalance()).toBeVisible();
  }

  async restart() {
    await this.page.reload();
  }

  /** Finds a control by role and accessible name: a whole string or a pattern. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  /** Finds text by substring or pattern. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  getBalance() {
    return this.page.getByTestId('balance');
  }

  tap(name) {
    return this.getButton(name).click();
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  /** Presses the app's own keypad. */
  async pressKeys(keys) {
    for (const key of keys) await this.tap(key === '.' ? 'Decimal point' : key);
  }

  async enterPasscode(passcode = PASSCODE) {
    await expect(this.getByRole('img', '0 of 6 digits entered')).toBeVisible();
    await this.pressKeys(passcode);
  }

  expectText(text) {
    return expect(this.getText(text)).toBeVisible();
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Under `npm run screenshots`, writes the current state in every variant. */
  async capture(name) {
    if (process.env.SCREENSHOTS) await writeScreenshots(this.page, this.devtools, name);
  }
}

module.exports = { PASSCODE, Phone };
