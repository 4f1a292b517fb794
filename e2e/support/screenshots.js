const path = require('node:path');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };
const VARIANTS = {
  en: { language: 'en', colorScheme: 'light', phone: LARGE_PHONE },
  dark: { language: 'en', colorScheme: 'dark', phone: LARGE_PHONE },
  az: { language: 'az', colorScheme: 'light', phone: LARGE_PHONE },
  ru: { language: 'ru', colorScheme: 'light', phone: SMALL_PHONE },
};

/** Gives the page a phone's size and safe areas. */
async function applyPhoneMetrics(page, devtools, { viewport, insets } = LARGE_PHONE) {
  await page.setViewportSize(viewport);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Waits for CSS transitions, at whose end the safe area provider reads new insets, and a paint. */
function waitForLayout(page) {
  return page.evaluate(async () => {
    const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
    await Promise.allSettled(transitions.map((transition) => transition.finished));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

async function applyVariant(page, devtools, { language, colorScheme, phone }) {
  await page.bringToFront();
  // Alone and first: Chromium drops the change event if a render reads the media query before it.
  await page.emulateMedia({ colorScheme });
  await waitForLayout(page);
  await applyPhoneMetrics(page, devtools, phone);
  await page.evaluate((code) => globalThis.previewZumrudLanguage(code).then(() => {}), language);
  await waitForLayout(page);
}

/** Writes the current state in each variant to screenshots/<variant>/<name>.png. */
async function writeScreenshots(page, devtools, name) {
  const language = await page.evaluate(() => globalThis.getZumrudLanguage());
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await applyVariant(page, devtools, variant);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
  }
  await applyVariant(page, devtools, { ...VARIANTS.en, language });
}

module.exports = { applyPhoneMetrics, writeScreenshots };
