import { buildErrorResponse, mockApi } from '../../../jest/render';
import { ApiError } from '../../services/api';
import { listPaymentKeys } from './paymentKeys';
import { submitPayment } from './submitPayment';

const TRANSACTION = { id: 'transaction-1' };
const LOST_RESPONSE = new ApiError(0, { code: 'network_error' });

const submitWith = (sendPayment, identity = 'mobile:1000') =>
  submitPayment({ userId: 'user-1', identity, sendPayment });

/** Submits a payment that fails with `error`, then `nextIdentity`. Returns both keys. */
async function collectKeysAfterFailure(error, nextIdentity) {
  const sendPayment = jest.fn().mockRejectedValueOnce(error).mockResolvedValue(TRANSACTION);
  await expect(submitWith(sendPayment)).rejects.toThrow(ApiError);
  await submitWith(sendPayment, nextIdentity);
  return sendPayment.mock.calls.map(([body]) => body.idempotency_key);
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
  ['a wrong passcode', new ApiError(403, { code: 'wrong_passcode' })],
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
