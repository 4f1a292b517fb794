import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { memo } from 'react';
import { View } from 'react-native';

import { ListRow, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { cacheTransaction } from '../../services/transactions';
import { isToday } from '../../utils/dates';
import { isAmountVoid, STATUS_TONES } from './statuses';
import { TransactionIcon } from './TransactionIcon';
import { useTransactionText } from './useTransactionText';

const HIDDEN_AMOUNT = '•••';

function Subtitle({ transaction, isGroupedByDay }) {
  const { getCategory, getFailureText, getStatusLabel } = useTransactionText();
  const { formatDate, formatTime } = useFormat();
  const { status, note, created_at } = transaction;
  const time =
    isGroupedByDay || isToday(created_at)
      ? formatTime(created_at)
      : formatDate(created_at, 'd MMM');

  if (status === 'completed') return `${note ?? getCategory(transaction)} · ${time}`;
  return (
    <>
      <Text variant="small" tone={STATUS_TONES[status]}>
        {status === 'failed' ? getFailureText(transaction) : getStatusLabel(transaction)}
      </Text>
      {status !== 'failed' && ` · ${time}`}
    </>
  );
}

function Amount({ transaction }) {
  const { formatMoney } = useFormat();
  const { is_credit, total_minor, cashback_minor, cashback_debited_minor, status } = transaction;

  if (isAmountVoid(transaction)) {
    return (
      <Text weight="semibold" tone="muted" isTabular className="line-through">
        {formatMoney(total_minor)}
      </Text>
    );
  }
  const cashbackChangeMinor = cashback_minor - cashback_debited_minor;
  return (
    <View className="items-end">
      <Text
        weight="semibold"
        tone={is_credit && status === 'completed' ? 'accent' : 'text'}
        isTabular
      >
        {formatMoney(is_credit ? total_minor : -total_minor, { isSigned: true })}
      </Text>
      {cashbackChangeMinor !== 0 && (
        <Text
          variant="caption"
          weight="semibold"
          tone={cashbackChangeMinor > 0 ? 'accent' : 'muted'}
          isTabular
        >
          {formatMoney(cashbackChangeMinor, { isSigned: true })}
        </Text>
      )}
    </View>
  );
}

/** Opens the receipt. Under a day's label (`isGroupedByDay`) it shows the time, not the date. */
export const TransactionRow = memo(function TransactionRow({
  transaction,
  isAmountHidden = false,
  isGroupedByDay = false,
}) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { getTitle } = useTransactionText();

  function openReceipt() {
    cacheTransaction(queryClient, transaction);
    navigation.navigate('Receipt', { transactionId: transaction.id });
  }
  return (
    <ListRow
      testID="transaction-row"
      leading={<TransactionIcon transaction={transaction} />}
      title={getTitle(transaction)}
      subtitle={<Subtitle transaction={transaction} isGroupedByDay={isGroupedByDay} />}
      trailing={
        isAmountHidden ? (
          <Text weight="semibold">{HIDDEN_AMOUNT}</Text>
        ) : (
          <Amount transaction={transaction} />
        )
      }
      onPress={openReceipt}
    />
  );
});
