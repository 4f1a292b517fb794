const base = require('@playwright/test');

const { PASSCODE, Phone } = require('./Phone');
const { generatePhone, Sandbox } = require('./Sandbox');
const { startBackend, startPreviewServer } = require('./servers');

const { expect } = base;

const createServerFixture = (startServer) => [
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  async ({}, provide) => {
    const server = await startServer();
    await provide(server);
    await server.stop();
  },
  { scope: 'worker', timeout: 180_000 },
];

const test = base.test.extend({
  backend: createServerFixture(startBackend),
  preview: createServerFixture(startPreviewServer),

  /** Every test ends with no unhandled server exception and a consistent ledger. */
  async sandbox({ backend }, provide) {
    const sandbox = new Sandbox(backend);
    backend.log = '';
    await provide(sandbox);
    await sandbox.run('clear_faults');
    await sandbox.run('reset_rate_limits');
    expect(backend.log).not.toContain('Unhandled exception');
    expect(await sandbox.run('reconcile_ledger')).toEqual([]);
  },

  async phone({ page, preview, sandbox }, provide) {
    const phone = new Phone(page, preview.url, sandbox);
    await provide(phone);
    expect(phone.errors).toEqual([]);
  },

  async secondPhone({ browser, preview, sandbox }, provide) {
    const context = await browser.newContext();
    await provide(new Phone(await context.newPage(), preview.url, sandbox));
    await context.close();
  },
});

module.exports = { expect, generatePhone, PASSCODE, test };
