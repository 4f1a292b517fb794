import { act, fireEvent, screen } from '@testing-library/react-native';

import { mockApi, renderWithProviders } from '../../../jest/render';
import { buildTransaction } from '../../../jest/transactions';
import { ReceiptScreen } from './ReceiptScreen';

const mockNavigation = { navigate: jest.fn(), goBack: jest.fn() };
const mockUseIsFocused = jest.fn();
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => mockNavigation,
  useIsFocused: () => mockUseIsFocused(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockUseIsFocused.mockReturnValue(true);
});

/** Returns the mock that answers the transaction's requests. */
async function renderReceipt(fields) {
  const getTransaction = jest.fn(() => buildTransaction(fields));
  mockApi({ 'GET /transactions/transaction-1': getTransaction });
  const route = { params: { transactionId: 'transaction-1', isNew: true } };
  renderWithProviders(<ReceiptScreen navigation={mockNavigation} route={route} />);
  await screen.findByText('2701-8H4K-92MD');
  return getTransaction;
}

const advanceOnePoll = () => act(() => jest.advanceTimersByTimeAsync(5000));

test.each([
  [{}, 'Ana’s mobile is topped up'],
  [{ counterparty: '+994 55 555 01 42' }, 'Mobile is topped up'],
  [{ type: 'bill', counterparty: 'Azərsu' }, 'Paid to Azərsu'],
  [{ type: 'p2p_out', counterparty: 'Rəşad H.' }, 'Sent to Rəşad H.'],
  [{ type: 'p2p_in', counterparty: 'Rəşad H.', destination: null }, 'Received from Rəşad H.'],
  [{ type: 'card_transfer', counterparty: '•••• 9017' }, 'Sent to card •••• 9017'],
  [{ type: 'topup_card' }, 'Balance topped up'],
  [{ type: 'topup_terminal', destination: null }, 'Cash added to your balance'],
  [{ type: 'cashback', destination: null, bonus_month: '2020-12' }, 'Cashback for December 2020'],
])('heads a completed %j with "%s"', async (fields, expectedHeadline) => {
  await renderReceipt(fields);

  expect(screen.getByRole('heading', { name: expectedHeadline })).toBeOnTheScreen();
});

test('shows the date in Baku time', async () => {
  await renderReceipt({ created_at: '2027-01-31T20:30:00Z' });

  expect(screen.getByText('1 Feb 2027, 00:30')).toBeOnTheScreen();
});

test('words an unknown failure reason without its code', async () => {
  await renderReceipt({ status: 'failed', failure_reason: 'E_4711' });

  expect(screen.getByText(/^Failed: the provider declined it\./)).toBeOnTheScreen();
});

test.each([
  ['Repeat', {}, 'MobileTopUp'],
  ['Monthly', {}, 'MobileNumber'],
  ['Repeat', { type: 'bill' }, 'BillerForm'],
  ['Repeat', { type: 'p2p_out' }, 'Transfer'],
  ['Repeat', { type: 'topup_card' }, 'TopUp'],
  ['Send back', { type: 'p2p_in', destination: null }, 'Transfer'],
  ['Try again', { type: 'card_transfer', status: 'failed' }, 'Transfer'],
])('%s on %j opens %s with the transaction', async (name, fields, expectedRoute) => {
  await renderReceipt(fields);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(mockNavigation.navigate).toHaveBeenCalledWith(expectedRoute, {
    repeat: buildTransaction(fields),
  });
});

test.each([
  ['Get help', {}, 'SupportChat', { transactionId: 'transaction-1' }],
  [
    'Card settings',
    { type: 'purchase', destination: null, status: 'failed', failure_reason: 'card_frozen' },
    'Card',
    undefined,
  ],
  ['Top up', { status: 'failed', failure_reason: 'insufficient_balance' }, 'TopUp', undefined],
  ['View partner', { partner_id: 'partner-1' }, 'Partner', { partnerId: 'partner-1' }],
  [
    'Confirm with bank',
    { type: 'topup_card', status: 'pending' },
    'TopUpChallenge',
    { transactionId: 'transaction-1' },
  ],
])('%s on %j opens %s', async (name, fields, expectedRoute, expectedParams) => {
  await renderReceipt(fields);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(mockNavigation.navigate).toHaveBeenCalledWith(expectedRoute, expectedParams);
});

test('shows no fee for a payment that was returned', async () => {
  await renderReceipt({ type: 'card_transfer', status: 'failed', fee_minor: 50 });

  expect(screen.queryByText('Fee')).toBeNull();
});

test('offers no way to repeat a pending payment', async () => {
  await renderReceipt({ status: 'pending' });

  expect(screen.queryByRole('button', { name: /Repeat|Try again|Monthly/ })).toBeNull();
});

test('polls a pending payment until it completes', async () => {
  const getTransaction = await renderReceipt({ status: 'pending' });
  getTransaction.mockReturnValue(buildTransaction());

  await advanceOnePoll();

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

test.each([
  ['a completed payment', 'completed', true],
  ['a pending payment behind another screen', 'pending', false],
])('does not poll %s', async (_, status, isFocused) => {
  mockUseIsFocused.mockReturnValue(isFocused);
  const getTransaction = await renderReceipt({ status });

  await advanceOnePoll();

  expect(getTransaction).toHaveBeenCalledTimes(1);
});
