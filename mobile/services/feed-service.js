/** @returns {Promise<import('../types/api').components['schemas']['FeedPage']>} */
export const fetchFeed = (client, { cursor, signal } = {}) =>
  client.get('/feed', { params: { cursor }, signal });

/** Returns the review or the question of a FeedItem. */
export const getPost = (item) => item.review ?? item.question;
