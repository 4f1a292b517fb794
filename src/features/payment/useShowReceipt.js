import { CommonActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { cacheTransaction } from '../../services/transactions';

/**
 * Returns the stack `state` with a receipt in place of the payment's screens. A route with the
 * param `isAboveDraft` was opened from another payment's form, which stays below the receipt.
 */
export function buildReceiptState(state, transactionId) {
  const index = state.routes.findIndex((route) => route.params?.isAboveDraft);
  const isAboveDraft = index !== -1;
  const keptRoutes = state.routes.slice(0, isAboveDraft ? index : 1);
  const receiptRoute = { name: 'Receipt', params: { transactionId, isNew: true, isAboveDraft } };
  return { ...state, index: keptRoutes.length, routes: [...keptRoutes, receiptRoute] };
}

/** Returns a function that replaces the payment's screens with the receipt of `transaction`. */
export function useShowReceipt() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return function showReceipt(transaction) {
    cacheTransaction(queryClient, transaction);
    navigation.dispatch((state) => CommonActions.reset(buildReceiptState(state, transaction.id)));
  };
}
