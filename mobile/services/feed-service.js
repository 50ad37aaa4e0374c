/** @returns {Promise<import('../types/api').components['schemas']['FeedPage']>} */
export const fetchFeed = (client, { cursor, signal } = {}) =>
  client.get('/feed', { params: { cursor }, signal });
