/** @typedef {import('../types/api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['GuideHistory']>} */
export const fetchGuideHistory = (client, deviceId, signal) =>
  client.get('/guide', { params: { deviceId }, signal });

/**
 * @param {Schemas['GuideRequest']} request
 * @returns {Promise<Schemas['GuideAnswer']>}
 */
export const askGuide = (client, request) => client.post('/guide', request);
