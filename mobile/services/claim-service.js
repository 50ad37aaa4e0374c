/** @param {import('../types/api').components['schemas']['NewClaim']} claim */
export const createClaim = (client, claim) => client.post('/claims', claim);

export const fetchMyClaims = (client, { cursor, signal }) =>
  client.get('/me/claims', { params: { cursor }, signal });
