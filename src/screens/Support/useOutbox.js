import { useEffect, useEffectEvent, useState } from 'react';
import uuid from 'react-native-uuid';

import { useSendSupportMessage } from '../../services/support';

/**
 * Sends messages one at a time and in order; the first opens the ticket if there is none. A failure
 * holds the rest. Each message keeps its idempotency key, so a resend never duplicates it.
 */
export function useOutbox(initialTicketId, transactionId) {
  const sendSupportMessage = useSendSupportMessage();
  const [state, setState] = useState({ ticketId: initialTicketId, messages: [], error: null });
  const nextMessage = state.error ? undefined : state.messages[0];

  const deliverMessage = useEffectEvent((message) =>
    sendSupportMessage({ ticketId: state.ticketId, transactionId, message }).then(
      (ticket) =>
        setState(({ messages }) => ({
          ticketId: ticket.id,
          messages: messages.slice(1),
          error: null,
        })),
      (error) => setState((current) => ({ ...current, error })),
    ),
  );
  useEffect(() => {
    if (nextMessage) deliverMessage(nextMessage);
  }, [nextMessage]);

  function changeMessages(change) {
    setState((current) => ({ ...current, messages: change(current.messages), error: null }));
  }

  return {
    ...state,
    queueMessage(text) {
      const message = { idempotency_key: uuid.v4(), text };
      changeMessages((messages) => [...messages, message]);
    },
    resendMessages: () => changeMessages((messages) => messages),
    deleteMessage: (key) =>
      changeMessages((messages) => messages.filter((message) => message.idempotency_key !== key)),
  };
}
