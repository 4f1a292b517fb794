import { buildTransaction } from '../../../jest/transactions';
import { selectCashbackExplanation } from './cashbackExplanation';

test.each([
  [{}, 'standard'],
  [{ partner_id: 'partner-1' }, 'partner'],
  [{ partner_id: 'partner-1', cashback_reason: 'cap_reached' }, 'cap_reached'],
  [{ cashback_reason: 'online' }, 'online'],
  [{ cashback_reason: 'refunded' }, 'refunded'],
  [{ cashback_rate_bp: 0, cashback_reason: 'foreign' }, 'foreign'],
  [{ cashback_rate_bp: 0, cashback_reason: 'excluded', status: 'pending' }, 'excluded'],
  [{ status: 'pending' }, 'pending'],
  [{ status: 'reversed', cashback_reason: 'refunded' }, 'reversed'],
  [{ status: 'failed' }, null],
  [{ cashback_rate_bp: 0 }, null],
])('explains the cashback of %j with %s', (fields, expectedKey) => {
  expect(selectCashbackExplanation(buildTransaction(fields))).toBe(expectedKey);
});
