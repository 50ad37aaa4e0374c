import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from './use-runtime';
import { useToast } from './use-toast';
import { invalidateKeys } from '../services/query-client';

/** The keys of every query that can show a place or a post. */
export const CONTENT_QUERY_KEYS = [['place'], ['places'], ['feed'], ['question'], ['me'], ['moderation']];

const OUT_OF_DATE_STATUSES = [404, 409];

/**
 * A mutation that calls `send(apiClient, variables)`. Success shows `successMessage` and invalidates
 * `staleKeys`. A conflict or a missing item invalidates them too, because the screen is out of date.
 */
export const useWrite = ({ send, staleKeys = [], successMessage }) => {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { showToast } = useToast();

  return useMutation({
    mutationFn: (variables) => send(apiClient, variables),
    onSuccess: () => {
      if (successMessage) showToast(successMessage);
      invalidateKeys(queryClient, staleKeys);
    },
    onError: (error) => {
      if (OUT_OF_DATE_STATUSES.includes(error.status)) invalidateKeys(queryClient, staleKeys);
    },
  });
};
