import { ignoreNotFound } from './api-error';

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
  client.get(`/places/${encodeURIComponent(placeId)}/reviews`, { params: { cursor }, signal });
