export const fetchNotifications = (client, { cursor, signal }) =>
  client.get('/me/notifications', { params: { cursor }, signal });

export const markNotificationsRead = (client, newestId) =>
  client.post('/me/notifications/read', { newestId });
