import { useSavedCards } from '../../services/savedCards';
import { useRecipient } from '../../services/transfers';
import { buildSavedCardDestination, buildUserDestination } from './destinations';

/** Loads the destination of a repeated transfer. It is undefined for a card that is not saved. */
export function useRepeatedDestination(transaction) {
  const recipient = useRecipient(transaction?.counterparty_user_id);
  const savedCards = useSavedCards('transfer_dest');

  if (transaction?.saved_card_id) {
    const card = savedCards.data?.find(({ id }) => id === transaction.saved_card_id);
    return {
      destination: card && buildSavedCardDestination(card),
      isLoading: savedCards.isLoading,
    };
  }
  return {
    destination: recipient.data && buildUserDestination(recipient.data),
    isLoading: recipient.isLoading,
    error: recipient.error,
  };
}
