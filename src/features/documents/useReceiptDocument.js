import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useAccount } from '../../services/account';
import { CURRENCY_CODE } from '../../utils/money';
import { isAmountVoid } from '../transactions/statuses';
import { useReceiptRows } from '../transactions/useReceiptRows';
import { useTransactionText } from '../transactions/useTransactionText';
import { html } from './html';
import { renderDetails, renderPage } from './renderPage';

/** Returns a function that builds the receipt's document in the current language. */
export function useReceiptDocument(transaction) {
  const { t } = useTranslation('receipt');
  const { language, formatDateTime, formatMegabytes, formatMoney } = useFormat();
  const { getFailureText, getTitle } = useTransactionText();
  const receiptRows = useReceiptRows(transaction, { unit: CURRENCY_CODE });
  const holder = useAccount().data?.holder;
  const formatAmount = (amountMinor) => formatMoney(amountMinor, { unit: CURRENCY_CODE });

  return function buildReceiptDocument() {
    const { type, amount_minor, cashback_minor, gb_earned_mb, reference } = transaction;
    const rows = [
      { label: t('rows.type'), value: t(`pdf.types.${type}`) },
      holder && { label: t('rows.holder'), value: holder.full_name },
      ...receiptRows,
      transaction.note && { label: t('rows.note'), value: transaction.note },
      cashback_minor > 0 && { label: t('rows.cashback'), value: formatAmount(cashback_minor) },
      gb_earned_mb > 0 && { label: t('rows.data'), value: formatMegabytes(gb_earned_mb) },
    ];
    const content = html`<div class="panel headline">
        <p>${getTitle(transaction)}</p>
        <b class="${isAmountVoid(transaction) && 'void'}">${formatAmount(amount_minor)}</b>
        <p>${transaction.failure_reason && getFailureText(transaction)}</p>
      </div>
      ${renderDetails(rows.filter(Boolean))}`;
    const title = t('title');
    const footer = t('pdf.footer', { time: formatDateTime(Date.now()) });
    return {
      title,
      fileName: `Zumrud-${reference}.pdf`,
      html: renderPage({ language, title, content, footer }),
    };
  };
}
