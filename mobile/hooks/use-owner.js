import { useQuery, useQueryClient } from '@tanstack/react-query';

import { usePagedQuery } from './use-paged-query';
import { useApiClient } from './use-runtime';
import { useTranslation } from './use-translation';
import { useWrite } from './use-write';
import {
  deleteOwnerReply,
  fetchOwnedPlaces,
  fetchOwnerReviews,
  setOwnerReply,
} from '../services/owner-service';
import { invalidateKeys } from '../services/query-client';

const REPLY_QUERY_KEYS = [['place'], ['feed'], ['me']];

export const useOwnedPlaces = () => {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['me', 'places'],
    queryFn: ({ signal }) => fetchOwnedPlaces(apiClient, signal),
    select: ({ places }) => places,
    staleTime: 0,
  });
};

export const useOwnerReviews = (placeId, isAnswered) => {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['place', placeId, 'ownerReviews', isAnswered],
    fetchPage: (options) => fetchOwnerReviews(apiClient, placeId, isAnswered, options),
    staleTime: 0,
  });
};

/** Returns a function that reloads all that the dashboard shows of `placeId`. */
export const useDashboardRefresh = (placeId) => {
  const queryClient = useQueryClient();
  return () =>
    invalidateKeys(queryClient, [
      ['me', 'places'],
      ['place', placeId],
    ]);
};

export const useSetOwnerReply = (reviewId) =>
  useWrite({
    send: (client, text) => setOwnerReply(client, reviewId, text),
    staleKeys: REPLY_QUERY_KEYS,
    successMessage: useTranslation().t('owner.reply.saved'),
  });

export const useDeleteOwnerReply = (reviewId) =>
  useWrite({
    send: (client) => deleteOwnerReply(client, reviewId),
    staleKeys: REPLY_QUERY_KEYS,
    successMessage: useTranslation().t('owner.reply.removed'),
  });
