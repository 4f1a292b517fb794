import { ApiError } from '../../services/api';
import { fetchTransactionByKey } from '../../services/transactions';
import { deletePaymentKey, reservePaymentKey } from './paymentKeys';

/**
 * Sends a payment under its stored idempotency key, and returns the server's response. Throws
 * 'payment_outcome_unknown' if the response is lost; the next call then reuses the key.
 */
export async function submitPayment({ userId, identity, approval, sendPayment }) {
  const key = await reservePaymentKey(userId, identity);
  try {
    const response = await sendPayment({ idempotency_key: key, approval });
    await deletePaymentKey(userId, identity);
    return response;
  } catch (error) {
    if (error.isOutcomeUnknown) return recoverOutcome(userId, identity, key, error);
    if (isFinalRefusal(error)) await deletePaymentKey(userId, identity);
    throw error;
  }
}

// A wrong passcode or a rate limit says nothing about an earlier attempt under the same key.
const isFinalRefusal = (error) => error.status === 409 || error.status === 422;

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
