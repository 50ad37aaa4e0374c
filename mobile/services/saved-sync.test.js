import { waitFor } from '@testing-library/react-native';

import { probeConnection } from './connection-monitor';
import { selectSavedList } from '../stores/saved-store';
import { buildPlaceDetail, buildReview, buildUser } from '../test/factories';
import { createFakeServer, Refusal } from '../test/fake-server';
import { createMemoryAdapters } from '../test/memory-adapters';
import { startTestRuntime } from '../test/start-runtime';

const user = buildUser();
const mesob = buildPlaceDetail({ reviews: { items: [buildReview({ photoKeys: ['photo-1'] })] } });
const buna = buildPlaceDetail({ nameEn: 'Sample Buna' });

/** Returns a server that holds `mesob` and `buna`, with `initialPlaces` saved. */
const createSavedServer = (initialPlaces = []) => {
  const savedIds = new Set(initialPlaces.map((place) => place.id));
  const findPlace = (id) => [mesob, buna].find((place) => place.id === id);
  const server = createFakeServer({
    'GET /me/saved': () => ({ savedPlaces: [...savedIds].map((id) => ({ place: findPlace(id) })) }),
    'PUT /me/saved/:id': ({ id }) => savedIds.add(id),
    'DELETE /me/saved/:id': ({ id }) => savedIds.delete(id),
    'GET /places/:id': ({ id }) => findPlace(id),
  });
  return { server, savedIds, adapters: createMemoryAdapters(server) };
};

const getSaved = (runtime) => runtime.stores.saved.getState();

const waitForSnapshots = (runtime, places) =>
  waitFor(() => places.forEach(({ id }) => expect(getSaved(runtime).snapshots[id]?.isComplete).toBe(true)));

const restartOffline = (runtime, server) => {
  runtime.stop();
  server.isReachable = false;
  return startTestRuntime(runtime.adapters);
};

describe('saved places', () => {
  it('downloads the places that another device saved, with their thumbnails', async () => {
    const runtime = await startTestRuntime(createSavedServer([mesob]).adapters, user);

    await waitForSnapshots(runtime, [mesob]);

    expect(Object.keys(getSaved(runtime).snapshots[mesob.id].thumbnailUris)).toEqual(['photo-1']);
  });

  it('marks a snapshot incomplete when a thumbnail fails', async () => {
    const { adapters } = createSavedServer([mesob]);
    adapters.fileStore.downloadFile = () => Promise.reject(new Error('Connection lost'));

    const runtime = await startTestRuntime(adapters, user);

    await waitFor(() => expect(getSaved(runtime).snapshots[mesob.id]?.isComplete).toBe(false));
  });

  it('sends a save made offline after a restart, once the connection returns', async () => {
    const { server, savedIds, adapters } = createSavedServer();
    server.isReachable = false;
    const firstRun = await startTestRuntime(adapters, user);
    getSaved(firstRun).setSaved(user.id, buna, true);
    const secondRun = await restartOffline(firstRun, server);
    await waitFor(() => expect(secondRun.stores.connection.getState().isOffline).toBe(true));

    server.isReachable = true;
    await probeConnection(secondRun.apiClient);

    await waitFor(() => expect([...savedIds]).toEqual([buna.id]));
  });

  it('loses only the snapshot whose file is corrupt', async () => {
    const { server, adapters } = createSavedServer([mesob, buna]);
    const firstRun = await startTestRuntime(adapters, user);
    await waitForSnapshots(firstRun, [mesob, buna]);
    adapters.fileStore.files.set(`saved/${user.id}/${mesob.id}/snapshot.json`, '{"version":1,"pla');

    const secondRun = await restartOffline(firstRun, server);

    await waitFor(() => expect(Object.keys(getSaved(secondRun).snapshots)).toEqual([buna.id]));
  });

  it('drops from an expired snapshot the reviews that the server no longer sends', async () => {
    const { server, adapters } = createSavedServer([mesob]);
    const runtime = await startTestRuntime(adapters, user);
    await waitForSnapshots(runtime, [mesob]);
    server.handlers['GET /places/:id'] = () => ({ ...mesob, reviews: { items: [] } });

    getSaved(runtime).expireSnapshots();

    await waitFor(() => expect(getSaved(runtime).snapshots[mesob.id].place.reviews.items).toEqual([]));
  });

  it('deletes the files of an unsaved place', async () => {
    const { adapters } = createSavedServer([mesob]);
    const runtime = await startTestRuntime(adapters, user);
    await waitForSnapshots(runtime, [mesob]);

    getSaved(runtime).setSaved(user.id, mesob, false);

    await waitFor(() => expect(adapters.fileStore.files.size).toBe(0));
  });

  it('takes back a save that the server refuses, with its message', async () => {
    const { server, adapters } = createSavedServer();
    server.handlers['PUT /me/saved/:id'] = () =>
      Promise.reject(new Refusal(422, { message: 'The list is full.' }));
    const runtime = await startTestRuntime(adapters, user);

    getSaved(runtime).setSaved(user.id, buna, true);

    await waitFor(() => expect(selectSavedList(getSaved(runtime), user.id).saves).toEqual([]));
    expect(runtime.stores.toast.getState().toast.message).toBe('The list is full.');
  });

  it("keeps a save that a proxy's error page refuses", async () => {
    const { server, adapters } = createSavedServer();
    server.handlers['PUT /me/saved/:id'] = () => Promise.reject(new Refusal(404, { code: undefined }));
    const runtime = await startTestRuntime(adapters, user);

    getSaved(runtime).setSaved(user.id, buna, true);
    await jest.advanceTimersByTimeAsync(0);

    expect(selectSavedList(getSaved(runtime), user.id).unsentChanges).toEqual({ [buna.id]: true });
  });

  it("does not replace a snapshot with a visitor's view after the session expires", async () => {
    const { server, adapters } = createSavedServer([mesob]);
    const runtime = await startTestRuntime(adapters, user);
    await waitForSnapshots(runtime, [mesob]);
    await runtime.stores.session.getState().endSession();
    server.handlers['GET /places/:id'] = { ...mesob, reviews: { items: [buildReview()] } };

    getSaved(runtime).expireSnapshots();
    await jest.advanceTimersByTimeAsync(0);

    expect(getSaved(runtime).snapshots[mesob.id].place).toEqual(mesob);
  });

  it("hides an account's snapshots from the next one while a sync gets no response", async () => {
    const { server, adapters } = createSavedServer([mesob]);
    const runtime = await startTestRuntime(adapters, user);
    await waitForSnapshots(runtime, [mesob]);
    server.handlers['GET /me/saved'] = () => new Promise(() => {});
    getSaved(runtime).expireSnapshots();
    await jest.advanceTimersByTimeAsync(0);

    await runtime.stores.session.getState().startSession({ token: 'other-token', user: buildUser() });

    expect(getSaved(runtime).snapshots).toEqual({});
  });

  it("does not send one account's save as another's", async () => {
    const { server, savedIds, adapters } = createSavedServer();
    server.isReachable = false;
    const firstRun = await startTestRuntime(adapters, user);
    getSaved(firstRun).setSaved(user.id, buna, true);
    firstRun.stop();
    server.isReachable = true;

    await startTestRuntime(adapters, buildUser());
    await waitFor(() => expect(server.getRequests('GET /me/saved')).not.toHaveLength(0));

    expect(savedIds.size).toBe(0);
  });
});
