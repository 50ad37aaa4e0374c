import { create, isCancel } from 'axios';

import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Returns the app's one axios client. Its methods resolve with the response body and reject with an ApiError.
 * Every response, and every request that gets none, updates the connection store.
 * @param {import('../runtime').Adapters} adapters
 */
export const createApiClient = ({ apiUrl, httpAdapter }, { connection, session, settings }) => {
  const client = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter: httpAdapter });

  // Synchronous, so that a request carries the token of the account that its caller checked.
  client.interceptors.request.use(
    (request) => {
      const { token } = session.getState();
      request.headers.set('Accept-Language', settings.getState().language);
      if (token) request.headers.set('Authorization', `Bearer ${token}`, false);
      return request;
    },
    undefined,
    { synchronous: true },
  );

  client.interceptors.response.use(
    (response) => {
      connection.getState().setOffline(false);
      return response.data;
    },
    (error) => {
      if (isCancel(error)) throw error;
      const status = error.response?.status ?? 0;
      connection.getState().setOffline(status === 0);
      const { token, endSession } = session.getState();
      if (status === 401 && error.config.headers.get('Authorization') === `Bearer ${token}`) endSession();
      throw new ApiError(status, error.response?.data);
    },
  );
  return client;
};
