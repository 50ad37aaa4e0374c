/** @typedef {import('../types/api').components['schemas']} Schemas */

/**
 * @param {import('../types/api').operations['searchPlaces']['parameters']['query']} params
 * @returns {Promise<Schemas['SearchPage']>}
 */
export const searchPlaces = (client, params, signal) => client.get('/places', { params, signal });

/** @returns {Promise<Schemas['PlaceDetail']>} */
export const fetchPlace = (client, placeId, signal) =>
  client.get(`/places/${encodeURIComponent(placeId)}`, { signal });

/** @returns {Promise<Schemas['Area'][]>} */
export const fetchAreas = async (client, params, signal) =>
  (await client.get('/areas', { params, signal })).areas;
