import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useDiscardOutboxItem, useOutboxItems } from './use-outbox';
import { usePagedQuery } from './use-paged-query';
import { useApiClient, useAppStore } from './use-runtime';
import { cacheOwnReview, deleteReview, fetchPlaceReviews } from '../services/review-service';

export const usePlaceReviews = (placeId) => {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: ['place', placeId, 'reviews'],
    fetchPage: (options) => fetchPlaceReviews(client, placeId, options),
  });
};

/** Deletes the user's `review`, together with an unsent edit of it. */
export const useDeleteReview = (review) => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const [unsentEdit] = useOutboxItems(review.placeId);
  const discardItem = useDiscardOutboxItem();
  const deleteTranslations = useAppStore('translations', (store) => store.deleteTranslations);
  return useMutation({
    mutationFn: () => deleteReview(client, review.id),
    onSuccess: () => {
      deleteTranslations(review.id);
      if (unsentEdit) discardItem(unsentEdit.id);
      cacheOwnReview(queryClient, review.placeId, undefined);
    },
  });
};
