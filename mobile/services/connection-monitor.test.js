import { changeAppState } from '../test/app-state';
import { ConnectionFailure, createFakeServer } from '../test/fake-server';
import { createMemoryAdapters } from '../test/memory-adapters';
import { startTestRuntime } from '../test/start-runtime';

const startOffline = async () => {
  const server = createFakeServer();
  const { stores } = await startTestRuntime(createMemoryAdapters(server));
  stores.connection.getState().setOffline(true);
  return { server, isOffline: () => stores.connection.getState().isOffline };
};

const timeOutRequest = () =>
  new Promise((_, reject) => setTimeout(() => reject(new ConnectionFailure()), 15_000));

describe('the connection monitor', () => {
  it('goes online when a periodic probe is answered', async () => {
    const { isOffline } = await startOffline();

    await jest.advanceTimersByTimeAsync(5000);

    expect(isOffline()).toBe(false);
  });

  it('probes at once when the app returns to the foreground', async () => {
    const { isOffline } = await startOffline();

    changeAppState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(isOffline()).toBe(false);
  });

  it('stays online when an earlier probe times out after a later one was answered', async () => {
    const { server, isOffline } = await startOffline();
    server.handlers['GET /healthz'] = timeOutRequest;
    await jest.advanceTimersByTimeAsync(5000);
    server.handlers['GET /healthz'] = { status: 'ok' };

    await jest.advanceTimersByTimeAsync(15_000);

    expect(isOffline()).toBe(false);
  });
});
