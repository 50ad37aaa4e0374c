import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlaceDetail, buildReview, buildUser } from '../../test/factories';
import { renderApp } from '../../test/render-app';

const user = buildUser();

/** Opens the Saved tab once `place`, which the server lists as saved, is on the device. */
const openSaved = async (place, handlers) => {
  const app = await renderApp({
    user,
    route: ['Tabs', { screen: 'Saved' }],
    handlers: { 'GET /me/saved': { savedPlaces: [{ place }] }, 'GET /places/:id': place, ...handlers },
  });
  await screen.findByText('Available offline');
  return app;
};

describe('a saved place', () => {
  it('opens while the device is connected but no request gets a response', async () => {
    const place = buildPlaceDetail({ reviewCount: 1, avgRating: 5, reviews: { items: [buildReview()] } });
    const { server, adapters } = await openSaved(place);
    screen.unmount();
    adapters.httpAdapter = () => new Promise(() => {});

    await renderApp({ server, adapters, route: ['Place', { placeId: place.id }] });

    expect(screen.getByText(place.reviews.items[0].text)).toBeOnTheScreen();
  });

  it('loses a review that its author deletes on another screen', async () => {
    const place = buildPlaceDetail();
    const review = buildReview({ placeId: place.id, author: user });
    const { runtime, server } = await openSaved(
      { ...place, reviews: { items: [review] } },
      { 'GET /me/reviews': { items: [review] }, 'DELETE /reviews/:id': {} },
    );
    await act(async () => runtime.navigationRef.navigate('Activity'));
    server.handlers['GET /places/:id'] = place;

    fireEvent.press(await screen.findByLabelText('More options'));
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Delete' })));

    await waitFor(() => expect(runtime.stores.saved.getState().snapshots[place.id].place).toEqual(place));
  });

  it('changes from closed to open while its row is shown', async () => {
    jest.setSystemTime(new Date('2027-01-11T07:59:00+03:00'));
    await openSaved(buildPlaceDetail({ hours: [{ day: 0, open: 8 * 60, close: 18 * 60 }] }));

    await act(() => jest.advanceTimersByTimeAsync(2 * 60_000));

    expect(screen.getByText('Open')).toBeOnTheScreen();
  });
});
