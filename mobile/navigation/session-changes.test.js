// What the open screens and the caches show after a session expires, ends, or passes to another account.
import { act, fireEvent, screen } from '@testing-library/react-native';

import { TRANSLATORS } from '../locales';
import { buildUser } from '../test/factories';
import { Refusal } from '../test/fake-server';
import { createPopulatedServer, MODERATOR, PLACE } from '../test/populated-server';
import { renderApp } from '../test/render-app';

const t = TRANSLATORS.en;
const TYPED_TEXT = 'Open since 1998, with a garden.';

const openAsMember = (route) => renderApp({ server: createPopulatedServer(), user: MODERATOR, route });

const flushRequests = () => act(() => jest.advanceTimersByTimeAsync(1000));

const pressButton = async (name) => {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => {
    fireEvent.press(buttons.at(-1));
  });
};

const typeText = async (label) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, TYPED_TEXT));
};

const startSession = async ({ stores }, user) => {
  await act(() => stores.session.getState().startSession({ token: 'new-token', user }));
  await flushRequests();
};

const expireSession = async ({ stores }) => {
  await act(() => stores.session.getState().endSession());
  await flushRequests();
};

const signOut = async ({ navigationRef }) => {
  await act(async () => navigationRef.navigate('Tabs', { screen: 'Profile' }, { pop: true }));
  await pressButton(t('profile.signOut.action'));
  await pressButton(t('profile.signOut.action'));
  await flushRequests();
};

/** Makes `route` wait, and returns the function that answers it with a body. */
const holdResponse = (server, route) => {
  let resolveResponse;
  const response = new Promise((resolve) => {
    resolveResponse = resolve;
  });
  server.handlers[route] = () => response;
  return async (body) => {
    resolveResponse(body);
    await flushRequests();
  };
};

describe('an expired session', () => {
  it('keeps the text of the form whose request it refused', async () => {
    const server = createPopulatedServer();
    server.handlers['GET /me/saved'] = { savedPlaces: [] };
    await renderApp({ server, user: MODERATOR, route: ['EditListing', { placeId: PLACE.id }] });
    await typeText(t('owner.field.description'));
    server.handlers['PATCH /places/:id/listing'] = () => Promise.reject(new Refusal(401));
    const answerPlace = holdResponse(server, 'GET /places/:id');

    await pressButton(t('owner.save'));
    await flushRequests();
    await answerPlace(PLACE);

    expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
  });

  it("keeps an owner's unsent reply for the next sign-in", async () => {
    const { runtime } = await openAsMember(['OwnerDashboard']);
    await pressButton(t('owner.reply.write'));
    await typeText(t('owner.reply.label'));

    await expireSession(runtime);
    await startSession(runtime, MODERATOR);
    await pressButton(t('owner.reply.write'));

    expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
  });

  it("hides the account's conversation with the guide", async () => {
    const { runtime, server } = await openAsMember(['Guide']);
    await screen.findByText('Try these places.');
    holdResponse(server, 'GET /guide');

    await expireSession(runtime);

    expect(screen.queryByText('Try these places.')).not.toBeOnTheScreen();
  });

  it('shows nothing of its account to the next one', async () => {
    const { runtime, server } = await openAsMember(['Place', { placeId: PLACE.id }]);
    await screen.findByText(PLACE.addressEn);
    holdResponse(server, 'GET /places/:id');
    holdResponse(server, 'GET /me/saved');
    await expireSession(runtime);

    await startSession(runtime, buildUser());

    expect(screen.queryByText(PLACE.addressEn)).not.toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it("drops the guide's answer that arrives afterwards", async () => {
    const { runtime, server } = await openAsMember(['Guide']);
    const answerQuestion = holdResponse(server, 'POST /guide');
    await typeText(t('guide.placeholder'));
    await pressButton(t('guide.send'));
    await signOut(runtime);
    holdResponse(server, 'GET /guide');

    await answerQuestion({ id: 'late', question: TYPED_TEXT, answer: 'Yes.', places: [], remainingCount: 8 });
    await act(async () => runtime.navigationRef.navigate('Guide'));

    expect(screen.queryByText(TYPED_TEXT)).not.toBeOnTheScreen();
  });

  it('ignores a changed profile that arrives afterwards', async () => {
    const { runtime } = await openAsMember();
    await signOut(runtime);

    await act(async () => runtime.stores.session.getState().setUser(MODERATOR));

    expect(runtime.stores.session.getState().user).toBeNull();
  });

  it("deletes the account's files even if the keychain fails", async () => {
    const { runtime, adapters } = await openAsMember(['Tabs', { screen: 'Saved' }]);
    await screen.findByText(t('saved.cache.complete'));
    adapters.tokenStore.deleteToken = () => Promise.reject(new Error('The keychain is locked'));
    adapters.crashReporter.report = jest.fn();

    await signOut(runtime);

    expect([...adapters.fileStore.files.keys()]).toEqual([]);
  });
});
