import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlace, buildReview, buildUser } from '../../test/factories';
import { FakeWebSocket } from '../../test/fake-web-socket';
import { renderApp } from '../../test/render-app';

const BLOCKED_USER = buildUser();

const buildItem = (overrides) => ({ review: buildReview({ place: buildPlace(), ...overrides }) });
const buildNewerItem = () => buildItem({ text: 'A newer review.', createdAt: '2027-01-10T10:00:00Z' });
const getLatestSocket = () => FakeWebSocket.instances.at(-1);

const pushEvent = (id, authorId) =>
  act(() => getLatestSocket().onmessage({ data: JSON.stringify({ type: 'review.created', id, authorId }) }));

/** Renders Home with one text review. Add to the returned `items` to change the server's feed. */
const renderHome = async (user) => {
  const items = [buildItem()];
  const app = await renderApp({
    user,
    handlers: { 'GET /feed': () => ({ items: [...items] }), 'GET /me/blocks': { users: [BLOCKED_USER] } },
  });
  await screen.findByTestId('feed-text-row');
  return { ...app, items };
};

describe('Home', () => {
  it('shows a photo review as a card and a text review as a row', async () => {
    await renderApp({
      handlers: { 'GET /feed': { items: [buildItem({ photoKeys: ['key'] }), buildItem()] } },
    });

    expect(await screen.findAllByTestId('feed-photo-card')).toHaveLength(1);
    expect(screen.getAllByTestId('feed-text-row')).toHaveLength(1);
  });

  it('keeps a new post behind the button until it is pressed', async () => {
    const { items } = await renderHome();
    items.unshift(buildNewerItem());

    await pushEvent(items[0].review.id, 'author');
    expect(screen.queryByText(/A newer review/)).toBeNull();
    fireEvent.press(screen.getByText('1 new post'));

    expect(await screen.findByText(/A newer review/)).toBeOnTheScreen();
    expect(screen.queryByText('1 new post')).toBeNull();
  });

  it('counts no post that is own, blocked, repeated or already shown', async () => {
    const user = buildUser();
    const { items, runtime } = await renderHome(user);
    await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

    await pushEvent('own', user.id);
    await pushEvent('blocked', BLOCKED_USER.id);
    await pushEvent(items[0].review.id, 'author');
    await pushEvent('repeated', 'author');
    await pushEvent('repeated', 'author');

    expect(await screen.findByText('1 new post')).toBeOnTheScreen();
  });

  it('removes the button when the announced post no longer exists', async () => {
    await renderHome();
    await pushEvent('deleted', 'author');

    fireEvent.press(screen.getByText('1 new post'));

    await waitFor(() => expect(screen.queryByText('1 new post')).not.toBeOnTheScreen());
  });

  it('counts the posts that it missed while disconnected', async () => {
    const { items } = await renderHome();
    items.unshift(buildNewerItem(), buildNewerItem());

    await act(async () => getLatestSocket().onopen());

    expect(await screen.findByText('2 new posts')).toBeOnTheScreen();
  });
});
