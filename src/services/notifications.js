import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { api, readData } from './api';

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('./schema').components['schemas']['Notification'][]>} */
export function useNotifications(language) {
  return useInfiniteQuery({
    // The server writes the text in the user's language.
    queryKey: ['notifications', language],
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/notifications', { params: { query: { cursor } } })),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: (data) => data.pages.flatMap((page) => page.items),
    // What was new on this visit is shown as read on the next.
    gcTime: 0,
  });
}

export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (newestId) =>
      readData(api.POST('/notifications/read', { body: { newest_id: newestId } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['account'] }),
  });
}
