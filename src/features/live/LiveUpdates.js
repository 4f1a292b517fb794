import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { io } from 'socket.io-client';

import { useAdapters } from '../../context/AdaptersContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getApiUrl } from '../../services/api';
import { checkConnectivity } from '../connectivity/monitor';
import { useSession } from '../session/SessionContext';

// What a locked session may read. Unlocking refetches the rest.
const LOCKED_TOPICS = ['support', 'recovery'];

async function refetchTopic(queryClient, topic) {
  // Invalidation does not restart a first fetch, whose answer may be older than the event.
  await queryClient.cancelQueries({ queryKey: [topic], type: 'active', fetchStatus: 'fetching' });
  queryClient.invalidateQueries({ queryKey: [topic] });
}

/** Keeps the session's socket open, and refetches the queries that its events name. */
export function LiveUpdates() {
  const queryClient = useQueryClient();
  const { push } = useAdapters();
  const { token, status, session, refreshSession } = useSession();
  const isOnline = useIsOnline();
  const isTrusted = session?.is_trusted;

  const invalidateTopics = useEffectEvent((topics) => {
    if (topics.includes('session')) refreshSession();
    for (const topic of topics) {
      if (status !== 'locked' || LOCKED_TOPICS.includes(topic)) refetchTopic(queryClient, topic);
    }
  });

  // Events that were sent while the socket was down are lost.
  const handleConnect = useEffectEvent(() => {
    const topics = queryClient
      .getQueryCache()
      .getAll()
      .map((query) => query.queryKey[0]);
    invalidateTopics([...new Set(topics)]);
  });

  // The server ends or refuses the socket of a revoked session; otherwise the client retries.
  const handleDisconnect = useEffectEvent((socket) =>
    socket.active ? checkConnectivity() : refreshSession(),
  );

  // The server assigns rooms on connection, so a session that becomes trusted reconnects.
  useEffect(() => {
    if (!token || !isOnline) return undefined;
    const socket = io(getApiUrl(), { transports: ['websocket'], auth: { token }, forceNew: true });
    const unregisterPush = push.register(socket);
    socket.on('changed', ({ topics }) => invalidateTopics(topics));
    socket.on('connect', () => handleConnect());
    socket.on('disconnect', () => handleDisconnect(socket));
    socket.on('connect_error', () => handleDisconnect(socket));
    return () => {
      unregisterPush();
      socket.off().disconnect();
    };
  }, [token, isTrusted, isOnline, push]);

  useEffect(() => {
    if (status === 'unlocked') queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }, [status, queryClient]);

  return null;
}
