import { CommonActions, StackActions } from '@react-navigation/native';

const buildTabAction = (screen) => CommonActions.navigate('Tabs', { screen }, { pop: true });

// `navigate` would replace the params of an open screen, and with them a chat's unsent text.
const ACTION_BUILDERS = {
  bonuses: () => buildTabAction('Bonuses'),
  payee: (payeeId) => StackActions.push('Payee', { payeeId }),
  profile: () => buildTabAction('Profile'),
  ticket: (ticketId) => StackActions.push('SupportChat', { ticketId }),
  transaction: (transactionId) => StackActions.push('Receipt', { transactionId }),
  verification: () => CommonActions.navigate('Verification'),
};

/** Opens the screen that a notification or a push message is about. */
export function openNotification(navigation, { target, target_id: targetId }) {
  // A newer server can send a target that this version does not know.
  navigation.dispatch(
    ACTION_BUILDERS[target]?.(targetId) ?? CommonActions.navigate('Notifications'),
  );
}
