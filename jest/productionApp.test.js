import { fireEvent, screen } from '@testing-library/react-native';

import { themes } from '../src/constants/colors';
import { MAIN_ROUTES } from '../src/navigation/MainNavigator';
import { TabBar } from '../src/navigation/TabBar';
import { UnlockScreen } from '../src/screens/Auth/UnlockScreen';
import { WelcomeScreen } from '../src/screens/Auth/WelcomeScreen';
import { VerificationScreen } from '../src/screens/Verification/VerificationScreen';
import { SESSION } from './apiFixtures';
import { enableNativeStyles } from './nativeStyles';
import {
  findBrokenRoutes,
  launchApp,
  LOCKED_SESSION,
  openRoute,
  settleApp,
  unlockApp,
} from './productionApp';
import { buildErrorResponse } from './render';

// Route name, params and a text of the loaded screen.
const MAIN_ROUTE_CASES = [
  ['Tabs', { screen: 'Home' }, /Murad/],
  ['Tabs', { screen: 'Payments' }, /Ana/],
  ['Tabs', { screen: 'Bonuses' }, /0\.10/],
  ['Tabs', { screen: 'History' }, /Murad/],
  ['Tabs', { screen: 'Profile' }, /Aysel Məmmədova/],
  ['BillerForm', { billerId: 'azerisiq' }, /For example, 1234567/],
  ['BillerForm', { billerId: 'azerisiq', subscriberNo: '1234567' }, /18\.40/],
  ['BillerList', { category: 'utilities' }, /Azərişıq/],
  ['BonusRates', undefined, /5%/],
  ['Card', undefined, /4821/],
  ['CardReady', undefined, /4821/],
  ['ChangePasscode', undefined, /passcode/i],
  ['CloseAccount', undefined, /250/],
  ['MobileNumber', { payeeId: 'payee-2' }, /Ana/],
  ['MobileTopUp', undefined, /Bakcell/],
  ['Notifications', undefined, /Money received/],
  ['Partner', { partnerId: 'partner-1' }, /Sülh küç/],
  ['PartnerMap', { partnerId: 'partner-1' }, /Nar Market/],
  ['Partners', undefined, /Nar Market/],
  ['Payee', { payeeId: 'payee-1' }, /Azərişıq/],
  ['PersonalDetails', undefined, /AA•••••67/],
  ['Receipt', { transactionId: 'transaction-1' }, /2701-8H4K-92MD/],
  ['SavedItems', undefined, /1111/],
  ['Statement', { month: '2027-01' }, /260\.00/],
  ['Support', undefined, /Where is my top-up/],
  ['SupportChat', { ticketId: 'ticket-1' }, /It has arrived/],
  ['TerminalMap', { terminalId: 'terminal-1' }, /terminal/i],
  ['TopUp', undefined, /1111/],
  ['TopUpChallenge', { transactionId: 'transaction-3' }, /Cancel/],
  ['TransactionList', { title: 'Mobile', filters: {} }, /Murad/],
  ['Transfer', undefined, /Murad/],
  // The next routes read the status that Verification loads.
  ['Verification', undefined, /Selfie/i],
  ['IdDetails', undefined, /Date of birth/i],
  ['PhotoChecklist', undefined, /Selfie/i],
  ['IdentityPhoto', { photoKind: 'id_front' }, /front/i],
];
const LOCKED_ROUTE_CASES = [
  ['ForgotPasscode', undefined, /passcode/i],
  ['RecoveryCode', { sentCode: { phone: SESSION.phone, resendAtMs: 0 } }, /Enter the code/],
  ['Recovery', undefined, /selfie/i],
  ['RecoverySelfie', undefined, /camera|selfie/i],
  ['RecoveryPasscode', undefined, /passcode/i],
];
// The routes share one launch, which costs more than any of them.
const ALL_ROUTES_TIMEOUT_MS = 300_000;

enableNativeStyles();

// NativeWind reports a remount through console.log.
const consoleOutput = [];
beforeEach(() => {
  consoleOutput.length = 0;
  for (const method of ['error', 'warn', 'log']) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleOutput.push(values));
  }
});
afterEach(() => expect(consoleOutput).toEqual([]));

test('has a case for every route of the unlocked app', () => {
  const testedNames = new Set(MAIN_ROUTE_CASES.map(([routeName]) => routeName));

  expect(testedNames).toEqual(new Set(Object.keys(MAIN_ROUTES)));
});

test(
  'renders every route and tab of the unlocked app',
  async () => {
    await launchApp();
    await unlockApp();

    expect(await findBrokenRoutes(TabBar, MAIN_ROUTE_CASES)).toEqual([]);
  },
  ALL_ROUTES_TIMEOUT_MS,
);

test('renders the routes of the lock screen', async () => {
  await launchApp();

  expect(await findBrokenRoutes(UnlockScreen, LOCKED_ROUTE_CASES)).toEqual([]);
});

test('resumes onboarding at the photos', async () => {
  await launchApp({ ...SESSION, state: 'onboarding' });

  expect(screen.getAllByText(/Selfie/i)[0]).toBeOnTheScreen();
});

test('renders the first passcode screen', async () => {
  await launchApp({ ...SESSION, state: 'onboarding' });

  await openRoute(VerificationScreen, 'PasscodeSetup');

  expect(screen.getByText('Create a passcode')).toBeOnTheScreen();
});

test('offers biometrics after the first unlock on a phone', async () => {
  const session = { ...LOCKED_SESSION, is_trusted: false };
  await launchApp(session, {
    routes: { 'GET /auth/session': session, 'POST /auth/lock': session },
    hasBiometrics: true,
  });

  await unlockApp();

  expect(screen.getByText('Unlock with your fingerprint?')).toBeOnTheScreen();
});

test('explains a session that the server ended', async () => {
  const refuseSession = () =>
    buildErrorResponse(401, 'unauthenticated', { reason: 'account_closed' });

  await launchApp(LOCKED_SESSION, {
    routes: { 'GET /auth/session': refuseSession, 'POST /auth/lock': refuseSession },
  });

  expect(screen.getByText('Your account is closed')).toBeOnTheScreen();
});

test('goes from the phone number to the SMS code', async () => {
  await launchApp(null);
  await openRoute(WelcomeScreen, 'Phone');

  fireEvent.changeText(screen.getByPlaceholderText('00 000 00 00'), '505550101');
  fireEvent(screen.getByPlaceholderText('00 000 00 00'), 'submitEditing');
  await settleApp();

  expect(screen.getByText('Change')).toBeOnTheScreen();
});

test('resolves font and theme classes to native styles', async () => {
  await launchApp();
  await unlockApp();

  expect(screen.getByText('Murad Ə.')).toHaveStyle({
    color: themes.light.text,
    fontFamily: 'Onest-SemiBold',
    fontSize: 16,
    lineHeight: 22,
  });
});

test('gives a placeholder the muted colour', async () => {
  await launchApp(null);

  await openRoute(WelcomeScreen, 'Phone');

  const input = screen.getByPlaceholderText('00 000 00 00');
  expect(input).toHaveProp('placeholderTextColor', themes.light.muted);
});
