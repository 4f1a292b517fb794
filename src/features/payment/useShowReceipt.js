import { CommonActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { cacheTransaction } from '../../services/transactions';

/** Returns a function that replaces the payment's screens with the receipt of `transaction`. */
export function useShowReceipt() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return function showReceipt(transaction) {
    cacheTransaction(queryClient, transaction);
    const receiptRoute = {
      name: 'Receipt',
      params: { transactionId: transaction.id, isNew: true },
    };
    navigation.dispatch((state) =>
      CommonActions.reset({ ...state, index: 1, routes: [state.routes[0], receiptRoute] }),
    );
  };
}
