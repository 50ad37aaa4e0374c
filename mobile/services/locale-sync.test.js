import { buildUser } from '../test/factories';
import { createFakeServer } from '../test/fake-server';
import { createMemoryAdapters } from '../test/memory-adapters';
import { startTestRuntime } from '../test/start-runtime';

const user = buildUser({ locale: 'en' });

const createProfileServer = () => createFakeServer({ 'PATCH /me': ({ body }) => ({ ...user, ...body }) });

const listSentLocales = async (server) => {
  await jest.advanceTimersByTimeAsync(0);
  return server.getRequests('PATCH /me').map(({ body }) => body.locale);
};

describe("the account's locale", () => {
  it('is not sent while it equals the interface language', async () => {
    const server = createProfileServer();

    await startTestRuntime(createMemoryAdapters(server), user);

    expect(await listSentLocales(server)).toEqual([]);
  });

  it('follows a language that was chosen before signing in', async () => {
    const server = createProfileServer();
    const { stores } = await startTestRuntime(createMemoryAdapters(server));
    stores.settings.getState().setLanguage('am');

    await stores.session.getState().startSession({ token: 'token', user });

    expect(await listSentLocales(server)).toEqual(['am']);
  });

  it('follows a language that was chosen offline before a restart', async () => {
    const server = createProfileServer();
    const firstRun = await startTestRuntime(createMemoryAdapters(server), user);
    firstRun.stores.connection.getState().setOffline(true);
    firstRun.stores.settings.getState().setLanguage('am');
    firstRun.stop();

    await startTestRuntime(firstRun.adapters);

    expect(await listSentLocales(server)).toEqual(['am']);
  });
});
