/** @typedef {import('../types/api').components['schemas']} Schemas */

/** @param {Schemas['NewReport']} report */
export const createReport = (client, report) => client.post('/reports', report);

export const fetchQueueCounts = (client, signal) => client.get('/moderation/counts', { signal });

/** @param {keyof import('../constants/moderation').MODERATION_LISTS} list */
export const fetchModerationList = (client, list, { cursor, signal }) =>
  client.get(`/moderation/${list}`, { params: { cursor }, signal });

/** @param {Schemas['ReviewDecision']} decision */
export const sendDecision = (client, queue, id, decision) =>
  client.post(`/moderation/${queue}/${id}/decision`, decision);

/** @param {Schemas['VisibilityChange']} change */
export const setVisibility = (client, change) => client.put('/moderation/visibility', change);

export const revokeOwnership = (client, placeId, justification) =>
  client.post(`/moderation/places/${placeId}/revocation`, justification);

export const restorePlace = (client, removalId) => client.delete(`/moderation/removals/${removalId}`);

export const suspendUser = (client, userId, justification) =>
  client.put(`/moderation/suspensions/${userId}`, justification);

export const reinstateUser = (client, userId) => client.delete(`/moderation/suspensions/${userId}`);
