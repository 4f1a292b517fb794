import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState, Notice } from '../../components';
import { AttachedTransaction } from './AttachedTransaction';

export function ChatWelcome({ transactionId }) {
  const { t } = useTranslation('support');
  return (
    <ScrollView contentContainerClassName="grow gap-3 px-4 pb-1" keyboardDismissMode="on-drag">
      {transactionId && <AttachedTransaction transactionId={transactionId} />}
      <EmptyState
        icon={MessagesSquare}
        tone="accent"
        title={t('chat.welcomeTitle')}
        description={t(transactionId ? 'chat.welcomeTransaction' : 'chat.welcomeDescription')}
      />
      <Notice icon={ShieldCheck} message={t('chat.safety')} />
    </ScrollView>
  );
}
