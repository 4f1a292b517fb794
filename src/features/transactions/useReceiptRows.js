import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { CURRENCY_CODE } from '../../utils/money';
import { formatPhoneNumber } from '../../utils/phone';
import { isAmountVoid, STATUS_TONES } from './statuses';
import { useTransactionText } from './useTransactionText';

const TOP_UP_TYPES = ['topup_card', 'topup_terminal'];
const TYPES_WITHOUT_FEE = ['p2p_in', 'refund', 'cashback'];

export const formatDestination = ({ type, destination }) =>
  type === 'mobile' ? formatPhoneNumber(destination) : destination;

/** Returns the `{ label, value, tone }` rows of a receipt. `unit` replaces the currency sign. */
export function useReceiptRows(transaction, { unit } = {}) {
  const { t } = useTranslation('receipt');
  const { formatDateTime, formatMoney } = useFormat();
  const { getCategory, getStatusLabel } = useTransactionText();
  const { type, status, fee_minor, cashback_debited_minor } = transaction;
  const hasFeeRow = !TYPES_WITHOUT_FEE.includes(type) && !isAmountVoid(transaction);

  const rows = [
    { label: t('rows.status'), value: getStatusLabel(transaction), tone: STATUS_TONES[status] },
    transaction.destination && {
      label: t(`destinations.${type}`),
      value: formatDestination(transaction),
    },
    type === 'topup_terminal' && { label: t('rows.terminal'), value: transaction.counterparty },
    ['purchase', 'bill'].includes(type) && {
      label: t('rows.category'),
      value: getCategory(transaction),
    },
    { label: t('rows.date'), value: formatDateTime(transaction.created_at) },
    hasFeeRow && {
      label: t('common:payment.fee'),
      value: formatMoney(fee_minor, { unit: TOP_UP_TYPES.includes(type) ? CURRENCY_CODE : unit }),
    },
    hasFeeRow &&
      fee_minor > 0 && {
        label: t('common:payment.total'),
        value: formatMoney(transaction.total_minor, { unit }),
      },
    cashback_debited_minor > 0 && {
      label: t('rows.cashbackDebited'),
      value: formatMoney(-cashback_debited_minor, { unit }),
    },
    { label: t('rows.reference'), value: transaction.reference },
  ];
  return rows.filter(Boolean);
}
