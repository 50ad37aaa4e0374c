import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePagedQuery } from './use-paged-query';
import { PROFILE_KEY } from './use-profile';
import { useApiClient } from './use-runtime';
import { fetchNotifications, markNotificationsRead } from '../services/notification-service';

/** Loads the notifications and marks them read on the server. They keep their highlight until the next load. */
export const useNotifications = () => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const query = usePagedQuery({
    queryKey: ['me', 'notifications'],
    fetchPage: (options) => fetchNotifications(client, options),
    staleTime: 0,
  });
  const { mutate: markRead } = useMutation({
    mutationFn: (newestId) => markNotificationsRead(client, newestId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PROFILE_KEY }),
  });

  const newestUnreadId = query.data?.find((notification) => !notification.isRead)?.id;
  useEffect(() => {
    if (newestUnreadId) markRead(newestUnreadId);
  }, [markRead, newestUnreadId]);
  return query;
};
