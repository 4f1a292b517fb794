import { useIsFocused } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { CoverContext } from '../../context/CoverContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMarkTicketRead } from '../../services/support';

/** Marks the replies of `ticket` as read while they are on screen. */
export function useReadMark(ticket) {
  const { mutate: markTicketRead } = useMarkTicketRead();
  const isVisible = useIsFocused() && !use(CoverContext);
  const isOnline = useIsOnline();
  const ticketId = ticket?.id;
  const newestId = ticket?.unread_count ? ticket.messages.at(-1).id : undefined;

  useEffect(() => {
    if (newestId && isVisible && isOnline) markTicketRead({ ticketId, newestId });
  }, [ticketId, newestId, isVisible, isOnline, markTicketRead]);
}
