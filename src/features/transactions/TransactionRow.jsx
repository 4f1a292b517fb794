import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { ListRow, MerchantAvatar, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { cacheTransaction } from '../../services/transactions';

export function TransactionRow({ transaction, isAmountHidden = false }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { formatMoney, formatTime } = useFormat();
  const signedMinor = transaction.is_credit ? transaction.total_minor : -transaction.total_minor;

  function openReceipt() {
    cacheTransaction(queryClient, transaction);
    navigation.navigate('Receipt', { transactionId: transaction.id });
  }
  return (
    <ListRow
      leading={<MerchantAvatar name={transaction.counterparty} />}
      title={transaction.counterparty}
      subtitle={formatTime(transaction.created_at)}
      trailing={
        <Text weight="semibold">
          {isAmountHidden ? '•••' : formatMoney(signedMinor, { isSigned: true })}
        </Text>
      }
      onPress={openReceipt}
    />
  );
}
