import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useTickets } from '../../services/support';
import { UnreadBadge } from '../Support/UnreadBadge';

export function SupportRow() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const tickets = useTickets().data ?? [];
  const unreadCount = tickets.reduce((sum, ticket) => sum + ticket.unread_count, 0);
  return (
    <ListRow
      icon={MessagesSquare}
      title={t('support')}
      trailing={unreadCount > 0 ? <UnreadBadge count={unreadCount} /> : undefined}
      onPress={() => navigation.navigate('Support')}
    />
  );
}
