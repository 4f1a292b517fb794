import { useEffect } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useMarkTicketRead } from '../../services/support';

/** Marks the replies of `ticket` as read while they are on screen. */
export function useReadMark(ticket) {
  const { mutate: markTicketRead } = useMarkTicketRead();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const ticketId = ticket?.id;
  const newestId = ticket?.unread_count ? ticket.messages.at(-1).id : undefined;

  useEffect(() => {
    if (newestId && isVisible && isOnline) markTicketRead({ ticketId, newestId });
  }, [ticketId, newestId, isVisible, isOnline, markTicketRead]);
}
