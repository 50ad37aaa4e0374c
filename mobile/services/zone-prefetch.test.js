import { IDLE_DELAY_MS } from './zone-prefetch';
import { readStoredZones, storeZones } from './zone-service';
import { createFakeServer } from '../test/fake-server';
import { createMemoryAdapters } from '../test/memory-adapters';
import { startTestRuntime } from '../test/start-runtime';
import { ZONE_LIST } from '../test/zone-fixtures';

const createPendingPromise = () => new Promise(() => {});

/** Starts the runtime and loads one query, as the first screen does. */
const startApp = async (answerZones = ZONE_LIST) => {
  const server = createFakeServer({ 'GET /zones': answerZones });
  const { adapters, queryClient } = await startTestRuntime(createMemoryAdapters(server));
  await queryClient.prefetchQuery({ queryKey: ['first'], queryFn: () => [] });
  const startSlowQuery = () => {
    queryClient.prefetchQuery({ queryKey: ['slow'], queryFn: createPendingPromise });
  };
  return { server, fileStore: adapters.fileStore, startSlowQuery };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the prefetch of the zones', () => {
  it('stores the zones once the app is idle', async () => {
    const { fileStore } = await startApp();

    await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS);

    expect(await readStoredZones(fileStore)).toEqual(ZONE_LIST);
  });

  it('sends no request while a query is loading', async () => {
    const { server, startSlowQuery } = await startApp();

    startSlowQuery();
    await jest.advanceTimersByTimeAsync(2 * IDLE_DELAY_MS);

    expect(server.getRequests('GET /zones')).toEqual([]);
  });

  it('aborts the download when a query starts', async () => {
    let resolveZones;
    const { fileStore, startSlowQuery } = await startApp(
      () => new Promise((resolve) => (resolveZones = resolve)),
    );
    await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS);

    startSlowQuery();
    resolveZones(ZONE_LIST);
    await jest.advanceTimersByTimeAsync(0);

    expect(await readStoredZones(fileStore)).toBeNull();
  });

  it('sends no request when the zones are stored', async () => {
    const { server, fileStore } = await startApp();
    await storeZones(fileStore, ZONE_LIST);

    await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS);

    expect(server.getRequests('GET /zones')).toEqual([]);
  });
});
