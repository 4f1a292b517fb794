const { randomInt } = require('node:crypto');

const generatePhone = () => `+99450${randomInt(2_000_000, 9_999_999)}`;

/** Calls the sandbox's controls, which the control page shows as forms. */
class Sandbox {
  constructor({ sandboxUrl, apiUrl }) {
    this.url = sandboxUrl;
    this.apiUrl = apiUrl;
  }

  async run(controlName, args = {}) {
    return sendJson('POST', `${this.url}/control/${controlName}`, args);
  }

  /** Lists a provider's records that have `expectedFields`, newest first. */
  async listRecords(collectionName, expectedFields = {}) {
    return sendJson(
      'GET',
      `${this.url}/control/records/${collectionName}?${new URLSearchParams(expectedFields)}`,
    );
  }

  /** Returns `{ phone, user_id, token, biometric_credential }` of a new verified user. */
  createCardholder(options = {}) {
    return this.run('create_cardholder', { phone: generatePhone(), ...options });
  }

  getBalance(cardholder) {
    return this.run('get_balance', { phone: cardholder.phone });
  }

  /** Calls the API as `cardholder`, to arrange data. */
  callApi(cardholder, method, path, body) {
    return sendJson(method, this.apiUrl + path, body, {
      Authorization: `Bearer ${cardholder.token}`,
    });
  }
}

async function sendJson(method, url, body, headers = {}) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

module.exports = { generatePhone, Sandbox };
