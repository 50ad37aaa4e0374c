/** @typedef {import('../types/api').components['schemas']} Schemas */

// Increment the number when the shape of ZoneList changes.
const STORED_ZONES_PATH = 'map/zones-1.json';

/** @returns {Promise<Schemas['ZoneList']>} The platform's HTTP cache revalidates it by its ETag. */
export const fetchZones = (client, config) => client.get('/zones', config);

/** @returns {Promise<Schemas['MapMarkerList']>} */
export const fetchMarkers = (client, { zoneId, ...params }, signal) =>
  client.get(`/zones/${zoneId}/markers`, { params, signal });

/** @returns {Promise<Schemas['ZoneList'] | null>} */
export const readStoredZones = async (fileStore) => JSON.parse(await fileStore.readText(STORED_ZONES_PATH));

export const hasStoredZones = async (fileStore) => Boolean(await fileStore.getUri(STORED_ZONES_PATH));

export const storeZones = (fileStore, zoneList) =>
  fileStore.writeText(STORED_ZONES_PATH, JSON.stringify(zoneList));
