/** @typedef {import('../types/api').components['schemas']} Schemas */

/** @param {Schemas['ListingUpdate']} changes */
export const updateListing = (client, placeId, changes) =>
  client.patch(`/places/${placeId}/listing`, changes);

/** @param {Schemas['NewCorrection']} correction */
export const createCorrection = (client, correction) => client.post('/corrections', correction);

/** @param {Schemas['NewSuggestion']} suggestion */
export const createSuggestion = (client, suggestion) => client.post('/suggestions', suggestion);

export const fetchMySuggestions = (client, { cursor, signal }) =>
  client.get('/me/suggestions', { params: { cursor }, signal });

export const fetchLikelyDuplicates = (client, params, signal) =>
  client.get('/suggestions/duplicates', { params, signal });
