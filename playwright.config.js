const { execSync } = require('node:child_process');
const { availableParallelism } = require('node:os');
const { defineConfig } = require('@playwright/test');

// The headless shell needs about a third of the CPU time of the full browser.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium-headless-shell || command -v chromium', {
    encoding: 'utf8',
  }).trim();

module.exports = defineConfig({
  testDir: 'e2e',
  // Each worker runs its own API, sandbox, Celery worker and database.
  workers: Number(process.env.E2E_WORKERS ?? Math.min(4, availableParallelism())),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    locale: 'en-GB',
    timezoneId: 'Asia/Baku',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-quic', '--font-render-hinting=none'],
    },
  },
});
