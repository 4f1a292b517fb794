const { AxeBuilder } = require('@axe-core/playwright');

const { expect, generatePhone, test } = require('./support/fixtures');

const SERIOUS_IMPACTS = ['serious', 'critical'];

// Each main screen with three months of activity: how to open it, and text that shows it loaded.
const SCREENS = {
  home: { loadedText: 'Recent' },
  payments: { tab: 'Payments', loadedText: / due$|^Autopay/ },
  bonuses: { tab: 'Bonuses', loadedText: 'By category' },
  partners: { tab: 'Bonuses', button: 'See all', loadedText: 'Highest cashback' },
  history: { tab: 'History', loadedText: 'Spent' },
  profile: { tab: 'Profile', loadedText: 'Change passcode' },
  card: { button: /^Your card/, loadedText: 'Transfers today' },
  'top-up': { button: 'Top up', loadedText: '0.00 AZN' },
  transfer: { button: 'Transfer', loadedText: 'Recent' },
  mobile: { button: 'Mobile', loadedText: 'Available' },
  notifications: { button: /^Notifications/, loadedText: / · \d\d:\d\d/ },
};

let cardholder;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

async function openScreen(phone, { tab, button, loadedText }) {
  if (tab) await phone.openTab(tab);
  if (button) await phone.tap(button);
  await phone.expectText(loadedText);
}

// One worker runs them all, so that the cardholder is seeded once.
test.describe.configure({ mode: 'default' });

test.beforeEach(async ({ phone, sandbox }) => {
  cardholder ??= await sandbox.run('seed_demo_cardholder', {
    phone: generatePhone(),
    has_biometrics: true,
  });
  await phone.signIn(cardholder);
});

for (const [name, screen] of Object.entries(SCREENS)) {
  test(`${name} has no serious accessibility violation`, async ({ phone }) => {
    await openScreen(phone, screen);
    await phone.capture(`tour-${name}`);

    expect(await findSeriousViolations(phone.page)).toEqual([]);
  });
}
