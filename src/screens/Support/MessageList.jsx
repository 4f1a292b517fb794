import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { getDayKey } from '../../utils/dates';
import { AttachedTransaction } from './AttachedTransaction';
import { StoredMessage, UnsentMessage } from './MessageBubble';

function Caption({ children }) {
  return (
    <Text variant="caption" weight="medium" tone="muted" className="px-6 py-2 text-center">
      {children}
    </Text>
  );
}

/** `ticket` is undefined until the first message is stored. The list is inverted: newest first. */
export function MessageList({ ticket, unsentMessages, outbox, transactionId }) {
  const { t } = useTranslation('support');
  const { formatRelativeDay } = useFormat();
  const listRef = useRef(null);
  const messages = [...(ticket?.messages ?? []), ...unsentMessages].reverse();
  const attachedId = ticket?.transaction?.id ?? transactionId;
  const hasStatusNote = ticket && ticket.status !== 'answered' && unsentMessages.length === 0;

  function renderMessage({ item: message, index }) {
    if (index < unsentMessages.length) {
      return (
        <UnsentMessage
          text={message.text}
          error={outbox.error}
          onResend={outbox.resendMessages}
          onDelete={() => outbox.deleteMessage(message.idempotency_key)}
        />
      );
    }
    const olderMessage = messages[index + 1];
    const isFirstOfDay =
      !olderMessage || getDayKey(olderMessage.created_at) !== getDayKey(message.created_at);
    return (
      <View className="gap-1">
        {isFirstOfDay && <Caption>{formatRelativeDay(message.created_at)}</Caption>}
        <StoredMessage message={message} />
      </View>
    );
  }

  function revealUnsentMessage() {
    if (unsentMessages.length > 0) listRef.current.scrollToOffset({ offset: 0 });
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={(message) => message.idempotency_key}
      renderItem={renderMessage}
      onContentSizeChange={revealUnsentMessage}
      contentContainerClassName="gap-2 px-4 py-1"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        hasStatusNote ? <Caption>{t(`chat.notes.${ticket.status}`)}</Caption> : null
      }
      ListFooterComponent={attachedId ? <AttachedTransaction transactionId={attachedId} /> : null}
    />
  );
}
