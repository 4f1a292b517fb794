import { getDayKey } from '../../utils/dates';

/** Returns `{ transaction, isFirst, isLast }` for each of `transactions`, by Baku's days. */
export function markDayBoundaries(transactions) {
  const days = transactions.map((transaction) => getDayKey(transaction.created_at));
  return transactions.map((transaction, index) => ({
    transaction,
    isFirst: days[index] !== days[index - 1],
    isLast: days[index] !== days[index + 1],
  }));
}
