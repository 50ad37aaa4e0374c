export const fetchOwnedPlaces = (client, signal) => client.get('/me/places', { signal });

export const fetchOwnerReviews = (client, placeId, isAnswered, { cursor, signal }) =>
  client.get(`/me/places/${placeId}/reviews`, { params: { answered: isAnswered, cursor }, signal });

export const setOwnerReply = (client, reviewId, text) => client.put(`/reviews/${reviewId}/reply`, { text });

export const deleteOwnerReply = (client, reviewId) => client.delete(`/reviews/${reviewId}/reply`);
