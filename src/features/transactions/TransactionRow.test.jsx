import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../jest/render';
import { buildTransaction } from '../../../jest/transactions';
import { TransactionRow } from './TransactionRow';

const renderRow = (fields, props) =>
  renderWithProviders(<TransactionRow transaction={buildTransaction(fields)} {...props} />);

test('shows a debit with its fee', () => {
  renderRow({ amount_minor: 4000, fee_minor: 50, total_minor: 4050 });

  expect(screen.getByText('−40.50 ₼')).toBeOnTheScreen();
});

test('hides the amount and the cashback on request', () => {
  renderRow({}, { isAmountHidden: true });

  expect(screen.queryByText(/₼/)).toBeNull();
});

test.each([
  [{ type: 'purchase', failure_reason: 'card_frozen' }, 'Declined: card is frozen'],
  [{ type: 'purchase', failure_reason: 'purchase_voided' }, 'Failed: the shop cancelled it'],
  [{ failure_reason: 'unknown_subscriber' }, 'Failed: subscriber not found'],
])('gives the reason of a failed %j', (fields, expectedText) => {
  renderRow({ ...fields, status: 'failed' });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [false, 'Mobile · 5 Mar'],
  [true, 'Mobile · 11:05'],
])('with isGroupedByDay %s, dates an earlier payment as "%s"', (isGroupedByDay, expectedText) => {
  renderRow({ created_at: '2020-03-05T07:05:00Z' }, { isGroupedByDay });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
