import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { CURRENCY_CODE } from '../../utils/money';
import { formatDestination } from '../transactions/useReceiptRows';
import { useTransactionText } from '../transactions/useTransactionText';
import { html } from './html';
import { renderDetails, renderPage } from './renderPage';

const DATE_PATTERN = 'dd.MM.yyyy';

/** Returns the `{ label, value, tone }` of the opening balance, money in and out, and closing balance. */
export function useStatementTotals({ unit } = {}) {
  const { t } = useTranslation('history');
  const { formatMoney } = useFormat();
  return (statement) => [
    {
      label: t('statement.opening'),
      value: formatMoney(statement.opening_balance_minor, { unit }),
    },
    {
      label: t('statement.credits'),
      value: formatMoney(statement.credits_minor, { unit, isSigned: true }),
      tone: 'accent',
    },
    { label: t('statement.debits'), value: formatMoney(-statement.debits_minor, { unit }) },
    {
      label: t('statement.closing'),
      value: formatMoney(statement.closing_balance_minor, { unit }),
    },
  ];
}

/** Returns a function that builds the statement's document in the current language. */
export function useStatementDocument(statement) {
  const { t } = useTranslation('history');
  const { language, formatDate, formatDateTime, formatMoney, formatTime } = useFormat();
  const { getTitle } = useTransactionText();
  const listTotals = useStatementTotals({ unit: CURRENCY_CODE });
  const formatAmount = (amountMinor, options) =>
    formatMoney(amountMinor, { unit: CURRENCY_CODE, ...options });

  function describeRow({ transaction, is_return }) {
    const destination = transaction.destination && formatDestination(transaction);
    const hasFee = transaction.fee_minor > 0;
    const parts = [
      is_return ? t('statement.return') : t(`receipt:pdf.types.${transaction.type}`),
      destination !== transaction.counterparty && destination,
      hasFee && t('statement.fee', { amount: formatAmount(transaction.fee_minor) }),
      transaction.note,
    ];
    return parts.filter(Boolean).join(' · ');
  }

  const renderRow = (row) =>
    html`<tr>
      <td class="nowrap">
        ${formatDate(row.posted_at, DATE_PATTERN)}<small>${formatTime(row.posted_at)}</small>
      </td>
      <td><b>${getTitle(row.transaction)}</b><small>${describeRow(row)}</small></td>
      <td class="nowrap"><small>${row.transaction.reference}</small></td>
      <td class="number ${row.amount_minor > 0 && 'accent'}">
        ${formatAmount(row.amount_minor, { isSigned: true })}
      </td>
      <td class="number">${formatAmount(row.balance_minor)}</td>
    </tr>`;

  const renderTable = () =>
    html`<table>
      <thead>
        <tr>
          <th>${t('receipt:rows.date')}</th>
          <th>${t('statement.description')}</th>
          <th>${t('receipt:rows.reference')}</th>
          <th class="number">${t('statement.amount')}</th>
          <th class="number">${t('statement.balance')}</th>
        </tr>
      </thead>
      <tbody>
        ${statement.rows.map(renderRow)}
      </tbody>
    </table>`;

  return function buildStatementDocument() {
    const period = [statement.start_date, statement.end_date].map((day) =>
      formatDate(day, DATE_PATTERN),
    );
    const details = [
      { label: t('receipt:rows.holder'), value: statement.holder_name },
      statement.masked_pan && { label: t('statement.card'), value: statement.masked_pan },
      { label: t('statement.period'), value: period.join(' – ') },
    ];
    const content = html`${renderDetails(details.filter(Boolean))}
      <div class="panel totals">
        ${listTotals(statement).map(({ label, value, tone }) => html`<p><small>${label}</small><b class="nowrap ${tone}">${value}</b></p>`)}
      </div>
      ${statement.rows.length > 0 ? renderTable() : html`<p>${t('statement.empty')}</p>`}`;
    const title = t('statement.documentTitle');
    const footer = t('receipt:pdf.footer', { time: formatDateTime(statement.issued_at) });
    return {
      title,
      fileName: `Zumrud-${statement.month}.pdf`,
      html: renderPage({ language, title, content, footer }),
    };
  };
}
