import { buildUser } from '../test/factories';
import { createFakeServer, Refusal } from '../test/fake-server';
import { createMemoryAdapters } from '../test/memory-adapters';
import { startTestRuntime } from '../test/start-runtime';

const startClient = async (handlers) => {
  const server = createFakeServer(handlers);
  return { server, ...(await startTestRuntime(createMemoryAdapters(server), buildUser())) };
};

describe('the API client', () => {
  it('goes offline when a request gets no response', async () => {
    const { server, apiClient, stores } = await startClient();
    server.isReachable = false;

    await expect(apiClient.get('/healthz')).rejects.toMatchObject({ isOffline: true });

    expect(stores.connection.getState().isOffline).toBe(true);
  });

  it('gives a request a timeout of 15 s', async () => {
    const httpAdapter = async (config) => ({ status: 200, data: config.timeout, config });
    const { apiClient } = await startTestRuntime({
      ...createMemoryAdapters(createFakeServer()),
      httpAdapter,
    });

    expect(await apiClient.get('/healthz')).toBe(15_000);
  });

  it('goes online after one successful request', async () => {
    const { apiClient, stores } = await startClient();
    stores.connection.getState().setOffline(true);

    await apiClient.get('/healthz');

    expect(stores.connection.getState().isOffline).toBe(false);
  });

  it('ends the session on 401 and keeps the account id', async () => {
    const { apiClient, stores } = await startClient({ 'GET /me': () => Promise.reject(new Refusal(401)) });
    const { accountId } = stores.session.getState();

    await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(stores.session.getState()).toMatchObject({ token: null, user: null, accountId });
  });
});
