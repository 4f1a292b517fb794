import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconTile, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { isToday } from '../../utils/dates';
import { TICKET_STYLES } from './ticketStyles';
import { UnreadBadge } from './UnreadBadge';

export function TicketRow({ ticket, onPress }) {
  const { t } = useTranslation('support');
  const { formatTime, formatRelativeDay } = useFormat();
  const { icon, iconTone, textTone } = TICKET_STYLES[ticket.status];
  const formatTimestamp = isToday(ticket.last_message_at) ? formatTime : formatRelativeDay;

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      <IconTile icon={icon} tone={iconTone} />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={1}>
          {ticket.subject}
        </Text>
        {ticket.preview !== ticket.subject && (
          <Text variant="small" tone={ticket.unread_count ? 'text' : 'muted'} numberOfLines={1}>
            {t(`previews.${ticket.last_sender}`, { text: ticket.preview })}
          </Text>
        )}
        <Text variant="small" tone="muted">
          <Text variant="small" weight="medium" tone={textTone}>
            {t(`statuses.${ticket.status}`)}
          </Text>
          {` · ${formatTimestamp(ticket.last_message_at)}`}
        </Text>
      </View>
      <UnreadBadge count={ticket.unread_count} />
    </Pressable>
  );
}
