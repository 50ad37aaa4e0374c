import { randomUUID } from 'node:crypto';

import { probeConnection } from './connection-monitor';
import { buildPlace, buildUser } from '../test/factories';
import { ConnectionFailure, Refusal } from '../test/fake-server';
import { createMemoryAdapters } from '../test/memory-adapters';
import { createReviewServer } from '../test/review-server';
import { startTestRuntime } from '../test/start-runtime';

const PHOTO_URIS = ['cache://first.jpg', 'cache://second.jpg'];
const TEXT = 'The injera is fresh and the staff are kind.';
const user = buildUser();

let server;
let adapters;
let runtime;

beforeEach(async () => {
  server = createReviewServer();
  adapters = createMemoryAdapters(server);
  runtime = await startTestRuntime(adapters, user);
});

const getItems = () => runtime.stores.outbox.getState().items;

const flushRequests = () => jest.advanceTimersByTimeAsync(0);

const queueReview = async (photoUris = PHOTO_URIS) => {
  const { saveItem, storePhoto } = runtime.stores.outbox.getState();
  const photos = await Promise.all(photoUris.map((uri) => storePhoto(user.id, uri)));
  saveItem({
    id: randomUUID(),
    accountId: user.id,
    place: buildPlace(),
    rating: 4,
    text: TEXT,
    photos,
    status: 'queued',
  });
  await flushRequests();
};

/** Passes request number `requestNumber` of `route` to `intercept(commit)`. `commit` handles it normally. */
const interceptRequest = (route, requestNumber, intercept) => {
  const handler = server.handlers[route];
  server.handlers[route] = (request) =>
    server.getRequests(route).length === requestNumber ? intercept(() => handler(request)) : handler(request);
};

const cutConnection = (route, requestNumber, { isCommitted = false } = {}) =>
  interceptRequest(route, requestNumber, (commit) => {
    if (isCommitted) commit();
    server.isReachable = false;
    throw new ConnectionFailure();
  });

const refuseRequest = (route, status, message) =>
  interceptRequest(route, 1, () => {
    throw new Refusal(status, { message });
  });

const reconnect = async () => {
  server.isReachable = true;
  await probeConnection(runtime.apiClient);
  await flushRequests();
};

const restartWithConnection = async () => {
  runtime.stop();
  server.isReachable = true;
  runtime = await startTestRuntime(adapters);
  await flushRequests();
};

const signIn = async (account) => {
  await runtime.stores.session.getState().startSession({ token: `new-token-${account.id}`, user: account });
  await flushRequests();
};

/** Returns the photo contents of each review on the server. */
const listPostedPhotos = () =>
  [...server.reviews.values()].map((review) => review.photoKeys.map((key) => server.photos.get(key)));

describe.each([
  ['before the uploads', 'POST /media', 1, false],
  ['after the first upload commits', 'POST /media', 1, true],
  ['between the uploads', 'POST /media', 2, false],
  ['after the second upload commits', 'POST /media', 2, true],
  ['after the uploads', 'POST /reviews', 1, false],
  ['after the review commits', 'POST /reviews', 1, true],
])('a connection that is cut %s', (_, route, requestNumber, isCommitted) => {
  it.each([
    ['reconnecting', reconnect],
    ['a restart', restartWithConnection],
  ])('ends in one review with both photos after %s', async (__, resume) => {
    cutConnection(route, requestNumber, { isCommitted });
    await queueReview();
    expect(getItems()).toHaveLength(1);

    await resume();

    expect(listPostedPhotos()).toEqual([PHOTO_URIS]);
    expect(getItems()).toEqual([]);
  });
});

describe('photos', () => {
  it('does not upload a finished photo again', async () => {
    cutConnection('POST /reviews', 1);
    await queueReview();

    await restartWithConnection();

    expect(server.getRequests('POST /media')).toHaveLength(2);
  });

  it('uploads again only the photo whose key the server no longer has', async () => {
    cutConnection('POST /reviews', 1);
    await queueReview();
    server.photos.delete(getItems()[0].photos[1].key);

    await reconnect();

    expect(server.getRequests('POST /media')).toHaveLength(3);
    expect(listPostedPhotos()).toEqual([PHOTO_URIS]);
  });

  it('keeps the text when the file of a photo is lost', async () => {
    cutConnection('POST /media', 1);
    await queueReview();
    adapters.fileStore.files.clear();

    await reconnect();

    expect(getItems()).toMatchObject([{ status: 'refused', text: TEXT }]);
  });

  it('deletes the local files after delivery', async () => {
    await queueReview();

    expect(listPostedPhotos()).toEqual([PHOTO_URIS]);
    expect([...adapters.fileStore.files.keys()]).toEqual([]);
  });
});

describe('refusals', () => {
  it.each([401, 403, 422])("keeps the text and the server's message on status %i", async (status) => {
    refuseRequest('POST /reviews', status, 'Not allowed.');

    await queueReview();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getItems()).toMatchObject([{ text: TEXT, refusalMessage: 'Not allowed.' }]);
    expect(server.getRequests('POST /reviews')).toHaveLength(1);
  });

  it('sends a review that met a 401 when its account signs in again', async () => {
    refuseRequest('POST /reviews', 401);
    await queueReview();

    await signIn(user);

    expect(listPostedPhotos()).toEqual([PHOTO_URIS]);
  });

  it.each([429, 503])('retries after a delay on status %i', async (status) => {
    refuseRequest('POST /reviews', status);
    await queueReview();
    expect(server.reviews.size).toBe(0);

    await jest.advanceTimersByTimeAsync(5000);

    expect(server.reviews.size).toBe(1);
  });
});

describe('independence', () => {
  it('sends a review while the upload of another gets no response', async () => {
    interceptRequest('POST /media', 1, () => new Promise(() => {}));
    await queueReview();

    await queueReview([]);

    expect(listPostedPhotos()).toEqual([[]]);
  });

  it("never sends one account's review as another's", async () => {
    cutConnection('POST /media', 1);
    await queueReview();
    await signIn(buildUser());

    await reconnect();

    expect(server.reviews.size).toBe(0);
    expect(getItems()).toHaveLength(1);
  });

  it('stops sending when another account signs in during an upload', async () => {
    interceptRequest('POST /media', 2, async (commit) => {
      await runtime.stores.session.getState().startSession({ token: 'other-token', user: buildUser() });
      return commit();
    });

    await queueReview();

    expect(server.getRequests('POST /reviews')).toEqual([]);
  });

  it("clears an account's reviews and photo files", async () => {
    cutConnection('POST /media', 1);
    await queueReview();

    await runtime.stores.outbox.getState().clearAccountData(user.id);

    expect(getItems()).toEqual([]);
    expect([...adapters.fileStore.files.keys()]).toEqual([]);
  });
});

it('applies a change that was made after the response to a committed review was lost', async () => {
  const expected = 'On second thought, the injera was a little dry.';
  cutConnection('POST /reviews', 1, { isCommitted: true });
  await queueReview();
  runtime.stores.outbox.getState().updateItem(getItems()[0].id, { text: expected });

  await reconnect();

  expect([...server.reviews.values()]).toMatchObject([{ text: expected }]);
});
