export const requestSignInCode = (client, email) => client.post('/auth/code', { email });

/** @returns {Promise<import('../types/api').components['schemas']['Session']>} */
export const verifySignInCode = (client, email, code) => client.post('/auth/verify', { email, code });

/** Takes `token` explicitly, because the device forgets it before the request leaves. */
export const revokeSession = (client, token) =>
  client.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } });

/** @returns {Promise<import('../types/api').components['schemas']['Profile']>} */
export const fetchProfile = (client, signal) => client.get('/me', { signal });

/** @param {import('../types/api').components['schemas']['ProfileChanges']} changes */
export const updateProfile = (client, changes) => client.patch('/me', changes);

export const deleteAccount = (client, deletePosts) => client.delete('/me', { params: { deletePosts } });

/** @param {'reviews' | 'questions' | 'answers'} postType */
export const fetchOwnPosts = (client, postType, { cursor, signal }) =>
  client.get(`/me/${postType}`, { params: { cursor }, signal });
