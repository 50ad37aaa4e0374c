import { useQuery } from '@tanstack/react-query';

import { useApiClient } from './use-runtime';
import { CONTENT_QUERY_KEYS, useWrite } from './use-write';
import { blockUser, fetchBlockedUsers, unblockUser } from '../services/block-service';

export const useBlockedUsers = () => {
  const client = useApiClient();
  return useQuery({
    queryKey: ['me', 'blocks'],
    queryFn: ({ signal }) => fetchBlockedUsers(client, signal),
    select: ({ users }) => users,
  });
};

/** `mutate` takes the id of the user to block. */
export const useBlockUser = () => useWrite({ send: blockUser, staleKeys: CONTENT_QUERY_KEYS });

/** `mutate` takes the id of the user to unblock. */
export const useUnblockUser = () => useWrite({ send: unblockUser, staleKeys: CONTENT_QUERY_KEYS });
