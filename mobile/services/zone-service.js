/** @typedef {import('../types/api').components['schemas']} Schemas */

// Increment the number when the shape of ZoneList changes.
const STORED_ZONES_PATH = 'map/zones-1.json';

/** @returns {Promise<Schemas['ZoneList']>} The platform's HTTP cache revalidates it by its ETag. */
export const fetchZones = (client, signal) => client.get('/zones', { signal });

/** @returns {Promise<Schemas['MapMarkerList']>} */
export const fetchMarkers = (client, { zoneId, ...params }, signal) =>
  client.get(`/zones/${zoneId}/markers`, { params, signal });

/** @returns {Promise<Schemas['ZoneList'] | null>} */
export const readStoredZones = async (fileStore) => JSON.parse(await fileStore.readText(STORED_ZONES_PATH));

export const storeZones = (fileStore, zoneList) =>
  fileStore.writeText(STORED_ZONES_PATH, JSON.stringify(zoneList));
