import { ApiError } from '../../services/api';
import { fetchTransactionByKey } from '../../services/transactions';
import { deletePaymentKey, listPaymentKeys, reservePaymentKey } from './paymentKeys';

/**
 * Sends a payment under its stored idempotency key, and returns its transaction. Throws
 * 'payment_outcome_unknown' if the response is lost; the next call then reuses the key.
 */
export async function submitPayment({ userId, identity, amountMinor, approval, sendPayment }) {
  const firstAttempt = await resolveEarlierPayments(userId, identity);
  if (firstAttempt) return firstAttempt;

  const { key, isRetry } = await reservePaymentKey(userId, identity, amountMinor);
  try {
    const transaction = await sendPayment({ idempotency_key: key, approval });
    await deletePaymentKey(userId, identity);
    return transaction;
  } catch (error) {
    if (error.isOutcomeUnknown) return recoverOutcome(userId, identity, key, error);
    if (!isRetry || isFinalRefusal(error)) await deletePaymentKey(userId, identity);
    throw error;
  }
}

// A wrong passcode or a rate limit says nothing about an earlier attempt under the same key.
const isFinalRefusal = (error) => error.status === 409 || error.status === 422;

/**
 * Returns the transaction of an earlier attempt of `identity`, if the server has one. Throws
 * 'earlier_payment_found', once, for another payment that the user may believe to have failed.
 */
async function resolveEarlierPayments(userId, identity) {
  for (const record of await listPaymentKeys(userId)) {
    const transaction = await fetchTransactionByKey(record.key).catch(() => null);
    if (!transaction) continue;
    await deletePaymentKey(userId, record.identity);
    if (record.identity === identity) return transaction;
    if (transaction.status !== 'failed') {
      const details = { amount_minor: transaction.amount_minor };
      throw new ApiError(409, { code: 'earlier_payment_found', details });
    }
  }
  return null;
}

async function recoverOutcome(userId, identity, key, requestError) {
  try {
    const transaction = await fetchTransactionByKey(key);
    await deletePaymentKey(userId, identity);
    return transaction;
  } catch (lookupError) {
    const wasNotStarted =
      lookupError.status === 404 && requestError.code === 'provider_unavailable';
    throw wasNotStarted ? requestError : new ApiError(0, { code: 'payment_outcome_unknown' });
  }
}
