import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { blockUser, fetchBlockedUsers, unblockUser } from '../services/block-service';
import { useApiClient } from './use-runtime';
import { useUser } from './use-session';

const BLOCKS_KEY = ['me', 'blocks'];
/** The queries whose results depend on the blocks. */
const AFFECTED_KEYS = [BLOCKS_KEY, ['feed'], ['place'], ['question']];

export const useBlockedUsers = () => {
  const client = useApiClient();
  const user = useUser();
  return useQuery({
    queryKey: BLOCKS_KEY,
    queryFn: ({ signal }) => fetchBlockedUsers(client, signal),
    select: ({ users }) => users,
    enabled: Boolean(user),
  });
};

const useBlockMutation = (sendChange) => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => sendChange(client, userId),
    // Not awaited: the refetch unmounts the caller's post, and with it the callbacks given to `mutate`.
    onSuccess: () => AFFECTED_KEYS.forEach((queryKey) => queryClient.invalidateQueries({ queryKey })),
  });
};

/** `mutate` takes the id of the user to block. */
export const useBlockUser = () => useBlockMutation(blockUser);

/** `mutate` takes the id of the user to unblock. */
export const useUnblockUser = () => useBlockMutation(unblockUser);
