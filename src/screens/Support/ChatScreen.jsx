import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView, Screen, Skeleton } from '../../components';
import { useTicket } from '../../services/support';
import { ChatHeader } from './ChatHeader';
import { ChatWelcome } from './ChatWelcome';
import { Composer } from './Composer';
import { LeaveChatSheet } from './LeaveChatSheet';
import { MessageList } from './MessageList';
import { useOutbox } from './useOutbox';
import { useReadMark } from './useReadMark';

function ChatSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      className="grow justify-end gap-3 p-4"
    >
      <View className="items-end">
        <Skeleton width="62%" height={64} />
      </View>
      <Skeleton width="74%" height={88} />
      <View className="items-end">
        <Skeleton width="40%" height={44} />
      </View>
    </View>
  );
}

export function ChatScreen({ navigation, route }) {
  const { ticketId, transactionId } = route.params ?? {};
  const [draft, setDraft] = useState('');
  const outbox = useOutbox(ticketId, transactionId);
  const query = useTicket(outbox.ticketId);
  const ticket = query.data;
  useReadMark(ticket);

  // Pushes about the ticket in the route's params show no toast.
  useEffect(() => {
    if (outbox.ticketId !== ticketId) navigation.setParams({ ticketId: outbox.ticketId });
  }, [outbox.ticketId, ticketId, navigation]);

  // A message whose response was lost can reach the thread through a live update.
  const storedKeys = new Set(ticket?.messages.map((message) => message.idempotency_key));
  const unsentMessages = outbox.messages.filter(({ idempotency_key: key }) => !storedKeys.has(key));

  function sendDraft() {
    outbox.queueMessage(draft.trim());
    setDraft('');
  }

  function renderContent() {
    const listProps = { outbox, unsentMessages, transactionId };
    if (outbox.ticketId) {
      return (
        <QueryView query={query} skeleton={<ChatSkeleton />}>
          {() => <MessageList ticket={ticket} {...listProps} />}
        </QueryView>
      );
    }
    if (unsentMessages.length > 0) return <MessageList {...listProps} />;
    return <ChatWelcome transactionId={transactionId} />;
  }

  const canWrite = !outbox.ticketId || ticket !== undefined;
  return (
    <Screen
      header={<ChatHeader ticket={ticket} />}
      isScrollable={false}
      footer={canWrite && <Composer text={draft} onChangeText={setDraft} onSend={sendDraft} />}
    >
      {renderContent()}
      <LeaveChatSheet hasUnsentText={draft.trim() !== '' || unsentMessages.length > 0} />
    </Screen>
  );
}
