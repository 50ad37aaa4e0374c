/** @returns {Promise<import('../types/api').components['schemas']['SavedPlace'][]>} */
export const fetchSavedPlaces = async (client) => (await client.get('/me/saved')).savedPlaces;

export const savePlace = (client, placeId) => client.put(`/me/saved/${placeId}`);

export const unsavePlace = (client, placeId) => client.delete(`/me/saved/${placeId}`);
