import * as yup from 'yup';

import { parseAmount } from '../../utils/money';

export const MAX_NICKNAME_LENGTH = 40;

export const nicknameSchema = yup.object({
  nickname: yup.string().trim().required('payees:nickname.required'),
});

/** The messages are keys of the payees namespace, and take the biller's limits as parameters. */
export function buildAutopaySchema(biller) {
  return yup.object({
    amountText: yup.string().test('amount', (text, { createError }) => {
      const amountMinor = parseAmount(text ?? '');
      if (!amountMinor) return createError({ message: 'autopay.amountInvalid' });
      const isInRange =
        amountMinor >= biller.min_amount_minor && amountMinor <= biller.max_amount_minor;
      return isInRange || createError({ message: 'autopay.amountOutOfRange' });
    }),
  });
}
