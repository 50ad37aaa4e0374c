import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from './use-runtime';
import { useToast } from './use-toast';

/** The keys of every query that can show a place or a post. */
export const CONTENT_QUERY_KEYS = [['place'], ['places'], ['feed'], ['question'], ['me'], ['moderation']];

const CONFLICT_STATUS = 409;

/**
 * A mutation that calls `send(apiClient, variables)`. Success shows `successMessage` and invalidates
 * `staleKeys`. A conflict invalidates them too, because it means that the screen is out of date.
 */
export const useWrite = ({ send, staleKeys = [], successMessage }) => {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const invalidateQueries = () =>
    staleKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));

  return useMutation({
    mutationFn: (variables) => send(apiClient, variables),
    onSuccess: () => {
      if (successMessage) showToast(successMessage);
      invalidateQueries();
    },
    onError: (error) => {
      if (error.status === CONFLICT_STATUS) invalidateQueries();
    },
  });
};
