import { fetchPlace } from './place-service';
import { invalidateKeys } from './query-client';

export const getPlaceQueryOptions = (apiClient, placeId) => ({
  queryKey: ['place', placeId],
  queryFn: ({ signal }) => fetchPlace(apiClient, placeId, signal),
});

/** Marks stale a place and the lists of posts. A saved place reloads at once, which renews its snapshot. */
export const invalidatePostQueries = ({ apiClient, queryClient, stores }, placeId) => {
  invalidateKeys(queryClient, [['place', placeId], ['feed'], ['me']]);
  const isSaved = placeId in stores.saved.getState().snapshots;
  if (isSaved) queryClient.prefetchQuery(getPlaceQueryOptions(apiClient, placeId));
};

/** Marks stale every query that shows the reviews or the rating of a place. */
export const invalidateReviewQueries = (runtime, placeId) => {
  invalidatePostQueries(runtime, placeId);
  invalidateKeys(runtime.queryClient, [['places']]);
};

/** Shows `review` as the user's own on its place at once, before the place has reloaded. */
export const cacheOwnReview = (runtime, placeId, review) => {
  runtime.queryClient.setQueryData(
    ['place', placeId],
    (place) => place && { ...place, viewer: { ...place.viewer, review } },
  );
  invalidateReviewQueries(runtime, placeId);
};
