import { ignoreNotFound } from './api-error';
import { invalidateKeys } from './query-client';

/** @typedef {import('../types/api').components['schemas']} Schemas */

/**
 * @param {Schemas['NewReview']} review
 * @returns {Promise<Schemas['Review']>}
 */
export const createReview = (client, review, signal) => client.post('/reviews', review, { signal });

/**
 * @param {Schemas['ReviewContent']} content
 * @returns {Promise<Schemas['Review']>}
 */
export const updateReview = (client, id, content, signal) =>
  client.put(`/reviews/${id}`, content, { signal });

export const deleteReview = (client, id) => client.delete(`/reviews/${id}`).catch(ignoreNotFound);

/** @returns {Promise<Schemas['ReviewPage']>} */
export const fetchPlaceReviews = (client, placeId, { cursor, signal }) =>
  client.get(`/places/${placeId}/reviews`, { params: { cursor }, signal });

/** Marks stale every query that shows the reviews or the rating of a place. */
export const invalidateReviewQueries = (queryClient, placeId) => {
  invalidateKeys(queryClient, [['place', placeId], ['places'], ['feed'], ['me']]);
};

/** Shows `review` as the user's own on its place at once, before the place has reloaded. */
export const cacheOwnReview = (queryClient, placeId, review) => {
  queryClient.setQueryData(
    ['place', placeId],
    (place) => place && { ...place, viewer: { ...place.viewer, review } },
  );
  invalidateReviewQueries(queryClient, placeId);
};
