import { useQuery } from '@tanstack/react-query';

import { useApiClient, useAppStore } from './use-runtime';
import { useUser } from './use-session';
import { CONTENT_QUERY_KEYS, useWrite } from './use-write';
import { blockUser, fetchBlockedUsers, unblockUser } from '../services/block-service';

export const useBlockedUsers = () => {
  const client = useApiClient();
  return useQuery({
    queryKey: ['me', 'blocks'],
    queryFn: ({ signal }) => fetchBlockedUsers(client, signal),
    select: ({ users }) => users,
    enabled: Boolean(useUser()),
  });
};

/** A block also changes which reviews and questions the snapshots of saved places may hold. */
const useBlockChange = (sendChange) => {
  const expireSnapshots = useAppStore('saved', (saved) => saved.expireSnapshots);
  return useWrite({
    send: (client, userId) => sendChange(client, userId).then(expireSnapshots),
    staleKeys: CONTENT_QUERY_KEYS,
  });
};

/** `mutate` takes the id of the user to block. */
export const useBlockUser = () => useBlockChange(blockUser);

/** `mutate` takes the id of the user to unblock. */
export const useUnblockUser = () => useBlockChange(unblockUser);
