import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';

/** Returns the `DetailList` rows of a server quote. */
export function useQuoteRows(quote) {
  const { t } = useTranslation();
  const { formatMoney, formatMegabytes } = useFormat();
  if (!quote) return [];

  const { cashback_minor: cashbackMinor, gb_earned_mb: dataMb } = quote.earning;
  const earnings = [
    cashbackMinor > 0 && formatMoney(cashbackMinor),
    dataMb > 0 && formatMegabytes(dataMb),
  ].filter(Boolean);
  return [
    { label: t('payment.fee'), value: formatMoney(quote.fee_minor) },
    quote.fee_minor > 0 && { label: t('payment.total'), value: formatMoney(quote.total_minor) },
    earnings.length > 0 && {
      label: t('payment.youEarn'),
      value: earnings.join(' · '),
      tone: 'accent',
    },
    { label: t('payment.balanceAfter'), value: formatMoney(quote.balance_after_minor) },
  ];
}
