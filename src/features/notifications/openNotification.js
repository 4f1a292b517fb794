const buildTabRoute = (screen) => ['Tabs', { screen }, { pop: true }];

const ROUTE_BUILDERS = {
  bonuses: () => buildTabRoute('Bonuses'),
  card: () => ['Card'],
  payee: (payeeId) => ['Payee', { payeeId }],
  profile: () => buildTabRoute('Profile'),
  ticket: (ticketId) => ['SupportChat', { ticketId }],
  transaction: (transactionId) => ['Receipt', { transactionId }],
  verification: () => ['Verification'],
};

/** Opens the screen that a notification or a push message is about. */
export function openNotification(navigation, { target, target_id: targetId }) {
  // A newer server can send a target that this version does not know.
  navigation.navigate(...(ROUTE_BUILDERS[target]?.(targetId) ?? ['Notifications']));
}
