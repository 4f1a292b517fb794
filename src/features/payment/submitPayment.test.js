import { buildErrorResponse, mockApi } from '../../../jest/render';
import { ApiError } from '../../services/api';
import { listPaymentKeys } from './paymentKeys';
import { submitPayment } from './submitPayment';

const TRANSACTION = { id: 'transaction-1' };
const LOST_RESPONSE = new ApiError(0, { code: 'network_error' });
const WRONG_PASSCODE = new ApiError(403, { code: 'wrong_passcode' });

const submitWith = (sendPayment, identity = 'mobile:1000') =>
  submitPayment({ userId: 'user-1', identity, sendPayment });

/** Submits a payment that fails with `error`, then `nextIdentity`. Returns both keys. */
async function collectKeysAfterFailure(error, nextIdentity) {
  const sendPayment = jest.fn().mockRejectedValueOnce(error).mockResolvedValue(TRANSACTION);
  await expect(submitWith(sendPayment)).rejects.toThrow(ApiError);
  await submitWith(sendPayment, nextIdentity);
  return sendPayment.mock.calls.map(([body]) => body.idempotency_key);
}

/** Loses the response and the lookup of a payment that the server stored as `transaction`. */
async function loseOutcome(transaction) {
  await expect(submitWith(() => Promise.reject(LOST_RESPONSE))).rejects.toThrow(ApiError);
  const [{ key }] = await listPaymentKeys('user-1');
  mockApi({ [`GET /transactions/by-key/${key}`]: transaction });
}

beforeEach(() => mockApi({}));

test('stores the key before sending', async () => {
  const storedRecords = await submitWith(() => listPaymentKeys('user-1'));

  expect(storedRecords).toHaveLength(1);
});

test('deletes the key after success', async () => {
  await submitWith(async () => TRANSACTION);

  expect(await listPaymentKeys('user-1')).toEqual([]);
});

test.each([
  ['a lost response', LOST_RESPONSE],
  ['a server error', new ApiError(500)],
])('reuses the key after %s', async (_, error) => {
  const [firstKey, secondKey] = await collectKeysAfterFailure(error);

  expect(secondKey).toBe(firstKey);
});

test('makes a new key after a refusal', async () => {
  const [firstKey, secondKey] = await collectKeysAfterFailure(
    new ApiError(422, { code: 'card_frozen' }),
  );

  expect(secondKey).not.toBe(firstKey);
});

test('makes a new key for an edited payment', async () => {
  const [firstKey, secondKey] = await collectKeysAfterFailure(LOST_RESPONSE, 'mobile:2000');

  expect(secondKey).not.toBe(firstKey);
});

test('finds the transaction by key when the response is lost', async () => {
  async function sendPayment({ idempotency_key: key }) {
    mockApi({ [`GET /transactions/by-key/${key}`]: TRANSACTION });
    throw LOST_RESPONSE;
  }

  expect(await submitWith(sendPayment)).toEqual(TRANSACTION);
});

test('reports an unknown outcome when the lookup fails too', async () => {
  async function sendPayment({ idempotency_key: key }) {
    mockApi({
      [`GET /transactions/by-key/${key}`]: () => buildErrorResponse(500, 'internal_error'),
    });
    throw LOST_RESPONSE;
  }

  await expect(submitWith(sendPayment)).rejects.toMatchObject({ code: 'payment_outcome_unknown' });
});

test('leaves no key to recover after a wrong passcode on the first attempt', async () => {
  await expect(submitWith(() => Promise.reject(WRONG_PASSCODE))).rejects.toBe(WRONG_PASSCODE);

  expect(await listPaymentKeys('user-1')).toEqual([]);
});

test('keeps the key of a lost response after a wrong passcode on the retry', async () => {
  await expect(submitWith(() => Promise.reject(LOST_RESPONSE))).rejects.toThrow(ApiError);

  const [retryKey, nextKey] = await collectKeysAfterFailure(WRONG_PASSCODE);

  expect(nextKey).toBe(retryKey);
});

test('returns the first attempt instead of sending a retry that would be refused', async () => {
  await loseOutcome(TRANSACTION);
  const refusePayment = () => Promise.reject(new ApiError(422, { code: 'provider_refused' }));

  expect(await submitWith(refusePayment)).toEqual(TRANSACTION);
});

test('reports a paid first attempt instead of sending the edited payment', async () => {
  await loseOutcome({ ...TRANSACTION, status: 'completed', amount_minor: 1000 });
  const sendPayment = jest.fn();

  await expect(submitWith(sendPayment, 'mobile:2000')).rejects.toMatchObject({
    code: 'earlier_payment_found',
    details: { amount_minor: 1000 },
  });
  expect(sendPayment).not.toHaveBeenCalled();
});

test('sends the edited payment when the first attempt failed', async () => {
  await loseOutcome({ id: 'transaction-0', status: 'failed' });

  expect(await submitWith(async () => TRANSACTION, 'mobile:2000')).toEqual(TRANSACTION);
});
