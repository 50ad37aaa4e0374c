import { useMutation } from '@tanstack/react-query';

import { useDiscardOutboxItem, useOutboxItems } from './use-outbox';
import { usePagedQuery } from './use-paged-query';
import { useApiClient, useAppStore, useRuntime } from './use-runtime';
import { cacheOwnReview } from '../services/place-cache';
import { deleteReview, fetchPlaceReviews } from '../services/review-service';

export const usePlaceReviews = (placeId) => {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: ['place', placeId, 'reviews'],
    fetchPage: (options) => fetchPlaceReviews(client, placeId, options),
  });
};

/** Deletes the user's `review`, together with an unsent edit of it. */
export const useDeleteReview = (review) => {
  const runtime = useRuntime();
  const [unsentEdit] = useOutboxItems(review.placeId);
  const discardItem = useDiscardOutboxItem();
  const deleteTranslations = useAppStore('translations', (store) => store.deleteTranslations);
  return useMutation({
    mutationFn: () => deleteReview(runtime.apiClient, review.id),
    onSuccess: () => {
      deleteTranslations(review.id);
      if (unsentEdit) discardItem(unsentEdit.id);
      cacheOwnReview(runtime, review.placeId, undefined);
    },
  });
};
