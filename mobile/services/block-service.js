export const fetchBlockedUsers = (client, signal) => client.get('/me/blocks', { signal });

export const blockUser = (client, userId) => client.put(`/me/blocks/${userId}`);

export const unblockUser = (client, userId) => client.delete(`/me/blocks/${userId}`);
