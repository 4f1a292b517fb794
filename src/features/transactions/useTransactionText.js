import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';

// An authorization that ends for one of these reasons was approved first.
const RELEASE_REASONS = ['purchase_voided', 'authorization_expired'];
const CARD_TYPES = ['card_transfer', 'topup_card'];

const isDeclinedPurchase = ({ type, failure_reason }) =>
  type === 'purchase' && !RELEASE_REASONS.includes(failure_reason);

/** Returns the functions that word a transaction for its row, its receipt and the PDFs. */
export function useTransactionText() {
  const { t } = useTranslation('transactions');
  const { formatMonth } = useFormat();

  return {
    getTitle({ type, counterparty }) {
      if (type === 'cashback') return t('types.cashback');
      return CARD_TYPES.includes(type) ? t(`titles.${type}`, { card: counterparty }) : counterparty;
    },

    getCategory({ type, merchant_category, biller_category, bonus_month }) {
      if (type === 'purchase' && merchant_category !== 'other') {
        return t(`common:merchantCategories.${merchant_category}.one`);
      }
      if (type === 'bill' && biller_category)
        return t(`common:billerCategories.${biller_category}`);
      if (type === 'cashback' && bonus_month) return formatMonth(bonus_month);
      return t(`types.${type}`);
    },

    getStatusLabel: ({ status }) => t(`statuses.${status}`),

    getFailureText(transaction) {
      const reasonKeys = [transaction.failure_reason, 'provider_refused'];
      const reason = t(reasonKeys.map((code) => `failureReasons.${code}`));
      if (transaction.status === 'reversed') return t('failures.reversed', { reason });
      return t(isDeclinedPurchase(transaction) ? 'failures.declined' : 'failures.failed', {
        reason,
      });
    },
  };
}
