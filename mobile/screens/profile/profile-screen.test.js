import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlace, buildQuestion, buildReview, buildUser } from '../../test/factories';
import { Refusal } from '../../test/fake-server';
import { renderApp } from '../../test/render-app';

const EMPTY_COUNTS = {
  unreadCount: 0,
  reviewCount: 0,
  questionCount: 0,
  answerCount: 0,
  claimCount: 0,
  ownedPlaceCount: 0,
};

const openProfile = async ({ user = buildUser(), profile, handlers } = {}) => {
  const app = await renderApp({
    user,
    route: ['Tabs', { screen: 'Profile' }],
    handlers: { 'GET /me': { user, ...EMPTY_COUNTS, ...profile }, ...handlers },
  });
  await screen.findAllByText('0');
  return app;
};

const pressButton = async (name) => {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => {
    fireEvent.press(buttons.at(-1));
  });
};

describe('ProfileScreen', () => {
  it('shows the unread count on the tab', async () => {
    await openProfile({ profile: { unreadCount: 3 } });

    expect(screen.getByRole('tab', { name: /Profile/ })).toHaveTextContent(/3/);
  });

  it('hides the owner dashboard and moderation from a member', async () => {
    await openProfile();

    expect(screen.queryByText(/^(Owner dashboard|Moderation)$/)).toBeNull();
  });

  it('shows the owner dashboard once the server reports the owner role', async () => {
    const user = buildUser();

    await openProfile({ user, profile: { user: { ...user, role: 'owner' } } });

    expect(screen.getByText('Owner dashboard')).toBeOnTheScreen();
  });

  it('leads to the places that the member added', async () => {
    await openProfile({ handlers: { 'GET /me/suggestions': { items: [] } } });

    await pressButton('Places you added');

    expect(await screen.findByText("You haven't added a place")).toBeOnTheScreen();
  });

  it('explains a suspension', async () => {
    await openProfile({ user: buildUser({ isSuspended: true }) });

    expect(screen.getByText('Your account is suspended')).toBeOnTheScreen();
  });

  it("shows the moderator's reason on a hidden review", async () => {
    const review = buildReview({
      status: 'hidden',
      statusReason: 'moderator',
      moderatorReason: 'Ads are not accepted.',
    });
    await openProfile({ handlers: { 'GET /me/reviews': { items: [review] } } });

    await pressButton(/My activity/);

    expect(await screen.findByText('Ads are not accepted.')).toBeOnTheScreen();
  });

  it('switches to Amharic offline', async () => {
    const { server } = await openProfile();
    server.isReachable = false;

    fireEvent.press(screen.getByRole('radio', { name: 'አማርኛ' }));

    expect(await screen.findByText('ስለ ሰፈር')).toBeOnTheScreen();
  });

  it('switches language without a refetch', async () => {
    const { server } = await openProfile({ handlers: { 'PATCH /me': buildUser() } });
    server.requests.length = 0;

    fireEvent.press(screen.getByRole('radio', { name: 'አማርኛ' }));

    await waitFor(() => expect(server.requests.map(({ route }) => route)).toEqual(['PATCH /me']));
  });

  it('revokes the token on sign-out', async () => {
    const user = buildUser();
    const { server } = await openProfile({ user, handlers: { 'DELETE /auth/session': {} } });

    await pressButton('Sign out');
    await pressButton('Sign out');

    await screen.findByText('Join the neighbourhood');
    const [actual] = server.getRequests('DELETE /auth/session');
    expect(actual.headers.get('Authorization')).toBe(`Bearer token-${user.id}`);
  });

  it('signs out offline', async () => {
    const { server, adapters } = await openProfile();
    server.isReachable = false;

    await pressButton('Sign out');
    await pressButton('Sign out');

    await screen.findByText('Join the neighbourhood');
    expect(await adapters.tokenStore.readToken()).toBeFalsy();
  });

  it('warns of unsent changes before signing out', async () => {
    const user = buildUser();
    const { server, runtime } = await openProfile({ user });
    server.isReachable = false;
    await act(async () => runtime.stores.saved.getState().setSaved(user.id, buildPlace(), true));

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 change to your saved places/)).toBeOnTheScreen();
  });

  it('warns of question and answer drafts before signing out', async () => {
    const user = buildUser();
    const { runtime } = await openProfile({ user });
    const { setDraft } = runtime.stores.drafts.getState();
    await act(async () => {
      setDraft(user.id, 'question:general', { text: 'Is there parking?' });
      setDraft(user.id, 'answer:1', { text: 'Yes, there is.' });
      setDraft(user.id, 'answer:2', undefined);
    });

    await pressButton('Sign out');

    expect(await screen.findByText(/^2 questions, answers or replies/)).toBeOnTheScreen();
  });

  it('asks for a new sign-in after the session expires', async () => {
    const { server, runtime } = await openProfile();
    server.handlers['GET /me'] = () => {
      throw new Refusal(401);
    };

    await act(() => runtime.queryClient.invalidateQueries({ queryKey: ['me'] }));

    expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
  });

  it('keeps the session when account deletion fails', async () => {
    const refuse = () => {
      throw new Refusal(503, { message: 'Unavailable.' });
    };
    const { runtime } = await openProfile({ handlers: { 'DELETE /me': refuse } });

    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete for good');

    await screen.findByText('Unavailable.');
    expect(runtime.stores.session.getState().user).not.toBeNull();
  });

  it('marks notifications read up to the newest one shown', async () => {
    const notification = {
      kind: 'owner_reply',
      place: buildPlace(),
      isRead: false,
      createdAt: '2027-01-10T09:00:00Z',
    };
    const items = ['newer', 'older'].map((id) => ({ ...notification, id }));
    const { server } = await openProfile({
      handlers: { 'GET /me/notifications': { items }, 'POST /me/notifications/read': {} },
    });

    await pressButton('Notifications');

    const listBodies = () => server.getRequests('POST /me/notifications/read').map(({ body }) => body);
    await waitFor(() => expect(listBodies()).toEqual([{ newestId: 'newer' }]));
  });

  it('shows the state of a hidden question', async () => {
    await openProfile({
      handlers: { 'GET /me/questions': { items: [buildQuestion({ status: 'hidden' })] } },
    });

    await pressButton('Questions');

    expect(await screen.findByText('Hidden by moderation')).toBeOnTheScreen();
  });
});
